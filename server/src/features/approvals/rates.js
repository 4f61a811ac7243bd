import { sql } from 'kysely';
import { isPostgres } from '../../platform/database/dialects.js';

/** Enough to show a habit, and a cost that does not grow with the business's history. */
const LATEST = 50;

const itemsWhere = (condition) => sql`count(case when ${condition} then 1 end)`;
const choicesWhere = (condition) => sql`count(distinct case when ${condition} then "choiceId" end)`;

const latestOfMechanic = ({ selectFrom }) =>
  selectFrom('lineItems as own')
    .whereRef('own.proposedBy', '=', 'mechanics.id')
    .orderBy('own.askedAt', 'desc')
    .orderBy('own.id', 'desc')
    .limit(LATEST);

/** Each database has its own way to take a few rows for each mechanic. Any shared form reads every item on one of them. */
function latestItems({ db }) {
  const mechanics = db.selectFrom('mechanics');
  return isPostgres(db)
    ? mechanics.crossJoinLateral((query) => latestOfMechanic(query).selectAll().as('lineItems'))
    : mechanics.crossJoin('lineItems').where('lineItems.id', 'in', (query) => latestOfMechanic(query).select('own.id'));
}

/** Counts over each mechanic's latest proposals. Alternatives are one answer: a decline only if none was taken. */
export async function proposalRates(ctx) {
  const rows = await latestItems(ctx)
    .innerJoin('users', 'users.id', 'mechanics.id')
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
    .groupBy(['users.id', 'users.name'])
    .execute();

  const concern = (row) => row.aboveBook + row.declined;
  const items = rows
    .map((row) => ({ ...row, declined: row.answered - row.taken, offBook: row.parts - row.fromBook }))
    .sort((a, b) => concern(b) - concern(a) || a.name.localeCompare(b.name));
  return { latest: LATEST, items };
}
