import DataLoader from 'dataloader';
import { runForKeys } from './compiled.js';

const OPTIONS = { cache: false, maxBatchSize: 32, batchScheduleFn: setImmediate };

/**
 * Gives `(ctx, input) => result`, where the calls of one turn of the event loop share one `runAll(ctx, inputs)`,
 * which gives a result for each input. Nothing is cached.
 */
export function sharedQuery(runAll) {
  const loaders = new WeakMap();
  return async ({ db }, input) => {
    // A transaction has no one to share with, and must not wait for the next turn.
    if (db.isTransaction) return (await runAll({ db }, [input]))[0];
    if (!loaders.has(db)) loaders.set(db, new DataLoader((inputs) => runAll({ db }, inputs), OPTIONS));
    return loaders.get(db).load(input);
  };
}

/** Gives `(ctx, key) => row`. Callers with the same key get the same object, so none may change it. */
export const sharedRead = (name, keyColumn, build) =>
  sharedQuery(async (ctx, keys) => {
    const byKey = new Map((await runForKeys(ctx, name, keys, build)).map((row) => [row[keyColumn], row]));
    return keys.map((key) => byKey.get(key));
  });
