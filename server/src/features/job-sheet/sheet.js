import { isBeingWorkedOn } from '@doorstep/core/job-sheet';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found } from '../../platform/database/rows.js';
import { saveBooking } from '../bookings/records.js';
import { recordJobOdometer } from '../garage/odometer.js';
import { notifyAbout } from '../notices/notices.js';
import { shareWithBooking } from '../uploads/uploads.js';

// Every function here takes a locked booking, whose lock covers its sheet.

const saveSheet = (ctx, booking, changes) =>
  ctx.db
    .insertInto('jobSheets')
    .values({ id: booking.id, ...changes })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();

/** Writes down the car's state at a `moment`: `atHandover`, `atReturn` or `atCompletion`. Any of it may be missing. */
export async function fileReport(ctx, booking, moment, { odometerKm = null, report }) {
  const { fuelLevel = null, photoIds = [], notes = null } = report ?? {};
  await shareWithBooking(ctx, { uploadIds: photoIds, bookingId: booking.id, field: 'photoIds' });
  if (odometerKm !== null) await recordJobOdometer(ctx, booking, odometerKm);
  await saveSheet(ctx, booking, { [moment]: { at: ctx.now, odometerKm, fuelLevel, photoIds, notes } });
}

/** `position` is the inclusion's place in the booking's copy of the service, as it came in the URL. */
export async function tickInclusion(ctx, booking, position, done) {
  found(Object.keys(booking.service.inclusions).includes(position));
  if (!isBeingWorkedOn(booking)) throw new Refusal('checklist_closed');
  const ticks = (await findRow(ctx, 'jobSheets', booking.id))?.ticks ?? {};
  await saveSheet(ctx, booking, { ticks: { ...ticks, [position]: done ? (ticks[position] ?? ctx.now) : undefined } });
}

/** The mechanic is back with a car whose booking was cancelled. The task stays open until someone confirms it. */
export async function bringCarBack(ctx, booking, condition) {
  const isReported = (await findRow(ctx, 'jobSheets', booking.id))?.atReturn;
  if (!booking.returnPending || isReported) throw new Refusal('status_changed');
  await fileReport(ctx, booking, 'atReturn', condition);
  await notifyAbout(ctx, booking, booking.customerId, 'car_returned');
}

/** Ends the tracking, the mechanic's sight of the address and their busy state. */
export async function confirmCarBack(ctx, booking) {
  if (!booking.returnPending) throw new Refusal('status_changed');
  await saveSheet(ctx, booking, { returnConfirmedAt: ctx.now });
  for (const userId of [booking.mechanicId, booking.customerId]) {
    if (userId !== ctx.user.id) await notifyAbout(ctx, booking, userId, 'return_confirmed');
  }
  return saveBooking(ctx, booking, { returnPending: false });
}
