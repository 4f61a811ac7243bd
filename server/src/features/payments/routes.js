import { bankNotice, cashRecord, dispute, onlineOrder } from '@doorstep/core/inputs/payments';
import * as z from 'zod';
import { findRow, found } from '../../platform/database/rows.js';
import { ANYONE, CUSTOMER, MECHANIC, SIGNED_IN } from '../../platform/http/access.js';
import { lockBooking, partIn, readBooking } from '../bookings/records.js';
import { paymentAnswer, paymentSeenAs } from './booking-section.js';
import { confirmCash, disputeCash, recordCash } from './cash.js';
import { applyBankNotice, orderOnline } from './online.js';
import { lockPayment } from './records.js';

export default [
  {
    method: 'POST',
    url: '/payments',
    summary: 'Start an online payment of what is due',
    access: CUSTOMER,
    body: onlineOrder,
    answer: paymentAnswer,
    handle: async (ctx, { body }) => orderOnline(ctx, await lockBooking(ctx, body.bookingId, ['owner']), body),
  },
  {
    method: 'GET',
    url: '/payments/:id',
    summary: 'Read a payment',
    access: SIGNED_IN,
    answer: paymentAnswer,
    async handle(ctx, { params }) {
      const payment = found(await findRow(ctx, 'payments', params.id));
      return paymentSeenAs(partIn(await readBooking(ctx, payment.bookingId), ctx.user), payment);
    },
  },
  {
    method: 'POST',
    url: '/bank/notices',
    summary: 'Take the bank’s signed notice of a payment',
    access: ANYONE,
    body: bankNotice,
    answer: z.object({ result: z.enum(['settled', 'held', 'failed', 'unchanged']) }),
    handle: async (ctx, { body }) => ({ result: await applyBankNotice(ctx, body) }),
  },
  {
    method: 'POST',
    url: '/payments/cash',
    summary: 'Record cash or UPI handed to the mechanic',
    access: MECHANIC,
    body: cashRecord,
    answer: paymentAnswer,
    handle: async (ctx, { body }) => recordCash(ctx, await lockBooking(ctx, body.bookingId, ['mechanic']), body.method),
  },
  {
    method: 'POST',
    url: '/payments/:id/confirm',
    summary: 'Confirm what the mechanic recorded',
    access: CUSTOMER,
    answer: paymentAnswer,
    async handle(ctx, { params }) {
      const { booking, payment } = await lockPayment(ctx, params.id, ['owner']);
      return confirmCash(ctx, booking, payment);
    },
  },
  {
    method: 'POST',
    url: '/payments/:id/dispute',
    summary: 'Dispute what the mechanic recorded',
    access: CUSTOMER,
    body: dispute,
    answer: paymentAnswer,
    async handle(ctx, { params, body }) {
      const { booking, payment } = await lockPayment(ctx, params.id, ['owner']);
      return disputeCash(ctx, booking, payment, body.reason);
    },
  },
];
