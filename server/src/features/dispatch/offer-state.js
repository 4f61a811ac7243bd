/** Moves the offers that match `filter` to `state`, and says whether there were any. */
export async function setOfferState(ctx, filter, state) {
  const { numUpdatedRows } = await ctx.db
    .updateTable('offers')
    .set({ state, closedAt: ctx.now })
    .where((where) => where.and(filter))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** For a mechanic who is suspended or goes off duty. Their jobs return to the board. */
export const closeOffersTo = (ctx, mechanicId) => setOfferState(ctx, { mechanicId, state: 'open' }, 'withdrawn');

/** Records a passed deadline. The deadline itself is what closes an offer, whether or not this has run. */
export const recordExpiry = (ctx, booking) =>
  ctx.db
    .updateTable('offers')
    .set((set) => ({ state: 'expired', closedAt: set.ref('expiresAt') }))
    .where((where) => where.and({ bookingId: booking.id, state: 'open' }))
    .where('expiresAt', '<=', ctx.now)
    .execute();
