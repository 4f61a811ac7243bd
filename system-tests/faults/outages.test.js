import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startPostgres } from '../../scripts/lib/postgres.js';
import { openCompany } from '../support/company.js';
import { call, startServer } from '../support/doorstep.js';
import { prepareKannel } from '../support/kannel.js';
import { startTraffic } from '../support/traffic.js';
import { until } from '../support/until.js';

test('PostgreSQL crashes and restarts three times under a running server', async (t) => {
  const postgres = await startPostgres({ fsync: true });
  t.after(postgres.remove);
  const company = await openCompany(t, postgres.url);
  const server = await startServer(t, company.env);
  const traffic = startTraffic(t, company, () => [server]);

  for (let crash = 0; crash < 3; crash += 1) {
    await traffic.untilMore('acknowledged', 60);
    await postgres.crash();
    await traffic.untilMore('unavailable', 10);
    assert.equal((await call(server.url, 'GET', '/health')).status, 503);
    await postgres.restart();
  }
  await traffic.untilMore('acknowledged', 60);
  await traffic.finish();
  assert.equal(traffic.tally.unanswered, 0, 'the server itself stayed up');
});

test('the disk fills three times: writes are refused whole, reads go on, and it recovers', async (t) => {
  const company = await openCompany(t, 'sqlite');
  const server = await startServer(t, company.env);
  const traffic = startTraffic(t, company, () => [server]);
  // A limit on the size of this one process's files, which stands in for a full disk.
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const log = join(company.env.DOORSTEP_DATA, 'doorstep.sqlite-wal');

  for (let round = 0; round < 3; round += 1) {
    await traffic.untilMore('acknowledged', 40);
    // Not a whole number of pages, so that the last write is torn.
    limitFiles(Math.floor(statSync(log).size / 2) + 777);
    await traffic.untilMore('unavailable', 20);
    assert.equal((await call(server.url, 'GET', '/bookings', company.crews[0].owner)).status, 200);
    await company.assertSound();
    limitFiles('unlimited');
  }
  await traffic.untilMore('acknowledged', 40);
  await traffic.finish();
  assert.equal(traffic.tally.unanswered, 0, 'the server itself stayed up');
});

test('with Kannel down a code waits, across a kill, and admins are told; then it arrives and signs in', async (t) => {
  const kannel = await prepareKannel(t);
  const company = await openCompany(t, 'sqlite', { crews: 0 });
  const env = { ...company.env, SMS_GATEWAY_URL: kannel.url, SMS_SENDER: 'SAMPLE' };
  let server = await startServer(t, env);
  const phone = '+919000000001';
  const problemIs = (problem) => async () =>
    (await call(server.url, 'GET', '/admin/setup', company.admin)).body.sms.problem === problem;

  assert.equal((await call(server.url, 'POST', '/auth/otp', { body: { phone } })).status, 200);
  await until('admins see the outage', problemIs('unreachable'));
  const { output: firstLog } = await server.kill();
  await kannel.start();
  server = await startServer(t, env);

  const { to, from, text } = await until('the code arrives', () => kannel.delivered[0]);
  assert.deepEqual([to, from], [phone, 'SAMPLE']);
  const [code] = /\d{6}/.exec(text);
  const { status, body } = await call(server.url, 'POST', '/auth/verify', { body: { phone, code, name: 'Asha' } });
  assert.equal(status, 200);
  await until('the warning clears', problemIs(null));

  const log = firstLog + (await server.stop()).output;
  assert.equal(kannel.delivered.length, 1);
  assert.match(log, /the SMS gateway is failing/);
  assert.doesNotMatch(log, new RegExp(`9000000001|\\b${code}\\b|${body.token}|test-password`));
});
