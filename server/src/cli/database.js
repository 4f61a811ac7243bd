import { existsSync } from 'node:fs';
import { openDatabase } from '../platform/database/open.js';
import { readFact, writeFact } from '../platform/facts.js';
import { currentMigration, migrate } from '../platform/migrations/index.js';
import { OperatorError } from '../platform/operator-error.js';

const WRONG_PURPOSE = {
  demo: 'holds the demo’s sample data, whose accounts anyone can sign in to. Give the real service a database of its own',
  service: 'belongs to the real service, so the demo leaves it alone. Give the demo a DOORSTEP_DATA of its own',
  moved: 'has been moved to PostgreSQL. Set DATABASE_URL',
};

export const describeDatabase = ({ databaseUrl, databaseFile }) =>
  databaseUrl ? 'the database at DATABASE_URL' : databaseFile;

export async function withDatabase(settings, work) {
  const db = openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** For commands that must not mistake a mistyped folder for an empty company. */
export function withExistingDatabase(settings, work) {
  const missing = new OperatorError(`There is no Doorstep data in ${describeDatabase(settings)}.`);
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) throw missing;
  return withDatabase(settings, async (db) => {
    const migration = await currentMigration(db);
    if (!migration) throw missing;
    return work(db, migration);
  });
}

/** A new database is marked for the first of `purposes`, and from then on is refused for any other. */
export const claimDatabase = (settings, purposes) =>
  withDatabase(settings, async (db) => {
    await migrate(db);
    const { purpose } = (await readFact(db, 'database')) ?? {};
    if (!purpose) await writeFact(db, 'database', { purpose: purposes[0] });
    else if (!purposes.includes(purpose)) {
      throw new OperatorError(`Refusing ${describeDatabase(settings)}: it ${WRONG_PURPOSE[purpose]}.`);
    }
  });
