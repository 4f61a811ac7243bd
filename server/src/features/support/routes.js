import { id, reason } from '@doorstep/core/fields';
import { problemReport } from '@doorstep/core/inputs/support';
import * as z from 'zod';
import { pageOf } from '../../platform/database/rows.js';
import { ADMIN, CUSTOMER, MECHANIC } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { readBooking } from '../bookings/records.js';
import {
  adminRequestAnswer,
  ownRequests,
  reportProblem,
  requestAnswer,
  requestsWithSender,
  resolveRequest,
} from './requests.js';

export default [
  {
    method: 'POST',
    url: '/bookings/:id/reports',
    summary: 'Report a problem with a booking',
    access: [...CUSTOMER, ...MECHANIC],
    body: problemReport,
    answer: requestAnswer,
    handle: async (ctx, { params, body }) => reportProblem(ctx, await readBooking(ctx, params.id), body),
  },
  {
    method: 'GET',
    url: '/bookings/:id/reports',
    summary: 'List the problems that I reported with a booking',
    access: [...CUSTOMER, ...MECHANIC],
    query: pageQuery,
    answer: listOf(requestAnswer),
    handle: async (ctx, { params, query }) =>
      pageOf(ownRequests(ctx, await readBooking(ctx, params.id), 'problem'), query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/support',
    summary: 'List problem reports and call-back requests',
    access: ADMIN,
    query: pageQuery.extend({
      state: z.enum(['open', 'resolved']).default('open'),
      kind: requestAnswer.shape.kind.optional(),
      cityId: id.optional(),
    }),
    answer: listOf(adminRequestAnswer),
    handle(ctx, { query: { state, kind, cityId, cursor } }) {
      let requests = requestsWithSender(ctx).where('resolvedAt', state === 'open' ? 'is' : 'is not', null);
      if (kind) requests = requests.where('supportRequests.kind', '=', kind);
      if (cityId) requests = requests.where('bookings.cityId', '=', cityId);
      return pageOf(requests, cursor, 'supportRequests.id');
    },
  },
  {
    method: 'POST',
    url: '/admin/support/:id/resolve',
    summary: 'Resolve a problem report or a call-back',
    access: ADMIN,
    body: z.object({ reason }),
    answer: requestAnswer,
    handle: (ctx, { params, body }) => resolveRequest(ctx, params.id, body.reason),
  },
];
