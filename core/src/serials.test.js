import assert from 'node:assert/strict';
import { test } from 'node:test';
import { financialYear, formatSerial } from './serials.js';

test('the financial year turns at midnight on 1 April in India', () => {
  assert.equal(financialYear(Date.parse('2027-03-31T18:29:59.999Z')), '26-27');
  assert.equal(financialYear(Date.parse('2027-03-31T18:30:00Z')), '27-28');
});

test('a serial never exceeds 16 characters', () => {
  assert.equal(formatSerial('invoice', '26-27', 1), 'DCS/26-27/000001');
  assert.equal(formatSerial('credit_note', '26-27', 999_999), 'DCN/26-27/999999');
  assert.equal(formatSerial('invoice', '26-27', 9_999_999), 'DCS/2627/9999999');
});
