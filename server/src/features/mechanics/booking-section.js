import * as z from 'zod';
import { isoTime, orNull } from '../../platform/http/answers.js';

export default {
  fields: {
    mechanic: orNull(
      z.object({ id: z.string(), name: z.string(), photoId: z.string().nullable(), verifiedAt: isoTime.nullable() }),
    ),
  },
  async load(ctx, bookings) {
    const ids = [...new Set(bookings.map(({ mechanicId }) => mechanicId).filter(Boolean))];
    const cards =
      ids.length === 0
        ? []
        : await ctx.db
            .selectFrom('mechanics')
            .innerJoin('users', 'users.id', 'mechanics.id')
            .select(['mechanics.id', 'name', 'photoId', 'verifiedAt'])
            .where('mechanics.id', 'in', ids)
            .execute();
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    return (booking) => ({ mechanic: cardsById.get(booking.mechanicId) });
  },
};
