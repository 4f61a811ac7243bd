import { FINISHED_STATUSES, lastStepAt } from '@doorstep/core/booking-status';
import { nextServiceDue } from '@doorstep/core/odometer';
import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime, orNull } from '../../platform/http/answers.js';

const text = z.string();

export const readingAnswer = z.object({
  id: text,
  carId: text,
  km: z.int(),
  source: text,
  bookingId: orNull(text),
  recordedAt: isoTime,
  status: text,
});

export const carAnswer = z.object({
  id: text,
  ownerId: text,
  make: text,
  model: text,
  fuel: text,
  year: z.int(),
  regNo: text,
  carClass: text,
  deletedAt: orNull(isoTime),
  carModelId: orNull(text),
  needsReview: z.boolean(),
  odometerKm: orNull(z.int()),
  pendingReading: orNull(readingAnswer),
  nextService: orNull(z.object({ state: text, dueAt: isoTime, dueKm: z.int().nullable() })),
});

const periodicServices = (ctx, carIds) =>
  ctx.db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .select(['bookings.carId', 'bookings.steps'])
    .where('bookings.carId', 'in', carIds)
    .where('bookings.status', 'in', FINISHED_STATUSES)
    .where('services.category', '=', 'periodic')
    .execute();

function nextServiceFor(car, services, readings, now) {
  if (services.length === 0) return null;
  const at = Math.max(...services.map((booking) => lastStepAt(booking, 'completed')));
  const upToThen = readings.filter((reading) => reading.status === 'valid' && reading.recordedAt <= at);
  const km = upToThen.length > 0 ? Math.max(...upToThen.map((reading) => reading.km)) : null;
  return nextServiceDue({ last: { at, km }, odometerKm: car.odometerKm, now });
}

/** Cars with what their logs and histories say about them, ready for `carAnswer`. */
export async function viewCars(ctx, cars) {
  if (cars.length === 0) return [];
  const ids = cars.map((car) => car.id);
  const [readingsOf, services] = await Promise.all([
    rowsByParent(ctx, 'odometerReadings', 'carId', ids),
    periodicServices(ctx, ids),
  ]);
  return cars.map((car) => {
    const readings = readingsOf(car.id);
    const ownServices = services.filter((booking) => booking.carId === car.id);
    return {
      ...car,
      pendingReading: readings.find((reading) => reading.status === 'pending'),
      nextService: nextServiceFor(car, ownServices, readings, ctx.now),
    };
  });
}

export const viewCar = async (ctx, car) => (await viewCars(ctx, [car]))[0];
