// Taking a job from its mechanic: back to the board before the handover, straight to another mechanic after it.
import { isBeforeHandover, isUnderWay, OPEN_STATUSES } from '@doorstep/core/booking-status';
import { cityDate, endOfCityDay, startOfCityDate } from '@doorstep/core/city-time';
import { INSTANT_WAIT } from '@doorstep/core/dispatch/day-plan';
import { Refusal } from '@doorstep/core/refusal';
import { insertRow } from '../../platform/database/rows.js';
import { moveBooking, saveBooking, WITHOUT_MECHANIC } from '../bookings/records.js';
import { activeJobIdOf, endDuty } from '../mechanics/duty.js';
import { lockMechanic } from '../mechanics/standing.js';
import { notify, notifyAbout } from '../notices/notices.js';
import { dispatchAtOnce } from './auto-dispatch.js';
import { setOfferState } from './offer-state.js';
import { lockChosenMechanic, offerJob, offerRow } from './offers.js';
import { readJob } from './snapshot.js';

export const isPassable = (booking) => isUnderWay(booking) && !isBeforeHandover(booking);

/** To whoever takes over a started job, it is one to reach as soon as possible. */
export const asTakeover = (job, now) => ({
  ...job,
  timing: 'instant',
  status: 'requested',
  opensAt: now,
  arriveBy: now + INSTANT_WAIT,
});

const release = (ctx, booking, state) =>
  setOfferState(ctx, { bookingId: booking.id, mechanicId: booking.mechanicId, state: 'accepted' }, state);

async function returnToBoard(ctx, booking, state, changes) {
  if (isPassable(booking)) throw new Refusal('car_handed_over');
  if (!isBeforeHandover(booking) || !booking.mechanicId) throw new Refusal('status_changed');
  await release(ctx, booking, state);
  return moveBooking(ctx, booking, 'requested', { ...WITHOUT_MECHANIC, ...changes });
}

export async function giveBack(ctx, booking, reason) {
  await dispatchAtOnce(ctx, await returnToBoard(ctx, booking, 'given_back', { reason, givenBack: true }));
}

export async function takeBack(ctx, booking, { reason, ...choice }) {
  const returned = await returnToBoard(ctx, booking, 'taken_back', { reason });
  await notifyAbout(ctx, booking, booking.mechanicId, 'taken_back', { reason });
  await (choice.mechanicId ? offerJob(ctx, returned, choice) : dispatchAtOnce(ctx, returned));
  return returned;
}

/**
 * For a mechanic who is sick or called away. They go off duty, and the jobs due by the end of `until` that they
 * have not started return to the board as if given back. The reason is kept from customers. Gives how many returned.
 */
export async function giveDayOff(ctx, mechanicId, { reason, until = cityDate(ctx.now) }) {
  if (until < cityDate(ctx.now)) throw new Refusal('date_passed', { field: 'until' });
  const lastDay = startOfCityDate(until);
  const isDue = (where) => where('slotStart', 'is', null).or('slotStart', '<=', endOfCityDay(lastDay));
  const held = await ctx.db
    .selectFrom('bookings')
    .selectAll()
    .where('mechanicId', '=', mechanicId)
    .where('status', 'in', OPEN_STATUSES)
    .where(isDue)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await endDuty(ctx, await lockMechanic(ctx, mechanicId));
  await notify(ctx, mechanicId, 'day_off', { reason, lastDay });

  const unstarted = held.filter(isBeforeHandover);
  for (const booking of unstarted) {
    const changes = { givenBack: true, revision: booking.revision + 1 };
    await dispatchAtOnce(ctx, await returnToBoard(ctx, booking, 'taken_back', changes));
  }
  return unstarted.length;
}

/** The status stays. There is no offer to decline, since the car can't be left with no one. */
export async function passOn(ctx, booking, { reason, ...choice }) {
  if (!isPassable(booking)) throw new Refusal('status_changed');
  const job = asTakeover(await readJob(ctx, booking), ctx.now);
  const mechanic = await lockChosenMechanic(ctx, job, choice);
  const { name } = mechanic;
  if (await activeJobIdOf(ctx, mechanic.id)) throw new Refusal('mechanic_on_another_job', { params: { name } });

  await release(ctx, booking, 'taken_back');
  const accepted = { state: 'accepted', adminId: ctx.user.id, closedAt: ctx.now };
  await insertRow(ctx, 'offers', { ...offerRow(ctx, job, mechanic), ...accepted });
  await notifyAbout(ctx, booking, booking.mechanicId, 'taken_back', { reason });
  await notifyAbout(ctx, booking, mechanic.id, 'passed_to_you', { area: booking.address.area });
  await notifyAbout(ctx, booking, booking.customerId, 'mechanic_changed', { name });
  return saveBooking(ctx, booking, { mechanicId: mechanic.id });
}
