import { isInvoiced } from '@doorstep/core/payments';
import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime, orNull } from '../../platform/http/answers.js';

const text = z.string();

export const paymentAnswer = z.object({
  id: text,
  bookingId: text,
  orderRef: text,
  amount: z.int(),
  status: z.enum(['created', 'success', 'failed', 'refunded']),
  method: text,
  createdAt: isoTime,
  settledAt: isoTime.nullable(),
  upiLink: text.nullable(),
  bankReference: text.nullable(),
  disputeReason: text.nullable(),
});

export const refundAnswer = z.object({
  id: text,
  bookingId: text,
  amount: z.int(),
  reason: text.nullable(),
  createdAt: isoTime,
  transferredAt: isoTime.nullable(),
  transferReference: text.nullable(),
});

const invoiceAnswer = z.object({ id: text, kind: text, serial: text, total: z.int(), issuedAt: isoTime });

/** The owner's bank reference is none of the mechanic's business. */
export const paymentSeenAs = (part, payment) => (part === 'mechanic' ? { ...payment, bankReference: null } : payment);

const hasPayments = (booking) => booking.paymentStatus !== 'unpaid' || booking.received > 0;

export default {
  fields: {
    payments: z.array(paymentAnswer),
    refunds: z.array(refundAnswer),
    invoices: z.array(invoiceAnswer),
    ratingComment: orNull(text),
  },
  async load(ctx, bookings) {
    // A booking's own figures say which tables can hold anything, so a new or travelling job costs no query here.
    const rowsIn = (table, mayHaveRows) =>
      rowsByParent(
        ctx,
        table,
        'bookingId',
        bookings.filter(mayHaveRows).map(({ id }) => id),
      );
    const [paymentsOf, refundsOf, invoicesOf] = await Promise.all([
      rowsIn('payments', hasPayments),
      rowsIn('refunds', (booking) => booking.refunded > 0),
      rowsIn('invoices', isInvoiced),
    ]);
    return ({ id }, part) => ({
      payments: paymentsOf(id).map((payment) => paymentSeenAs(part, payment)),
      refunds: part === 'mechanic' ? [] : refundsOf(id),
      invoices: part === 'mechanic' ? [] : invoicesOf(id),
    });
  },
};
