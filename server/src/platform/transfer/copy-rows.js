// Copies one database into another of either kind. It knows no table by name, so a new one needs nothing here.
import { sql } from 'kysely';
import { isPostgres } from '../database/dialects.js';

const ROWS_PER_BATCH = 250;
const FILES_PER_BATCH = 10;

const columnsOfType = (table, type) => table.columns.filter(({ dataType }) => dataType.toLowerCase() === type);

async function* postgresBatches(db, table, size) {
  await sql`declare source no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(size)} from source`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close source`.execute(db);
}

async function* sqliteBatches(db, table, size) {
  const query = db.selectFrom(table).selectAll().select('rowid').orderBy('rowid').limit(size);
  for (let after = 0; ;) {
    const rows = await query.where('rowid', '>', after).execute();
    if (rows.length === 0) break;
    after = rows.at(-1).rowid;
    yield rows.map(({ rowid, ...row }) => row);
  }
}

/** Checks references once `work` is done, so that rows may arrive in any order. */
async function withLateReferenceChecks(db, tables, work) {
  if (!isPostgres(db)) {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    return work();
  }
  const { rows } = await sql`
    select relname, conname from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)`.execute(db);
  async function setTiming(timing) {
    for (const { relname, conname } of rows.filter((row) => tables.some(({ name }) => name === row.relname))) {
      await sql`alter table ${sql.table(relname)} alter constraint ${sql.id(conname)} ${sql.raw(timing)}`.execute(db);
    }
  }
  await setTiming('deferrable initially deferred');
  const result = await work();
  await sql`set constraints all immediate`.execute(db);
  await setTiming('not deferrable');
  return result;
}

async function copyTable(source, target, table) {
  const size = columnsOfType(table, 'bytea').length > 0 ? FILES_PER_BATCH : ROWS_PER_BATCH;
  let copied = 0;
  for await (const rows of (isPostgres(source) ? postgresBatches : sqliteBatches)(source, table.name, size)) {
    // A JSON column may hold a bare string, which the drivers would take for text that is already encoded.
    for (const { name } of columnsOfType(table, 'json')) {
      for (const row of rows) if (row[name] !== null) row[name] = JSON.stringify(row[name]);
    }
    await target.insertInto(table.name).values(rows).execute();
    copied += rows.length;
  }
  return copied;
}

/** Replaces the rows of `to` with one instant's rows of `from`, all or nothing. Both must be at the same migration. */
export async function copyRows(from, to) {
  // At least one of them is a SQLite file, whose tables are ours alone.
  const tables = await (isPostgres(from) ? to : from).introspection.getTables();
  const snapshot = isPostgres(from) ? from.transaction().setIsolationLevel('repeatable read') : from.transaction();
  return snapshot.execute((source) =>
    to.transaction().execute((target) =>
      withLateReferenceChecks(target, tables, async () => {
        for (const { name } of tables) await target.deleteFrom(name).execute();
        let copied = 0;
        for (const table of tables) copied += await copyTable(source, target, table);
        return copied;
      }),
    ),
  );
}
