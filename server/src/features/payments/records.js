import { findRow, found, insertRow, updateRow } from '../../platform/database/rows.js';
import { readableCode } from '../../platform/ids.js';
import { holdBooking, lockBooking, saveBooking } from '../bookings/records.js';
import { settle } from './settle.js';

/** Starts with the booking's reference, so a line in a bank statement leads to its booking. */
export const newOrderRef = (booking) => booking.reference + readableCode(8);

export const addPayment = (ctx, booking, details) =>
  insertRow(ctx, 'payments', {
    bookingId: booking.id,
    orderRef: newOrderRef(booking),
    status: 'created',
    createdAt: ctx.now,
    ...details,
  });

/** A payment as it stands once its booking is locked, for a caller with one of `parts` in that booking. */
export async function lockPayment(ctx, id, parts) {
  const booking = await lockBooking(ctx, found(await findRow(ctx, 'payments', id)).bookingId, parts);
  return { booking, payment: await findRow(ctx, 'payments', id) };
}

/** The same for the bank or a timed task. */
export async function holdPayment(ctx, { id, bookingId }) {
  const booking = await holdBooking(ctx, bookingId);
  return { booking, payment: await findRow(ctx, 'payments', id) };
}

/** The only way that money comes in. */
export async function receive(ctx, booking, payment, details) {
  await updateRow(ctx, 'payments', payment.id, { ...details, status: 'success', settledAt: ctx.now });
  await settle(ctx, await saveBooking(ctx, booking, { received: booking.received + payment.amount }));
  return findRow(ctx, 'payments', payment.id);
}

export async function markFailed(ctx, booking, payment) {
  const failed = await updateRow(ctx, 'payments', payment.id, { status: 'failed' });
  await settle(ctx, booking);
  return failed;
}
