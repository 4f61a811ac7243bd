import { pinLookup } from '@doorstep/core/inputs/support';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { ANYONE, bearerToken, CUSTOMER, MECHANIC } from '../../platform/http/access.js';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { keyedHash } from '../../platform/secrets.js';
import { lockBooking } from '../bookings/records.js';
import { resolvePin, startCall } from './calls.js';

// Comparing keyed hashes gives away nothing through timing.
function admitPhoneSystem(ctx, request) {
  const [given, secret] = [bearerToken(request), ctx.settings.callBridgeSecret];
  if (!given || !secret || keyedHash(ctx, given) !== keyedHash(ctx, secret)) throw new Refusal('signed_out');
}

export default [
  {
    method: 'POST',
    url: '/bookings/:id/call',
    summary: 'Get a number and a PIN to call the other party, or else ask for a call-back',
    access: [...CUSTOMER, ...MECHANIC],
    answer: z.object({
      bridgeNumber: orNull(z.string()),
      pin: orNull(z.string()),
      expiresAt: orNull(isoTime),
      callBackId: orNull(z.string()),
    }),
    handle: async (ctx, { params }) => startCall(ctx, await lockBooking(ctx, params.id)),
  },
  {
    method: 'POST',
    url: '/calls/resolve',
    summary: 'For the phone system, with its secret as the bearer token: turn a PIN into the number to connect',
    access: ANYONE,
    body: pinLookup,
    answer: z.object({ connectTo: z.string() }),
    storesAnswer: false,
    prepare: (ctx, { request }) => admitPhoneSystem(ctx, request),
    handle: (ctx, { body }) => resolvePin(ctx, body),
  },
];
