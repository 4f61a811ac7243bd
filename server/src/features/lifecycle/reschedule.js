import { cancellationTerms, isReschedulable } from '@doorstep/core/cancellation';
import { Refusal } from '@doorstep/core/refusal';
import { moveBooking, saveBooking } from '../bookings/records.js';
import { closeOffers } from '../dispatch/offers.js';
import { notifyAbout } from '../notices/notices.js';
import { releaseSeat, takeSeat } from '../slots/slots.js';

/** Swaps seats and keeps the price. An Instant booking becomes a slot booking this way too. */
export async function reschedule(ctx, booking, slotId) {
  if (!isReschedulable(booking, cancellationTerms(booking, ctx.now).fee)) {
    throw new Refusal('too_late_to_reschedule');
  }
  if (slotId === booking.slotId) return booking;

  await releaseSeat(ctx, booking);
  const changes = {
    ...(await takeSeat(ctx, slotId, booking.cityId)),
    timing: 'slot',
    mechanicId: null,
    firstEtaAt: null,
  };
  await closeOffers(ctx, booking);
  if (booking.status === 'requested') return saveBooking(ctx, booking, changes);

  await notifyAbout(ctx, booking, booking.mechanicId, 'rescheduled');
  return moveBooking(ctx, booking, 'requested', changes);
}
