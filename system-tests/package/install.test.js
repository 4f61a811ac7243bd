import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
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
const exec = (command, args, cwd, env) =>
  promisify(execFile)(command, args, { cwd, env: { ...OUTSIDE, ...env }, maxBuffer: 1e8 });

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

/** An invoice needs the database, the fonts and a worker thread, so it shows that the whole package is there. */
async function assertPrintsInvoice(url) {
  const { phone } = (await call(url, 'GET', '/demo/accounts')).body.items.find(({ role }) => role === 'customer');
  await call(url, 'POST', '/auth/otp', { body: { phone } });
  const [{ code }] = (await call(url, 'GET', `/demo/sms?phone=${encodeURIComponent(phone)}`)).body.items;
  const { token } = (await call(url, 'POST', '/auth/verify', { body: { phone, code } })).body;
  const paid = (await call(url, 'GET', '/bookings', { token })).body.items.find(({ status }) => status === 'paid');
  const invoice = await call(url, 'GET', `/bookings/${paid.id}/invoice.pdf`, { token });
  assert.equal(String(invoice.body.subarray(0, 5)), '%PDF-');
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

      const demo = await startServer(t, {}, { args: ['demo'], cwd, bin: join(prefix, 'node_modules/.bin/doorstep') });
      await assertServesWebApp(demo.url);
      await assertPrintsInvoice(demo.url);
      assert.equal((await demo.stop()).code, 0);
      assert.deepEqual(listing(installed), files);
      assert.ok(existsSync(join(cwd, 'data/demo/doorstep.sqlite')));
    });
  }
});
