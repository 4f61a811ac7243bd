import { createMatcher } from '@doorstep/core/dispatch/matcher';
import { EARLY_LEAD, chooseOffers, holdsOffer, offerFrom } from '@doorstep/core/dispatch/offer-policy';
import { findRow, lockRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';
import { recordExpiry } from './offer-state.js';
import { openOffer } from './offers.js';
import { onlyBooking, readCity, readJob, readMechanic } from './snapshot.js';

const needsOffer = (job) => job.status === 'requested' && !job.offer;

/** The choice was made without locks, and another process may have made it too, so it is checked again under them. */
async function offerIfStillRight(ctx, { jobId, mechanicId }) {
  const booking = await lockRow(ctx, 'bookings', jobId);
  await recordExpiry(ctx, booking);
  const job = await readJob(ctx, booking);
  if (!needsOffer(job) || offerFrom(job) > ctx.now) return;

  await lockRow(ctx, 'mechanics', mechanicId);
  const mechanic = await readMechanic(ctx, mechanicId);
  if (holdsOffer(mechanic) || !createMatcher([mechanic], ctx.now).hasCandidate(job)) return;
  await openOffer(ctx, job, mechanic, null);
}

async function dispatchCity(ctx, city, wanted, isToOffer = needsOffer) {
  const { jobs, mechanics } = await readCity(ctx, city, wanted);
  const locals = mechanics.filter(({ cityId }) => cityId === city.id);
  for (const choice of chooseOffers(jobs.filter(isToOffer), locals, ctx.now)) {
    await transact(ctx, (ctx) => offerIfStillRight(ctx, choice));
  }
}

/** Offers one job without waiting for the next round: a new Instant booking, or one that has just come back. */
export async function dispatchAtOnce(ctx, booking) {
  if (booking.timing === 'slot' && booking.slotStart > ctx.now + EARLY_LEAD) return;
  const city = await findRow(ctx, 'cities', booking.cityId);
  // The caller's transaction holds this booking, and so must not wait for another whose offer has just lapsed.
  const isThisJob = (job) => job.id === booking.id && needsOffer(job);
  if (city.autoDispatch) await dispatchCity(ctx, city, onlyBooking(booking), isThisJob);
}

/** One round, over the cities that have a job to offer. */
export async function dispatchDueJobs(ctx) {
  const isDue = (where) => where('timing', '=', 'instant').or('slotStart', '<=', ctx.now + EARLY_LEAD);
  const due = ctx.db.selectFrom('bookings').select('cityId').where('status', '=', 'requested').where(isDue);
  const cities = await ctx.db
    .selectFrom('cities')
    .select(['id', 'center'])
    .where('autoDispatch', '=', true)
    .where('id', 'in', due)
    .execute();
  for (const city of cities) await dispatchCity(ctx, city, isDue);
}
