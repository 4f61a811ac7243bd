const ATTEMPTS = 4;

// A deadlock, or a duplicate that another transaction committed after we checked: a second run sees its result.
const LOST_A_RACE = new Set(['40P01', '23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY']);

/** Runs `work` with a `ctx` whose `db` is a transaction. It may run again, so it must touch only the database. */
export async function transact(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      if (attempt === ATTEMPTS || !LOST_A_RACE.has(error.code)) throw error;
    }
  }
}
