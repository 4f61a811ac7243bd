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

  return ({ db }, key) => {
    if (!loaders.has(db)) loaders.set(db, new DataLoader((keys) => readAll(db, keys), OPTIONS));
    return loaders.get(db).load(key);
  };
}
