import { UNDER_WAY_STATUSES, lastStepAt } from '@doorstep/core/booking-status';
import { POSITION_FRESH_FOR } from '@doorstep/core/dispatch/matcher';
import { INSTANT_PATIENCE, isLongWait } from '@doorstep/core/dispatch/offer-policy';
import { isWithinCity } from '@doorstep/core/geo';
import { isClosedDay, isInstantHour } from '@doorstep/core/slots';
import { lockRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';
import { mayWork } from '../mechanics/standing.js';
import { notifyAbout } from '../notices/notices.js';

const unavailable = (reason) => ({ available: false, reason, allBusy: false });

/** On a job, or about to set off for an Instant one. */
const engagement = (where) =>
  where
    .selectFrom('bookings')
    .select('bookings.id')
    .whereRef('bookings.mechanicId', '=', 'mechanics.id')
    .where('status', 'in', ['assigned', ...UNDER_WAY_STATUSES])
    .where((job) => job('status', '!=', 'assigned').or('timing', '=', 'instant'))
    .limit(1)
    .as('jobId');
const carToReturn = (where) =>
  where
    .selectFrom('bookings')
    .select('bookings.id')
    .whereRef('bookings.mechanicId', '=', 'mechanics.id')
    .where('returnPending', '=', true)
    .limit(1)
    .as('returningId');

export async function instantAvailability(ctx, city) {
  if (!isInstantHour(ctx.now) || isClosedDay(city, ctx.now)) return unavailable('outside_hours');
  const onDuty = await ctx.db
    .selectFrom('mechanics')
    .select(['verified', 'suspended', 'licenceExpiresAt', 'lat', 'lng', engagement, carToReturn])
    .where('cityId', '=', city.id)
    .where('onDuty', '=', true)
    .where('locatedAt', '>', ctx.now - POSITION_FRESH_FOR)
    .execute();
  const near = onDuty.filter((mechanic) => mayWork(mechanic, ctx.now) && isWithinCity(city, mechanic));
  if (!city.active || near.length === 0) return unavailable('no_mechanic');
  return { available: true, reason: null, allBusy: near.every(({ jobId, returningId }) => jobId ?? returningId) };
}

async function tellOfLongWait(ctx, bookingId) {
  const booking = await lockRow(ctx, 'bookings', bookingId);
  if (!isLongWait(booking, ctx.now)) return;
  const isFirst = await ctx.db
    .insertInto('longWaits')
    .values({ bookingId, since: lastStepAt(booking, 'requested') })
    .onConflict((conflict) => conflict.doNothing())
    .returning('bookingId')
    .executeTakeFirst();
  if (isFirst) await notifyAbout(ctx, booking, booking.customerId, 'long_wait');
}

/** Tells each Instant customer whom no one has accepted that they may pick a slot or cancel for free. */
export async function tellOfLongWaits(ctx) {
  const waiting = await ctx.db
    .selectFrom('bookings')
    .select(['id', 'timing', 'status', 'steps'])
    .select((where) =>
      where
        .selectFrom('longWaits')
        .select((told) => told.fn.max('since').as('since'))
        .whereRef('bookingId', '=', 'bookings.id')
        .as('toldFor'),
    )
    .where((where) => where.and({ status: 'requested', timing: 'instant' }))
    .where('createdAt', '<=', ctx.now - INSTANT_PATIENCE)
    .execute();
  const isUntold = (booking) => isLongWait(booking, ctx.now) && booking.toldFor !== lastStepAt(booking, 'requested');
  for (const { id } of waiting.filter(isUntold)) await transact(ctx, (ctx) => tellOfLongWait(ctx, id));
}
