import { HANDOVER_TRIES } from '@doorstep/core/booking-status';
import { Refusal } from '@doorstep/core/refusal';
import { saveBooking } from '../bookings/records.js';

/** Null when the mechanic may take the car. A wrong code's refusal is returned, not thrown, so that the try counts. */
export async function handoverRefusal(ctx, booking, code) {
  const field = 'handoverCode';
  if (booking.handoverWaived) return null;
  if (booking.handoverTries >= HANDOVER_TRIES) throw new Refusal('handover_locked', { field });
  if (!/^\d{4}$/.test(code)) throw new Refusal('handover_code_required', { field });
  if (code === booking.handoverCode) return null;

  const { handoverTries } = await saveBooking(ctx, booking, { handoverTries: booking.handoverTries + 1 });
  return new Refusal('handover_code_wrong', { field, params: { left: HANDOVER_TRIES - handoverTries } });
}
