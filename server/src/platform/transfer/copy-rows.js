// Copies one database into another of either kind. It knows no table by name, so a new one needs nothing here.
import { sql } from 'kysely';
import { isPostgres } from '../database/dialects.js';
import { insertRows } from '../database/rows.js';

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

// Each of these runs `work` in a transaction, and checks references once it is done, so rows may arrive in any order.

async function loadIntoSqlite(db, tables, work) {
  // Merely deferred, the checks would search every child table for each parent row that arrives.
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    return await db.transaction().execute(async (target) => {
      const result = await work(target);
      const [orphan] = (await sql`select * from pragma_foreign_key_check limit 1`.execute(target)).rows;
      if (orphan) throw new Error(`A row of ${orphan.table} refers to a missing row of ${orphan.parent}`);
      return result;
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

async function loadIntoPostgres(db, tables, work) {
  const { rows } = await sql`
    select relname, conname from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)`.execute(db);
  async function setTiming(target, timing) {
    for (const { relname, conname } of rows.filter((row) => tables.some(({ name }) => name === row.relname))) {
      await sql`alter table ${sql.table(relname)} alter constraint ${sql.id(conname)} ${sql.raw(timing)}`.execute(
        target,
      );
    }
  }
  return db.transaction().execute(async (target) => {
    await setTiming(target, 'deferrable initially deferred');
    const result = await work(target);
    await sql`set constraints all immediate`.execute(target);
    await setTiming(target, 'not deferrable');
    return result;
  });
}

async function copyTable(source, target, table) {
  const size = columnsOfType(table, 'bytea').length > 0 ? FILES_PER_BATCH : ROWS_PER_BATCH;
  let copied = 0;
  for await (const rows of (isPostgres(source) ? postgresBatches : sqliteBatches)(source, table.name, size)) {
    // A JSON column may hold a bare string, which the drivers would take for text that is already encoded.
    for (const { name } of columnsOfType(table, 'json')) {
      for (const row of rows) if (row[name] !== null) row[name] = JSON.stringify(row[name]);
    }
    await insertRows({ db: target }, table.name, rows);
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
    (isPostgres(to) ? loadIntoPostgres : loadIntoSqlite)(to, tables, async (target) => {
      for (const { name } of tables) await target.deleteFrom(name).execute();
      let copied = 0;
      for (const table of tables) copied += await copyTable(source, target, table);
      return copied;
    }),
  );
}
