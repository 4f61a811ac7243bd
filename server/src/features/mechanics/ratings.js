/** Keeps a running total, so that showing a rating reads no bookings. Call it before `booking.rating` is saved. */
export const countRating = (ctx, booking, stars) =>
  ctx.db
    .updateTable('mechanics')
    .set((column) => ({
      ratingSum: column('ratingSum', '+', stars - (booking.rating ?? 0)),
      ratingCount: column('ratingCount', '+', booking.rating ? 0 : 1),
    }))
    .where('id', '=', booking.mechanicId)
    .execute();

export const averageRating = ({ ratingSum, ratingCount }) =>
  ratingCount > 0 ? Math.round((10 * ratingSum) / ratingCount) / 10 : null;
