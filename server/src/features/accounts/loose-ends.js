// What must be finished before an account can be deleted.
import { amountDue } from '@doorstep/core/balance';
import { isOngoing } from '@doorstep/core/booking-status';
import { sum } from '@doorstep/core/money';
import { isHeld } from '@doorstep/core/payments';
import { Refusal } from '@doorstep/core/refusal';
import { unsettledBookingOf, whereOngoing } from '../bookings/conditions.js';

/** Cash that a mechanic took keeps the job open for them until the owner confirms it. */
async function refuseUnfinishedJobs(ctx) {
  const jobs = ctx.db.selectFrom('bookings').select('reference');
  const job = await jobs
    .where('mechanicId', '=', ctx.user.id)
    .where(whereOngoing)
    .unionAll(
      jobs
        .innerJoin('payments', 'payments.bookingId', 'bookings.id')
        .where('payments.status', '=', 'created')
        .where('payments.mechanicId', '=', ctx.user.id),
    )
    .executeTakeFirst();
  if (job) throw new Refusal('account_has_open_job', { params: job });
}

async function refuseUnsettledBookings(ctx) {
  const booking = await unsettledBookingOf(ctx, ctx.user.id);
  if (!booking) return;
  const { reference } = booking;
  if (isOngoing(booking)) throw new Refusal('account_has_open_job', { params: { reference } });
  throw new Refusal('account_has_dues', { params: { reference, due: amountDue(booking) } });
}

/** With nothing due, money that still waits for an admin's match will all become a refund. */
async function refuseUnpaidRefunds(ctx) {
  const own = ctx.db.selectFrom('bookings').select('id').where('customerId', '=', ctx.user.id);
  const rowsOf = (table) => ctx.db.selectFrom(table).selectAll().where('bookingId', 'in', own);
  const refunds = await rowsOf('refunds').where('transferredAt', 'is', null).execute();
  const held = (await rowsOf('payments').execute()).filter(isHeld);
  const amount = sum([...refunds, ...held].map((row) => row.amount));
  if (amount > 0) throw new Refusal('account_has_refund', { params: { amount } });
}

export async function refuseLooseEnds(ctx) {
  await refuseUnfinishedJobs(ctx);
  await refuseUnsettledBookings(ctx);
  await refuseUnpaidRefunds(ctx);
}
