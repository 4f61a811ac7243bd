import { cityDate } from '@doorstep/core/city-time';
import { parsePlate } from '@doorstep/core/plates';
import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { whereOngoing } from '../bookings/conditions.js';
import { classify } from '../catalogue/car-models.js';
import { recordOwnerReading } from './odometer.js';

const MAX_CARS = 50;

/** The caller's undeleted car. In a transaction it is held, so that deleting it can't cross with booking it. */
export async function ownCar(ctx, carId) {
  const car = await (ctx.db.isTransaction ? lockRow : findRow)(ctx, 'cars', carId);
  return found(car?.ownerId === ctx.user.id && !car.deletedAt && car);
}

export const ownCars = (ctx) =>
  ctx.db
    .selectFrom('cars')
    .selectAll()
    .where('ownerId', '=', ctx.user.id)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();

/** The plate's columns, unless one of the owner's other cars has it. */
function freePlate(regNo, otherCars) {
  const { key } = parsePlate(regNo);
  const twin = otherCars.find((car) => car.regKey === key);
  if (twin) throw new Refusal('plate_taken', { field: 'regNo', params: { regNo: twin.regNo } });
  return { regNo, regKey: key };
}

// Next year's models go on sale this year.
function refuseFutureYear(ctx, year) {
  if (year > Number(cityDate(ctx.now).slice(0, 4)) + 1) throw new Refusal('year_invalid', { field: 'year' });
}

/** The first car becomes the default. */
export async function addCar(ctx, { regNo, odometerKm, fuel, year, ...model }) {
  refuseFutureYear(ctx, year);
  const owner = await lockRow(ctx, 'users', ctx.user.id);
  const others = await ownCars(ctx);
  if (others.length >= MAX_CARS) throw new Refusal('garage_full', { params: { limit: MAX_CARS } });

  const identity = { ...(await classify(ctx, model)), ...freePlate(regNo, others) };
  const car = await insertRow(ctx, 'cars', { ownerId: owner.id, fuel, year, ...identity });
  await recordOwnerReading(ctx, car, { km: odometerKm });
  if (!owner.defaultCarId) await updateRow(ctx, 'users', owner.id, { defaultCarId: car.id });
  return { ...car, odometerKm };
}

export async function editCar(ctx, carId, { regNo, odometerKm, confirmCorrection, fuel, year, ...naming }) {
  refuseFutureYear(ctx, year);
  const car = await ownCar(ctx, carId);
  const others = (await ownCars(ctx)).filter((other) => other.id !== car.id);
  const { make = car.make, model = car.model, carClass } = naming;
  // Saving the form unchanged must not undo an admin's review.
  const isRenamed = make !== car.make || model !== car.model || (carClass ?? car.carClass) !== car.carClass;
  const keptClass = car.carModelId ? undefined : car.carClass;

  if (odometerKm !== undefined && odometerKm !== car.odometerKm) {
    await recordOwnerReading(ctx, car, { km: odometerKm, confirmCorrection }, 'odometerKm');
  }
  return updateRow(ctx, 'cars', car.id, {
    fuel,
    year,
    ...(regNo && freePlate(regNo, others)),
    ...(isRenamed && (await classify(ctx, { make, model, carClass: carClass ?? keptClass }))),
  });
}

/** The row stays, so that bookings and invoices outlive the car. */
export async function deleteCar(ctx, carId) {
  const owner = await lockRow(ctx, 'users', ctx.user.id);
  const car = await ownCar(ctx, carId);
  const openBooking = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('carId', '=', car.id)
    .where(whereOngoing)
    .executeTakeFirst();
  if (openBooking) throw new Refusal('car_has_open_booking');

  await updateRow(ctx, 'cars', car.id, { deletedAt: ctx.now, needsReview: false });
  if (owner.defaultCarId === car.id) {
    const [next] = await ownCars(ctx);
    await updateRow(ctx, 'users', owner.id, { defaultCarId: next?.id ?? null });
  }
}
