// Reads bookings, offers and mechanics into the shapes that the matcher works on, in a fixed number of queries.
import { OPEN_STATUSES, handoverStatus, lastStepAt } from '@doorstep/core/booking-status';
import { endOfCityDay, startOfCityDay } from '@doorstep/core/city-time';
import { jobTimes } from '@doorstep/core/dispatch/day-plan';
import { groupBy } from '@doorstep/core/group-by';
import { findRow, rowsWhere } from '../../platform/database/rows.js';
import { mayWork } from '../mechanics/standing.js';

const JOB_COLUMNS = [
  ...['id', 'reference', 'cityId', 'mechanicId', 'mode', 'timing', 'slotStart', 'slotEnd', 'createdAt'],
  ...['status', 'steps', 'service', 'address', 'returnPending', 'handoverTries', 'handoverWaived'],
];
const MECHANIC_COLUMNS = [
  ...['mechanics.id', 'mechanics.cityId', 'users.name', 'photoId', 'skills'],
  ...['verified', 'suspended', 'licenceExpiresAt', 'onDuty', 'lat', 'lng', 'locatedAt'],
];

export const isLive = (offer, now) => offer?.state === 'open' && now < offer.expiresAt;

/** A booking as a job. `offers` are its offers, oldest first. */
export function toJob(booking, offers, now) {
  const { id, timing, mode, status, createdAt, slotStart, slotEnd, service, address } = booking;
  const times = jobTimes({ timing, mode, createdAt, slotStart, slotEnd, durationMin: service.durationMin });
  // A refusal was for the time that was offered, and is forgotten when the job moves.
  const answers = offers.filter((offer) => offer.arriveBy === times.arriveBy);
  return {
    id,
    timing,
    status,
    category: service.category,
    point: address,
    opensAt: times.opensAt,
    arriveBy: times.arriveBy,
    workMillis: booking.returnPending ? 0 : times.workMillis,
    workStartedAt: lastStepAt(booking, handoverStatus(mode)),
    asked: answers.length > 0 ? new Map(answers.map((offer) => [offer.mechanicId, offer])) : null,
    offer: offers.find((offer) => isLive(offer, now)) ?? null,
    booking,
  };
}

function lookupBy(rows, keyOf) {
  const groups = groupBy(rows, keyOf);
  return (key) => groups.get(key) ?? [];
}

const holderOf = (job) => job.booking.mechanicId ?? job.offer?.mechanicId;

function toMechanic(row, { jobs, done = [], city }, now) {
  return {
    id: row.id,
    name: row.name,
    photoId: row.photoId,
    cityId: row.cityId,
    verified: mayWork(row, now),
    licensedUntil: row.licenceExpiresAt === null ? Infinity : endOfCityDay(row.licenceExpiresAt),
    skills: row.skills,
    onDuty: row.onDuty,
    position: row.locatedAt === null ? { ...city.center, at: null } : { lat: row.lat, lng: row.lng, at: row.locatedAt },
    jobs,
    done,
    jobsDoneToday: done.length,
  };
}

const selectMechanics = (ctx) =>
  ctx.db.selectFrom('mechanics').innerJoin('users', 'users.id', 'mechanics.id').select(MECHANIC_COLUMNS);

/** Open bookings and cars still to be returned. */
async function readUnfinished(ctx, column, value, isWanted = (where) => where.lit(true)) {
  const bookings = ctx.db.selectFrom('bookings').select(JOB_COLUMNS).where(column, '=', value);
  const [open, toReturn] = await Promise.all([
    bookings.where('status', 'in', OPEN_STATUSES).where(isWanted).execute(),
    bookings.where('returnPending', '=', true).where('mechanicId', 'is not', null).execute(),
  ]);
  return [...open, ...toReturn];
}

export const onlyBooking = (booking) => (where) => where('id', '=', booking.id);

const isHeld = (where) =>
  where('mechanicId', 'is not', null).or(
    'id',
    'in',
    where.selectFrom('offers').select('bookingId').where('state', '=', 'open'),
  );

