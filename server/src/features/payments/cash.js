import { amountDue } from '@doorstep/core/balance';
import { isOpen } from '@doorstep/core/booking-status';
import { awaitsConfirmation, isReceived } from '@doorstep/core/payments';
import { Refusal } from '@doorstep/core/refusal';
import { updateRow } from '../../platform/database/rows.js';
import { notifyAbout } from '../notices/notices.js';
import { addPayment, markFailed, receive } from './records.js';
import { paymentsOf, settle } from './settle.js';

const tell = (ctx, booking, userId, kind, { amount }) => notifyAbout(ctx, booking, userId, kind, { amount });

function refuseUnlessAwaited(payment) {
  if (payment.method === 'online') throw new Refusal('payment_is_online');
  if (payment.status !== 'created') throw new Refusal('payment_closed');
}

/** The mechanic says that they were handed all that is due. Saying so again can only correct the method. */
export async function recordCash(ctx, booking, method) {
  if (isOpen(booking)) throw new Refusal('cash_too_early');
  const recorded = (await paymentsOf(ctx, booking)).find(awaitsConfirmation);
  if (recorded) return updateRow(ctx, 'payments', recorded.id, { method });
  if (amountDue(booking) === 0) throw new Refusal('nothing_due');

  const payment = await addPayment(ctx, booking, { method, amount: amountDue(booking), mechanicId: ctx.user.id });
  await tell(ctx, booking, booking.customerId, 'cash_recorded', payment);
  await settle(ctx, booking);
  return payment;
}

/** Also withdraws a dispute. */
export async function confirmCash(ctx, booking, payment) {
  if (payment.method !== 'online' && isReceived(payment)) return payment;
  refuseUnlessAwaited(payment);
  await tell(ctx, booking, payment.mechanicId, 'cash_confirmed', payment);
  return receive(ctx, booking, payment);
}

export async function disputeCash(ctx, booking, payment, disputeReason) {
  refuseUnlessAwaited(payment);
  if (!payment.disputeReason) await tell(ctx, booking, payment.mechanicId, 'cash_disputed', payment);
  return updateRow(ctx, 'payments', payment.id, { disputeReason });
}

/** The record is struck out for a smaller one, which stays in the mechanic's takings for the day that they took it. */
async function receivePart(ctx, booking, recorded, amount) {
  if (amount >= recorded.amount)
    throw new Refusal('cash_part_too_high', { field: 'part', params: { limit: recorded.amount } });
  const { method, mechanicId, createdAt } = await updateRow(ctx, 'payments', recorded.id, { status: 'failed' });
  const payment = await addPayment(ctx, booking, { method, amount, mechanicId, createdAt });
  for (const userId of [booking.customerId, mechanicId]) await tell(ctx, booking, userId, 'cash_part_paid', payment);
  return receive(ctx, booking, payment);
}

/** An admin's decision on a dispute or a silence. */
export async function decideCash(ctx, booking, payment, { received, part }) {
  refuseUnlessAwaited(payment);
  if (received && part) return receivePart(ctx, booking, payment, part);
  if (received) {
    await tell(ctx, booking, booking.customerId, 'payment_received', payment);
    return confirmCash(ctx, booking, payment);
  }
  for (const userId of [booking.customerId, payment.mechanicId]) {
    await tell(ctx, booking, userId, 'cash_rejected', payment);
  }
  return markFailed(ctx, booking, payment);
}
