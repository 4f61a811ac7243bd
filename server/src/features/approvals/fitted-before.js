import { FINISHED_STATUSES, lastStepAt } from '@doorstep/core/booking-status';
import { partKey, warrantyEnd } from '@doorstep/core/items';
import { runCompiled } from '../../platform/database/compiled.js';

/** One query for a car's finished jobs. Gives a function from an item to the last time that it was fitted, or null. */
export async function lastFittedOn(ctx, carId) {
  const fitted = await runCompiled(ctx, 'parts fitted to a car', { carId }, (db, $) =>
    db
      .selectFrom('bookings')
      .innerJoin('lineItems', 'lineItems.bookingId', 'bookings.id')
      .select(['lineItems.name', 'lineItems.price', 'lineItems.warrantyMonths', 'bookings.steps'])
      .where('bookings.carId', '=', $.carId)
      .where('bookings.status', 'in', FINISHED_STATUSES)
      .where('lineItems.approval', '=', 'approved')
      .where('lineItems.notFitted', '=', false),
  );

  const latest = new Map();
  for (const item of fitted) {
    const at = lastStepAt(item, 'completed');
    if (latest.get(partKey(item))?.at > at) continue;
    const warrantyUntil = item.warrantyMonths ? warrantyEnd(at, item.warrantyMonths) : null;
    latest.set(partKey(item), { at, price: item.price, warrantyUntil });
  }
  return (item) => latest.get(partKey(item)) ?? null;
}
