import { bookingSearch } from '@doorstep/core/inputs/operations';
import * as z from 'zod';
import { pageOf } from '../../platform/database/rows.js';
import { ADMIN } from '../../platform/http/access.js';
import { isoTime, listOf, orNull, pageQuery } from '../../platform/http/answers.js';
import { readBooking } from '../bookings/records.js';
import { bookingAnswer } from '../bookings/view.js';
import { adminRequestAnswer, requestsWithSender } from '../support/requests.js';
import { actionAnswer, auditedActions, withNames } from './audit.js';
import { bookingsMatching } from './search.js';
import { figuresToday, todayAnswer } from './today.js';
import { countWaiting, waitingAnswer } from './waiting.js';

const SUMMARY = [
  'id',
  'reference',
  'customerName',
  'status',
  'cityId',
  'address',
  'slotStart',
  'slotEnd',
  'createdAt',
  'car',
  'service',
  'total',
  'fee',
];
const bookingSummary = bookingAnswer.pick(Object.fromEntries(SUMMARY.map((field) => [field, true])));

export default [
  {
    method: 'GET',
    url: '/admin/waiting',
    summary: 'Count what waits for an admin, across every city',
    access: ADMIN,
    answer: waitingAnswer,
    handle: countWaiting,
  },
  {
    method: 'GET',
    url: '/admin/today',
    summary: 'Read today’s figures for each city',
    access: ADMIN,
    answer: todayAnswer,
    handle: figuresToday,
  },
  {
    method: 'GET',
    url: '/admin/bookings',
    summary: 'Find bookings by phone number, plate or reference, or a city’s open ones on a date, newest first',
    access: ADMIN,
    query: bookingSearch,
    answer: listOf(bookingSummary),
    handle: async (ctx, { query }) => pageOf(await bookingsMatching(ctx, query), query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/bookings/:id/story',
    summary: 'Read what only admins see of a booking: phone numbers, offers, requests and admin actions',
    access: ADMIN,
    answer: z.object({
      customerPhone: orNull(z.string()),
      mechanicPhone: orNull(z.string()),
      requests: z.array(adminRequestAnswer),
      actions: z.array(actionAnswer),
      offers: z.array(z.object({ mechanicName: z.string(), state: z.string(), createdAt: isoTime })),
    }),
    async handle(ctx, { params }) {
      const { id, customerId, mechanicId } = await readBooking(ctx, params.id);
      const [people, requests, actions, offers] = await Promise.all([
        ctx.db.selectFrom('users').select(['id', 'phone']).where('id', 'in', [customerId, mechanicId]).execute(),
        requestsWithSender(ctx).where('bookingId', '=', id).orderBy('supportRequests.id').execute(),
        auditedActions(ctx).where('subjectId', '=', id).orderBy('adminActions.id').execute(),
        ctx.db
          .selectFrom('offers')
          .innerJoin('users', 'users.id', 'mechanicId')
          .select(['name as mechanicName', 'state', 'offers.createdAt'])
          .where('bookingId', '=', id)
          .orderBy('offers.id')
          .execute(),
      ]);
      const phoneOf = (userId) => people.find((person) => person.id === userId)?.phone;
      const phones = { customerPhone: phoneOf(customerId), mechanicPhone: phoneOf(mechanicId) };
      return { ...phones, requests, offers, actions: await withNames(ctx, actions) };
    },
  },
  {
    method: 'GET',
    url: '/admin/audit',
    summary: 'List what admins did, newest first',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(actionAnswer),
    async handle(ctx, { query }) {
      const { items, next } = await pageOf(auditedActions(ctx), query.cursor, 'adminActions.id');
      return { items: await withNames(ctx, items), next };
    },
  },
];
