import { Refusal } from '@doorstep/core/refusal';
import { findRow, found, lockRow, updateRow } from '../../platform/database/rows.js';
import { notifyAbout } from '../notices/notices.js';

/** What a user is to a booking: `owner`, `mechanic`, `admin` or null. */
export function partIn(booking, user) {
  if (booking.customerId === user.id) return 'owner';
  if (booking.mechanicId === user.id) return 'mechanic';
  return user.role === 'admin' ? 'admin' : null;
}

function admitted(ctx, booking, parts) {
  const part = found(booking && partIn(booking, ctx.user));
  if (parts && !parts.includes(part)) throw new Refusal('wrong_role');
  return booking;
}

/** A booking that the caller has a part in, and one of `parts` if those are given. */
export const readBooking = async (ctx, id, parts) => admitted(ctx, await findRow(ctx, 'bookings', id), parts);

export const saveBooking = (ctx, booking, changes) => updateRow(ctx, 'bookings', booking.id, changes);

const raiseRevision = (ctx, booking) => saveBooking(ctx, booking, { revision: booking.revision + 1 });

/**
 * The same as `readBooking`, held until the transaction ends. Every change that someone makes to a booking, its items
 * or its payments starts here, so this raises its `revision`, which tells a tracking app to read it again.
 */
export const lockBooking = async (ctx, id, parts) =>
  raiseRevision(ctx, admitted(ctx, await lockRow(ctx, 'bookings', id), parts));

/** The same for the bank, a timed task or a mechanic with an offer, none of whom has a part in the booking. */
export const holdBooking = async (ctx, id) => raiseRevision(ctx, found(await lockRow(ctx, 'bookings', id)));

/** For a booking that goes back to the board. A waiver and wrong tries belong to the mechanic who had it. */
export const WITHOUT_MECHANIC = { mechanicId: null, handoverTries: 0, handoverWaived: false };

/** The only way that a status changes: with its step, and a notice to an owner who did not make the change. */
export async function moveBooking(ctx, booking, status, { reason, ...changes } = {}) {
  const step = { name: status, at: Math.max(ctx.now, booking.steps.at(-1).at), reason: reason ?? undefined };
  if (ctx.user?.id !== booking.customerId) await notifyAbout(ctx, booking, booking.customerId, status);
  return saveBooking(ctx, booking, { ...changes, status, steps: [...booking.steps, step] });
}
