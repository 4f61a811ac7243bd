import { STATUSES } from '@doorstep/core/booking-status';
import { jobFix } from '@doorstep/core/inputs/mechanics';
import * as z from 'zod';
import { ADMIN, CUSTOMER, MECHANIC } from '../../platform/http/access.js';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { readTrack, recordFix } from './tracking.js';

export default [
  {
    method: 'POST',
    url: '/jobs/:id/location',
    summary: 'Report your position during a job, and learn whether there is a new notice',
    access: MECHANIC,
    body: jobFix,
    answer: z.object({ newestNoticeId: z.string().nullable() }),
    transaction: false,
    routine: true,
    handle: (ctx, { params, body }) => recordFix(ctx, params.id, body),
  },
  {
    method: 'GET',
    url: '/bookings/:id/track',
    summary: 'Read the mechanic’s latest position, which is null outside the job',
    access: [...CUSTOMER, ...ADMIN],
    answer: z.object({
      lat: orNull(z.number()),
      lng: orNull(z.number()),
      at: orNull(isoTime),
      status: z.enum(STATUSES),
      revision: z.int(),
    }),
    compress: false,
    handle: (ctx, { params }) => readTrack(ctx, params.id),
  },
];
