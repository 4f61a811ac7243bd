import { amountDue } from '@doorstep/core/balance';
import { isBeforeHandover, isCancellable, statusPath } from '@doorstep/core/booking-status';
import { sql } from 'kysely';
import { RULES } from './rules.js';

const IDS_SHOWN = 20;
const BATCH = 1000;

function isAllowedMove(mode, from, to) {
  if (to === 'cancelled') return isCancellable({ status: from });
  // Given back, or rescheduled.
  if (to === 'requested') return isBeforeHandover({ status: from });
  const path = statusPath(mode);
  // An admin may close a job whose car has been handed over.
  const isClosed = to === 'completed' && ['picked_up', 'in_progress'].includes(from);
  return isClosed || (path.includes(from) && path[path.indexOf(from) + 1] === to);
}

function hasSoundSteps({ mode, status, steps }) {
  const follows = (step, index) => step.at >= steps[index].at && isAllowedMove(mode, steps[index].name, step.name);
  return steps[0]?.name === 'requested' && steps.at(-1).name === status && steps.slice(1).every(follows);
}

// These need one booking's row alone, and use the same rules as the server.
const BOOKING_RULES = {
  'Each change of status has exactly one step, in order': hasSoundSteps,
  'Money received beyond what is owed has become a refund': (booking) => amountDue(booking) >= 0,
  'A finished booking is paid exactly when nothing is due': (booking) =>
    booking.status === 'paid' ? amountDue(booking) <= 0 : booking.status !== 'completed' || amountDue(booking) > 0,
};

async function auditBookings(ctx) {
  const findings = Object.entries(BOOKING_RULES).map(([rule, holds]) => ({ rule, holds, ids: [] }));
  const query = ctx.db.selectFrom('bookings').selectAll().orderBy('id').limit(BATCH);
  let batch = await query.execute();
  while (batch.length > 0) {
    for (const { holds, ids } of findings) ids.push(...batch.filter((row) => !holds(row)).map((row) => row.id));
    batch = await query.where('id', '>', batch.at(-1).id).execute();
  }
  return findings.map(({ rule, ids }) => ({ rule, table: 'bookings', ids: ids.slice(0, IDS_SHOWN) }));
}

/** The rules that the database breaks, as `{ rule, table, ids }`. Empty when all is well. */
export async function audit(ctx) {
  const findings = await auditBookings(ctx);
  for (const { rule, table, broken } of RULES) {
    const { rows } = await sql`select id from ${sql.table(table)} t where ${broken} limit ${IDS_SHOWN}`.execute(ctx.db);
    findings.push({ rule, table, ids: rows.map(({ id }) => id) });
  }
  return findings.filter(({ ids }) => ids.length > 0);
}
