import { id } from '@doorstep/core/fields';
import { newOffer, passingOn, takingBack, withdrawal } from '@doorstep/core/inputs/dispatch';
import { timeOff } from '@doorstep/core/inputs/operations';
import * as z from 'zod';
import { ADMIN } from '../../platform/http/access.js';
import { nothing } from '../../platform/http/answers.js';
import { lockBooking, readBooking } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { boardListAnswer, candidatesAnswer, offerAnswer, overviewAnswer } from './board-answers.js';
import { boardOverview, listBoard } from './board.js';
import { candidatesFor } from './candidates.js';
import { offerJob, withdrawOffer } from './offers.js';
import { giveDayOff, passOn, takeBack } from './reassign.js';

const inCity = z.object({ cityId: id });

const changingMechanic =
  (change) =>
  async (ctx, { params, body }) =>
    viewBooking(ctx, await change(ctx, await lockBooking(ctx, params.id), body));

export default [
  {
    method: 'GET',
    url: '/admin/dispatch',
    summary: 'List a city’s unassigned or assigned bookings, most urgent first',
    access: ADMIN,
    query: inCity.extend({
      group: z.enum(['unassigned', 'assigned']).default('unassigned'),
      cursor: z.coerce.number().int().min(0).default(0),
    }),
    answer: boardListAnswer,
    handle: (ctx, { query }) => listBoard(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/dispatch/overview',
    summary: 'Read what needs attention in a city, and each mechanic’s day',
    access: ADMIN,
    query: inCity,
    answer: overviewAnswer,
    handle: (ctx, { query }) => boardOverview(ctx, query.cityId),
  },
  {
    method: 'GET',
    url: '/admin/bookings/:id/candidates',
    summary: 'Rank the mechanics for a job, with reasons',
    access: ADMIN,
    answer: candidatesAnswer,
    async handle(ctx, { params }) {
      const row = await readBooking(ctx, params.id);
      const [booking, ranking] = await Promise.all([viewBooking(ctx, row), candidatesFor(ctx, row)]);
      return { booking, ...ranking };
    },
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/offer',
    summary: 'Offer a job to a mechanic',
    access: ADMIN,
    body: newOffer,
    answer: offerAnswer,
    handle: async (ctx, { params, body }) => offerJob(ctx, await lockBooking(ctx, params.id), body),
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/withdraw-offer',
    summary: 'Withdraw a job’s live offer',
    access: ADMIN,
    body: withdrawal,
    answer: nothing,
    handle: async (ctx, { params, body }) => withdrawOffer(ctx, await lockBooking(ctx, params.id), body),
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/take-back',
    summary: 'Take a job back from its mechanic',
    access: ADMIN,
    body: takingBack,
    answer: bookingAnswer,
    handle: changingMechanic(takeBack),
  },
  {
    method: 'POST',
    url: '/admin/bookings/:id/pass',
    summary: 'Pass a started job to another mechanic',
    access: ADMIN,
    body: passingOn,
    answer: bookingAnswer,
    handle: changingMechanic(passOn),
  },
  {
    method: 'POST',
    url: '/admin/mechanics/:userId/day-off',
    summary: 'Take a mechanic off duty, and take back their unstarted jobs up to a day',
    access: ADMIN,
    body: timeOff,
    answer: z.object({ returned: z.int() }),
    handle: async (ctx, { params, body }) => ({ returned: await giveDayOff(ctx, params.userId, body) }),
  },
];
