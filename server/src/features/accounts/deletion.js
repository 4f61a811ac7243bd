import { amountDue } from '@doorstep/core/balance';
import { isOpen } from '@doorstep/core/booking-status';
import { sum } from '@doorstep/core/money';
import { Refusal } from '@doorstep/core/refusal';
import { lockRow, updateRow } from '../../platform/database/rows.js';
import { closeAllSessions } from '../../platform/sessions.js';
import { eraseMechanic } from '../mechanics/applications.js';
import { removeAdmin } from './admins.js';

const ownBookingIds = (ctx) => ctx.db.selectFrom('bookings').select('id').where('customerId', '=', ctx.user.id);

/** Cash that a mechanic took keeps the job open for them until the owner confirms it. */
async function refuseUnfinishedJobs(ctx) {
  const jobs = await ctx.db
    .selectFrom('bookings')
    .leftJoin('payments', (join) =>
      join
        .onRef('bookingId', '=', 'bookings.id')
        .on('payments.status', '=', 'created')
        .on('payments.mechanicId', '=', ctx.user.id),
    )
    .select(['reference', 'bookings.status', 'returnPending', 'payments.id as unconfirmed'])
    .where('bookings.mechanicId', '=', ctx.user.id)
    .where('bookings.status', '!=', 'paid')
    .execute();
  const job = jobs.find((job) => isOpen(job) || job.returnPending || job.unconfirmed);
  if (job) throw new Refusal('account_has_open_job', { params: { reference: job.reference } });
}

async function refuseUnsettledBookings(ctx, bookings) {
  for (const booking of bookings) {
    const [{ reference }, due] = [booking, amountDue(booking)];
    if (isOpen(booking) || booking.returnPending) throw new Refusal('account_has_open_job', { params: { reference } });
    if (due > 0) throw new Refusal('account_has_dues', { params: { reference, due } });
  }
  const owed = await ctx.db
    .selectFrom('refunds')
    .select('amount')
    .where('bookingId', 'in', ownBookingIds(ctx))
    .where('transferredAt', 'is', null)
    .execute();
  if (owed.length > 0)
    throw new Refusal('account_has_refund', { params: { amount: sum(owed.map(({ amount }) => amount)) } });
}

/** A booking stays for its amounts, which its invoice and the accounts rest on. Who, where and which car do not. */
async function anonymiseBookings(ctx, bookings) {
  const roughly = (degrees) => Number(degrees.toFixed(1));
  for (const { id, car, address, steps } of bookings) {
    await updateRow(ctx, 'bookings', id, {
      customerName: '',
      notes: null,
      ratingComment: null,
      car: { ...car, regNo: '' },
      address: { area: address.area, lat: roughly(address.lat), lng: roughly(address.lng) },
      steps: steps.map(({ name, at }) => ({ name, at })),
    });
  }
  const own = ownBookingIds(ctx);
  await ctx.db.updateTable('payments').set({ disputeReason: null }).where('bookingId', 'in', own).execute();
  await ctx.db.updateTable('lineItems').set({ photoIds: [] }).where('bookingId', 'in', own).execute();
  await ctx.db.deleteFrom('jobSheets').where('id', 'in', own).execute();
  await ctx.db.deleteFrom('uploads').where('bookingId', 'in', own).execute();
}

async function eraseGarage(ctx) {
  const { id } = ctx.user;
  const deletedAt = ctx.now;
  await ctx.db
    .updateTable('cars')
    .set({ regNo: '', regKey: '', odometerKm: null, needsReview: false, deletedAt })
    .where('ownerId', '=', id)
    .execute();
  await ctx.db
    .deleteFrom('odometerReadings')
    .where('carId', 'in', ctx.db.selectFrom('cars').select('id').where('ownerId', '=', id))
    .execute();
  await ctx.db
    .updateTable('addresses')
    .set({ text: '', notes: null, lat: 0, lng: 0, deletedAt })
    .where('userId', '=', id)
    .execute();
}

async function eraseUser(ctx, { id, name, phone }) {
  for (const table of ['notices', 'supportRequests', 'cityWaitlist', 'idempotencyKeys']) {
    await ctx.db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await ctx.db.deleteFrom('smsOutbox').where('phone', '=', phone).execute();
  await closeAllSessions(ctx, id);
  // The audit log has to go on saying who acted.
  const acted = await ctx.db
    .selectFrom('adminActions')
    .select('id')
    .where('adminId', '=', id)
    .limit(1)
    .executeTakeFirst();
  await updateRow(ctx, 'users', id, {
    phone: null,
    name: acted ? name : '',
    role: 'customer',
    cityId: null,
    defaultCarId: null,
    deletedAt: ctx.now,
  });
}

/**
 * Erasing comes before checking: it locks the mechanic's row and the cars, so no job can be accepted or booked after
 * the check. A refusal rolls all of it back.
 */
export async function deleteAccount(ctx) {
  if (ctx.user.role === 'admin') await removeAdmin(ctx, ctx.user.id);
  await eraseMechanic(ctx, ctx.user.id);
  const user = await lockRow(ctx, 'users', ctx.user.id);
  await eraseGarage(ctx);

  await refuseUnfinishedJobs(ctx);
  const bookings = await ctx.db.selectFrom('bookings').selectAll().where('customerId', '=', user.id).execute();
  await refuseUnsettledBookings(ctx, bookings);

  await anonymiseBookings(ctx, bookings);
  await eraseUser(ctx, user);
}
