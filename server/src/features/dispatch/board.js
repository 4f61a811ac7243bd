import { lastStepAt } from '@doorstep/core/booking-status';
import { startOfCityDay } from '@doorstep/core/city-time';
import { byDeadline, dayOf, planDay, stopsOf } from '@doorstep/core/dispatch/day-plan';
import { createMatcher, hasFreshPosition } from '@doorstep/core/dispatch/matcher';
import { hasLapsed, offerDueAt, offerFrom } from '@doorstep/core/dispatch/offer-policy';
import { findRow, found, rowsByParent } from '../../platform/database/rows.js';
import { viewBookings } from '../bookings/view.js';
import { needsAttention } from './attention.js';
import { readCity } from './snapshot.js';

const PAGE_SIZE = 30;
const ATTENTION_SHOWN = 100;
const PINS_SHOWN = 200;

export async function readBoard(ctx, cityId, wanted) {
  const city = found(await findRow(ctx, 'cities', cityId));
  const { jobs, mechanics } = await readCity(ctx, city, wanted);
  const locals = mechanics.filter((mechanic) => mechanic.cityId === city.id);
  const names = new Map(mechanics.map(({ id, name }) => [id, name]));
  const named = (row) => row && { ...row, mechanicName: names.get(row.mechanicId) };
  return { city, jobs, mechanics, locals, named, matcher: createMatcher(locals, ctx.now) };
}

const isUnassigned = (job) => job.status === 'requested';

const headline = ({ id, status, booking }) => ({
  bookingId: id,
  status,
  mechanicId: booking.mechanicId,
  reference: booking.reference,
  service: booking.service.name,
  area: booking.address.area,
});

/** A page of a city's unassigned or assigned bookings, earliest deadline first. The cursor is a count of rows. */
export async function listBoard(ctx, { cityId, group, cursor }) {
  const { jobs, named, matcher } = await readBoard(ctx, cityId);
  const listed = jobs.filter((job) => isUnassigned(job) === (group === 'unassigned')).sort(byDeadline);
  const page = listed.slice(cursor, cursor + PAGE_SIZE);
  const rowsOf = await rowsByParent(
    ctx,
    'bookings',
    'id',
    page.map(({ id }) => id),
  );
  const bookings = await viewBookings(
    ctx,
    page.flatMap(({ id }) => rowsOf(id)),
  );
  const items = page.map((job, index) => ({
    ...bookings[index],
    arriveBy: job.arriveBy,
    offerFrom: offerFrom(job),
    offerDueAt: offerDueAt(job),
    offer: named(job.offer),
    best: isUnassigned(job) && !job.offer ? named(matcher.best(job)) : null,
  }));
  return { items, next: listed.length > cursor + PAGE_SIZE ? String(cursor + PAGE_SIZE) : null };
}

function stateOf({ mechanic, current }, now) {
  if (!mechanic.verified) return 'barred';
  if (current) return 'working';
  if (!mechanic.onDuty) return 'off_duty';
  return hasFreshPosition(mechanic, now) ? 'free' : 'silent';
}

function dayOnBoard(plan, now) {
  const { id, name, photoId, position, done } = plan.mechanic;
  const finished = done.map((booking) => {
    const endAt = lastStepAt(booking, 'completed');
    const arriveAt = lastStepAt(booking, 'arrived');
    const leaveAt = lastStepAt(booking, 'en_route');
    return { bookingId: booking.id, status: 'completed', service: booking.service.name, leaveAt, arriveAt, endAt };
  });
  const planned = stopsOf(plan).map(({ job, leaveAt, arriveAt, endAt }) => ({
    ...headline(job),
    leaveAt,
    arriveAt,
    endAt,
    late: arriveAt > job.arriveBy && ['requested', 'assigned', 'en_route'].includes(job.status),
  }));
  const state = stateOf(plan, now);
  const isShared = position.at !== null && (plan.mechanic.onDuty || plan.current);
  const onDuty = plan.mechanic.onDuty && plan.mechanic.verified;
  return { id, name, photoId, state, onDuty, position: isShared ? position : null, stops: [...finished, ...planned] };
}

/** Today's jobs that lack a mechanic, and those that one is about to reach. On site, the mechanic marks the place. */
function isOnMap(job, now) {
  if (isUnassigned(job)) return dayOf(job, now) === startOfCityDay(now) && !hasLapsed(job, now);
  return job.status === 'en_route' || (job.status === 'assigned' && offerFrom(job) <= now);
}

/** The rest of the board: counts, what needs attention, each mechanic's day, and jobs for the map. */
export async function boardOverview(ctx, cityId) {
  const board = await readBoard(ctx, cityId);
  const { city, jobs, mechanics, named } = board;
  const plans = mechanics.map((mechanic) => planDay(mechanic, ctx.now));
  const attention = await needsAttention(ctx, { ...board, plans });
  const unassigned = jobs.filter(isUnassigned).length;
  return {
    autoDispatch: city.autoDispatch,
    counts: { unassigned, assigned: jobs.length - unassigned, attention: attention.length },
    attention: attention.slice(0, ATTENTION_SHOWN).map(({ job, ...entry }) => named({ ...headline(job), ...entry })),
    mechanics: plans.map((plan) => dayOnBoard(plan, ctx.now)),
    pins: jobs
      .filter((job) => isOnMap(job, ctx.now))
      .sort(byDeadline)
      .slice(0, PINS_SHOWN)
      .map((job) => ({ ...headline(job), lat: job.point.lat, lng: job.point.lng })),
  };
}
