import { isBeforeHandover } from '@doorstep/core/booking-status';
import { planDay } from '@doorstep/core/dispatch/day-plan';
import { createMatcher } from '@doorstep/core/dispatch/matcher';
import { readBoard } from './board.js';
import { asTakeover, isPassable } from './reassign.js';
import { offersFor, onlyBooking, toJob } from './snapshot.js';

/** What an admin can do with the booking now. */
function moveFor(booking) {
  if (booking.status === 'requested') return 'offer';
  if (isBeforeHandover(booking)) return 'reassign';
  return isPassable(booking) ? 'pass' : null;
}

// The reasons that an admin is most likely to overrule come first.
const REASONS = [
  ...['no_answer', 'too_far', 'busy', 'clash', 'location_silent', 'recalled', 'declined', 'given_back', 'taken_back'],
  ...['off_duty', 'lacks_skill', 'not_verified'],
];
const soonest = ({ until, arriveAt }) => until ?? arriveAt ?? 0;
const byNearestMiss = (a, b) => REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) || soonest(a) - soonest(b);

/** Every mechanic but the one who has the job: ranked, or with the reason that they are ruled out. */
export async function candidatesFor(ctx, booking) {
  const [{ locals, named }, offers] = await Promise.all([
    readBoard(ctx, booking.cityId, onlyBooking(booking)),
    offersFor(ctx, booking),
  ]);
  const move = moveFor(booking);
  const held = toJob(booking, offers, ctx.now);
  const job = move === 'pass' ? asTakeover(held, ctx.now) : { ...held, status: 'requested' };

  const holderId = booking.mechanicId ?? held.offer?.mechanicId;
  const others = new Map(locals.filter(({ id }) => move && id !== holderId).map((mechanic) => [mechanic.id, mechanic]));
  const { candidates, ruledOut } = createMatcher([...others.values()], ctx.now).rank(job);
  const onAJob = ({ mechanicId }) => move === 'pass' && planDay(others.get(mechanicId), ctx.now).current;
  const shown = (entry) => ({ ...named(entry), photoId: others.get(entry.mechanicId).photoId });

  const objected = ruledOut.map((entry) => ({
    ...shown(entry),
    canOverrule: entry.reason !== 'not_verified' && !onAJob(entry),
  }));
  const working = candidates
    .filter(onAJob)
    .map((entry) => ({ ...shown(entry), reason: 'busy', until: entry.busyUntil, canOverrule: false }));
  return {
    move,
    arriveBy: held.arriveBy,
    offer: named(held.offer),
    candidates: candidates.filter((entry) => !onAJob(entry)).map(shown),
    ruledOut: [...working, ...objected].sort(byNearestMiss),
  };
}
