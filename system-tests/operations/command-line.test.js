import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { freePort } from '../../scripts/lib/run.js';
import { emptyInstallation, openCompany } from '../support/company.js';
import { call, isRefused, startServer, succeeds } from '../support/doorstep.js';
import { scratchFolder } from '../support/scratch.js';
import { until } from '../support/until.js';

test('a mistake is explained in a sentence', async (t) => {
  const { env } = await emptyInstallation(t, 'postgres');
  const cwd = scratchFolder();
  writeFileSync(join(cwd, '.env'), 'PORT=eighty\n');
  await isRefused(['serve'], {}, /SMS_GATEWAY_URL is not set.*\n.*PORT must be a whole number/, { cwd });
  await isRefused(['serve'], { ...env, DATABASE_URL: `${env.DATABASE_URL}x` }, /does not exist/);
  await isRefused(['admin', 'add', '12345', 'Meera'], env, /PHONE: Enter a 10-digit/);
  await isRefused(['backup'], env, /Usage: doorstep backup FILE/);
});

test('serve starts empty, with no demo routes, and with metrics on their own port', async (t) => {
  const { env, sms } = await emptyInstallation(t, 'sqlite');
  const METRICS_PORT = String(await freePort());
  const { url, lines } = await startServer(t, { ...env, METRICS_PORT });
  assert.match(lines.map((line) => JSON.parse(line).msg).join('\n'), /no admin yet/);
  assert.deepEqual((await call(url, 'GET', '/cities')).body.items, []);
  for (const path of ['/demo/accounts', '/metrics']) assert.equal((await call(url, 'GET', path)).status, 404);

  await succeeds(['admin', 'add', '98765 43210', 'Meera', 'Iyer'], env);
  await call(url, 'POST', '/auth/otp', { body: { phone: '9876543210' } });
  const [code] = /\d{6}/.exec((await until('the code is sent', () => sms[0])).text);
  const { token, user } = (await call(url, 'POST', '/auth/verify', { body: { phone: '9876543210', code } })).body;
  assert.deepEqual([user.role, user.name], ['admin', 'Meera Iyer']);
  assert.deepEqual((await call(url, 'GET', '/admin/coupons', { token })).body.items, []);

  const metrics = String((await call(`http://127.0.0.1:${METRICS_PORT}`, 'GET', '/metrics')).body);
  assert.match(metrics, /^doorstep_database_up 1$/m);
  assert.match(metrics, /^doorstep_request_seconds_count\{method="POST",route="\/auth\/otp",status="200"\} 1$/m);
  await isRefused(['serve'], { ...env, PORT: new URL(url).port }, /Port \d+ is in use/);
  await isRefused(['demo'], env, /belongs to the real service/);
});

test('serve refuses a demo’s database, and one from a newer release', async (t) => {
  const demo = await emptyInstallation(t, 'sqlite');
  const { stop } = await startServer(t, demo.env, { args: ['demo', '--no-simulation'] });
  assert.equal((await stop()).code, 0);
  await demo.assertSound();
  await isRefused(['serve'], demo.env, /holds the demo’s sample data/);

  const newer = await openCompany(t, 'postgres', { crews: 0 });
  await newer.query((db) => db.insertInto('kysely_migration').values({ name: '9999-later', timestamp: '' }).execute());
  await isRefused(['serve'], newer.env, /comes from a newer release/);
});

test('SIGTERM lets a request under way finish', async (t) => {
  const { env } = await emptyInstallation(t, 'sqlite');
  const server = await startServer(t, env);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${server.url}/auth/otp`, { method: 'POST', headers });
  await once(slow, 'continue');

  const ending = server.stop();
  await until('it is stopping', () => server.lines.some((line) => line.includes('"stopping"')));
  const [response] = await once(slow.end(JSON.stringify({ phone: '9876543210' })), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal((await ending).code, 0);
});

test('check names a broken rule and its rows', async (t) => {
  const company = await openCompany(t, 'sqlite', { crews: 1 });
  const { id } = company.crews[0].owner;
  await company.query((db) => db.updateTable('users').set({ rewardBalance: 1 }).where('id', '=', id).execute());
  await isRefused(['check'], company.env, new RegExp(`A reward balance .*\n {2}users: ${id}`));
});
