import { endOfCityDay } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { found, lockRow } from '../../platform/database/rows.js';

export const STANDINGS = ['pending', 'rejected', 'suspended', 'licence_expired', 'verified'];

/** A licence holds through the whole of its last day. */
export const hasExpired = (licenceExpiresAt, now) => licenceExpiresAt != null && now > endOfCityDay(licenceExpiresAt);

export function standingOf(mechanic, now) {
  if (mechanic.verified !== 'verified') return mechanic.verified;
  if (mechanic.suspended) return 'suspended';
  return hasExpired(mechanic.licenceExpiresAt, now) ? 'licence_expired' : 'verified';
}

export const mayWork = (mechanic, now) => standingOf(mechanic, now) === 'verified';

export const lockMechanic = async (ctx, mechanicId) => found(await lockRow(ctx, 'mechanics', mechanicId));

/** Owners are shown this name as checked against an ID, so it changes only while new documents are being checked. */
export async function refuseRenamingVerified(ctx, name) {
  if (ctx.user.role !== 'mechanic' || !name || name === ctx.user.name) return;
  const mechanic = await lockRow(ctx, 'mechanics', ctx.user.id);
  if (mechanic?.verified === 'verified') throw new Refusal('name_is_verified', { field: 'name' });
}

/** Holds the mechanic's row, so that a suspension or a second job can't cross with what follows. */
export async function lockWorkingMechanic(ctx, mechanicId) {
  const mechanic = await lockMechanic(ctx, mechanicId);
  if (!mayWork(mechanic, ctx.now)) throw new Refusal('mechanic_not_verified');
  return mechanic;
}
