// Who should get a job, and why the others should not.
// A mechanic is { id, verified, licensedUntil, skills, onDuty, position: { lat, lng, at }, jobs, jobsDoneToday }, where
// `jobs` holds their accepted jobs and live offers. A job's `asked` maps a mechanic's id to their last offer of it.
import { MINUTE } from '../city-time.js';
import { roadKm } from '../geo.js';
import { INSTANT_WAIT, byDeadline, dayOf, isWaiting, nextStop, planDay } from './day-plan.js';

export const POSITION_FRESH_FOR = 15 * MINUTE;
const ASK_AGAIN_AFTER = 10 * MINUTE;

/** Every consideration is priced in minutes of driving, and the cheapest mechanic ranks first. */
const COST = {
  perJobThatDay: 4,
  lateArrival: 550,
  perMinuteOfWait: 0.14,
  silentPhone: 15,
};
// How far driving and work typically stray from their estimates, as a share of them.
const TYPICAL_ERROR = 0.17;

const REFUSED_FOR_GOOD = ['declined', 'recalled', 'given_back', 'taken_back'];

export const hasFreshPosition = ({ position }, now) => position.at !== null && now - position.at < POSITION_FRESH_FOR;
export const isClearedFor = (mechanic, job) => mechanic.verified && job.opensAt <= mechanic.licensedUntil;
export const hasSkill = ({ skills }, category) => skills.includes(category);

/** The reason not to ask this mechanic about this job again, or null. */
export function wasAskedAlready(mechanic, job, now) {
  const asked = job.asked?.get(mechanic.id);
  if (!asked) return null;
  if (REFUSED_FOR_GOOD.includes(asked.state)) return asked.state;
  return asked.state === 'expired' && now - asked.closedAt < ASK_AGAIN_AFTER ? 'no_answer' : null;
}

function unsuitable(mechanic, job, now) {
  if (!isClearedFor(mechanic, job)) return 'not_verified';
  if (!hasSkill(mechanic, job.category)) return 'lacks_skill';
  const asked = wasAskedAlready(mechanic, job, now);
  if (asked) return asked;
  if (!mechanic.onDuty) return 'off_duty';
  return job.timing === 'instant' && !hasFreshPosition(mechanic, now) ? 'location_silent' : null;
}

/** 0 to 1. It rises as the time to spare shrinks, and with the driving and work that must go to plan first. */
function chanceOfLateness(stop) {
  const doubt = (stop.busyMillis - stop.job.workMillis) * TYPICAL_ERROR + MINUTE;
  return 1 / (1 + Math.exp((stop.job.arriveBy - stop.arriveAt) / doubt));
}

const costOfStop = (stop) => (stop.arriveAt - stop.leaveAt) / MINUTE + chanceOfLateness(stop) * COST.lateArrival;

const isWaitingInstant = (job) => job.timing === 'instant' && isWaiting(job);

/** Whether the job fits a mechanic's day: `{ reason }` if not, else its stop and what it costs. */
function fitInto(plan, job, now) {
  // Once a deadline is close or past, someone who comes a little late is better than no one.
  const latest = Math.max(job.arriveBy, now + INSTANT_WAIT);
  if (plan.start.endAt > latest) return { reason: 'busy', until: plan.start.endAt };
  if (job.timing === 'instant' && plan.mechanic.jobs.some(isWaitingInstant)) return { reason: 'clash' };

  const { waiting } = plan;
  const place = waiting.findLastIndex((planned) => byDeadline(planned.job, job) < 0) + 1;
  const previous = place > 0 ? waiting[place - 1] : plan.start;
  const stop = nextStop(previous, job);
  if (stop.arriveAt > latest) {
    return previous.job ? { reason: 'busy', until: previous.endAt } : { reason: 'too_far', arriveAt: stop.arriveAt };
  }

  let cost =
    costOfStop(stop) +
    plan.jobCount * COST.perJobThatDay +
    (job.timing === 'instant' ? ((stop.arriveAt - now) / MINUTE) * COST.perMinuteOfWait : 0) +
    (hasFreshPosition(plan.mechanic, now) ? 0 : COST.silentPhone);
  for (let index = place, moved = stop; index < waiting.length; index += 1) {
    const planned = waiting[index];
    moved = nextStop(moved, planned.job);
    if (moved.arriveAt > Math.max(planned.job.arriveBy, planned.arriveAt)) return { reason: 'clash' };
    cost += costOfStop(moved) - costOfStop(planned);
  }
  return { cost, stop, previous, next: waiting[place] };
}

