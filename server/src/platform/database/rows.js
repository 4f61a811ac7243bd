import { Refusal } from '@doorstep/core/refusal';
import { newId } from '../ids.js';

const PAGE_SIZE = 30;

/** Missing and not yours get the same answer. */
export function found(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}

const byId = (ctx, table, id) => ctx.db.selectFrom(table).selectAll().where('id', '=', id);

export const findRow = (ctx, table, id) => byId(ctx, table, id).executeTakeFirst();

/** Reads a row and holds it until the transaction ends. */
export const lockRow = (ctx, table, id) => byId(ctx, table, id).forNoKeyUpdate().executeTakeFirst();

export const insertRow = (ctx, table, values) =>
  ctx.db
    .insertInto(table)
    .values({ id: newId(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();

/** The row as changed. Undefined values are left alone, so a PATCH's body can be passed as it is. */
export function updateRow(ctx, table, id, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return findRow(ctx, table, id);
  return ctx.db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();
}

/** One query for many parents: gives a function from a parent's id to its rows, oldest first. */
export async function rowsByParent(ctx, table, column, parentIds) {
  const groups = new Map(parentIds.map((id) => [id, []]));
  if (groups.size > 0) {
    const rows = await ctx.db
      .selectFrom(table)
      .selectAll()
      .where(column, 'in', [...groups.keys()])
      .orderBy('id')
      .execute();
    for (const row of rows) groups.get(row[column]).push(row);
  }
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
