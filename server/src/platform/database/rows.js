import { Refusal } from '@doorstep/core/refusal';
import { newId } from '../ids.js';
import { inChunks } from '../in-chunks.js';
import { runCompiled, runForKeys } from './compiled.js';
import { sharedRead } from './shared-queries.js';

const PAGE_SIZE = 30;
const ROWS_PER_INSERT = 50;

/** Missing and not yours get the same answer. */
export function found(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}

const columnsOf = (row) => Object.keys(row).filter((column) => row[column] !== undefined);

const rowFinders = new Map();

/** Simultaneous callers share a query, and may get the same object, so none may change it. */
export async function findRow(ctx, table, id) {
  if (!id) return undefined;
  if (!rowFinders.has(table)) {
    const byIds = (db, ids) => db.selectFrom(table).selectAll().where('id', 'in', ids);
    rowFinders.set(table, sharedRead(`rows of ${table}`, 'id', byIds));
  }
  return rowFinders.get(table)(ctx, id);
}

/** Reads a row and holds it until the transaction ends. */
export async function lockRow(ctx, table, id) {
  const [row] = await runCompiled(ctx, `lock ${table}`, { id }, (db, $) =>
    db.selectFrom(table).selectAll().where('id', '=', $.id).forNoKeyUpdate(),
  );
  return row;
}

function runInsert(ctx, table, rows, purpose, finish) {
  const columns = [...new Set(rows.flatMap(columnsOf))];
  const values = rows.flatMap((row) => columns.map((column) => row[column] ?? null));
  return runCompiled(ctx, `insert ${rows.length} ${table} ${columns} ${purpose}`, values, (db, $) => {
    const placeholdersOf = (_, index) =>
      Object.fromEntries(columns.map((column, place) => [column, $[index * columns.length + place]]));
    return finish(db.insertInto(table).values(rows.map(placeholdersOf)));
  });
}

export async function insertRow(ctx, table, values) {
  const [row] = await runInsert(ctx, table, [{ id: newId(), ...values }], 'to read', (insert) => insert.returningAll());
  return row;
}

/** Inserts any number of rows. Given `orUpdate`, a row whose id exists has those columns set instead. */
export async function insertRows(ctx, table, rows, { orUpdate } = {}) {
  const newValues = ({ ref }) => Object.fromEntries(orUpdate.map((column) => [column, ref(`excluded.${column}`)]));
  const finish = (insert) =>
    orUpdate ? insert.onConflict((conflict) => conflict.column('id').doUpdateSet(newValues)) : insert;
  for await (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    await runInsert(ctx, table, chunk, `or update ${orUpdate}`, finish);
  }
}

/** The row as changed. Undefined values are left alone, so a PATCH's body can be passed as it is. */
export function updateRow(ctx, table, id, values) {
  // Setting an id, even to itself, makes SQLite search every table that refers to it.
  const changes = { ...values, id: undefined };
  if (columnsOf(changes).length === 0) return findRow(ctx, table, id);
  return ctx.db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();
}

/** The rows whose `column` is one of `keys`, oldest first. */
export async function rowsWhere(ctx, table, column, keys) {
  if (keys.length === 0) return [];
  return runForKeys(ctx, `${table} by ${column}`, keys, (db, wanted) =>
    db.selectFrom(table).selectAll().where(column, 'in', wanted).orderBy('id'),
  );
}

/** One query for many parents: gives a function from a parent's id to its rows, oldest first. */
export async function rowsByParent(ctx, table, column, parentIds) {
  const groups = new Map(parentIds.map((id) => [id, []]));
  for (const row of await rowsWhere(ctx, table, column, [...groups.keys()])) groups.get(row[column]).push(row);
  return (id) => groups.get(id) ?? [];
}

/** One page of a query, newest first, as `{ items, next }`. */
export async function pageOf(query, cursor, idColumn = 'id') {
  const rows = await (cursor ? query.where(idColumn, '<', cursor) : query)
    .orderBy(idColumn, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}
