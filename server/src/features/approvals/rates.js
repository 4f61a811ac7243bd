import { DAY } from '@doorstep/core/city-time';
import { sql } from 'kysely';

const PERIOD_DAYS = 90;

const APPROVALS = ['pending', 'approved', 'declined', 'withdrawn'];

const itemsWhere = (condition) => sql`count(case when ${condition} then 1 end)`;
const choicesWhere = (condition) => sql`count(distinct case when ${condition} then "choiceId" end)`;

/**
 * For each mechanic who put items to owners in the period. Alternatives count as one answer, which is a decline only
 * if the owner took none of them.
 */
export async function proposalRates(ctx) {
  const rows = await ctx.db
    .selectFrom('lineItems')
    .innerJoin('users', 'users.id', 'lineItems.proposedBy')
    .select([
      'users.id',
      'users.name',
      sql`count(*)`.as('proposed'),
      itemsWhere(sql`kind = 'part'`).as('parts'),
      itemsWhere(sql`"partId" is not null`).as('fromBook'),
      // An item has a price reason exactly when it is above the book.
      itemsWhere(sql`"priceReason" is not null`).as('aboveBook'),
      choicesWhere(sql`"decidedAt" is not null`).as('answered'),
      choicesWhere(sql`approval = 'approved'`).as('taken'),
    ])
    // Naming every approval lets the index on (approval, askedAt) serve the period.
    .where('approval', 'in', APPROVALS)
    .where('askedAt', '>=', ctx.now - PERIOD_DAYS * DAY)
    .groupBy(['users.id', 'users.name'])
    .execute();

  const concern = (row) => row.aboveBook + row.declined;
  const items = rows
    .map((row) => ({ ...row, declined: row.answered - row.taken, offBook: row.parts - row.fromBook }))
    .sort((a, b) => concern(b) - concern(a) || a.name.localeCompare(b.name));
  return { days: PERIOD_DAYS, items };
}
