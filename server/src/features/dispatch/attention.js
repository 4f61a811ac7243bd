// What an admin should look at now. Each entry is { kind, job, since } and sometimes more.
import { HANDOVER_TRIES, isBeforeHandover, lastStepAt } from '@doorstep/core/booking-status';
import { MINUTE } from '@doorstep/core/city-time';
import { stopsOf } from '@doorstep/core/dispatch/day-plan';
import { isClearedFor } from '@doorstep/core/dispatch/matcher';
import { hasLapsed, offerDueAt } from '@doorstep/core/dispatch/offer-policy';
import { overdueApprovals } from '../approvals/waiting.js';

const SILENT_AFTER = 5 * MINUTE;

/** Most pressing first. */
export const ATTENTION_KINDS = [
  'mechanic_barred',
  'mechanic_off_duty',
  'handover_locked',
  'no_candidate',
  'running_late',
  'location_silent',
  'approval_waiting',
  'return_car',
  'lapsed',
];

function aboutUnassigned(job, matcher, now) {
  if (job.offer || now < offerDueAt(job)) return [];
  if (hasLapsed(job, now)) return { kind: 'lapsed', job, since: job.arriveBy };
  return matcher.hasCandidate(job) ? [] : { kind: 'no_candidate', job, since: offerDueAt(job) };
}

function* aboutMechanic(plan, now) {
  const { mechanic, current } = plan;
  for (const job of mechanic.jobs) {
    if (!job.offer && !isClearedFor(mechanic, job)) yield { kind: 'mechanic_barred', job, since: null };
  }
  for (const { job, arriveAt } of stopsOf(plan)) {
    if (['assigned', 'en_route'].includes(job.status) && arriveAt > job.arriveBy) {
      yield { kind: 'running_late', job, since: job.arriveBy, expectedAt: arriveAt };
    }
  }
  if (!current) return;

  const { job } = current;
  const { booking } = job;
  if (!mechanic.onDuty && isClearedFor(mechanic, job)) yield { kind: 'mechanic_off_duty', job, since: null };
  const heardAt = Math.max(mechanic.position.at, lastStepAt(booking, 'en_route'));
  if (now - heardAt >= SILENT_AFTER) yield { kind: 'location_silent', job, since: heardAt };
  if (booking.returnPending) {
    // An admin ended the job with the car away, by cancelling it or by closing it as completed.
    yield { kind: 'return_car', job, since: lastStepAt(booking, 'cancelled') ?? lastStepAt(booking, 'completed') };
  }
  if (isBeforeHandover(booking) && booking.handoverTries >= HANDOVER_TRIES && !booking.handoverWaived) {
    yield { kind: 'handover_locked', job, since: lastStepAt(booking, 'arrived') };
  }
}

async function waitingApprovals(ctx, city, jobs) {
  const overdue = await overdueApprovals(ctx).where('bookings.cityId', '=', city.id).execute();
  const since = new Map(overdue.map((row) => [row.bookingId, row.since]));
  return jobs
    .filter(({ id }) => since.has(id))
    .map((job) => ({ kind: 'approval_waiting', job, since: since.get(job.id) }));
}

const byPressure = (a, b) => ATTENTION_KINDS.indexOf(a.kind) - ATTENTION_KINDS.indexOf(b.kind) || a.since - b.since;

export async function needsAttention(ctx, { city, jobs, plans, matcher }) {
  const approvals = await waitingApprovals(ctx, city, jobs);
  return [
    ...jobs.filter(({ status }) => status === 'requested').flatMap((job) => aboutUnassigned(job, matcher, ctx.now)),
    ...plans.flatMap((plan) => [...aboutMechanic(plan, ctx.now)]),
    ...approvals,
  ].sort(byPressure);
}
