import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';

export const itemAnswer = z.object({
  id: z.string(),
  bookingId: z.string(),
  kind: z.string(),
  name: z.string(),
  price: z.int(),
  quantity: z.number(),
  approval: z.string(),
  version: z.int(),
  notFitted: z.boolean(),
  proposedBy: z.string().nullable(),
  decidedAt: isoTime.nullable(),
});

export default {
  fields: { items: z.array(itemAnswer) },
  async load(ctx, bookings) {
    const itemsOf = await rowsByParent(
      ctx,
      'lineItems',
      'bookingId',
      bookings.map(({ id }) => id),
    );
    return (booking) => ({ items: itemsOf(booking.id) });
  },
};
