import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { FUELS } from './cars.js';
import { DAY, startOfCityDate } from './city-time.js';
import { MAX_PRICE } from './money.js';
import { bestCoupons, quoteFor } from './quote.js';

const now = startOfCityDate('2030-01-09');
const TEN_PERCENT = {
  type: 'percent',
  value: 10,
  maxDiscount: 100_00,
  minOrder: 0,
  perUserLimit: 1,
  active: true,
  validFrom: now,
  validTo: now,
};

const quote = ({ labour = 1500_00, coupon, ...details }) =>
  quoteFor({
    service: { active: true, pickupAllowed: true, fuels: FUELS, prices: { hatch: labour } },
    car: { carClass: 'hatch', fuel: 'petrol' },
    mode: 'doorstep',
    coupon: coupon && { ...TEN_PERCENT, ...coupon },
    now,
    ...details,
  });

describe('a quote', () => {
  it('takes the coupon off labour and pickup, then up to a fifth in rewards', () => {
    assert.deepEqual(quote({ mode: 'pickup', coupon: {}, rewardBalance: 400_00 }), {
      labour: 1500_00,
      pickupFee: 199_00,
      discount: 100_00,
      rewardUsed: 319_80,
      total: 1279_20,
    });
  });

  it('rounds a percentage down to the paisa', () => {
    assert.equal(quote({ labour: 1499_99, coupon: { maxDiscount: 500_00 } }).discount, 149_99);
  });

  it('passes an order equal to the minimum, and says how much a smaller one lacks', () => {
    assert.equal(quote({ mode: 'pickup', coupon: { minOrder: 1699_00 } }).discount, 100_00);
    assert.throws(() => quote({ coupon: { minOrder: 2000_00 } }), {
      code: 'coupon_min_order',
      params: { shortfall: 500_00 },
    });
  });

  it('holds a coupon through the whole of its last day', () => {
    assert.equal(quote({ coupon: {}, now: now + DAY - 1 }).discount, 100_00);
    assert.throws(() => quote({ coupon: {}, now: now + DAY }), { code: 'coupon_expired' });
    assert.throws(() => quote({ coupon: {}, now: now - 1 }), { code: 'coupon_not_started' });
  });

  it('adds up in whole paise, is never negative, and keeps to every cap', () => {
    const money = fc.oneof(fc.nat(2000_00), fc.nat(MAX_PRICE));
    const situation = fc.record({
      labour: money,
      mode: fc.constantFrom('doorstep', 'pickup'),
      rewardBalance: fc.integer({ min: -200_00, max: 5000_00 }),
      coupon: fc.oneof(
        fc.constant(undefined),
        fc.record({ type: fc.constant('flat'), value: money }),
        fc.record({ value: fc.nat(100), maxDiscount: money }),
      ),
    });
    const property = fc.property(situation, (given) => {
      const lines = quote(given);
      const { labour, pickupFee, discount, rewardUsed, total } = lines;
      for (const amount of Object.values(lines)) assert.ok(Number.isInteger(amount) && amount >= 0);
      assert.equal(total + discount + rewardUsed, labour + pickupFee);
      assert.ok(discount <= (given.coupon?.maxDiscount ?? given.coupon?.value ?? 0));
      assert.ok(rewardUsed <= Math.max(0, given.rewardBalance) && rewardUsed * 5 <= total + rewardUsed);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

it('suggests only the coupons that an order qualifies for, the largest saving first', () => {
  const flat = (value, minOrder) => ({ type: 'flat', value, minOrder });
  const [small, large, outOfReach] = [flat(50_00, 0), flat(300_00, 1500_00), flat(500_00, 1500_01)];
  const capped = { type: 'percent', value: 50, maxDiscount: 100_00, minOrder: 0 };
  assert.deepEqual(bestCoupons(1500_00, [small, outOfReach, capped, large]), [large, capped, small]);
});
