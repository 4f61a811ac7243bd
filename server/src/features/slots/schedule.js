import { cityDate, cityWeekday, DAY, HOUR, sinceCityMidnight, startOfCityDate } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { SLOT_START_HOURS } from '@doorstep/core/slots';
import { found, lockRow, updateRow } from '../../platform/database/rows.js';
import { weekOfSlots } from './slots.js';

export async function setCapacity(ctx, slotId, capacity) {
  const { booked } = found(await lockRow(ctx, 'slots', slotId));
  if (capacity < booked) throw new Refusal('capacity_below_booked', { field: 'capacity', params: { booked } });
  return updateRow(ctx, 'slots', slotId, { capacity, adjusted: true });
}

// The week is made first, so that a customer's request can't make it from the old schedule while this commits.
async function lockSchedule(ctx, cityId) {
  const city = found(await lockRow(ctx, 'cities', cityId));
  return { city, slots: await weekOfSlots(ctx, city) };
}

/** Slots still to come follow the new template at once, but never drop a booking or undo a capacity set by hand. */
export async function setWeeklyTemplate(ctx, cityId, weeklyCapacity) {
  const { slots } = await lockSchedule(ctx, cityId);
  for (const { id, start, capacity } of slots) {
    const seats = weeklyCapacity[cityWeekday(start)][SLOT_START_HOURS.indexOf(sinceCityMidnight(start) / HOUR)];
    if (start <= ctx.now || seats === capacity) continue;
    await ctx.db
      .updateTable('slots')
      .set((slot) => ({ capacity: slot.case().when('booked', '>', seats).then(slot.ref('booked')).else(seats).end() }))
      .where('id', '=', id)
      .where('adjusted', '=', false)
      .execute();
  }
  return updateRow(ctx, 'cities', cityId, { weeklyCapacity });
}

/** A closed day takes no new booking. Those that it already has stay. */
export async function setDayClosed(ctx, cityId, date, closed) {
  const today = cityDate(ctx.now);
  if (date < today) throw new Refusal('date_passed', { field: 'date' });
  const { city } = await lockSchedule(ctx, cityId);
  const midnight = startOfCityDate(date);
  await ctx.db
    .updateTable('slots')
    .set({ closed })
    .where('cityId', '=', cityId)
    .where('start', '>=', midnight)
    .where('start', '<', midnight + DAY)
    .execute();

  const others = city.closedDays.filter((day) => day >= today && day !== date);
  return updateRow(ctx, 'cities', cityId, { closedDays: closed ? [...others, date].sort() : others });
}
