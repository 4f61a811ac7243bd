import { id } from '@doorstep/core/fields';
import { sum } from '@doorstep/core/money';
import * as z from 'zod';
import { findRow, found, updateRow } from '../../platform/database/rows.js';
import { ADMIN, CUSTOMER, SIGNED_IN } from '../../platform/http/access.js';
import { isoTime, listOf, nothing, orNull, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { readBooking } from '../bookings/records.js';
import { ownCar } from '../garage/cars.js';
import { adviceOn } from './advice.js';
import { itemAnswer, termsAnswer } from './booking-section.js';
import { lockItem } from './items.js';
import { proposalRates } from './rates.js';

const text = z.string();
const count = z.int();

const entryAnswer = z.object({
  action: text,
  at: isoTime,
  by: text.nullable(),
  byName: orNull(text),
  note: orNull(text),
  version: z.int(),
  terms: termsAnswer,
});

const adviceAnswer = itemAnswer
  .pick({ id: true, bookingId: true, name: true, price: true, reason: true, urgency: true, photoIds: true })
  .extend({ decidedAt: isoTime, serviceId: orNull(text), serviceName: orNull(text) });

const ratesAnswer = z.object({
  proposed: count,
  parts: count,
  fromBook: count,
  offBook: count,
  aboveBook: count,
  answered: count,
  declined: count,
});

/** Names are looked up when read, so that a deleted account's name is gone from the record too. */
async function historyOf(ctx, { history }) {
  const ids = history.map((entry) => entry.by).filter(Boolean);
  const people =
    ids.length > 0 ? await ctx.db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute() : [];
  return history.map((entry) => ({ ...entry, byName: people.find(({ id }) => id === entry.by)?.name }));
}

export default [
  {
    method: 'GET',
    url: '/items/:id/history',
    summary: 'Read every version of an item, and who did what to it',
    access: SIGNED_IN,
    answer: listOf(entryAnswer),
    async handle(ctx, { params }) {
      const item = found(await findRow(ctx, 'lineItems', params.id));
      await readBooking(ctx, item.bookingId);
      return { items: await historyOf(ctx, item) };
    },
  },
  {
    method: 'GET',
    url: '/cars/:id/advice',
    summary: 'List the work that I declined for a car',
    access: CUSTOMER,
    query: pageQuery,
    answer: listOf(adviceAnswer),
    handle: async (ctx, { params, query }) =>
      pageOfList(await adviceOn(ctx, await ownCar(ctx, params.id)), query.cursor),
  },
  {
    method: 'POST',
    url: '/items/:id/dismiss-advice',
    summary: 'Take a declined item off its car’s advice',
    access: CUSTOMER,
    answer: nothing,
    async handle(ctx, { params }) {
      const { item } = await lockItem(ctx, params.id, ['owner']);
      found(item.approval === 'declined');
      await updateRow(ctx, 'lineItems', item.id, { adviceDismissed: true });
    },
  },
  {
    method: 'GET',
    url: '/admin/proposal-rates',
    summary: 'Count each mechanic’s above-book prices and declined proposals',
    access: ADMIN,
    query: pageQuery.extend({ userId: id.optional() }),
    answer: listOf(ratesAnswer.extend({ id: text, name: text })).extend({ latest: z.int(), everyone: ratesAnswer }),
    async handle(ctx, { query: { userId, cursor } }) {
      const { latest, items } = await proposalRates(ctx);
      const totals = Object.keys(ratesAnswer.shape).map((name) => [name, sum(items.map((row) => row[name]))]);
      const wanted = userId ? items.filter((row) => row.id === userId) : items;
      return { ...pageOfList(wanted, cursor), latest, everyone: Object.fromEntries(totals) };
    },
  },
];
