// An offer's life. Whoever changes an offer holds its booking's row, except to withdraw a mechanic's offers.
import { isClearedFor, objectionTo } from '@doorstep/core/dispatch/matcher';
import { OFFER_LIFETIME } from '@doorstep/core/dispatch/offer-policy';
import { roadKm } from '@doorstep/core/geo';
import { Refusal } from '@doorstep/core/refusal';
import { found, insertRow } from '../../platform/database/rows.js';
import { holdBooking, moveBooking } from '../bookings/records.js';
import { activeJobIdOf } from '../mechanics/duty.js';
import { lockMechanic, lockWorkingMechanic } from '../mechanics/standing.js';
import { markRead, notifyAbout } from '../notices/notices.js';
import { recordExpiry, setOfferState } from './offer-state.js';
import { isLive, offersFor, readJob, readMechanic } from './snapshot.js';

export const closeOffers = (ctx, booking) => setOfferState(ctx, { bookingId: booking.id, state: 'open' }, 'withdrawn');

export const offerRow = (ctx, job, mechanic) => ({
  bookingId: job.id,
  mechanicId: mechanic.id,
  cityId: job.booking.cityId,
  distanceKm: mechanic.position.at === null ? null : Math.round(roadKm(mechanic.position, job.point) * 10) / 10,
  arriveBy: job.arriveBy,
  createdAt: ctx.now,
  expiresAt: ctx.now + OFFER_LIFETIME,
});

/** The caller holds the rows of the booking and the mechanic, and has checked both. */
export async function openOffer(ctx, job, mechanic, adminId) {
  await notifyAbout(ctx, job.booking, mechanic.id, 'offer', { area: job.booking.address.area });
  return insertRow(ctx, 'offers', { ...offerRow(ctx, job, mechanic), state: 'open', adminId });
}

/**
 * Locks an admin's choice of mechanic. Any objection may be overruled, but never a lack of verification.
 * Without `overrule`, the choice stands unless it would double-book the mechanic.
 */
export async function lockChosenMechanic(ctx, job, { mechanicId, overrule }) {
  await lockWorkingMechanic(ctx, mechanicId);
  const mechanic = await readMechanic(ctx, mechanicId);
  if (!isClearedFor(mechanic, job)) throw new Refusal('mechanic_not_verified');
  const objection = objectionTo(mechanic, job, ctx.now) ?? (mechanic.cityId !== job.booking.cityId && 'other_city');
  if (objection && !(overrule ?? objection !== 'clash'))
    throw new Refusal(`mechanic_${objection}`, { params: { name: mechanic.name } });
  return mechanic;
}

/** An admin's offer. It replaces auto-dispatch's, but another admin's only if it names that one. */
export async function offerJob(ctx, booking, choice) {
  if (booking.status !== 'requested') throw new Refusal('already_offered');
  // Before any offer's row, as a suspension takes them.
  await lockMechanic(ctx, choice.mechanicId);
  await recordExpiry(ctx, booking);
  const job = await readJob(ctx, booking);
  if (job.offer?.adminId && job.offer.id !== choice.replaces) throw new Refusal('already_offered');
  await closeOffers(ctx, booking);
  return openOffer(ctx, job, await lockChosenMechanic(ctx, job, choice), ctx.user.id);
}

/** Auto-dispatch will not ask that mechanic about this job again. */
export async function withdrawOffer(ctx, booking, { offerId }) {
  await recordExpiry(ctx, booking);
  const wasOpen = await setOfferState(
    ctx,
    { bookingId: booking.id, state: 'open', ...(offerId && { id: offerId }) },
    'recalled',
  );
  if (!wasOpen) throw new Refusal('offer_closed');
}

async function lockMyOffer(ctx, bookingId) {
  const booking = await holdBooking(ctx, bookingId);
  const offer = found((await offersFor(ctx, booking)).findLast(({ mechanicId }) => mechanicId === ctx.user.id));
  if (!isLive(offer, ctx.now)) throw new Refusal('offer_closed');
  return { booking, offer };
}

async function answer(ctx, offer, state) {
  if (!(await setOfferState(ctx, { id: offer.id, state: 'open' }, state))) throw new Refusal('offer_closed');
  await markRead(ctx, { bookingId: offer.bookingId });
}

export async function acceptOffer(ctx, bookingId) {
  const { booking, offer } = await lockMyOffer(ctx, bookingId);
  await lockWorkingMechanic(ctx, ctx.user.id);
  await answer(ctx, offer, 'accepted');
  return moveBooking(ctx, booking, 'assigned', { mechanicId: ctx.user.id });
}

export async function declineOffer(ctx, bookingId) {
  const { booking, offer } = await lockMyOffer(ctx, bookingId);
  await answer(ctx, offer, 'declined');
  return booking;
}

/** The caller holds the mechanic's row. */
export async function refuseWhileBusy(ctx, mechanicId) {
  if (await activeJobIdOf(ctx, mechanicId)) throw new Refusal('mechanic_busy');
}
