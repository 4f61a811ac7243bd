// A mechanic's own list: live offers, the job under way, the jobs to come, then finished jobs still to be paid.
import { amountDue } from '@doorstep/core/balance';
import { FINISHED_STATUSES, lastStepAt } from '@doorstep/core/booking-status';
import { byDeadline, dayOf, isWaiting, planDay } from '@doorstep/core/dispatch/day-plan';
import { awaitsConfirmation } from '@doorstep/core/payments';
import { pageOf, rowsByParent } from '../../platform/database/rows.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { partIn } from '../bookings/records.js';
import { withPlaceFor } from '../bookings/view.js';
import { readMechanic } from './snapshot.js';

const NEEDED = ['pending', 'approved'];

const myBookings = (ctx) => ctx.db.selectFrom('bookings').selectAll().where('mechanicId', '=', ctx.user.id);

/** Until they accept, a mechanic sees neither the owner nor the plate. */
function seenByMechanic(ctx, booking) {
  const part = partIn(booking, ctx.user);
  const isMine = part === 'mechanic';
  return {
    ...withPlaceFor(part, booking),
    customerName: isMine ? booking.customerName : null,
    car: { ...booking.car, regNo: isMine ? booking.car.regNo : null },
    total: isMine ? booking.total : null,
    due: isMine ? amountDue(booking) : null,
  };
}

/** `collected` is what the mechanic has recorded and the owner has yet to confirm, so that it is not asked for twice. */
async function closedJobs(ctx, bookings) {
  const owing = bookings.filter((booking) => amountDue(booking) > 0).map(({ id }) => id);
  const paymentsOf = await rowsByParent(ctx, 'payments', 'bookingId', owing);
  return bookings.map((booking) => {
    const recorded = paymentsOf(booking.id).find(awaitsConfirmation);
    return {
      ...seenByMechanic(ctx, booking),
      closedAt: lastStepAt(booking, 'completed') ?? lastStepAt(booking, 'cancelled'),
      collected: recorded?.amount,
      disputed: Boolean(recorded?.disputeReason),
    };
  });
}

function leavingTimes(mechanic, now) {
  const accepted = { ...mechanic, jobs: mechanic.jobs.filter(({ offer }) => !offer) };
  const days = new Set(accepted.jobs.map((job) => dayOf(job, now)));
  const stops = [...days].flatMap((day) => planDay(accepted, now, day).waiting);
  return new Map(stops.map((stop) => [stop.job.id, stop.leaveAt]));
}

const stage = (job) => (job.offer ? 0 : isWaiting(job) ? 2 : 1);

export async function currentJobs(ctx, cursor) {
  const mechanic = await readMechanic(ctx, ctx.user.id);
  const jobs = mechanic.jobs
    .filter(({ offer }) => !offer || mechanic.verified)
    .sort((a, b) => stage(a) - stage(b) || byDeadline(a, b));
  const ids = jobs.map(({ id }) => id);
  const [bookings, itemsOf, unpaid] = await Promise.all([
    rowsByParent(ctx, 'bookings', 'id', ids),
    rowsByParent(ctx, 'lineItems', 'bookingId', ids),
    myBookings(ctx).where('status', '=', 'completed').execute(),
  ]);
  const leaveAt = leavingTimes(mechanic, ctx.now);
  const open = jobs.map(({ id, offer, arriveBy }) => ({
    ...seenByMechanic(ctx, bookings(id)[0]),
    parts: itemsOf(id).filter((item) => item.kind === 'part' && NEEDED.includes(item.approval)),
    offer,
    arriveBy,
    leaveAt: leaveAt.get(id),
  }));
  // Only the unpaid jobs pile up, so the open ones all come on the first page.
  const { items, next } = pageOfList(
    unpaid.sort((a, b) => b.id.localeCompare(a.id)),
    cursor,
  );
  return { items: [...(cursor ? [] : open), ...(await closedJobs(ctx, items))], next };
}

export async function pastJobs(ctx, cursor) {
  const { items, next } = await pageOf(
    myBookings(ctx).where('status', 'in', [...FINISHED_STATUSES, 'cancelled']),
    cursor,
  );
  return { items: await closedJobs(ctx, items), next };
}
