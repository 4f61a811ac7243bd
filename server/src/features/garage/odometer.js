// A reading's figure and date never change. Its status does: `valid`, `corrected` by a later entry, `pending` the
// owner's word, or `rejected` by the owner.
import { endOfCityDay, MINUTE, startOfCityDate, startOfCityDay } from '@doorstep/core/city-time';
import { contradictedBy, formatKilometres } from '@doorstep/core/odometer';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { notify } from '../notices/notices.js';

const CLOCK_SLACK = 2 * MINUTE;

/** A car's whole log, latest date first. */
export const readingsOf = (ctx, carId) =>
  ctx.db
    .selectFrom('odometerReadings')
    .selectAll()
    .where('carId', '=', carId)
    .orderBy('recordedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

const isValid = (reading) => reading.status === 'valid';
const validReadings = async (ctx, carId) => (await readingsOf(ctx, carId)).filter(isValid);

export const latestOdometer = async (ctx, carId) => (await validReadings(ctx, carId))[0];

async function markCorrected(ctx, readings) {
  if (readings.length === 0) return;
  const ids = readings.map((reading) => reading.id);
  await ctx.db.updateTable('odometerReadings').set({ status: 'corrected' }).where('id', 'in', ids).execute();
}

/** Makes a reading that has just become valid count: those that it contradicts stop counting. */
async function enforce(ctx, reading) {
  const valid = await validReadings(ctx, reading.carId);
  const outranked = contradictedBy(reading, valid);
  await markCorrected(ctx, outranked);
  const latest = valid.find((other) => !outranked.includes(other));
  await updateRow(ctx, 'cars', reading.carId, { odometerKm: latest.km });
  return reading;
}

/** A bare date means the end of that day, so it follows the readings that the day already has. */
function momentOf(ctx, car, recordedAt) {
  if (recordedAt == null) return ctx.now;
  if (recordedAt > ctx.now + CLOCK_SLACK) throw new Refusal('odometer_future', { field: 'recordedAt' });
  if (recordedAt < startOfCityDate(`${car.year - 1}-01-01`)) {
    throw new Refusal('odometer_before_car', { field: 'recordedAt' });
  }
  return Math.min(recordedAt === startOfCityDay(recordedAt) ? endOfCityDay(recordedAt) : recordedAt, ctx.now);
}

/** The caller holds the car's row. `field` names the input that carried the figure. */
export async function recordOwnerReading(ctx, car, { km, recordedAt, confirmCorrection }, field = 'km') {
  const reading = { carId: car.id, km, source: 'user', recordedAt: momentOf(ctx, car, recordedAt) };
  const [conflict] = contradictedBy(reading, await validReadings(ctx, car.id));
  if (conflict && !confirmCorrection) {
    const params = { km: formatKilometres(conflict.km), at: conflict.recordedAt };
    throw new Refusal('odometer_lower', { field, params });
  }
  return enforce(ctx, await insertRow(ctx, 'odometerReadings', reading));
}

/** A mechanic's lower reading waits for the owner, and never holds up the job. */
export async function recordJobOdometer(ctx, booking, km) {
  const car = await lockRow(ctx, 'cars', booking.carId);
  const log = await readingsOf(ctx, car.id);
  const ofThisJob = log.filter((reading) => reading.bookingId === booking.id);
  if (ofThisJob[0]?.km === km) return ofThisJob[0];
  await markCorrected(
    ctx,
    ofThisJob.filter((reading) => reading.status === 'pending'),
  );

  const reading = { carId: car.id, km, source: 'mechanic', bookingId: booking.id, recordedAt: ctx.now };
  if (contradictedBy(reading, log.filter(isValid)).length === 0) {
    return enforce(ctx, await insertRow(ctx, 'odometerReadings', reading));
  }
  await notify(ctx, car.ownerId, 'odometer_lower', { bookingId: booking.id, car: car.model, km: formatKilometres(km) });
  return insertRow(ctx, 'odometerReadings', { ...reading, status: 'pending' });
}

export async function decideReading(ctx, car, readingId, correct) {
  const reading = await findRow(ctx, 'odometerReadings', readingId);
  found(reading?.carId === car.id);
  if (reading.status !== 'pending') throw new Refusal('reading_decided');
  const decided = await updateRow(ctx, 'odometerReadings', reading.id, { status: correct ? 'valid' : 'rejected' });
  return correct ? enforce(ctx, decided) : decided;
}
