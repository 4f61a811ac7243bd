// The few things that the two databases say differently.
import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** What the SQLite driver looks for in a statement. */
export const UNSYNCED_MARK = '1 /* unsynced */';

/** Returned by a write outside a transaction, this lets it end before it is on disk. It may then be lost. */
export const withoutWaitingForDisk = (db) =>
  (isPostgres(db) ? sql`set_config('synchronous_commit', 'off', true)` : sql.raw(UNSYNCED_MARK)).as('unsynced');
