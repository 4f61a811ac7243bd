import { MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { insertRow } from './database/rows.js';
import { keyedHash } from './secrets.js';

// A limit is `{ name, max, window }`, counted for each subject over a sliding window.
const keyOf = (ctx, limit, subject) => keyedHash(ctx, `${limit.name}:${subject}`);

/** Exact only while the caller holds a lock that stands for the subject. */
export async function refuseOverLimit(ctx, limit, subject) {
  const { events, firstExpiry } = await ctx.db
    .selectFrom('rateEvents')
    .select(({ fn }) => [fn.countAll().as('events'), fn.min('expiresAt').as('firstExpiry')])
    .where('key', '=', keyOf(ctx, limit, subject))
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirst();
  if (events >= limit.max) {
    throw new Refusal('too_many_requests', { params: { minutes: Math.ceil((firstExpiry - ctx.now) / MINUTE) } });
  }
}

export const countTowardsLimit = (ctx, limit, subject) =>
  insertRow(ctx, 'rateEvents', { key: keyOf(ctx, limit, subject), expiresAt: ctx.now + limit.window });

export async function spendLimit(ctx, limit, subject) {
  await refuseOverLimit(ctx, limit, subject);
  await countTowardsLimit(ctx, limit, subject);
}

export const rateLimitSweep = {
  name: 'forget old rate events',
  every: MINUTE,
  run: (ctx) => ctx.db.deleteFrom('rateEvents').where('expiresAt', '<=', ctx.now).execute(),
};
