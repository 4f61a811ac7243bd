// The two busiest calls of the service. Simultaneous ones share a statement, unless something is out of the ordinary.
import { isUnderWay, UNDER_WAY_STATUSES } from '@doorstep/core/booking-status';
import { isClockRight, placeFix } from '@doorstep/core/positions';
import { Refusal } from '@doorstep/core/refusal';
import { sql } from 'kysely';
import { runForRows } from '../../platform/database/compiled.js';
import { withoutWaitingForDisk } from '../../platform/database/dialects.js';
import { found, updateRow } from '../../platform/database/rows.js';
import { sharedQuery, sharedRead } from '../../platform/database/shared-queries.js';
import { transact } from '../../platform/database/transact.js';
import { partIn, readBooking } from '../bookings/records.js';
import { lockMechanic } from '../mechanics/standing.js';

const UNDER_WAY = sql.raw(`(status in ('${UNDER_WAY_STATUSES.join("', '")}') or "returnPending")`);

const FIX_COLUMNS = {
  mechanicId: 'text',
  jobId: 'text',
  lat: 'double precision',
  lng: 'double precision',
  at: 'bigint',
  now: 'bigint',
  placedAt: 'bigint',
};

// Waiting for one locked mechanic would hold up all the others, and could deadlock.
const ifUnlocked = (db) =>
  db.selectFrom('mechanics as own').select('id').whereRef('id', '=', 'given.mechanicId').forNoKeyUpdate().skipLocked();

// The mechanic's app asks for its notices, offers and profile only when this changes.
const NEWEST_NOTICE = sql`(select max(id) from notices where "userId" = mechanics.id)`.as('newestNoticeId');

// No wait for the disk, since a lost position is replaced within seconds.
const advanceAll = (db) => sql`
  update mechanics
  set lat = given.lat, lng = given.lng, "locatedAt" = "placedAt", "phoneAt" = at, "heardPhoneAt" = at, "heardAt" = now
  from given
  where id = ${ifUnlocked(db)} and "positionJobId" = "jobId" and "phoneAt" < at and "locatedAt" <= "placedAt"
    and id = (select "mechanicId" from bookings where id = "jobId" and ${UNDER_WAY})
  returning id, "positionJobId", "phoneAt", ${NEWEST_NOTICE}, ${withoutWaitingForDisk(db)}
`;

/** Takes a fix that is plainly the newest of an open job. Gives false if it needs a closer look. */
const advancePosition = sharedQuery(async (ctx, fixes) => {
  const moved = await runForRows(ctx, 'positions', FIX_COLUMNS, fixes, advanceAll);
  const byMechanic = new Map(moved.map((row) => [row.id, row]));
  return fixes.map(({ mechanicId, jobId, at }) => {
    const row = byMechanic.get(mechanicId);
    return row?.positionJobId === jobId && row.phoneAt === at && row;
  });
});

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
  return ctx.db.selectFrom('mechanics').select(NEWEST_NOTICE).where('id', '=', mechanic.id).executeTakeFirst();
}

export async function recordFix(ctx, jobId, fix) {
  const heard = { ...fix, jobId, mechanicId: ctx.user.id, now: ctx.now, placedAt: Math.min(fix.at, ctx.now) };
  const moved = isClockRight(fix.at, ctx.now) && (await advancePosition(ctx, heard));
  return moved || transact(ctx, (ctx) => weighFix(ctx, jobId, fix));
}

// Only a position taken for this job is joined, so one from duty or from another job can never show.
const readPosition = sharedRead(
  'tracks',
  'id',
  (db, bookingIds) => sql`
    select bookings.id, status, revision, "returnPending", "customerId", lat, lng, "locatedAt" as at
    from bookings left join mechanics on mechanics.id = "mechanicId" and "positionJobId" = bookings.id
    where bookings.id in (${sql.join(bookingIds)})
  `,
);

export async function readTrack(ctx, bookingId) {
  const track = await readPosition(ctx, bookingId);
  found(track && partIn(track, ctx.user));
  return isUnderWay(track) ? track : { status: track.status, revision: track.revision };
}
