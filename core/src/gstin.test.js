import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gstinState, parseGstin } from './gstin.js';

const VALID = '27AAPFU0939F1ZV';

test('a GSTIN is read in any case and spacing, and names its state', () => {
  assert.equal(parseGstin(' 27 aapfu0939f-1zv '), VALID);
  assert.deepEqual(gstinState(VALID), { code: '27', name: 'Maharashtra' });
});

test('any one wrong character is caught', () => {
  for (const position of [...VALID].keys()) {
    for (const character of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(VALID[position], '')) {
      assert.equal(parseGstin(VALID.slice(0, position) + character + VALID.slice(position + 1)), null);
    }
  }
});
