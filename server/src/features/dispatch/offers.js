import { UNDER_WAY_STATUSES } from '@doorstep/core/booking-status';
import { SECOND } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { found, insertRow, lockRow, updateRow } from '../../platform/database/rows.js';
import { moveBooking } from '../bookings/records.js';
import { lockWorkingMechanic } from '../mechanics/standing.js';

const OFFER_LIFE = 120 * SECOND;

const lastOffer = (ctx, booking) =>
  ctx.db.selectFrom('offers').selectAll().where('bookingId', '=', booking.id).orderBy('id', 'desc').executeTakeFirst();
const isLive = (offer, now) => offer?.state === 'open' && now < offer.expiresAt;

export async function offerJob(ctx, booking, mechanicId) {
  if (booking.status !== 'requested' || isLive(await lastOffer(ctx, booking), ctx.now))
    throw new Refusal('already_offered');
  await lockWorkingMechanic(ctx, mechanicId);
  return insertRow(ctx, 'offers', {
    bookingId: booking.id,
    mechanicId,
    state: 'open',
    expiresAt: ctx.now + OFFER_LIFE,
    createdAt: ctx.now,
  });
}

export async function acceptOffer(ctx, bookingId) {
  const booking = found(await lockRow(ctx, 'bookings', bookingId));
  const offer = await lastOffer(ctx, booking);
  found(offer?.mechanicId === ctx.user.id);
  if (!isLive(offer, ctx.now)) throw new Refusal('offer_closed');
  await lockWorkingMechanic(ctx, ctx.user.id);
  await updateRow(ctx, 'offers', offer.id, { state: 'accepted' });
  return moveBooking(ctx, booking, 'assigned', { mechanicId: ctx.user.id });
}

export const closeOffers = (ctx, booking) =>
  ctx.db
    .updateTable('offers')
    .set({ state: 'closed' })
    .where('bookingId', '=', booking.id)
    .where('state', '=', 'open')
    .execute();

/** The caller holds the mechanic's row. */
export async function refuseWhileBusy(ctx, mechanicId) {
  const job = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('mechanicId', '=', mechanicId)
    .where((where) => where('status', 'in', UNDER_WAY_STATUSES).or('returnPending', '=', true))
    .executeTakeFirst();
  if (job) throw new Refusal('mechanic_busy');
}
