import { UNDER_WAY_STATUSES } from '@doorstep/core/booking-status';
import { coarsen } from '@doorstep/core/positions';
import { Refusal } from '@doorstep/core/refusal';
import { updateRow } from '../../platform/database/rows.js';
import { closeOffersTo } from '../dispatch/offer-state.js';
import { lockMechanic, mayWork } from './standing.js';

export const NO_POSITION = { lat: null, lng: null, locatedAt: null, positionJobId: null };

/** The job that a mechanic is travelling to or working on, or null. */
export async function activeJobIdOf(ctx, mechanicId) {
  const jobs = ctx.db.selectFrom('bookings').select('id').where('mechanicId', '=', mechanicId);
  const job = await jobs
    .where('status', 'in', UNDER_WAY_STATUSES)
    .unionAll(jobs.where('returnPending', '=', true))
    .executeTakeFirst();
  return job?.id ?? null;
}

/** During a job its own precise fixes keep the position, and nothing here may blur or drop it. */
async function saveDuty(ctx, mechanic, onDuty, point) {
  if (!onDuty) await closeOffersTo(ctx, mechanic.id);
  const isTracked = mechanic.positionJobId && mechanic.positionJobId === (await activeJobIdOf(ctx, mechanic.id));
  const position = onDuty ? point && { ...coarsen(point), locatedAt: ctx.now, positionJobId: null } : NO_POSITION;
  return updateRow(ctx, 'mechanics', mechanic.id, { onDuty, ...(!isTracked && position) });
}

/** Live offers close. Jobs already accepted stay theirs, and the board flags those that they may no longer do. */
export const endDuty = (ctx, mechanic) => saveDuty(ctx, mechanic, false);

export async function changeDuty(ctx, { onDuty, lat, lng }) {
  const mechanic = await lockMechanic(ctx, ctx.user.id);
  if (onDuty && !mayWork(mechanic, ctx.now)) throw new Refusal('mechanic_not_verified');
  await saveDuty(ctx, mechanic, onDuty, lat == null ? null : { lat, lng });
}

/** Unlike `changeDuty`, a late report can't put a mechanic back on duty. */
export async function reportDutyPosition(ctx, point) {
  const mechanic = await lockMechanic(ctx, ctx.user.id);
  if (!mechanic.onDuty || !mayWork(mechanic, ctx.now)) throw new Refusal('off_duty');
  await saveDuty(ctx, mechanic, true, point);
}
