import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from './city-time.js';
import { distanceKm } from './geo.js';
import { coarsen, isReportDue, placeFix, steadyMarker } from './positions.js';

const T = Date.parse('2027-01-06T04:30:00Z');
const north = (metres, at) => ({ lat: 12.97 + metres / 111_195, lng: 77.59, at });

/** Plays [phone's stamp, server's time] posts, and returns when each was placed. */
function play(posts) {
  const state = {};
  return posts.map(([phoneAt, now]) => {
    const at = placeFix(state, phoneAt, now);
    if (at !== null) state.shown = { at, phoneAt };
    state.heard = { phoneAt, receivedAt: now };
    return at;
  });
}

describe('placing a fix in time', () => {
  test('an older fix never replaces a newer one', () => {
    const placed = play([
      [T + 20 * SECOND, T + 21 * SECOND],
      [T + 10 * SECOND, T + 22 * SECOND],
    ]);
    assert.deepEqual(placed, [T + 20 * SECOND, null]);
  });

  test('the newest of a late batch wins, in any order, and keeps its true age', () => {
    const stamps = [1, 2, 3, 4, 5].map((minutes) => T + minutes * MINUTE);
    fc.assert(
      fc.property(fc.shuffledSubarray(stamps, { minLength: 5 }), (batch) => {
        const placed = play([[T, T], ...batch.map((stamp, index) => [stamp, T + 6 * MINUTE + index * 50])]);
        assert.equal(placed.findLast(Boolean), T + 5 * MINUTE);
      }),
      { seed: 1 },
    );
  });

  test('whatever the clock is changed to, the marker is live again by the second post', () => {
    const skew = fc.integer({ min: -48, max: 48 }).map((halfHours) => (halfHours * HOUR) / 2);
    fc.assert(
      fc.property(skew, skew, (before, after) => {
        const times = [0, 1, 2, 3].map((index) => T + index * 10 * SECOND);
        const placed = play(times.map((now, index) => [now + (index < 2 ? before : after), now]));
        assert.equal(placed[1], times[1]);
        assert.equal(placed[3], times[3]);
      }),
      { seed: 2 },
    );
  });

  test('a stamp from the future is placed now, and does not block the next right one', () => {
    const placed = play([
      [T + HOUR, T],
      [T + 5 * SECOND, T + 5 * SECOND],
    ]);
    assert.deepEqual(placed, [T, T + 5 * SECOND]);
  });
});

describe('the marker', () => {
  const shownAfter = (fixes) => fixes.reduce(steadyMarker, undefined).shown;

  test('follows fast driving, and a long way after a long silence', () => {
    assert.deepEqual(shownAfter([north(0, T), north(170, T + 5 * SECOND)]), north(170, T + 5 * SECOND));
    assert.deepEqual(shownAfter([north(0, T), north(3000, T + 6 * MINUTE)]), north(3000, T + 6 * MINUTE));
  });

  test('never shows a jump that the next reading takes back', () => {
    const jumped = [north(0, T), north(800, T + 5 * SECOND)];
    assert.deepEqual(shownAfter(jumped), north(0, T));
    assert.deepEqual(shownAfter([...jumped, north(60, T + 10 * SECOND)]), north(60, T + 10 * SECOND));
  });

  test('believes a jump that is still there at the next reading', () => {
    const moved = north(5000, T + 5 * SECOND);
    assert.deepEqual(shownAfter([north(0, T), moved, moved]), moved);
    const onward = north(9000, T + 10 * SECOND);
    assert.deepEqual(shownAfter([north(0, T), moved, onward]), onward);
  });
});

test('a phone posts every 5 s while moving and every 10 s at rest', () => {
  const due = (metres, seconds) => isReportDue(north(0, T), north(metres), T + seconds * SECOND);
  assert.deepEqual([due(50, 4), due(50, 5), due(3, 9), due(3, 10)], [false, true, false, true]);
});

test('a coarse position hides the street but stays within a kilometre', () => {
  const point = { lat: 12.97163, lng: 77.59456 };
  assert.deepEqual(coarsen(point), { lat: 12.97, lng: 77.59 });
  assert.ok(distanceKm(point, coarsen(point)) < 1);
});
