import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DATABASES } from '../../server/test/databases.js';
import { setScene } from '../../server/test/scene.js';
import { emptyInstallation, openCompany } from '../support/company.js';
import { call, isRefused, startServer, succeeds } from '../support/doorstep.js';
import { assertSameRows, everyRow } from '../support/rows.js';
import { scratchFolder } from '../support/scratch.js';
import { startTraffic } from '../support/traffic.js';

const newFile = () => join(scratchFolder(), 'doorstep.backup');

for (const database of DATABASES) {
  test(`a backup made under traffic is one sound instant, with every earlier write (${database})`, async (t) => {
    const company = await openCompany(t, database);
    const server = await startServer(t, company.env);
    const traffic = startTraffic(t, company, () => [server]);
    const bookingIds = (db) => db.selectFrom('bookings').select('id').execute();
    await traffic.untilMore('acknowledged', 60);
    const before = await company.query(bookingIds);
    const file = newFile();
    await succeeds(['backup', file], company.env);
    await traffic.finish();
    assert.equal(statSync(file).mode & 0o777, 0o600);

    const restored = await emptyInstallation(t, database);
    await succeeds(['restore', file], restored.env);
    await restored.assertSound();
    const kept = new Set((await restored.query(bookingIds)).map(({ id }) => id));
    assert.ok(before.length > 0 && before.every(({ id }) => kept.has(id)));
  });
}

test('every row survives a move to PostgreSQL, a backup from there and a restore into SQLite', async (t) => {
  const [first, second, third] = await Promise.all(
    ['sqlite', 'postgres', 'sqlite'].map((db) => emptyInstallation(t, db)),
  );
  const { households } = await first.seed(setScene);
  const move = [['move-to-postgres'], { ...first.env, DATABASE_URL: second.env.DATABASE_URL }];
  const running = await startServer(t, first.env);
  await isRefused(...move, /Stop the server first/);
  await running.stop();
  const original = await first.query(everyRow);

  await succeeds(...move);
  assertSameRows(await second.query(everyRow), original);
  await isRefused(['serve'], first.env, /has been moved to PostgreSQL/);

  const file = newFile();
  await succeeds(['backup', file], second.env);
  await succeeds(['restore', file], third.env);
  assertSameRows(await third.query(everyRow), original);

  const { customer, ids } = households[0];
  const { url } = await startServer(t, third.env);
  assert.equal((await call(url, 'GET', `/uploads/${ids.upload[0]}`, customer)).status, 200, 'old token, old upload');
});

test('backup and restore destroy nothing', async (t) => {
  const [company, empty] = [await openCompany(t, 'sqlite'), await emptyInstallation(t, 'sqlite')];
  const [file, cutShort, notOurs] = [newFile(), newFile(), newFile()];
  await succeeds(['backup', file], company.env);
  writeFileSync(cutShort, readFileSync(file).subarray(0, statSync(file).size / 2));
  writeFileSync(notOurs, 'Category,Service\n'.repeat(100));

  await isRefused(['backup', file], company.env, /already exists/);
  await isRefused(['backup', newFile()], empty.env, /no Doorstep data/);
  await isRefused(['restore', file], company.env, /accounts .* already, and nothing was changed/);
  for (const bad of [cutShort, notOurs]) await isRefused(['restore', bad], empty.env, /damaged, or is not a backup/);
  assert.ok(!existsSync(join(empty.env.DOORSTEP_DATA, 'doorstep.sqlite')));
});
