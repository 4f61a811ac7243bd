import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

const TERMS = { type: 'percent', value: 10, maxDiscount: 100_00, validFrom: '2030-01-09', validTo: '2030-01-10' };

describeOnBoth('coupons', (world) => {
  const create = async (terms) => (await world.make.defaultAdmin()).try.post('/admin/coupons', { ...TERMS, ...terms });
  const isOffered = async (owner, code) => (await owner.get('/coupons')).items.some((coupon) => coupon.code === code);

  async function validate(owner, code, mode = 'doorstep') {
    const serviceId = (await world.make.defaultService()).id;
    return owner.try.post('/coupons/validate', { code, carId: owner.car.id, serviceId, mode });
  }

  it('holds from the start of its first day to the end of its last, in city time', async () => {
    const owner = await world.make.owner();
    await create({ code: ' twoDays ' });
    for (const [time, refusal] of [
      ['2030-01-08T18:29:59.999Z', 'coupon_not_started'],
      ['2030-01-08T18:30:00.000Z', undefined],
      ['2030-01-10T18:29:59.999Z', undefined],
      ['2030-01-10T18:30:00.000Z', 'coupon_expired'],
    ]) {
      world.clock.set(time);
      assert.deepEqual(
        [(await validate(owner, 'twodays')).code, await isOffered(owner, 'TWODAYS')],
        [refusal, !refusal],
      );
    }
  });

  it('counts pickup towards its minimum, and passes an order equal to it', async () => {
    const owner = await world.make.owner();
    await create({ code: 'BIG', minOrder: 1699_00 });
    await assertRefused(validate(owner, 'BIG'), 422, 'coupon_min_order');
    assert.equal((await validate(owner, 'BIG', 'pickup')).body.discount, 100_00);
  });

  it('counts its uses, and stops being offered once used up or expired', async () => {
    const [user, other, admin] = [await world.make.owner(), await world.make.owner(), await world.make.defaultAdmin()];
    const { id } = (await create({ code: 'ONCE' })).body;
    const booking = await world.make.booking(user, { couponCode: 'ONCE' });
    assert.equal((await admin.get('/admin/coupons')).items.find((coupon) => coupon.id === id).uses, 1);
    assert.deepEqual([await isOffered(user, 'ONCE'), await isOffered(other, 'ONCE')], [false, true]);

    await admin.post(`/admin/coupons/${id}/expire`, { reason: 'The budget is spent' });
    await assertRefused(validate(other, 'ONCE'), 422, 'coupon_inactive');
    assert.equal(await isOffered(other, 'ONCE'), false);
    assert.equal((await user.get(`/bookings/${booking.id}`)).discount, 100_00);
  });

  it('refuses terms that could never work, naming the field', async () => {
    await create({ code: 'TAKEN' });
    for (const [terms, code, field] of [
      [{ code: 'taken' }, 'coupon_code_taken', 'code'],
      [{ code: 'TWO WORDS' }, 'coupon_code_invalid', 'code'],
      [{ value: 101 }, 'coupon_percent_invalid', 'value'],
      [{ value: 0 }, 'amount_zero', 'value'],
      [{ maxDiscount: 0 }, 'amount_zero', 'maxDiscount'],
      [{ validTo: '2030-01-08' }, 'coupon_ends_before_start', 'validTo'],
    ]) {
      await assertRefused(create({ code: 'NEW', ...terms }), 422, code, field);
    }
  });
});
