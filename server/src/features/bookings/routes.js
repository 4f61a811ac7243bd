import { FINISHED_STATUSES } from '@doorstep/core/booking-status';
import { id } from '@doorstep/core/fields';
import * as z from 'zod';
import { pageOf } from '../../platform/database/rows.js';
import { CUSTOMER, SIGNED_IN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { ownCar } from '../garage/cars.js';
import { whereOpen, whereUnsettled } from './conditions.js';
import { readBooking } from './records.js';
import { bookingAnswer, viewBooking, viewBookings } from './view.js';

const GROUPS = {
  upcoming: whereOpen,
  past: (where) => where.not(whereOpen(where)),
  finished: (where) => where('status', 'in', FINISHED_STATUSES),
  active: whereUnsettled,
};

export default [
  {
    method: 'GET',
    url: '/bookings',
    summary: 'List my bookings, newest first',
    access: CUSTOMER,
    query: pageQuery.extend({ group: z.enum(Object.keys(GROUPS)).optional(), carId: id.optional() }),
    answer: listOf(bookingAnswer),
    async handle(ctx, { query }) {
      let mine = ctx.db.selectFrom('bookings').selectAll().where('customerId', '=', ctx.user.id);
      if (query.group) mine = mine.where(GROUPS[query.group]);
      if (query.carId) mine = mine.where('carId', '=', (await ownCar(ctx, query.carId)).id);
      const { items, next } = await pageOf(mine, query.cursor);
      return { items: await viewBookings(ctx, items), next };
    },
  },
  {
    method: 'GET',
    url: '/bookings/:id',
    summary: 'Read a booking',
    access: SIGNED_IN,
    answer: bookingAnswer,
    handle: async (ctx, { params }) => viewBooking(ctx, await readBooking(ctx, params.id)),
  },
];
