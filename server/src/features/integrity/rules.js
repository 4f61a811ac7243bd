// What always holds. Each rule's query gives the ids of the rows that break it. It is one statement, so it sees one
// instant and raises no false alarm while the server is running.
import { REFERRAL_REWARD } from '@doorstep/core/payments';
import { sql } from 'kysely';

const sumOf = (column, table, condition) =>
  sql.raw(`(select coalesce(sum(${column}), 0) from "${table}" x where ${condition})`);
const ofBooking = (column, table, condition = 'true') => sumOf(column, table, `x."bookingId" = t.id and ${condition}`);
const bookingHas = (table, condition = 'true') =>
  sql.raw(`exists (select 1 from "${table}" x where x."bookingId" = t.id and ${condition})`);

const CHARGED = `case when t.status = 'cancelled' then t.fee else t.total end`;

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
    rule: 'A finished job has one invoice for its total, a cancellation fee has one, and nothing else has any',
    table: 'bookings',
    broken: sql`${ofBooking('1', 'invoices', `kind = 'invoice'`)}
      <> case when status in ('completed', 'paid') or (status = 'cancelled' and fee > 0) then 1 else 0 end
      or ${bookingHas('invoices', `kind = 'invoice' and x.total <> ${CHARGED}`)}`,
  },
  {
    rule: 'An invoice’s credit notes add up to the credit given, and never exceed it',
    table: 'bookings',
    broken: sql`${bookingHas('invoices')} and ${ofBooking('x.total', 'invoices', `kind = 'credit_note'`)}
      <> case when credit < ${sql.raw(CHARGED)} then credit else ${sql.raw(CHARGED)} end`,
  },
  {
    rule: 'Invoices and credit notes use every serial that was counted, with no gap',
    table: 'invoices',
    broken: sql`id = (select min(id) from invoices)
      and (select count(*) from invoices) <> ${sumOf('issued', 'invoiceSeries', 'true')}`,
  },
  {
    rule: 'An online payment that was received has a bank reference',
    table: 'payments',
    broken: sql`method = 'online' and status in ('success', 'refunded') and "bankReference" is null`,
  },
  {
    rule: 'A paid booking earned one pair of referral rewards or none, and a full refund took them back',
    table: 'bookings',
    broken: sql`status = 'paid' and ${ofBooking('amount', 'rewardEntries', `reason <> 'redeem'`)}
      <> case when ${bookingHas('firstPaidBookings', '"referrerId" is not null')} and (received = 0 or refunded < received)
        then ${sql.lit(2 * REFERRAL_REWARD)} else 0 end`,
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
