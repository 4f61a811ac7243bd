import { handoverStatus, nextMechanicStatus } from '@doorstep/core/booking-status';
import { travelMillis } from '@doorstep/core/geo';
import { Refusal } from '@doorstep/core/refusal';
import { refuseWhileItemsPending } from '../approvals/items.js';
import { moveBooking } from '../bookings/records.js';
import { refuseWhileBusy } from '../dispatch/offers.js';
import { recordJobOdometer } from '../garage/odometer.js';
import { lockWorkingMechanic } from '../mechanics/standing.js';
import { settle } from '../payments/settle.js';
import { handoverRefusal } from './handover.js';

async function setOff(ctx, booking) {
  const mechanic = await lockWorkingMechanic(ctx, booking.mechanicId);
  await refuseWhileBusy(ctx, mechanic.id);
  const trip = mechanic.locatedAt ? travelMillis(mechanic, booking.address) : 0;
  return { firstEtaAt: booking.firstEtaAt ?? ctx.now + trip };
}

/** The assigned mechanic's one step forward. Gives the booking, or the refusal of a wrong handover code. */
export async function advance(ctx, booking, { status, handoverCode, odometerKm }) {
  if (status !== nextMechanicStatus(booking)) throw new Refusal('status_changed');

  if (status === handoverStatus(booking.mode)) {
    const refusal = await handoverRefusal(ctx, booking, handoverCode);
    if (refusal) return refusal;
  }
  if (status === 'completed') await refuseWhileItemsPending(ctx, booking);
  if (odometerKm != null) await recordJobOdometer(ctx, booking, odometerKm);

  const changes = status === 'en_route' ? await setOff(ctx, booking) : {};
  return settle(ctx, await moveBooking(ctx, booking, status, changes));
}
