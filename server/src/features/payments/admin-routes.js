import { optionalText, time } from '@doorstep/core/fields';
import {
  adjustment,
  bankMatch,
  disputeDecision,
  jobClosure,
  receipt,
  refundTransfer,
} from '@doorstep/core/inputs/payments';
import * as z from 'zod';
import { ADMIN } from '../../platform/http/access.js';
import { listOf, pageQuery } from '../../platform/http/answers.js';
import { pageOfList } from '../../platform/http/page-of-list.js';
import { lockBooking } from '../bookings/records.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { closeJob, recordReceipt, recordTransfer, refund, waive } from './adjustments.js';
import { paymentAnswer, refundAnswer } from './booking-section.js';
import { decideCash } from './cash.js';
import { matchBankReference } from './online.js';
import { collectionsOn, ordersReferredTo, queuePage, queueSizes } from './queues.js';
import { lockPayment } from './records.js';

const text = z.string();
const whole = z.int();
const parties = {
  bookingReference: text,
  customerName: text,
  customerPhone: text.nullable(),
  mechanicName: text.nullable(),
  mechanicPhone: text.nullable(),
};

const onBooking = (action, summary, body, change) => ({
  method: 'POST',
  url: `/admin/bookings/:id/${action}`,
  summary,
  access: ADMIN,
  body,
  answer: bookingAnswer,
  async handle(ctx, { params, body }) {
    return viewBooking(ctx, await change(ctx, await lockBooking(ctx, params.id), body));
  },
});

const onPayment = (action, summary, body, change) => ({
  method: 'POST',
  url: `/admin/payments/:id/${action}`,
  summary,
  access: ADMIN,
  body,
  answer: paymentAnswer,
  recordAs: ({ amount }) => ({ amount }),
  async handle(ctx, { params, body }) {
    const { booking, payment } = await lockPayment(ctx, params.id);
    return change(ctx, booking, payment, body);
  },
});

export default [
  onBooking('refund', 'Refund a booking', adjustment, refund),
  onBooking('waive', 'Waive a fee or part of a bill', adjustment, waive),
  onBooking('receipt', 'Record money that a customer paid to the office', receipt, recordReceipt),
  onBooking('close', 'Close a started job as completed', jobClosure, closeJob),
  onPayment('match', 'Match a payment to a bank reference', bankMatch, matchBankReference),
  onPayment('decision', 'Decide whether a mechanic was paid', disputeDecision, decideCash),
  {
    method: 'POST',
    url: '/admin/refunds/:id/transfer',
    summary: 'Record a refund’s transfer',
    access: ADMIN,
    body: refundTransfer,
    answer: refundAnswer,
    recordAs: ({ amount }) => ({ amount }),
    handle: (ctx, { params, body }) => recordTransfer(ctx, params.id, body.reference),
  },
  {
    method: 'GET',
    url: '/admin/money',
    summary: 'Count the money matters that wait for an admin',
    access: ADMIN,
    answer: z.object({ matches: whole, disputes: whole, refunds: whole }),
    handle: queueSizes,
  },
  {
    method: 'GET',
    url: '/admin/money/matches',
    summary: 'List online payments to match, or those under a reference',
    access: ADMIN,
    query: pageQuery.extend({ q: optionalText(60) }),
    answer: listOf(paymentAnswer.extend(parties)),
    handle: (ctx, { query: { q, cursor } }) =>
      q ? ordersReferredTo(ctx, q, cursor) : queuePage(ctx, 'matches', cursor),
  },
  {
    method: 'GET',
    url: '/admin/money/disputes',
    summary: 'List payments to mechanics that are disputed or unanswered',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(paymentAnswer.extend(parties)),
    handle: (ctx, { query }) => queuePage(ctx, 'disputes', query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/money/refunds',
    summary: 'List refunds that are owed',
    access: ADMIN,
    query: pageQuery,
    answer: listOf(refundAnswer.extend(parties)),
    handle: (ctx, { query }) => queuePage(ctx, 'refunds', query.cursor),
  },
  {
    method: 'GET',
    url: '/admin/money/collections',
    summary: 'List what each mechanic collected on a day',
    access: ADMIN,
    query: pageQuery.extend({ date: time.optional() }),
    answer: listOf(z.object({ id: text, name: text, jobs: whole, cash: whole, upi: whole, unconfirmed: whole })),
    handle: async (ctx, { query }) => pageOfList(await collectionsOn(ctx, query.date ?? ctx.now), query.cursor),
  },
];
