import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cityDate, DAY, toMillis } from './city-time.js';
import { checkInput } from './fields.js';
import { carForm, itemForm } from './inputs/approvals.js';
import { aboveList, changesAcross, mostStillToAdd, standingOf, warrantyEnd } from './items.js';
import { kilometresAway, readingDoubt } from './job-sheet.js';

test('a price is held against the book’s price for the whole quantity', () => {
  assert.equal(aboveList({ listUnitPrice: 480_00, quantity: 3.5, price: 1720_00 }), 40_00);
  assert.equal(aboveList({ listUnitPrice: 100_01, quantity: 1.1, price: 110_01 }), 0);
  assert.equal(aboveList({ listUnitPrice: null, quantity: 1, price: 800_00 }), null);
});

test('a later revision can’t hide an earlier price', () => {
  const versions = [{ price: 800 }, { price: 600 }, { price: 600, reason: 'Worn' }, { price: 800, reason: 'Worn' }];
  assert.deepEqual(changesAcross(versions), [
    { term: 'price', values: [800, 600, 800] },
    { term: 'reason', values: [undefined, 'Worn'] },
  ]);
});

test('a warranty holds through its last day in the city, and a short month cuts it short', () => {
  const end = (fitted, months) => new Date(warrantyEnd(toMillis(fitted), months)).toISOString();
  assert.equal(end('2030-01-09T03:00:00Z', 6), '2030-07-09T18:29:59.999Z');
  assert.equal(end('2030-01-09T19:00:00Z', 12), '2031-01-10T18:29:59.999Z');
  assert.equal(end('2031-08-31T03:00:00Z', 6), '2032-02-29T18:29:59.999Z');
});

test('a warranty ends in the month that it names', () => {
  const monthOf = (time) => Number(cityDate(time).slice(0, 4)) * 12 + Number(cityDate(time).slice(5, 7));
  const fittedAt = fc.integer({ min: 0, max: 30_000 * DAY });
  const property = fc.property(fittedAt, fc.integer({ min: 1, max: 120 }), (at, months) => {
    assert.equal(monthOf(warrantyEnd(at, months)), monthOf(at) + months);
  });
  fc.assert(property, { seed: 5 });
});

test('alternatives can add only the dearest of them, and one not taken is not a decline', () => {
  const item = (choiceId, price, approval = 'pending') => ({ choiceId, price, approval });
  assert.equal(mostStillToAdd([item('a', 800), item('a', 1400), item('b', 450), item('c', 99, 'approved')]), 1850);
  const options = [item('a', 800, 'approved'), item('a', 1400, 'withdrawn')];
  assert.deepEqual(
    options.map((option) => standingOf(option, options)),
    ['approved', 'passed_over'],
  );
});

test('the distance driven needs two readings that agree', () => {
  const away = (from, to) => kilometresAway({ atHandover: { odometerKm: from }, atReturn: { odometerKm: to } });
  assert.deepEqual([away(45_000, 45_012), away(0, 0), away(null, 45_012), away(45_000, 4_501)], [12, 0, null, null]);
});

test('a reading with a digit too few or too many is doubted', () => {
  const doubts = [4_500, 45_000, 52_000, 4_50_000, null].map((km) => readingDoubt(km, 45_000));
  assert.deepEqual(doubts, ['lower', null, null, 'jump', null]);
  assert.equal(readingDoubt(4_50_000, null), null);
});

test('the forms read what a mechanic types', () => {
  const terms = { name: ' Wiper ', quantity: 1, urgency: null, essential: false, photoIds: [] };
  assert.equal(checkInput(itemForm, { ...terms, price: 'Rs. 1,499/-' }).value.price, 1499_00);
  assert.equal(checkInput(itemForm, { ...terms, price: '9,99' }).refusals[0].code, 'amount_unclear');
  assert.equal(checkInput(itemForm, { ...terms, price: '-800' }).refusals[0].code, 'amount_negative');

  const form = carForm({ needsCode: true, needsFuel: true });
  const typed = { handoverCode: '१२ ३४', odometerKm: '45,000 kms', fuelLevel: 0, dashboardDead: false };
  const { handoverCode, odometerKm, fuelLevel } = checkInput(form, typed).value;
  assert.deepEqual([handoverCode, odometerKm, fuelLevel], ['1234', 45_000, 0]);

  const blank = { ...typed, odometerKm: '', fuelLevel: null };
  assert.deepEqual(
    checkInput(form, blank).refusals.map(({ field, code }) => `${field} ${code}`),
    ['odometerKm required', 'fuelLevel required'],
  );
  assert.equal(checkInput(form, { ...typed, dashboardDead: true }).value.odometerKm, undefined);
});
