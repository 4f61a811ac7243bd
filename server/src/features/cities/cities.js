import { point } from '@doorstep/core/fields';
import { cityServing, distanceKm } from '@doorstep/core/geo';
import { Refusal } from '@doorstep/core/refusal';
import { SLOT_START_HOURS } from '@doorstep/core/slots';
import * as z from 'zod';
import { runCompiled } from '../../platform/database/compiled.js';
import { findRow, insertRow } from '../../platform/database/rows.js';

const DEFAULT_CAPACITY = 3;

export const cityAnswer = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  center: point,
  radiusKm: z.number(),
  autoDispatch: z.boolean(),
  localities: z.array(point.extend({ name: z.string() })),
  backdropVersion: z.string().nullable(),
  backdropCredit: z.string().nullable(),
});

/** Seats for each weekday, Sunday first, and each slot of that day. */
export const evenWeek = (capacity) => Array.from({ length: 7 }, () => SLOT_START_HOURS.map(() => capacity));

export const createCity = (ctx, { autoDispatch = true, localities = [], ...details }) =>
  insertRow(ctx, 'cities', { weeklyCapacity: evenWeek(DEFAULT_CAPACITY), ...details, autoDispatch, localities });

/** The active city whose circle holds the pin. */
export async function cityAt(ctx, pin) {
  const circles = await runCompiled(ctx, 'city circles', {}, (db) =>
    db.selectFrom('cities').select(['id', 'active', 'center', 'radiusKm']),
  );
  const serving = cityServing(circles, pin);
  if (!serving) throw new Refusal('outside_service_area', { field: 'addressId' });
  return findRow(ctx, 'cities', serving.id);
}

/** The nearest named locality: enough for a mechanic to weigh an offer without seeing the address. */
export function areaName(city, pin) {
  const nearer = (best, place) => (distanceKm(place, pin) < distanceKm(best, pin) ? place : best);
  return city.localities.length > 0 ? city.localities.reduce(nearer).name : city.name;
}

export const allCities = (ctx) => ctx.db.selectFrom('cities').selectAll().orderBy('name').execute();

export const adminCityAnswer = cityAnswer.extend({
  gstin: z.string().nullable(),
  weeklyCapacity: z.array(z.array(z.int())),
  closedDays: z.array(z.string()),
});
