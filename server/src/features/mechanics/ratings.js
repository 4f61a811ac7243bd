/** Keeps a running total, so that showing a rating reads no bookings. */
export const countRating = (ctx, booking, stars) =>
  ctx.db
    .updateTable('mechanics')
    .set((column) => ({
      ratingSum: column('ratingSum', '+', stars),
      ratingCount: column('ratingCount', '+', 1),
    }))
    .where('id', '=', booking.mechanicId)
    .execute();

export const averageRating = ({ ratingSum, ratingCount }) =>
  ratingCount > 0 ? Math.round((10 * ratingSum) / ratingCount) / 10 : null;
