import { sql } from 'kysely';

/** Enough to show a habit, and a cost that does not grow with the business's history. */
const LATEST = 50;

const itemsWhere = (condition) => sql`count(case when ${condition} then 1 end)`;
const choicesWhere = (condition) => sql`count(distinct case when ${condition} then "choiceId" end)`;

const latestOfMechanic = (query) =>
  query
    .selectFrom('lineItems as own')
    .select('own.id')
    .whereRef('own.proposedBy', '=', 'mechanics.id')
    .orderBy('own.id', 'desc')
    .limit(LATEST);

const oldestCounted = (query) =>
  query.selectFrom(latestOfMechanic(query).as('latest')).select(({ fn }) => fn.min('latest.id').as('id'));

/** Counts over each mechanic's latest proposals. Alternatives are one answer: a decline only if none was taken. */
export async function proposalRates(ctx) {
  const rows = await ctx.db
    .with(
      (table) => table('cutoffs').materialized(),
      (db) => db.selectFrom('mechanics').select((query) => ['mechanics.id', oldestCounted(query).as('oldest')]),
    )
    .selectFrom('cutoffs')
    // A cross join makes SQLite start from the mechanics, and not from every item.
    .crossJoin('lineItems')
    .innerJoin('users', 'users.id', 'cutoffs.id')
    .select([
      'users.id',
      'users.name',
      sql`count(*)`.as('proposed'),
      itemsWhere(sql`kind = 'part'`).as('parts'),
      itemsWhere(sql`"partId" is not null`).as('fromBook'),
      // An item has a price reason exactly when it is above the book.
      itemsWhere(sql`"priceReason" is not null`).as('aboveBook'),
      choicesWhere(sql`"lineItems"."decidedAt" is not null`).as('answered'),
      choicesWhere(sql`approval = 'approved'`).as('taken'),
    ])
    .whereRef('lineItems.proposedBy', '=', 'cutoffs.id')
    .whereRef('lineItems.id', '>=', 'cutoffs.oldest')
    .groupBy(['users.id', 'users.name'])
    .execute();

  const concern = (row) => row.aboveBook + row.declined;
  const items = rows
    .map((row) => ({ ...row, declined: row.answered - row.taken, offBook: row.parts - row.fromBook }))
    .sort((a, b) => concern(b) - concern(a) || a.name.localeCompare(b.name));
  return { latest: LATEST, items };
}
