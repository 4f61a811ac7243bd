import { amountDue } from '@doorstep/core/balance';
import { isFullyRefunded, isInvoiced, paymentStatusOf } from '@doorstep/core/payments';
import { insertRow, rowsWhere } from '../../platform/database/rows.js';
import { moveBooking, saveBooking } from '../bookings/records.js';
import { issueDocuments } from '../invoices/issue.js';
import { notifyAbout } from '../notices/notices.js';
import { reverseReferral, rewardReferral } from '../rewards/referrals.js';

export const paymentsOf = (ctx, booking) => rowsWhere(ctx, 'payments', 'bookingId', [booking.id]);

/** Counts as refunded at once, and stays owed to the customer until an admin records the transfer. */
export async function oweRefund(ctx, booking, amount, reason) {
  await insertRow(ctx, 'refunds', { bookingId: booking.id, amount, reason, createdAt: ctx.now });
  await notifyAbout(ctx, booking, booking.customerId, 'refund_owed', { amount });
  return saveBooking(ctx, booking, { refunded: booking.refunded + amount });
}

async function closeRefundedPayments(ctx, booking) {
  await ctx.db
    .updateTable('payments')
    .set({ status: 'refunded' })
    .where((where) => where.and({ bookingId: booking.id, status: 'success' }))
    .execute();
  await reverseReferral(ctx, booking);
}

/**
 * Call on a locked booking after anything that changes its status or its money. Every consequence is worked out from
 * the booking's figures alone, so the order of events can't matter and a second call changes nothing.
 * `reason` explains a credit that was just given. Gives the booking as it then is.
 */
export async function settle(ctx, booking, reason) {
  if (amountDue(booking) < 0) booking = await oweRefund(ctx, booking, -amountDue(booking), reason);
  if (booking.status === 'completed' && amountDue(booking) === 0) {
    booking = await moveBooking(ctx, booking, 'paid');
    await rewardReferral(ctx, booking);
  }
  if (isFullyRefunded(booking)) await closeRefundedPayments(ctx, booking);

  const paymentStatus = paymentStatusOf(booking, (await paymentsOf(ctx, booking)).at(-1));
  if (paymentStatus !== booking.paymentStatus) booking = await saveBooking(ctx, booking, { paymentStatus });

  // Last, because a serial holds up every other invoice until this transaction ends.
  if (isInvoiced(booking)) await issueDocuments(ctx, booking, reason);
  return booking;
}
