import { couponCheck, newBooking, quoteRequest } from '@doorstep/core/inputs/bookings';
import * as z from 'zod';
import { CUSTOMER } from '../../platform/http/access.js';
import { bookingAnswer, viewBooking } from '../bookings/view.js';
import { estimatedPartAnswer } from '../catalogue/answers.js';
import { book, readAhead } from './book.js';
import { priceOrder, readOffering } from './quotes.js';

const money = z.int();

const quoteAnswer = z.object({
  labour: money,
  pickupFee: money,
  discount: money,
  rewardUsed: money,
  total: money,
  estimatedParts: z.array(estimatedPartAnswer),
});

const quote = async (ctx, order) => priceOrder(ctx, order, await readOffering(ctx, order.serviceId));

export default [
  {
    method: 'POST',
    url: '/quotes',
    summary: 'Price an order',
    access: CUSTOMER,
    body: quoteRequest,
    answer: quoteAnswer,
    transaction: false,
    async handle(ctx, { body }) {
      const { lines, parts } = await quote(ctx, body);
      return { ...lines, estimatedParts: parts };
    },
  },
  {
    method: 'POST',
    url: '/coupons/validate',
    summary: 'Try a coupon on an order',
    access: CUSTOMER,
    body: couponCheck,
    answer: quoteAnswer.pick({ discount: true }),
    transaction: false,
    handle: async (ctx, { body }) => (await quote(ctx, { ...body, couponCode: body.code })).lines,
  },
  {
    method: 'POST',
    url: '/bookings',
    summary: 'Book a service',
    access: CUSTOMER,
    body: newBooking,
    answer: bookingAnswer,
    prepare: (ctx, { body }) => readAhead(ctx, body),
    handle: async (ctx, { body, prepared }) => viewBooking(ctx, await book(ctx, body, prepared)),
  },
];
