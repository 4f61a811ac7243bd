// Conditions for a query on `bookings`.
import { OPEN_STATUSES } from '@doorstep/core/booking-status';

export const whereOpen = (where) => where('bookings.status', 'in', OPEN_STATUSES);

/** The query's form of `isOngoing`. */
export const whereOngoing = (where) => whereOpen(where).or('returnPending', '=', true);

const owesFee = (where) =>
  where('status', '=', 'cancelled').and(
    where('fee', '-', where.ref('credit')),
    '>',
    where('received', '-', where.ref('refunded')),
  );

/** Unfinished, unpaid or still away: its owner has something left to do. */
export const whereUnsettled = (where) =>
  where.or([whereOngoing(where), where('status', '=', 'completed'), owesFee(where)]);

export const unsettledBookingOf = (ctx, customerId) =>
  ctx.db
    .selectFrom('bookings')
    .selectAll()
    .where('customerId', '=', customerId)
    .where(whereUnsettled)
    .executeTakeFirst();
