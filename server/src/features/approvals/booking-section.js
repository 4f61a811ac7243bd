import { isPending } from '@doorstep/core/items';
import * as z from 'zod';
import { rowsByParent } from '../../platform/database/rows.js';
import { isoTime } from '../../platform/http/answers.js';

const optionalText = z.string().nullable();

export const termsAnswer = z.object({
  name: z.string(),
  price: z.int(),
  quantity: z.number(),
  reason: optionalText,
  priceReason: optionalText,
  urgency: optionalText,
  essential: z.boolean(),
  photoIds: z.array(z.string()),
});

export const itemAnswer = termsAnswer.extend({
  id: z.string(),
  bookingId: z.string(),
  choiceId: z.string(),
  kind: z.string(),
  approval: z.string(),
  version: z.int(),
  earlierVersions: z.array(termsAnswer),
  notFitted: z.boolean(),
  partId: optionalText,
  brand: optionalText,
  grade: optionalText,
  unit: optionalText,
  warrantyMonths: z.int().nullable(),
  listUnitPrice: z.int().nullable(),
  lastFitted: z.object({ at: isoTime, price: z.int(), warrantyUntil: isoTime.nullable() }).nullable(),
  proposedBy: optionalText,
  askedAt: isoTime.nullable(),
  remindedAt: isoTime.nullable(),
  decidedAt: isoTime.nullable(),
});

/** An item ready for `itemAnswer`. A pending one has all its earlier terms, so one revision can't hide another. */
export function viewItem(item) {
  const termsAt = (version) => item.history.find((entry) => entry.version === version).terms;
  const length = isPending(item) ? item.version - 1 : 0;
  return { ...item, earlierVersions: Array.from({ length }, (_, index) => termsAt(index + 1)) };
}

export default {
  fields: { items: z.array(itemAnswer) },
  async load(ctx, bookings) {
    // A booking that has just been made brings its items with it.
    const ids = bookings.filter(({ items }) => !items).map(({ id }) => id);
    const itemsOf = await rowsByParent(ctx, 'lineItems', 'bookingId', ids);
    return (booking) => ({ items: (booking.items ?? itemsOf(booking.id)).map(viewItem) });
  },
};
