// What waits for an admin on the Money tab.
import { DAY, startOfCityDay } from '@doorstep/core/city-time';
import { CONFIRMATION_WINDOW } from '@doorstep/core/payments';
import { pageOf } from '../../platform/database/rows.js';

const REFERENCE_LENGTH = 8;

const undecided = (ctx) => ctx.db.selectFrom('payments').where('payments.status', '=', 'created');

export const QUEUES = {
  matches: { table: 'payments', rows: (ctx) => undecided(ctx).where('method', '=', 'online') },
  disputes: {
    table: 'payments',
    rows: (ctx) =>
      undecided(ctx)
        .where('method', '!=', 'online')
        .where((where) =>
          where('disputeReason', 'is not', null).or('payments.createdAt', '<=', ctx.now - CONFIRMATION_WINDOW),
        ),
  },
  refunds: { table: 'refunds', rows: (ctx) => ctx.db.selectFrom('refunds').where('transferredAt', 'is', null) },
};

const withBooking = (rows, table) =>
  rows
    .innerJoin('bookings', 'bookings.id', `${table}.bookingId`)
    .innerJoin('users as customer', 'customer.id', 'bookings.customerId')
    .leftJoin('users as mechanic', 'mechanic.id', 'bookings.mechanicId')
    .selectAll(table)
    .select(['bookings.reference as bookingReference', 'bookings.customerName', 'mechanic.name as mechanicName'])
    .select(['customer.phone as customerPhone', 'mechanic.phone as mechanicPhone']);

export function queuePage(ctx, name, cursor) {
  const { table, rows } = QUEUES[name];
  return pageOf(withBooking(rows(ctx), table), cursor, `${table}.id`);
}

/** A booking's online payments in any state, from the order or booking reference in a bank statement. */
export function ordersReferredTo(ctx, typed, cursor) {
  const reference = typed
    .toUpperCase()
    .replace(/^BOOKING|\s/g, '')
    .slice(0, REFERENCE_LENGTH);
  const orders = withBooking(ctx.db.selectFrom('payments'), 'payments')
    .where('bookings.reference', '=', reference)
    .where('method', '=', 'online');
  return pageOf(orders, cursor, 'payments.id');
}

export async function queueSizes(ctx) {
  const sizes = Object.entries(QUEUES).map(async ([name, { rows }]) => {
    const { size } = await rows(ctx)
      .select(({ fn }) => fn.countAll().as('size'))
      .executeTakeFirst();
    return [name, size];
  });
  return Object.fromEntries(await Promise.all(sizes));
}

/** What each mechanic recorded on a day. `unconfirmed` is the share of it that is still awaited or disputed. */
export async function collectionsOn(ctx, time) {
  const midnight = startOfCityDay(time);
  const payments = await ctx.db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.mechanicId')
    .select(['users.id', 'users.name', 'method', 'status', 'amount'])
    .where('payments.createdAt', '>=', midnight)
    .where('payments.createdAt', '<', midnight + DAY)
    .where('status', '!=', 'failed')
    .execute();

  const mechanics = new Map();
  for (const { id, name, method, status, amount } of payments) {
    if (!mechanics.has(id)) mechanics.set(id, { id, name, jobs: 0, cash: 0, upi: 0, unconfirmed: 0 });
    const collected = mechanics.get(id);
    collected.jobs += 1;
    collected[method === 'cash' ? 'cash' : 'upi'] += amount;
    if (status === 'created') collected.unconfirmed += amount;
  }
  return [...mechanics.values()].sort((one, other) => one.name.localeCompare(other.name));
}
