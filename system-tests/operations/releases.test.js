// releases/ holds a database of sample data from each release, made by `npm run fixture`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { withDatabase } from '../../server/src/cli/database.js';
import { openSession } from '../../server/src/platform/sessions.js';
import { callerFor } from '../../server/test/caller.js';
import { DATABASES } from '../../server/test/databases.js';
import { emptyInstallation } from '../support/company.js';
import { succeeds } from '../support/doorstep.js';
import { assertSameRows, everyRow } from '../support/rows.js';
import { scratchFolder } from '../support/scratch.js';

const FOLDER = join(import.meta.dirname, 'releases');

const schemaOf = async (db) =>
  Object.fromEntries((await db.introspection.getTables()).map(({ name, columns }) => [name, columns]));

test('a released migration has not been edited', async (t) => {
  for (const release of readdirSync(FOLDER)) {
    const [old, fresh] = [await emptyInstallation(t, 'sqlite'), await emptyInstallation(t, 'sqlite')];
    writeFileSync(join(old.env.DOORSTEP_DATA, 'doorstep.sqlite'), gunzipSync(readFileSync(join(FOLDER, release))));
    const [migrated, expected] = await Promise.all([old, fresh].map(({ seed }) => seed(({ db }) => schemaOf(db))));
    assert.deepEqual(migrated, expected, `${release} differs. Add a migration; before a release, run: npm run fixture`);
  }
});

for (const release of readdirSync(FOLDER)) {
  for (const database of DATABASES) {
    test(`${release} opens whole (${database})`, async (t) => {
      const databaseFile = join(scratchFolder(), 'release.backup');
      writeFileSync(databaseFile, gunzipSync(readFileSync(join(FOLDER, release))));
      const installation = await emptyInstallation(t, database);

      await succeeds(['restore', databaseFile], installation.env);
      await installation.assertSound();
      assertSameRows(await installation.query(everyRow), await withDatabase({ databaseFile }, everyRow));

      await installation.seed(async ({ app, db, ctx }) => {
        const bookings = await db.selectFrom('bookings').selectAll().execute();
        assert.ok(bookings.some(({ status }) => status === 'paid'));
        for (const { id, customerId, total } of bookings) {
          const owner = callerFor(app, await openSession(ctx(), customerId));
          assert.equal((await owner.get(`/bookings/${id}`)).total, total);
        }
      });
    });
  }
}
