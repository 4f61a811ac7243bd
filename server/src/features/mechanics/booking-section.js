import * as z from 'zod';
import { isoTime, orNull } from '../../platform/http/answers.js';
import { averageRating } from './ratings.js';
import { mayWork } from './standing.js';

const card = z.object({
  id: z.string(),
  name: z.string(),
  photoId: z.string().nullable(),
  /** Null while the mechanic is not in good standing, so that the badge is never out of date. */
  verifiedAt: isoTime.nullable(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});

async function cardsOf(ctx, ids) {
  if (ids.length === 0) return [];
  const mechanics = await ctx.db
    .selectFrom('mechanics')
    .innerJoin('users', 'users.id', 'mechanics.id')
    .select(['mechanics.id', 'name', 'photoId', 'ratingSum', 'ratingCount'])
    .select(['verified', 'verifiedAt', 'suspended', 'licenceExpiresAt'])
    .where('mechanics.id', 'in', ids)
    .execute();
  return mechanics.map((mechanic) => ({
    ...mechanic,
    verifiedAt: mayWork(mechanic, ctx.now) ? mechanic.verifiedAt : null,
    rating: averageRating(mechanic),
  }));
}

export default {
  fields: { mechanic: orNull(card) },
  async load(ctx, bookings) {
    const cards = await cardsOf(ctx, [...new Set(bookings.map(({ mechanicId }) => mechanicId).filter(Boolean))]);
    const cardsById = new Map(cards.map((mechanic) => [mechanic.id, mechanic]));
    return (booking) => ({ mechanic: cardsById.get(booking.mechanicId) });
  },
};
