import { amountDue } from '@doorstep/core/balance';
import { id } from '@doorstep/core/fields';
import { Refusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { findRow, found, insertRow, updateRow } from '../../platform/database/rows.js';
import { CUSTOMER, MECHANIC } from '../../platform/http/access.js';
import { readableCode } from '../../platform/ids.js';
import { lockBooking, saveBooking } from '../bookings/records.js';
import { paymentAnswer } from './booking-section.js';
import { settle } from './settle.js';

export default [
  {
    method: 'POST',
    url: '/payments/cash',
    summary: 'Record cash or UPI handed to the mechanic',
    access: MECHANIC,
    body: z.object({ bookingId: id, method: z.enum(['cash', 'upi_to_mechanic']) }),
    answer: paymentAnswer,
    async handle(ctx, { body }) {
      const booking = await lockBooking(ctx, body.bookingId, ['mechanic']);
      if (booking.status !== 'completed') throw new Refusal('nothing_due');
      return insertRow(ctx, 'payments', {
        ...body,
        orderRef: readableCode(16),
        amount: amountDue(booking),
        status: 'created',
        createdAt: ctx.now,
      });
    },
  },
  {
    method: 'POST',
    url: '/payments/:id/confirm',
    summary: 'Confirm what the mechanic recorded',
    access: CUSTOMER,
    answer: paymentAnswer,
    async handle(ctx, { params }) {
      const booking = await lockBooking(ctx, found(await findRow(ctx, 'payments', params.id)).bookingId, ['owner']);
      const payment = await findRow(ctx, 'payments', params.id);
      if (payment.status !== 'created' || payment.method === 'online') return payment;
      await settle(ctx, await saveBooking(ctx, booking, { received: booking.received + payment.amount }));
      return updateRow(ctx, 'payments', payment.id, { status: 'success' });
    },
  },
];
