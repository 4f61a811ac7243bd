import DataLoader from 'dataloader';
import { runCompiled } from './compiled.js';

const OPTIONS = { cache: false, maxBatchSize: 32, batchScheduleFn: setImmediate };

/**
 * Gives `(ctx, key) => row`, where the lookups of one turn of the event loop share one query. Nothing is cached.
 * `build(db, keys)` selects each row's key as `key`.
 */
export function sharedRead(name, build) {
  const loaders = new WeakMap();

  async function readAll(db, keys) {
    const rows = await runCompiled({ db }, `${keys.length} ${name}`, keys, (db, $) =>
      build(
        db,
        keys.map((_, index) => $[index]),
      ),
    );
    const byKey = new Map(rows.map((row) => [row.key, row]));
    return keys.map((key) => byKey.get(key));
  }

  return async ({ db }, key) => {
    // A transaction has no one to share with, and must not wait for the next turn.
    if (db.isTransaction) return (await readAll(db, [key]))[0];
    if (!loaders.has(db)) loaders.set(db, new DataLoader((keys) => readAll(db, keys), OPTIONS));
    return loaders.get(db).load(key);
  };
}

const rowReads = new Map();

/** `findRow` for a row that many requests want at once. They may get the same object, so none may change it. */
export function sharedRow(ctx, table, id) {
  if (!rowReads.has(table)) {
    rowReads.set(
      table,
      sharedRead(`rows of ${table}`, (db, ids) =>
        db.selectFrom(table).selectAll().select('id as key').where('id', 'in', ids),
      ),
    );
  }
  return rowReads.get(table)(ctx, id);
}
