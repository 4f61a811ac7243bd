import { amountDue } from '@doorstep/core/balance';
import { insertRow } from '../../platform/database/rows.js';
import { moveBooking, saveBooking } from '../bookings/records.js';

/** Call on a locked booking after anything that changes its status or its money. Gives the booking as it then is. */
export async function settle(ctx, booking) {
  const excess = -amountDue(booking);
  if (excess > 0) {
    await insertRow(ctx, 'refunds', { bookingId: booking.id, amount: excess, createdAt: ctx.now });
    booking = await saveBooking(ctx, booking, { refunded: booking.refunded + excess });
  }
  if (booking.status === 'completed' && amountDue(booking) === 0) {
    return moveBooking(ctx, booking, 'paid', { paymentStatus: 'paid' });
  }
  return booking;
}
