import { handoverStatus, nextMechanicStatus } from '@doorstep/core/booking-status';
import { travelMillis } from '@doorstep/core/geo';
import { Refusal } from '@doorstep/core/refusal';
import { refuseWhileItemsPending } from '../approvals/items.js';
import { moveBooking } from '../bookings/records.js';
import { refuseWhileBusy } from '../dispatch/offers.js';
import { recordJobOdometer } from '../garage/odometer.js';
import { fileReport } from '../job-sheet/sheet.js';
import { lockWorkingMechanic } from '../mechanics/standing.js';
import { settle } from '../payments/settle.js';
import { handoverRefusal } from './handover.js';

async function setOff(ctx, booking) {
  const mechanic = await lockWorkingMechanic(ctx, booking.mechanicId);
  await refuseWhileBusy(ctx, mechanic.id);
  const trip = mechanic.locatedAt ? travelMillis(mechanic, booking.address) : 0;
  return { firstEtaAt: booking.firstEtaAt ?? ctx.now + trip };
}

/** Three steps each leave a report on the car. An odometer reading is taken with any step. */
async function noteCar(ctx, booking, { status, odometerKm, report }) {
  const moments = { [handoverStatus(booking.mode)]: 'atHandover', dropped: 'atReturn', completed: 'atCompletion' };
  if (moments[status]) await fileReport(ctx, booking, moments[status], { odometerKm, report });
  else if (odometerKm != null) await recordJobOdometer(ctx, booking, odometerKm);
}

/** The assigned mechanic's one step forward. Gives the booking, or the refusal of a wrong handover code. */
export async function advance(ctx, booking, step) {
  const { status, handoverCode } = step;
  if (status !== nextMechanicStatus(booking)) throw new Refusal('status_changed');

  if (status === handoverStatus(booking.mode)) {
    // A mechanic suspended on the way can't take a car. One who already has it can still bring it back.
    await lockWorkingMechanic(ctx, booking.mechanicId);
    const refusal = await handoverRefusal(ctx, booking, handoverCode);
    if (refusal) return refusal;
  }
  if (status === 'completed') await refuseWhileItemsPending(ctx, booking);

  const changes = status === 'en_route' ? await setOff(ctx, booking) : {};
  await noteCar(ctx, booking, step);
  return settle(ctx, await moveBooking(ctx, booking, status, changes));
}
