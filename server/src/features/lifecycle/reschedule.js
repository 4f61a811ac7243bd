import { isBeforeHandover } from '@doorstep/core/booking-status';
import { cancellationTerms, isReschedulable } from '@doorstep/core/cancellation';
import { HOUR, sinceCityMidnight } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { moveBooking, saveBooking, WITHOUT_MECHANIC } from '../bookings/records.js';
import { closeOffers } from '../dispatch/offers.js';
import { notifyAbout } from '../notices/notices.js';
import { swapSeat } from '../slots/slots.js';

/** Swaps seats and keeps the price. An Instant booking becomes a slot booking this way too. */
async function moveToSlot(ctx, booking, slotId) {
  const changes = {
    ...(await swapSeat(ctx, booking, slotId)),
    timing: 'slot',
    ...WITHOUT_MECHANIC,
    firstEtaAt: null,
  };
  await closeOffers(ctx, booking);
  if (booking.status === 'requested') return saveBooking(ctx, booking, changes);

  await notifyAbout(ctx, booking, booking.mechanicId, 'rescheduled');
  return moveBooking(ctx, booking, 'requested', changes);
}

export async function reschedule(ctx, booking, slotId) {
  if (!isReschedulable(booking, cancellationTerms(booking, ctx.now).fee)) {
    throw new Refusal('too_late_to_reschedule');
  }
  return slotId === booking.slotId ? booking : moveToSlot(ctx, booking, slotId);
}

/** For a time agreed by phone. The fee's deadline does not bind an admin. */
export async function rescheduleAsAdmin(ctx, booking, slotId) {
  if (!isBeforeHandover(booking)) throw new Refusal('status_changed');
  if (slotId === booking.slotId) throw new Refusal('slot_unchanged', { field: 'slotId' });
  const moved = await moveToSlot(ctx, booking, slotId);
  const when = { day: moved.slotStart, hour: sinceCityMidnight(moved.slotStart) / HOUR };
  await notifyAbout(ctx, moved, moved.customerId, 'moved', when);
  return moved;
}
