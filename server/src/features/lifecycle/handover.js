import { HANDOVER_TRIES, isBeforeHandover } from '@doorstep/core/booking-status';
import { HANDOVER_CODE } from '@doorstep/core/inputs/approvals';
import { Refusal } from '@doorstep/core/refusal';
import { saveBooking } from '../bookings/records.js';
import { notifyAbout } from '../notices/notices.js';

/** Null when the mechanic may take the car. A wrong code's refusal is returned, not thrown, so that the try counts. */
export async function handoverRefusal(ctx, booking, code) {
  const field = 'handoverCode';
  if (booking.handoverWaived) return null;
  if (booking.handoverTries >= HANDOVER_TRIES) throw new Refusal('handover_locked', { field });
  if (!HANDOVER_CODE.test(code)) throw new Refusal('handover_code_required', { field });
  if (code === booking.handoverCode) return null;

  const { handoverTries } = await saveBooking(ctx, booking, { handoverTries: booking.handoverTries + 1 });
  return new Refusal('handover_code_wrong', { field, params: { left: HANDOVER_TRIES - handoverTries } });
}

/** The owner is told too, since the code is their safeguard. */
export async function waiveHandover(ctx, booking) {
  if (!isBeforeHandover(booking)) throw new Refusal('status_changed');
  if (booking.handoverWaived) return booking;
  for (const userId of [booking.customerId, booking.mechanicId].filter(Boolean)) {
    await notifyAbout(ctx, booking, userId, 'handover_waived');
  }
  return saveBooking(ctx, booking, { handoverWaived: true });
}
