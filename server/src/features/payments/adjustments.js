import { amountDue, amountOwed } from '@doorstep/core/balance';
import { isBeforeHandover, isOpen } from '@doorstep/core/booking-status';
import { amountKept } from '@doorstep/core/payments';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, updateRow } from '../../platform/database/rows.js';
import { withdrawPendingItems } from '../approvals/items.js';
import { lockBooking, moveBooking, saveBooking } from '../bookings/records.js';
import { notifyAbout } from '../notices/notices.js';
import { paymentWith } from './online.js';
import { addPayment, receive } from './records.js';
import { oweRefund, settle } from './settle.js';

function refuseAbove(limit, amount, code) {
  if (amount > limit) throw new Refusal(code, { field: 'amount', params: { limit } });
}

const addCredit = (ctx, booking, amount) => saveBooking(ctx, booking, { credit: booking.credit + amount });

/** A refund is also a credit, so it never reopens a debt. */
export async function refund(ctx, booking, { amount, reason }) {
  refuseAbove(amountKept(booking), amount, 'refund_too_high');
  const credited = await addCredit(ctx, booking, amount);
  return settle(ctx, await oweRefund(ctx, credited, amount, reason), reason);
}

/** Takes an amount off what is still due: a cancellation fee, or part of a bill. */
export async function waive(ctx, booking, { amount, reason }) {
  refuseAbove(amountDue(booking), amount, 'credit_too_high');
  await notifyAbout(ctx, booking, booking.customerId, 'credit_given', { amount });
  return settle(ctx, await addCredit(ctx, booking, amount), reason);
}

/** Money that came with no order and through no mechanic: cash at the office, or a transfer with its reference. */
export async function recordReceipt(ctx, booking, { amount, bankReference }) {
  refuseAbove(amountDue(booking), amount, 'receipt_too_high');
  if (bankReference && (await paymentWith(ctx, 'bankReference', bankReference))) {
    throw new Refusal('bank_reference_used', { field: 'bankReference' });
  }
  const payment = await addPayment(ctx, booking, { method: bankReference ? 'online' : 'cash', amount, bankReference });
  await notifyAbout(ctx, booking, booking.customerId, 'payment_received', { amount });
  await receive(ctx, booking, payment);
  return findRow(ctx, 'bookings', booking.id);
}

/** Ends a job that its mechanic can't finish. Items that no one decided are withdrawn, never approved. */
export async function closeJob(ctx, booking, { amount, reason }) {
  if (!isOpen(booking)) throw new Refusal('status_changed');
  if (isBeforeHandover(booking)) throw new Refusal('job_not_started');
  refuseAbove(amountOwed(booking), amount, 'credit_too_high');

  await withdrawPendingItems(ctx, booking);
  await notifyAbout(ctx, booking, booking.mechanicId, 'job_closed');
  const returnPending = booking.mode === 'pickup' && booking.status !== 'dropped';
  const changes = { reason, returnPending, credit: booking.credit + amount };
  return settle(ctx, await moveBooking(ctx, booking, 'completed', changes), reason);
}

export async function recordTransfer(ctx, refundId, transferReference) {
  const booking = await lockBooking(ctx, found(await findRow(ctx, 'refunds', refundId)).bookingId);
  const { amount, transferredAt } = await findRow(ctx, 'refunds', refundId);
  if (transferredAt) throw new Refusal('refund_transferred');
  await notifyAbout(ctx, booking, booking.customerId, 'refund_sent', { amount });
  return updateRow(ctx, 'refunds', refundId, { transferredAt: ctx.now, transferReference });
}
