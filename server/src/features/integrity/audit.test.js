import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { setScene } from '../../../test/scene.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from './audit.js';
import { RULES } from './rules.js';

const DAMAGE = [
  ['update bookings set total = total + 1', /A total is/],
  ['update bookings set received = received + 1', /has received/],
  ['delete from refunds', /has refunded/],
  [`delete from invoices where kind = 'invoice'`, /one invoice/],
  [`delete from invoices where kind = 'credit_note'`, /credit notes add up/],
  ['update "invoiceSeries" set issued = issued + 1', /no gap/],
  [`update payments set status = 'success' where method = 'online'`, /bank reference/],
  ['update "firstPaidBookings" set "referrerId" = "bookingId"', /referral rewards/],
  [`update bookings set status = 'completed' where status = 'in_progress'`, /no pending item/],
  ['delete from "couponUses"', /coupon use/],
  [`delete from "rewardEntries" where reason = 'redeem'`, /debited once/],
  [`update bookings set status = 'cancelled' where "rewardUsed" > 0`, /gave its rewards back/],
  [`update offers set state = 'open' where id = (select min(id) from offers)`, /one open offer/],
  ['update cars set "deletedAt" = 1', /car is not deleted/],
  ['update mechanics set "verifiedAt" = null', /was verified holds a job/],
  [`update mechanics set verified = 'rejected'`, /holds an offer/],
  [`update bookings set status = 'arrived' where status = 'paid'`, /one job at a time/],
  ['update slots set booked = 0', /seats taken/],
  ['update users set "rewardBalance" = 1', /sum of its ledger/],
  [`update bookings set steps = '[{"name":"requested","at":1},{"name":"paid","at":2}]'`, /exactly one step/],
  ['update bookings set credit = total', /has become a refund/],
  [`update bookings set credit = 0 where status = 'paid'`, /nothing is due/],
];

describeOnBoth('the audit', (world) => {
  it('passes sound data, and each of its rules catches the damage that it names', async () => {
    await setScene(world);
    assert.deepEqual(await audit(world.ctx()), []);

    for (const [statement, rule] of DAMAGE) {
      const db = await world.db.startTransaction().execute();
      const broken = await sql
        .raw(statement)
        .execute(db)
        .then(() => audit(world.ctx({ db })))
        .finally(() => db.rollback().execute());
      assert.match(broken.map((finding) => finding.rule).join('\n'), rule, statement);
    }
    const untested = RULES.filter(({ rule }) => !DAMAGE.some(([, pattern]) => pattern.test(rule)));
    assert.deepEqual(untested, []);
  });
});
