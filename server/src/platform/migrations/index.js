import { Migrator } from 'kysely';
import * as firstRelease from './0001-first-release/index.js';

const MIGRATIONS = { '0001-first-release': firstRelease };

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
