import { lockRow, rowsWhere, updateRow } from '../../platform/database/rows.js';
import { closeAllSessions } from '../../platform/sessions.js';
import { eraseMechanic } from '../mechanics/applications.js';
import { removeAdmin } from './admins.js';
import { refuseLooseEnds } from './loose-ends.js';

const ownBookingIds = (ctx) => ctx.db.selectFrom('bookings').select('id').where('customerId', '=', ctx.user.id);

/** A booking stays for its amounts, which its invoice and the accounts rest on. Who, where and which car do not. */
async function anonymiseBookings(ctx) {
  const bookings = await rowsWhere(ctx, 'bookings', 'customerId', [ctx.user.id]);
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
  await ctx.db
    .updateTable('payments')
    .set({ disputeReason: null })
    .where('bookingId', 'in', ownBookingIds(ctx))
    .execute();
  await ctx.db.updateTable('lineItems').set({ photoIds: [] }).where('bookingId', 'in', ownBookingIds(ctx)).execute();
  await ctx.db.deleteFrom('jobSheets').where('id', 'in', ownBookingIds(ctx)).execute();
  await ctx.db.deleteFrom('uploads').where('bookingId', 'in', ownBookingIds(ctx)).execute();
}

/** The answers kept for a mechanic's or an admin's retries can quote the owner's bookings. */
function forgetStaffAnswers(ctx) {
  const mechanics = ctx.db.selectFrom('offers').select('mechanicId as id').where('bookingId', 'in', ownBookingIds(ctx));
  const admins = ctx.db.selectFrom('users').select('id').where('role', '=', 'admin');
  return ctx.db
    .deleteFrom('idempotencyKeys')
    .where('userId', 'in', mechanics.union(admins))
    .where('answer', 'like', `%"customerId":"${ctx.user.id}"%`)
    .execute();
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

  await refuseLooseEnds(ctx);

  await anonymiseBookings(ctx);
  await forgetStaffAnswers(ctx);
  await eraseUser(ctx, user);
}
