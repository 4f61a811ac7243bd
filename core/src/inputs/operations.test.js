import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseCoordinates, parseRadius } from './operations.js';

test('coordinates are read as people paste them', () => {
  for (const typed of ['12.9716, 77.5946', ' 12.9716 77.5946 ', '(12.9716,77.5946)', '12.9716° N, 77.5946° E']) {
    assert.deepEqual(parseCoordinates(typed), { lat: 12.9716, lng: 77.5946 }, typed);
  }
  for (const typed of ['', '12.9716', '12,9716 77,5946', '12.97° S, 77.59° E', '95, 77']) {
    assert.equal(parseCoordinates(typed), null, typed);
  }
});

test('any point that the map writes into the field is read back exactly', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((steps) => steps / 1e5);
  const readsBack = (lat, lng) => assert.deepEqual(parseCoordinates(`${lat}, ${lng}`), { lat, lng });
  fc.assert(fc.property(degrees(90), degrees(180), readsBack), { seed: 1 });
});

test('a radius may carry its unit, and lies between 1 and 100 km', () => {
  assert.deepEqual(['25', '12.5 km', '२० KMS'].map(parseRadius), [25, 12.5, 20]);
  assert.deepEqual(['', '0', '101', '2,5', '5 miles'].map(parseRadius), [null, null, null, null, null]);
});
