import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const ledgerOf = async (user) => (await user.get('/rewards')).items.map(({ reason, amount }) => [reason, amount]);
const balanceOf = async (user) => (await user.get('/rewards')).balance;

describeOnBoth('referrals', (world) => {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  async function referral() {
    const referrer = await world.make.owner();
    return { referrer, owner: await world.make.owner({ referredBy: referrer.id }) };
  }

  const refund = ({ admin, booking }, amount) =>
    admin.post(`/admin/bookings/${booking.id}/refund`, { amount, reason: 'Poor work' });

  it('gives both 10000 when the first booking is paid, and nothing before or after', async () => {
    const { referrer, owner } = await referral();
    await world.make.job({ owner, status: 'completed' });
    assert.deepEqual(await ledgerOf(referrer), []);

    await world.make.job({ owner, status: 'paid' });
    await world.make.job({ owner, status: 'paid' });
    for (const user of [owner, referrer]) assert.deepEqual(await ledgerOf(user), [['referral', 10000]]);
  });

  it('tells the friend that a reward is waiting, until their first booking is paid', async () => {
    const { referrer, owner } = await referral();
    const isAwaited = async (user) => (await user.get('/rewards')).isReferralAwaited;
    assert.deepEqual([await isAwaited(owner), await isAwaited(referrer)], [true, false]);
    await world.make.job({ owner, status: 'paid' });
    assert.equal(await isAwaited(owner), false);
  });

  it('takes both back only when that booking is refunded in full', async () => {
    const { referrer, owner } = await referral();
    const first = await world.make.job({ owner, status: 'paid' });
    await refund(await world.make.job({ owner, status: 'paid' }), 1500_00);
    await refund(first, 1499_99);
    assert.equal(await balanceOf(referrer), 10000);

    const { paymentStatus, payments } = await refund(first, 1);
    assert.deepEqual([paymentStatus, payments[0].status], ['refunded', 'refunded']);
    for (const user of [owner, referrer]) {
      assert.deepEqual(await ledgerOf(user), [
        ['reversal', -10000],
        ['referral', 10000],
      ]);
    }
  });

  it('leaves a negative balance if the reward was spent, and never bills it', async () => {
    const { referrer, owner } = await referral();
    const job = await world.make.job({ owner, status: 'paid' });
    await world.make.booking(referrer, { useRewards: true });
    await refund(job, 1500_00);

    assert.equal(await balanceOf(referrer), -10000);
    const { rewardUsed, total } = await world.make.booking(referrer, { useRewards: true });
    assert.deepEqual([rewardUsed, total], [0, 1500_00]);
  });

  it('gives no second reward or coupon use to a number that deletes its account and signs up again', async () => {
    const { referrer, owner } = await referral();
    const { code } = await world.make.coupon();
    await world.make.job({ owner, couponCode: code, status: 'paid' });
    await owner.delete('/me');

    const again = await world.make.owner({ phone: owner.phone, referredBy: referrer.id });
    const { booking } = await world.make.job({ owner: again, status: 'paid' });
    assert.deepEqual([await balanceOf(again), await balanceOf(referrer)], [0, 10000]);
    assert.equal((await again.try.post('/coupons/validate', { ...booking, code })).code, 'coupon_used_up');
  });
});
