import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';

export const paymentAnswer = z.object({
  id: z.string(),
  bookingId: z.string(),
  orderRef: z.string(),
  amount: z.int(),
  status: z.string(),
  method: z.string(),
  createdAt: isoTime,
});

export default {
  fields: { payments: z.array(paymentAnswer) },
  async load(ctx, bookings) {
    const paymentsOf = await rowsByParent(
      ctx,
      'payments',
      'bookingId',
      bookings.map(({ id }) => id),
    );
    return (booking) => ({ payments: paymentsOf(booking.id) });
  },
};
