import { insertRow } from '../../platform/database/rows.js';

/** The only way that a reward balance changes. */
export async function postReward(ctx, { userId, amount, reason, bookingId }) {
  if (amount === 0) return;
  await insertRow(ctx, 'rewardEntries', { userId, amount, reason, bookingId, at: ctx.now });
  await ctx.db
    .updateTable('users')
    .set((column) => ({ rewardBalance: column('rewardBalance', '+', amount) }))
    .where('id', '=', userId)
    .execute();
}
