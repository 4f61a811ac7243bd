// The two busiest calls of the service. Each is one statement unless something is out of the ordinary.
import { isUnderWay, UNDER_WAY_STATUSES } from '@doorstep/core/booking-status';
import { isClockRight, placeFix } from '@doorstep/core/positions';
import { Refusal } from '@doorstep/core/refusal';
import { sql } from 'kysely';
import { runCompiled } from '../../platform/database/compiled.js';
import { found, updateRow } from '../../platform/database/rows.js';
import { sharedRead } from '../../platform/database/shared-reads.js';
import { transact } from '../../platform/database/transact.js';
import { partIn, readBooking } from '../bookings/records.js';
import { lockMechanic } from '../mechanics/standing.js';

const UNDER_WAY = sql.raw(`(status in ('${UNDER_WAY_STATUSES.join("', '")}') or "returnPending")`);

// A position that a crash loses is replaced within seconds. This lasts for the one statement's transaction.
const WITHOUT_WAITING_FOR_DISK = sql`set_config('synchronous_commit', 'off', true)`;

/** Takes a fix that is plainly the newest of an open job. Gives false if it needs a closer look. */
async function advancePosition(ctx, jobId, { lat, lng, at }) {
  const values = { lat, lng, at, placedAt: Math.min(at, ctx.now), now: ctx.now, mechanicId: ctx.user.id, jobId };
  const moved = await runCompiled(
    ctx,
    'advance a position',
    values,
    (db, $) => sql`
      update mechanics
      set lat = ${$.lat}, lng = ${$.lng}, "locatedAt" = ${$.placedAt}, "phoneAt" = ${$.at}, "heardPhoneAt" = ${$.at}, "heardAt" = ${$.now}
      where id = ${$.mechanicId} and "positionJobId" = ${$.jobId} and "phoneAt" < ${$.at} and "locatedAt" <= ${$.placedAt}
        and exists (select 1 from bookings where id = "positionJobId" and "mechanicId" = mechanics.id and ${UNDER_WAY})
      returning ${ctx.settings.databaseUrl ? WITHOUT_WAITING_FOR_DISK : sql`id`}
    `,
  );
  return moved.length > 0;
}

/** A job's first fix, one out of order, one from a wrong clock, or one that must be refused. */
async function weighFix(ctx, jobId, { lat, lng, at: phoneAt }) {
  if (!isUnderWay(await readBooking(ctx, jobId, ['mechanic']))) throw new Refusal('not_tracking');
  const mechanic = await lockMechanic(ctx, ctx.user.id);
  const shown = mechanic.positionJobId === jobId ? { at: mechanic.locatedAt, phoneAt: mechanic.phoneAt } : null;
  const heard = { phoneAt: mechanic.heardPhoneAt, receivedAt: mechanic.heardAt };
  const locatedAt = placeFix({ shown, heard }, phoneAt, ctx.now);
  await updateRow(ctx, 'mechanics', mechanic.id, {
    heardPhoneAt: phoneAt,
    heardAt: ctx.now,
    ...(locatedAt !== null && { lat, lng, locatedAt, phoneAt, positionJobId: jobId }),
  });
}

export async function recordFix(ctx, jobId, fix) {
  if (isClockRight(fix.at, ctx.now) && (await advancePosition(ctx, jobId, fix))) return;
  await transact(ctx, (ctx) => weighFix(ctx, jobId, fix));
}

// Only a position taken for this job is joined, so one from duty or from another job can never show.
const readPosition = sharedRead(
  'tracks',
  (db, bookingIds) => sql`
    select bookings.id as key, status, revision, "returnPending", "customerId", lat, lng, "locatedAt" as at
    from bookings left join mechanics on mechanics.id = "mechanicId" and "positionJobId" = bookings.id
    where bookings.id in (${sql.join(bookingIds)})
  `,
);

export async function readTrack(ctx, bookingId) {
  const track = await readPosition(ctx, bookingId);
  found(track && partIn(track, ctx.user));
  return isUnderWay(track) ? track : { status: track.status, revision: track.revision };
}
