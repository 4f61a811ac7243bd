import { id } from '@doorstep/core/fields';
import { givingBack } from '@doorstep/core/inputs/dispatch';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { MECHANIC, SIGNED_IN } from '../../platform/http/access.js';
import { isoTime, listOf, nothing, orNull, pageQuery } from '../../platform/http/answers.js';
import { lockBooking } from '../bookings/records.js';
import { bookingAnswer, carCopy, viewBooking } from '../bookings/view.js';
import { dispatchAtOnce } from './auto-dispatch.js';
import { instantAvailability } from './instant.js';
import { acceptOffer, declineOffer } from './offers.js';
import { currentJobs, pastJobs } from './queue.js';
import { giveBack } from './reassign.js';

const jobAnswer = bookingAnswer
  .pick({
    id: true,
    reference: true,
    status: true,
    mode: true,
    timing: true,
    slotStart: true,
    slotEnd: true,
    createdAt: true,
    service: true,
    address: true,
    returnPending: true,
  })
  .extend({
    customerName: z.string().nullable(),
    car: carCopy.extend({ regNo: z.string().nullable() }),
    total: z.int().nullable(),
    due: z.int().nullable(),
    closedAt: isoTime.optional(),
    collected: orNull(z.int()),
    disputed: z.boolean().optional(),
    parts: z.array(z.object({ id: z.string(), name: z.string(), quantity: z.number() })).default([]),
    offer: orNull(z.object({ id: z.string(), expiresAt: isoTime, distanceKm: z.number().nullable() })),
    arriveBy: orNull(isoTime),
    leaveAt: orNull(isoTime),
  });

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
    method: 'GET',
    url: '/jobs',
    summary: 'List my offers and jobs, or my past jobs',
    access: MECHANIC,
    query: pageQuery.extend({ group: z.enum(['current', 'past']).default('current') }),
    answer: listOf(jobAnswer),
    handle: (ctx, { query }) => (query.group === 'past' ? pastJobs : currentJobs)(ctx, query.cursor),
  },
  {
    method: 'POST',
    url: '/jobs/:id/accept',
    summary: 'Accept an offer',
    access: MECHANIC,
    answer: bookingAnswer,
    handle: async (ctx, { params }) => viewBooking(ctx, await acceptOffer(ctx, params.id)),
  },
  {
    method: 'POST',
    url: '/jobs/:id/decline',
    summary: 'Decline an offer',
    access: MECHANIC,
    answer: nothing,
    handle: async (ctx, { params }) => dispatchAtOnce(ctx, await declineOffer(ctx, params.id)),
  },
  {
    method: 'POST',
    url: '/jobs/:id/give-back',
    summary: 'Give a job back, until the car is handed over',
    access: MECHANIC,
    body: givingBack,
    answer: nothing,
    handle: async (ctx, { params, body }) =>
      giveBack(ctx, await lockBooking(ctx, params.id, ['mechanic']), body.reason),
  },
];
