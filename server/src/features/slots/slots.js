import { cityWeekday, DAY, HOUR, startOfCityDay } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import {
  BOOKABLE_DAYS,
  isClosedDay,
  isSlotOpen,
  isSlotSelectable,
  SLOT_LENGTH,
  SLOT_START_HOURS,
} from '@doorstep/core/slots';
import * as z from 'zod';
import { runCompiled } from '../../platform/database/compiled.js';
import { findRow, found, lockRow } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';
import { newId } from '../../platform/ids.js';

export const slotAnswer = z.object({
  id: z.string(),
  cityId: z.string(),
  start: isoTime,
  end: isoTime,
  capacity: z.int(),
  booked: z.int(),
  closed: z.boolean(),
  selectable: z.boolean(),
});

function slotsOfDay(city, midnight) {
  const capacities = city.weeklyCapacity[cityWeekday(midnight)];
  return SLOT_START_HOURS.map((hour, index) => {
    const start = midnight + hour * HOUR;
    return {
      id: newId(),
      cityId: city.id,
      start,
      end: start + SLOT_LENGTH,
      capacity: capacities[index],
      closed: isClosedDay(city, midnight),
    };
  });
}

/** Today's and the next six days' slots. Missing ones are made here, so no one has to run anything. */
export async function weekOfSlots(ctx, city) {
  const today = startOfCityDay(ctx.now);
  const stored = ctx.db
    .selectFrom('slots')
    .selectAll()
    .where('cityId', '=', city.id)
    .where('start', '>=', today)
    .where('start', '<', today + BOOKABLE_DAYS * DAY)
    .orderBy('start');

  let slots = await stored.execute();
  if (slots.length < BOOKABLE_DAYS * SLOT_START_HOURS.length) {
    const week = Array.from({ length: BOOKABLE_DAYS }, (_, day) => slotsOfDay(city, today + day * DAY)).flat();
    await ctx.db
      .insertInto('slots')
      .values(week)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    slots = await stored.execute();
  }
  return slots.map((slot) => ({ ...slot, selectable: city.active && isSlotSelectable(slot, ctx.now) }));
}

/** A refusal rolls the transaction back, and the seat with it. */
export async function takeSeat(ctx, slotId, cityId) {
  const refusal = (code) => new Refusal(code, { field: 'slotId' });
  if (!slotId) throw refusal('slot_required');

  const [taken] = await runCompiled(ctx, 'take a seat', { slotId }, (db, $) =>
    db
      .updateTable('slots')
      .set((column) => ({ booked: column('booked', '+', 1) }))
      .where('id', '=', $.slotId)
      .whereRef('booked', '<', 'capacity')
      .returningAll(),
  );
  const slot = taken ?? found(await findRow(ctx, 'slots', slotId));
  if (slot.cityId !== cityId) throw refusal('slot_other_city');
  if (!isSlotOpen(slot, ctx.now)) throw refusal('slot_closed');
  if (!taken) throw refusal('slot_full');
  return { slotId, slotStart: slot.start, slotEnd: slot.end };
}

/** Takes the two slots in a fixed order, or owners who swap in opposite directions would deadlock. */
export async function swapSeat(ctx, booking, slotId) {
  for (const id of [booking.slotId, slotId].filter(Boolean).sort()) await lockRow(ctx, 'slots', id);
  const seat = await takeSeat(ctx, slotId, booking.cityId);
  if (!(await findRow(ctx, 'cities', booking.cityId)).active) throw new Refusal('outside_service_area');
  await releaseSeat(ctx, booking);
  return seat;
}

export async function releaseSeat(ctx, { slotId }) {
  if (!slotId) return;
  await ctx.db
    .updateTable('slots')
    .set((column) => ({ booked: column('booked', '-', 1) }))
    .where('id', '=', slotId)
    .execute();
}
