import { isOngoing } from '@doorstep/core/booking-status';
import { HOUR, MINUTE } from '@doorstep/core/city-time';
import { parsePhone } from '@doorstep/core/phones';
import { Refusal } from '@doorstep/core/refusal';
import { findRow } from '../../platform/database/rows.js';
import { randomDigits } from '../../platform/ids.js';
import { countTowardsLimit, refuseOverLimit, spendLimit } from '../../platform/rate-limits.js';
import { requestCallBack } from '../support/requests.js';

const PIN_LIFE = 10 * MINUTE;
const CALLS = { name: 'masked calls', max: 20, window: HOUR };
const WRONG_PINS = { name: 'wrong call PINs', max: 5, window: 15 * MINUTE };

/** Whom `callerId` would reach now, if anyone. */
function otherParty(booking, callerId) {
  if (!isOngoing(booking)) return null;
  if (callerId === booking.customerId) return booking.mechanicId;
  return callerId === booking.mechanicId ? booking.customerId : null;
}

export async function startCall(ctx, booking) {
  if (!otherParty(booking, ctx.user.id)) throw new Refusal('call_unavailable');
  await spendLimit(ctx, CALLS, ctx.user.id);
  const bridgeNumber = ctx.settings.callBridgeNumber;
  if (!bridgeNumber) return { callBackId: (await requestCallBack(ctx, booking)).id };

  // A PIN that is already in use breaks the primary key, and the transaction runs again with another.
  const issued = { pin: randomDigits(6), bookingId: booking.id, callerId: ctx.user.id, expiresAt: ctx.now + PIN_LIFE };
  await ctx.db.insertInto('callPins').values(issued).execute();
  return { bridgeNumber, ...issued };
}

/** The booking is read afresh, so a PIN dies with the job or with the mechanic's part in it. */
export async function resolvePin(ctx, { pin, from }) {
  const caller = parsePhone(from ?? '') ?? 'unknown';
  await refuseOverLimit(ctx, WRONG_PINS, caller);
  const issued = await ctx.db
    .selectFrom('callPins')
    .selectAll()
    .where('pin', '=', pin.replace(/\D/g, ''))
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirst();
  const calleeId = issued && otherParty(await findRow(ctx, 'bookings', issued.bookingId), issued.callerId);
  if (calleeId) return { connectTo: (await findRow(ctx, 'users', calleeId)).phone };

  await countTowardsLimit(ctx, WRONG_PINS, caller);
  return new Refusal('pin_unknown', { field: 'pin' });
}