function describe({ plan: { mechanic, jobCount }, fit: { stop, previous, next } }) {
  return {
    mechanicId: mechanic.id,
    distanceKm: previous.job || mechanic.position.at !== null ? roadKm(previous.point, stop.point) : null,
    arriveAt: stop.arriveAt,
    late: stop.arriveAt > stop.job.arriveBy,
    busyUntil: previous.job ? previous.endAt : null,
    freeUntil: next?.leaveAt ?? null,
    jobsThatDay: jobCount,
  };
}

// Whoever let this job's offer lapse comes last, or a few dead phones could take turns at it for ever.
function tierOf({ plan, fit: { stop } }) {
  if (stop.job.asked?.get(plan.mechanic.id)?.state === 'expired') return 2;
  return stop.arriveAt > stop.job.arriveBy ? 1 : 0;
}

const byMerit = (a, b) =>
  tierOf(a) - tierOf(b) || a.fit.cost - b.fit.cost || (a.plan.mechanic.id < b.plan.mechanic.id ? -1 : 1);

/** Matches jobs against one snapshot of a city's mechanics. Each day is planned once, however many jobs ask. */
export function createMatcher(mechanics, now) {
  const plansByDay = new Map();

  function plansFor(job) {
    const day = dayOf(job, now);
    if (!plansByDay.has(day)) {
      plansByDay.set(
        day,
        mechanics.map((mechanic) => planDay(mechanic, now, day)),
      );
    }
    return plansByDay.get(day);
  }

  function assess(plan, job) {
    const reason = unsuitable(plan.mechanic, job, now);
    return reason ? { reason } : fitInto(plan, job, now);
  }

  return {
    /** Everyone: `candidates`, best first, and `ruledOut`, each with a `reason`. */
    rank(job) {
      const assessed = plansFor(job).map((plan) => ({ plan, fit: assess(plan, job) }));
      const able = assessed.filter(({ fit }) => !fit.reason);
      const unable = assessed.filter(({ fit }) => fit.reason);
      return {
        candidates: able.sort(byMerit).map(describe),
        ruledOut: unable.map(({ plan, fit }) => ({ mechanicId: plan.mechanic.id, ...fit })),
      };
    },

    /** The first candidate, or null. */
    best(job) {
      let best = null;
      for (const plan of plansFor(job)) {
        const fit = assess(plan, job);
        if (!fit.reason && (!best || byMerit({ plan, fit }, best) < 0)) best = { plan, fit };
      }
      return best && describe(best);
    },

    /** Leaves a mechanic out of all later matches for that job's day. */
    setAside(job, mechanicId) {
      plansByDay.set(
        dayOf(job, now),
        plansFor(job).filter((plan) => plan.mechanic.id !== mechanicId),
      );
    },

    hasCandidate: (job) => plansFor(job).some((plan) => !assess(plan, job).reason),
  };
}

/** What an admin must knowingly overrule to offer this mechanic the job, or null. */
export function objectionTo(mechanic, job, now) {
  const { reason } = fitInto(planDay(mechanic, now, dayOf(job, now)), job, now);
  if (reason === 'busy' || reason === 'clash') return 'clash';
  if (!hasSkill(mechanic, job.category)) return 'lacks_skill';
  return mechanic.onDuty ? null : 'off_duty';
}
