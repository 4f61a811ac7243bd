import { REFERRAL_REWARD } from '@doorstep/core/payments';
import { findRow } from '../../platform/database/rows.js';
import { notify } from '../notices/notices.js';
import { postReward } from './ledger.js';

async function postToBoth(ctx, booking, referrerId, { amount, reason, notice }) {
  // Sorted, so that two transactions take the users' rows in the same order.
  for (const userId of [booking.customerId, referrerId].sort()) {
    await postReward(ctx, { userId, amount, reason, bookingId: booking.id });
    await notify(ctx, userId, notice, { amount: REFERRAL_REWARD });
  }
}

/** Call as a booking becomes `paid`. Only a phone number's first can claim the row, whichever account it is under. */
export async function rewardReferral(ctx, booking) {
  const { phoneHash, referredBy } = await findRow(ctx, 'users', booking.customerId);
  const isFirst = await ctx.db
    .insertInto('firstPaidBookings')
    .values({ phoneHash, bookingId: booking.id, referrerId: referredBy })
    .onConflict((conflict) => conflict.doNothing())
    .returning('bookingId')
    .executeTakeFirst();
  if (!isFirst || !referredBy) return;
  await postToBoth(ctx, booking, referredBy, {
    amount: REFERRAL_REWARD,
    reason: 'referral',
    notice: 'referral_earned',
  });
}

/** Takes back, once, the rewards that this booking earned. One already spent leaves a negative balance. */
export async function reverseReferral(ctx, booking) {
  const earned = await ctx.db
    .updateTable('firstPaidBookings')
    .set({ reversed: true })
    .where((where) => where.and({ bookingId: booking.id, reversed: false }))
    .returning('referrerId')
    .executeTakeFirst();
  if (!earned?.referrerId) return;
  const reversal = { amount: -REFERRAL_REWARD, reason: 'reversal', notice: 'referral_reversed' };
  await postToBoth(ctx, booking, earned.referrerId, reversal);
}

/** Whether a user who signed up with a friend's code has their first paid booking still ahead. */
export async function awaitsReferral(ctx, { phoneHash, referredBy }) {
  if (!referredBy) return false;
  const first = ctx.db.selectFrom('firstPaidBookings').select('bookingId').where('phoneHash', '=', phoneHash);
  return !(await first.executeTakeFirst());
}
