import { id } from '@doorstep/core/fields';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { ADMIN, MECHANIC, SIGNED_IN } from '../../platform/http/access.js';
import { isoTime } from '../../platform/http/answers.js';
import { lockBooking } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { instantAvailability } from './instant.js';
import { acceptOffer, offerJob } from './offers.js';

export default [
  {
    method: 'GET',
    url: '/instant',
    summary: 'Say whether Instant can be booked in a city now',
    access: SIGNED_IN,
    query: z.object({ cityId: id }),
    answer: z.object({
      available: z.boolean(),
      reason: z.enum(['outside_hours', 'no_mechanic']).nullable(),
      allBusy: z.boolean(),
    }),
    handle: async (ctx, { query }) => instantAvailability(ctx, found(await findRow(ctx, 'cities', query.cityId))),
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/offer',
    summary: 'Offer a job to a mechanic',
    access: ADMIN,
    body: z.object({ mechanicId: id }),
    answer: z.object({ id: z.string(), bookingId: z.string(), mechanicId: z.string(), expiresAt: isoTime }),
    handle: async (ctx, { params, body }) => offerJob(ctx, await lockBooking(ctx, params.id), body.mechanicId),
  },
  {
    method: 'POST',
    url: '/jobs/:id/accept',
    summary: 'Accept an offer',
    access: MECHANIC,
    answer: bookingAnswer,
    handle: async (ctx, { params }) => viewBooking(ctx, await acceptOffer(ctx, params.id)),
  },
];
