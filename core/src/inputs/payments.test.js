import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkInput } from '../fields.js';
import { adjustmentForm, newCouponForm } from './payments.js';

const TYPED = { code: 'save', type: 'percent', value: '10', maxDiscount: '', minOrder: '', perUserLimit: 1 };
const coupon = (typed) =>
  checkInput(newCouponForm, { ...TYPED, validFrom: '2030-01-09', validTo: '2030-01-09', ...typed });
const faultsIn = ({ refusals }) => refusals.map(({ field, code }) => `${field} ${code}`);

test('a coupon’s value is read as a percentage or as rupees, by its type', () => {
  assert.equal(coupon({ value: '15 %' }).value.value, 15);
  assert.equal(coupon({ type: 'flat', value: 'Rs. 1,499/-' }).value.value, 1499_00);
  assert.deepEqual(faultsIn(coupon({ value: '12.5' })), ['value coupon_percent_invalid']);
});

test('a flat coupon ignores a cap left over from typing a percentage', () => {
  assert.deepEqual(faultsIn(coupon({ maxDiscount: '9,99' })), ['maxDiscount amount_unclear']);
  assert.equal(coupon({ type: 'flat', maxDiscount: '9,99' }).value.maxDiscount, undefined);
});

test('a refund is typed in rupees, and an unclear amount is never guessed', () => {
  const refund = (amount) => checkInput(adjustmentForm, { amount, reason: 'Late' });
  assert.equal(refund('₹1,25,000.50').value.amount, 12500050);
  assert.deepEqual(faultsIn(refund('9,99')), ['amount amount_unclear']);
});
