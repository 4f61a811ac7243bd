// An unanswered item is chased, and never decided by time.
import { ON_SITE_STATUSES } from '@doorstep/core/booking-status';
import { HOUR } from '@doorstep/core/city-time';
import { awaitsOwner, choicesIn, ESCALATE_AFTER, REMIND_AFTER } from '@doorstep/core/items';
import { findRow, lockRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';
import { queueSms } from '../../platform/sms/outbox.js';
import { itemsOf } from './items.js';

const unansweredFor = (ctx, wait) =>
  ctx.db
    .selectFrom('lineItems')
    .innerJoin('bookings', 'bookings.id', 'lineItems.bookingId')
    .where('lineItems.approval', '=', 'pending')
    .where('lineItems.askedAt', '<=', ctx.now - wait)
    .where('bookings.status', 'in', ON_SITE_STATUSES);

/** A query for the board: one row for each job that has waited too long, as `{ bookingId, cityId, since, count }`. */
export const overdueApprovals = (ctx) =>
  unansweredFor(ctx, ESCALATE_AFTER)
    .select(({ fn }) => [
      'lineItems.bookingId',
      'bookings.cityId',
      fn.min('lineItems.askedAt').as('since'),
      fn.count('lineItems.choiceId').distinct().as('count'),
    ])
    .groupBy(['lineItems.bookingId', 'bookings.cityId']);

/** One SMS covers everything that is waiting, so a run of proposals is not a run of messages. */
async function remind(ctx, bookingId) {
  const booking = await lockRow(ctx, 'bookings', bookingId);
  const waiting = (await itemsOf(ctx, booking)).filter(awaitsOwner);
  const unreminded = waiting.filter((item) => !item.remindedAt);
  if (!unreminded.some((item) => item.askedAt <= ctx.now - REMIND_AFTER)) return;

  const ids = unreminded.map((item) => item.id);
  await ctx.db.updateTable('lineItems').set({ remindedAt: ctx.now }).where('id', 'in', ids).execute();
  const { phone } = await findRow(ctx, 'users', booking.customerId);
  const params = { reference: booking.reference, count: choicesIn(waiting).length };
  await queueSms(ctx, { phone, template: 'approval_waiting', params, expiresAt: ctx.now + HOUR });
}

export async function remindOwners(ctx) {
  const due = await unansweredFor(ctx, REMIND_AFTER)
    .where('lineItems.remindedAt', 'is', null)
    .select('lineItems.bookingId')
    .distinct()
    .execute();
  for (const { bookingId } of due) await transact(ctx, (ctx) => remind(ctx, bookingId));
}
