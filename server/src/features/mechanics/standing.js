import { endOfCityDay } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { found, lockRow } from '../../platform/database/rows.js';

/** Verified, not suspended, and with a licence that still holds today. */
export const mayWork = (mechanic, now) =>
  mechanic.verified === 'verified' &&
  !mechanic.suspended &&
  (mechanic.licenceExpiresAt === null || now <= endOfCityDay(mechanic.licenceExpiresAt));

/** Holds the mechanic's row, so that a suspension or a second job can't cross with what follows. */
export async function lockWorkingMechanic(ctx, mechanicId) {
  const mechanic = found(await lockRow(ctx, 'mechanics', mechanicId));
  if (!mayWork(mechanic, ctx.now)) throw new Refusal('mechanic_not_verified');
  return mechanic;
}
