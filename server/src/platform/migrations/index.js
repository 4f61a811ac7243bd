import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { OperatorError } from '../operator-error.js';
import * as firstRelease from './0001-first-release/index.js';

const MIGRATIONS = { '0001-first-release': firstRelease };
export const LATEST_MIGRATION = Object.keys(MIGRATIONS).at(-1);

/** The last migration that a database has had, or undefined if it is not one of ours. */
export async function currentMigration(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').orderBy('name').execute();
  const unknown = applied.find(({ name }) => !MIGRATIONS[name]);
  if (unknown) {
    throw new OperatorError(
      `This database comes from a newer release of Doorstep (migration ${unknown.name}). ` +
        'Install that release, or restore a backup made before the upgrade.',
    );
  }
  return applied.at(-1)?.name;
}

/** Brings a database forward to `target`. One from a newer release is refused, untouched. */
export async function migrate(db, target = LATEST_MIGRATION) {
  if ((await currentMigration(db)) === target) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateTo(target);
  if (error) throw error;
}
