import { Refusal } from '@doorstep/core/refusal';
import { found, lockRow, updateRow } from '../../platform/database/rows.js';
import { unsettledBookingOf } from '../bookings/conditions.js';
import { notify } from '../notices/notices.js';
import { endDuty } from './duty.js';
import { hasExpired, lockMechanic } from './standing.js';

/** A mechanic's app has no customer screens, so a booking of their own would be stranded. */
async function makeMechanic(ctx, user) {
  if (user.role === 'admin') throw new Refusal('applicant_is_admin');
  const booking = await unsettledBookingOf(ctx, user.id);
  if (booking) throw new Refusal('applicant_has_booking', { params: { reference: booking.reference } });
  await updateRow(ctx, 'users', user.id, { role: 'mechanic' });
}

async function approve(ctx, mechanic, user, licenceExpiresAt = mechanic.licenceExpiresAt) {
  if (hasExpired(licenceExpiresAt, ctx.now))
    throw new Refusal('licence_already_expired', { field: 'licenceExpiresAt' });
  if (user.role !== 'mechanic') await makeMechanic(ctx, user);
  const changes = { verified: 'verified', verifiedAt: ctx.now, licenceExpiresAt, rejectionReason: null };
  await updateRow(ctx, 'mechanics', mechanic.id, changes);
  await notify(ctx, mechanic.id, 'application_approved');
}

async function reject(ctx, mechanic, reason) {
  await endDuty(ctx, await updateRow(ctx, 'mechanics', mechanic.id, { verified: 'rejected', rejectionReason: reason }));
  await notify(ctx, mechanic.id, 'application_rejected', { reason });
}

export async function decide(ctx, userId, { verified, reason, licenceExpiresAt, appliedAt }) {
  const mechanic = await lockMechanic(ctx, userId);
  const user = await lockRow(ctx, 'users', userId);
  found(!user.deletedAt);
  if (appliedAt != null && appliedAt !== mechanic.appliedAt) throw new Refusal('application_changed');
  await (verified === 'verified' ? approve(ctx, mechanic, user, licenceExpiresAt) : reject(ctx, mechanic, reason));
}

export async function changeSuspension(ctx, userId, { suspended, reason }) {
  const before = await lockMechanic(ctx, userId);
  const mechanic = await updateRow(ctx, 'mechanics', userId, {
    suspended,
    suspensionReason: suspended ? reason : null,
  });
  if (suspended) await endDuty(ctx, mechanic);
  if (suspended !== before.suspended) await notify(ctx, userId, suspended ? 'suspended' : 'reinstated', { reason });
}
