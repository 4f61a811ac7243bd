import { LRUCache } from 'lru-cache';

const placeholders = new Proxy({}, { get: (_, name) => Symbol(name) });
const cachesByDialect = new Map();

function cacheFor(db) {
  const dialect = db.getExecutor().adapter.constructor;
  if (!cachesByDialect.has(dialect)) cachesByDialect.set(dialect, new LRUCache({ max: 500 }));
  return cachesByDialect.get(dialect);
}

/**
 * For busy paths, where building a query costs more than running it. `build(db, $)` runs once for each `name`,
 * and writes `$.id` wherever `values.id` belongs. So `name` must differ whenever the query's shape does.
 */
export async function runCompiled({ db }, name, values, build) {
  const cache = cacheFor(db);
  let query = cache.get(name);
  if (!query) cache.set(name, (query = build(db, placeholders).compile(db)));

  const parameters = query.parameters.map((given) => (typeof given === 'symbol' ? values[given.description] : given));
  return (await db.executeQuery({ ...query, parameters })).rows;
}
