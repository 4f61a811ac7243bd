import { Refusal } from '@doorstep/core/refusal';
import { found, updateRow } from '../../platform/database/rows.js';
import { unsettledBookingOf } from '../bookings/conditions.js';
import { createUser, findUserByPhone } from './users.js';

export const allAdmins = (ctx) => ctx.db.selectFrom('users').selectAll().where('role', '=', 'admin');

/** An admin has no owner's or mechanic's screens, so no one with work to finish there becomes one. */
export async function makeAdmin(ctx, { phone, name }) {
  const user = await findUserByPhone(ctx, phone);
  if (!user) return createUser(ctx, { phone, name, role: 'admin' });
  if (user.role === 'mechanic') throw new Refusal('admin_is_mechanic', { field: 'phone' });
  if (await unsettledBookingOf(ctx, user.id)) throw new Refusal('admin_has_jobs', { field: 'phone' });
  return updateRow(ctx, 'users', user.id, { name, role: 'admin' });
}

/** Every admin's row is locked, so two who remove each other at once can't leave none. */
export async function removeAdmin(ctx, userId) {
  const admins = await allAdmins(ctx).orderBy('id').forNoKeyUpdate().execute();
  found(admins.find(({ id }) => id === userId));
  if (admins.length === 1) throw new Refusal('last_admin');
  return updateRow(ctx, 'users', userId, { role: 'customer' });
}