/**
 * What dispatch knows about a city: its unfinished `jobs`, and `mechanics` with theirs.
 * Given the condition `wanted`, it skips the other jobs that no one holds, which are most of a week's.
 */
export async function readCity(ctx, city, wanted) {
  const today = startOfCityDay(ctx.now);
  const [bookings, offers, rows, finished] = await Promise.all([
    readUnfinished(ctx, 'cityId', city.id, wanted && ((where) => where.or([wanted(where), isHeld(where)]))),
    ctx.db
      .selectFrom('bookings')
      .innerJoin('offers', 'offers.bookingId', 'bookings.id')
      .selectAll('offers')
      .where('bookings.status', '=', 'requested')
      .where('bookings.cityId', '=', city.id)
      .orderBy('offers.id')
      .execute(),
    selectMechanics(ctx).where('mechanics.cityId', '=', city.id).where('verified', '=', 'verified').execute(),
    ctx.db
      .selectFrom('offers')
      .innerJoin('bookings', 'bookings.id', 'offers.bookingId')
      .select(['bookings.id', 'bookings.mechanicId', 'bookings.steps', 'bookings.service'])
      .where('offers.cityId', '=', city.id)
      .where('offers.state', '=', 'accepted')
      .where('offers.arriveBy', '>=', today)
      .where('bookings.status', 'not in', [...OPEN_STATUSES, 'cancelled'])
      .where('bookings.returnPending', '=', false)
      .execute(),
  ]);
  const offersOf = lookupBy(offers, (offer) => offer.bookingId);
  const jobs = bookings.map((booking) => toJob(booking, offersOf(booking.id), ctx.now));
  const jobsOf = lookupBy(jobs, holderOf);
  // A rescheduled job was accepted more than once.
  const doneToday = new Map(
    finished.filter((done) => lastStepAt(done, 'completed') >= today).map((done) => [done.id, done]),
  );
  const doneBy = lookupBy([...doneToday.values()], (booking) => booking.mechanicId);

  // Someone who was rejected since, or lent by another city, still shows for as long as they hold a job here.
  const listed = new Set(rows.map(({ id }) => id));
  const others = [...new Set(jobs.map(holderOf))].filter((id) => id && !listed.has(id));
  if (others.length > 0) rows.push(...(await selectMechanics(ctx).where('mechanics.id', 'in', others).execute()));

  const mechanics = rows.map((row) => toMechanic(row, { jobs: jobsOf(row.id), done: doneBy(row.id), city }, ctx.now));
  return { jobs, mechanics };
}

/** One mechanic, with their accepted jobs and live offers in any city. */
export async function readMechanic(ctx, mechanicId) {
  const [row, accepted, offers] = await Promise.all([
    selectMechanics(ctx).where('mechanics.id', '=', mechanicId).executeTakeFirstOrThrow(),
    readUnfinished(ctx, 'mechanicId', mechanicId),
    ctx.db.selectFrom('offers').selectAll().where('mechanicId', '=', mechanicId).where('state', '=', 'open').execute(),
  ]);
  const live = new Map(offers.filter((offer) => isLive(offer, ctx.now)).map((offer) => [offer.bookingId, offer]));
  const offered =
    live.size > 0
      ? await ctx.db
          .selectFrom('bookings')
          .select(JOB_COLUMNS)
          .where('id', 'in', [...live.keys()])
          .execute()
      : [];
  const jobs = [
    ...accepted.map((booking) => toJob(booking, [], ctx.now)),
    ...offered
      .filter(({ status }) => status === 'requested')
      .map((booking) => toJob(booking, [live.get(booking.id)], ctx.now)),
  ];
  const city = row.locatedAt === null && (await findRow(ctx, 'cities', row.cityId));
  return toMechanic(row, { jobs, city }, ctx.now);
}

export const offersFor = (ctx, booking) => rowsWhere(ctx, 'offers', 'bookingId', [booking.id]);

export const readJob = async (ctx, booking) => toJob(booking, await offersFor(ctx, booking), ctx.now);
