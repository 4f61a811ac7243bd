import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Kysely } from 'kysely';
import { postgresDialect } from './postgres.js';
import { IN_MEMORY, sqliteDialect } from './sqlite.js';

/** PostgreSQL at `databaseUrl` if there is one, otherwise the embedded database in `databaseFile`. */
export function openDatabase({ databaseUrl, databaseFile }) {
  if (databaseUrl) return new Kysely({ dialect: postgresDialect(databaseUrl) });
  if (databaseFile !== IN_MEMORY) mkdirSync(dirname(databaseFile), { recursive: true, mode: 0o700 });
  return new Kysely({ dialect: sqliteDialect(databaseFile) });
}
