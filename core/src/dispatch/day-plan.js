// A mechanic's day as a chain of stops: the job under way, then the others by deadline.
// A job is { id, timing, category, point, opensAt, arriveBy, workMillis, status, workStartedAt }.
import { MINUTE, startOfCityDay } from '../city-time.js';
import { ON_SITE_STATUSES } from '../booking-status.js';
import { travelMillis } from '../geo.js';

/** The wait that dispatch plans for, from booking an Instant job to the mechanic's arrival. */
export const INSTANT_WAIT = 60 * MINUTE;
const WORKSHOP_ROUND_TRIP = 60 * MINUTE;
// A job that has overrun is never assumed to end this very minute.
const LEAST_WORK_LEFT = 15 * MINUTE;

/** When a booking's mechanic may arrive, and how long it then keeps them. */
export function jobTimes({ timing, mode, createdAt, slotStart, slotEnd, durationMin }) {
  return {
    opensAt: timing === 'slot' ? slotStart : createdAt,
    arriveBy: timing === 'slot' ? slotEnd : createdAt + INSTANT_WAIT,
    workMillis: durationMin * MINUTE + (mode === 'pickup' ? WORKSHOP_ROUND_TRIP : 0),
  };
}

/** Earliest deadline first. Within one slot the shorter job leads, which leaves time to reach the other. */
export const byDeadline = (a, b) => a.arriveBy - b.arriveBy || a.workMillis - b.workMillis || (a.id < b.id ? -1 : 1);

export const isWaiting = (job) => job.status === 'requested' || job.status === 'assigned';

/** The day that a job will be done on. One left over from yesterday belongs to today. */
export const dayOf = (job, now) => startOfCityDay(Math.max(job.opensAt, now));

/** The stop that follows another. `busyMillis` is the unbroken driving and work so far, any of which may overrun. */
export function nextStop(previous, job) {
  const travel = travelMillis(previous.point, job.point);
  const earliest = previous.endAt + travel;
  const arriveAt = isWaiting(job) ? Math.max(earliest, job.opensAt) : earliest;
  const busyMillis = Math.max(0, previous.busyMillis - (arriveAt - earliest)) + travel + job.workMillis;
  return { job, point: job.point, leaveAt: arriveAt - travel, arriveAt, endAt: arriveAt + job.workMillis, busyMillis };
}

function stopOnSite(job, now) {
  const arriveAt = job.workStartedAt ?? now;
  const endAt = Math.max(arriveAt + job.workMillis, now + LEAST_WORK_LEFT);
  return { job, point: job.point, leaveAt: arriveAt, arriveAt, endAt, busyMillis: job.workMillis };
}

/**
 * Plans one day of a mechanic's open jobs. `current` is the stop under way, if any, and `waiting` the stops after it.
 * `start` is where and when the first waiting stop sets out from. `jobCount` includes finished jobs.
 */
export function planDay(mechanic, now, day = startOfCityDay(now)) {
  const today = startOfCityDay(now);
  const jobs = mechanic.jobs.filter((job) => (isWaiting(job) ? dayOf(job, now) : today) === day);
  const here = { point: mechanic.position, endAt: now, busyMillis: 0 };
  const underWay = jobs.find((job) => !isWaiting(job));
  const current =
    underWay && (ON_SITE_STATUSES.includes(underWay.status) ? stopOnSite(underWay, now) : nextStop(here, underWay));
  const start = current ?? here;

  const waiting = [];
  for (const job of jobs.filter(isWaiting).sort(byDeadline)) waiting.push(nextStop(waiting.at(-1) ?? start, job));
  const jobCount = jobs.length + (day === today ? mechanic.jobsDoneToday : 0);
  return { mechanic, start, current, waiting, jobCount };
}

export const stopsOf = ({ current, waiting }) => (current ? [current, ...waiting] : waiting);
