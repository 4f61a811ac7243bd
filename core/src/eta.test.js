import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from './city-time.js';
import { estimateArrival } from './eta.js';
import { travelMillis } from './geo.js';

const NOW = Date.parse('2027-01-06T04:30:00Z');
const DOOR = { lat: 12.97, lng: 77.59 };
const away = (km, at = NOW) => ({ lat: DOOR.lat + km / 111.195, lng: DOOR.lng, at });

test('a short trip is given to the minute, and a long one to five', () => {
  assert.deepEqual(estimateArrival(away(2), DOOR, NOW), { kind: 'range', from: 5, to: 10 });
  assert.deepEqual(estimateArrival(away(10), DOOR, NOW), { kind: 'range', from: 25, to: 50 });
  assert.deepEqual(estimateArrival(away(0.1), DOOR, NOW), { kind: 'nearby' });
  assert.deepEqual(estimateArrival(away(900), DOOR, NOW), { kind: 'far' });
});

test('there is no estimate without a fresh position', () => {
  assert.deepEqual(estimateArrival(null, DOOR, NOW), { kind: 'unknown' });
  assert.deepEqual(estimateArrival(away(0.1, NOW - 6 * MINUTE), DOOR, NOW), { kind: 'unknown' });
});

test('the range holds the travel time that dispatch plans with', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.3, max: 60, noNaN: true }), (km) => {
      const { from, to } = estimateArrival(away(km), DOOR, NOW);
      const minutes = travelMillis(away(km), DOOR) / MINUTE;
      assert.ok(from <= minutes && minutes < to);
    }),
    { seed: 3 },
  );
});
