import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseBankReference, upiLink } from './upi.js';

const order = { upiId: 'garage@bank', payeeName: 'Rao Motors', orderRef: 'DS1', note: 'Booking 7K', amount: 1499_00 };

test('a link carries the payee, the order and the amount in rupees', () => {
  assert.equal(upiLink(order), 'upi://pay?pa=garage@bank&pn=Rao%20Motors&tr=DS1&tn=Booking%207K&am=1499.00&cu=INR');
});

test('a business name cannot change another field of the link', () => {
  const { searchParams } = new URL(upiLink({ ...order, payeeName: 'Rao & Sons&am=1#' }));
  assert.equal(searchParams.get('pn'), 'Rao & Sons&am=1#');
  assert.deepEqual(searchParams.getAll('am'), ['1499.00']);
});

test('a bank reference is read as pasted from a statement, keeping its leading zeros', () => {
  assert.equal(parseBankReference('UTR: 0012 3456 7890'), '001234567890');
  assert.equal(parseBankReference('sbin-026001234567'), 'SBIN026001234567');
  assert.equal(parseBankReference('HDFCR52027010612345678'), 'HDFCR52027010612345678');
  for (const typed of ['12345678901', '4.12346E+11', 'paid']) assert.equal(parseBankReference(typed), null);
});
