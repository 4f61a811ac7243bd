// What always holds. Each rule's query gives the ids of the rows that break it. It is one statement, so it sees one
// instant and raises no false alarm while the server is running.
import { sql } from 'kysely';

const sumOf = (column, table, condition) =>
  sql.raw(`(select coalesce(sum(${column}), 0) from "${table}" x where ${condition})`);
const ofBooking = (column, table, condition = 'true') => sumOf(column, table, `x."bookingId" = t.id and ${condition}`);
const bookingHas = (table, condition = 'true') =>
  sql.raw(`exists (select 1 from "${table}" x where x."bookingId" = t.id and ${condition})`);

/** `broken` is a condition on a row `t` of `table`. */
export const RULES = [
  {
    rule: 'A total is labour, pickup and approved items, less discount and rewards, and never below 0',
    table: 'bookings',
    broken: sql`total < 0 or total <> labour + "pickupFee" - discount - "rewardUsed"
      + ${ofBooking('price', 'lineItems', `approval = 'approved' and not "notFitted"`)}`,
  },
  {
    rule: 'What a booking has received is the sum of its settled payments',
    table: 'bookings',
    broken: sql`received <> ${ofBooking('amount', 'payments', `x.status in ('success', 'refunded')`)}`,
  },
  {
    rule: 'What a booking has refunded is the sum of its refunds, and never more than it received',
    table: 'bookings',
    broken: sql`refunded > received or refunded <> ${ofBooking('amount', 'refunds')}`,
  },
  {
    rule: 'A completed job has no pending item',
    table: 'bookings',
    broken: sql`status in ('completed', 'paid') and ${bookingHas('lineItems', `approval = 'pending'`)}`,
  },
  {
    rule: 'A booking holds a coupon use exactly while it has a coupon and is not cancelled',
    table: 'bookings',
    broken: sql`("couponCode" is not null and status <> 'cancelled') <> ${bookingHas('couponUses')}`,
  },
  {
    rule: 'The rewards that a booking used were debited once',
    table: 'bookings',
    broken: sql`"rewardUsed" <> -${ofBooking('amount', 'rewardEntries', `reason = 'redeem'`)}`,
  },
  {
    rule: 'A cancelled booking gave its rewards back',
    table: 'bookings',
    broken: sql`status = 'cancelled' and ${ofBooking('amount', 'rewardEntries')} <> 0`,
  },
  {
    rule: 'A booking has at most one open offer, and only while it is requested',
    table: 'bookings',
    broken: sql`${ofBooking('1', 'offers', `state = 'open'`)} > case when status = 'requested' then 1 else 0 end`,
  },
  {
    rule: 'An open booking’s car is not deleted',
    table: 'bookings',
    broken: sql`status not in ('completed', 'paid', 'cancelled')
      and exists (select 1 from cars x where x.id = t."carId" and "deletedAt" is not null)`,
  },
  {
    rule: 'Only a mechanic who was verified holds a job',
    table: 'bookings',
    broken: sql`status not in ('requested', 'completed', 'paid', 'cancelled')
      and not exists (select 1 from mechanics x where x.id = t."mechanicId" and "verifiedAt" is not null)`,
  },
  {
    rule: 'Only a verified mechanic holds an offer',
    table: 'offers',
    broken: sql`state = 'open'
      and not exists (select 1 from mechanics x where x.id = t."mechanicId" and verified = 'verified' and not suspended)`,
  },
  {
    rule: 'A mechanic travels to or works on one job at a time',
    table: 'mechanics',
    broken: sql`1 < ${sumOf(
      '1',
      'bookings',
      `x."mechanicId" = t.id and (status in ('en_route', 'arrived', 'picked_up', 'in_progress', 'dropped') or "returnPending")`,
    )}`,
  },
  {
    rule: 'A slot’s seats taken equal its uncancelled bookings, and never exceed its capacity',
    table: 'slots',
    broken: sql`booked > capacity or id in (
      select s.id from slots s left join bookings x on x."slotId" = s.id and x.status <> 'cancelled'
      group by s.id, s.booked having count(x.id) <> s.booked)`,
  },
  {
    rule: 'A reward balance is the sum of its ledger',
    table: 'users',
    broken: sql`"rewardBalance" <> ${sumOf('amount', 'rewardEntries', 'x."userId" = t.id')}`,
  },
];
