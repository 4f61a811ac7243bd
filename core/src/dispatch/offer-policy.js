// When auto-dispatch offers a job, and to whom.
import { lastStepAt } from '../booking-status.js';
import { HOUR, MINUTE, SECOND, startOfCityDay, toMillis } from '../city-time.js';
import { byDeadline, dayOf } from './day-plan.js';
import { createMatcher } from './matcher.js';

export const OFFER_LIFETIME = 120 * SECOND;
/** After this wait with no mechanic, an Instant customer is offered a slot or a free cancellation. */
export const INSTANT_PATIENCE = 15 * MINUTE;

// A slot job is offered early while most mechanics are idle. On a busy day that would tie up the people whom
// Instant jobs need, so it waits until the last lead.
export const EARLY_LEAD = 2 * HOUR;
const LAST_LEAD = 30 * MINUTE;
const QUIET_IDLE_SHARE = 0.5;
const LAPSES_AFTER = 2 * HOUR;

const before = (lead) => (job) => (job.timing === 'slot' ? job.opensAt - lead : job.opensAt);

/** The earliest that a job may be offered, and when it is offered however busy the city is. */
export const offerFrom = before(EARLY_LEAD);
export const offerDueAt = before(LAST_LEAD);

/** Too long past its time to send someone unannounced: an admin must speak to the owner first. */
export const hasLapsed = (job, now) => now > job.arriveBy + LAPSES_AFTER;

export const isLongWait = (booking, now) =>
  booking.timing === 'instant' &&
  booking.status === 'requested' &&
  now - toMillis(lastStepAt(booking, 'requested')) >= INSTANT_PATIENCE;

export const holdsOffer = (mechanic) => mechanic.jobs.some((job) => job.status === 'requested');

/**
 * The offers to make now, as [{ jobId, mechanicId }], for jobs that have neither a mechanic nor a live offer.
 * A mechanic is asked one thing at a time.
 */
export function chooseOffers(jobs, mechanics, now) {
  const onDuty = mechanics.filter((mechanic) => mechanic.verified && mechanic.onDuty);
  const isIdle = (mechanic) => mechanic.jobs.every((job) => dayOf(job, now) > startOfCityDay(now));
  const idle = new Set(onDuty.filter(isIdle).map(({ id }) => id));
  const matcher = createMatcher(
    onDuty.filter((mechanic) => !holdsOffer(mechanic)),
    now,
  );

  const offers = [];
  for (const job of jobs.filter((job) => offerFrom(job) <= now && !hasLapsed(job, now)).sort(byDeadline)) {
    const isQuiet = idle.size > onDuty.length * QUIET_IDLE_SHARE;
    const best = (isQuiet || offerDueAt(job) <= now) && matcher.best(job);
    if (!best) continue;
    matcher.setAside(job, best.mechanicId);
    idle.delete(best.mechanicId);
    offers.push({ jobId: job.id, mechanicId: best.mechanicId });
  }
  return offers;
}
