import assert from 'node:assert/strict';

export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const entries = tables.map(async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Every original row is there with every value. Tables and columns that a migration added are allowed. */
export function assertSameRows(actual, original) {
  for (const [table, rows] of Object.entries(original)) {
    const columns = Object.keys(rows[0] ?? {});
    const comparable = (list) => list.map((row) => JSON.stringify(columns.map((column) => row[column]))).sort();
    assert.deepEqual(comparable(actual[table]), comparable(rows), `the rows of ${table}`);
  }
}
