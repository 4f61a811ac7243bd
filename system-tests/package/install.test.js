import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/lib/run.js';
import { call, startServer } from '../support/doorstep.js';
import { scratchFolder } from '../support/scratch.js';

// What `npm test` tells its children about this checkout must not reach an install made elsewhere.
const OUTSIDE = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local_prefix)|NODE_TEST)/.test(name),
  ),
);

/** An install has no deadline, so it gives way to the tests that run beside it. */
function exec(command, args, cwd, env) {
  const running = promisify(execFile)(command, args, { cwd, env: { ...OUTSIDE, ...env }, maxBuffer: 1e8 });
  setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
  return running;
}

/** Offers the driver that this checkout has already compiled as a prebuilt binary, which saves three compiles. */
async function prebuiltSqlite() {
  const [driver, folder] = [join(ROOT, 'node_modules/better-sqlite3'), scratchFolder()];
  const { version } = JSON.parse(readFileSync(join(driver, 'package.json')));
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  await exec('tar', ['-czf', join(folder, name), 'build/Release/better_sqlite3.node'], driver);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

async function tarball() {
  const folder = scratchFolder();
  await exec('npm', ['pack', '--pack-destination', folder], ROOT);
  return join(folder, readdirSync(folder)[0]);
}

/** The working tree as a repository of its own, so that uncommitted changes are tested too. */
async function gitUrl() {
  const repository = scratchFolder();
  const git = (...args) => exec('git', ['--git-dir', repository, '--work-tree', ROOT, ...args], ROOT);
  await exec('git', ['init', '--bare'], repository);
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '--no-gpg-sign', '-m', 'Test');
  return `git+${pathToFileURL(repository)}`;
}

const listing = (folder) =>
  readdirSync(folder, { recursive: true }).map((path) => `${path} ${statSync(join(folder, path)).mtimeMs}`);

async function assertServesWebApp(url) {
  const page = await fetch(url);
  assert.equal(page.url, `${url}/app/`);
  const scripts = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)];
  const bundles = await Promise.all(scripts.map(async ([, path]) => (await fetch(url + path)).text()));
  assert.ok(bundles.some((bundle) => bundle.includes('Add your car')));
}

async function signInAs(url, wanted) {
  const ask = async (...args) => (await call(url, ...args)).body;
  const { phone } = (await ask('GET', '/demo/accounts')).items.find(({ role }) => role === wanted);
  await ask('POST', '/auth/otp', { body: { phone } });
  const [{ code }] = (await ask('GET', `/demo/sms?phone=${encodeURIComponent(phone)}`)).items;
  const { token, user } = await ask('POST', '/auth/verify', { body: { phone, code } });
  return { ...user, send: (method, path, body) => ask(method, path, { token, body }) };
}

/** An invoice needs the catalogue's files, the fonts and a worker thread. A no-show's fee is the short way to one. */
async function assertPrintsInvoice(url) {
  const [owner, admin] = [await signInAs(url, 'customer'), await signInAs(url, 'admin')];
  const list = async (path) => (await owner.send('GET', path)).items;
  const [service] = await list(`/services?carId=${owner.defaultCarId}`);
  const { id } = await owner.send('POST', '/bookings', {
    carId: owner.defaultCarId,
    serviceId: service.id,
    addressId: (await list('/addresses'))[0].id,
    slotId: (await list(`/slots?cityId=${owner.cityId}`)).at(-1).id,
    mode: 'doorstep',
    timing: 'slot',
    payMethod: 'after',
    expectedTotal: service.price,
  });
  await admin.send('PATCH', `/bookings/${id}/status`, { status: 'cancelled', noShow: true, reason: 'A test' });
  const invoice = await owner.send('GET', `/bookings/${id}/invoice.pdf`);
  assert.match(String(invoice).slice(0, 20), /^%PDF-/);
}

describe('installed outside the checkout', { concurrency: true }, () => {
  let env;
  before(async () => (env = await prebuiltSqlite()));

  for (const [title, source] of Object.entries({ 'the tarball': tarball, 'a git URL': gitUrl })) {
    it(`${title} runs the demo, and writes nothing inside the package`, async (t) => {
      const [prefix, cwd] = [scratchFolder(), scratchFolder()];
      const flags = ['--prefer-offline', '--no-audit', '--no-fund'];
      await exec('npm', ['install', '--prefix', prefix, ...flags, await source()], prefix, env);
      const installed = join(prefix, 'node_modules/doorstep-car-service');
      const files = listing(installed);
      assert.deepEqual(
        files.filter((file) => /^(server|mobile).*\.test\.js |^data|^\.env /.test(file)),
        [],
      );
      for (const path of ['deploy/kannel.conf', 'docs/operations.md', '.env.example']) {
        assert.ok(existsSync(join(installed, path)), path);
      }

      const demo = await startServer(
        t,
        {},
        { args: ['demo', '--no-simulation'], cwd, bin: join(prefix, 'node_modules/.bin/doorstep') },
      );
      await assertServesWebApp(demo.url);
      await assertPrintsInvoice(demo.url);
      assert.equal((await demo.stop()).code, 0);
      assert.deepEqual(listing(installed), files);
      assert.ok(existsSync(join(cwd, 'data/demo/doorstep.sqlite')));
    });
  }
});
