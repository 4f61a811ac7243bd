import { optionalText } from '@doorstep/core/fields';
import { carReturn, checklistTick } from '@doorstep/core/inputs/approvals';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { MECHANIC, SIGNED_IN } from '../../platform/http/access.js';
import { lockBooking, partIn } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { bringCarBack, confirmCarBack, tickInclusion } from './sheet.js';

export default [
  {
    method: 'PUT',
    url: '/bookings/:id/checklist/:position',
    summary: 'Tick or untick one of the service’s inclusions',
    access: MECHANIC,
    body: checklistTick,
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id, ['mechanic']);
      await tickInclusion(ctx, booking, params.position, body.done);
      return viewBooking(ctx, booking);
    },
  },
  {
    method: 'POST',
    url: '/bookings/:id/return',
    summary: 'Report that the car of a cancelled pickup is back',
    access: MECHANIC,
    body: carReturn,
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id, ['mechanic']);
      await bringCarBack(ctx, booking, body);
      return viewBooking(ctx, booking);
    },
  },
  {
    method: 'POST',
    url: '/bookings/:id/return/confirm',
    summary: 'Confirm that the car is back with its owner',
    access: SIGNED_IN,
    audited: true,
    body: z.object({ reason: optionalText(300) }),
    answer: bookingAnswer,
    async handle(ctx, { params, body }) {
      const booking = await lockBooking(ctx, params.id, ['owner', 'admin']);
      if (partIn(booking, ctx.user) === 'admin' && !body.reason) throw new Refusal('required', { field: 'reason' });
      return viewBooking(ctx, await confirmCarBack(ctx, booking));
    },
  },
];
