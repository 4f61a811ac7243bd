import { sql } from 'kysely';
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

/** Runs `build(db, keys)`, a query about a list of keys, which is built once for each length of list. */
export const runForKeys = (ctx, name, keys, build) =>
  runCompiled(ctx, `${keys.length} ${name}`, keys, (db, $) =>
    build(
      db,
      keys.map((_, index) => $[index]),
    ),
  );

/** Runs `build(db)`, a statement that reads `rows` as a table named `given`. `columns` gives each one's SQL type. */
export function runForRows(ctx, name, columns, rows, build) {
  const names = Object.keys(columns);
  const values = rows.flatMap((row) => names.map((column) => row[column]));
  return runCompiled(ctx, `${rows.length} ${name}`, values, (db, $) => {
    const cellsOf = (index) =>
      names.map((column, place) => sql`cast(${$[index * names.length + place]} as ${sql.raw(columns[column])})`);
    const table = sql.join(rows.map((_, index) => sql`(${sql.join(cellsOf(index))})`));
    return sql`with given (${sql.join(names.map((column) => sql.id(column)))}) as (values ${table}) ${build(db)}`;
  });
}
