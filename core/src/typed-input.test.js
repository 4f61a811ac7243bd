import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, MAX_PRICE, rupeesText } from './money.js';
import { parsePhone } from './phones.js';
import { parsePlate } from './plates.js';
import { parseKilometres, parseRupees } from './typed-numbers.js';

const assertReads = (parse, cases) => cases.forEach(([typed, value]) => assert.equal(parse(typed), value, typed));

test('amounts are read as people write them, and never guessed', () => {
  assertReads(parseRupees, [
    ['₹1,25,000.50', 12500050],
    ['Rs. 1,499/-', 149900],
    ['125,000', 12500000],
    ['19.9', 1990],
    ['१४९९', 149900],
    ['9,99', null],
    ['1.499', null],
    ['1 499', null],
    ['-5', null],
    ['', null],
  ]);
  assertReads(parseKilometres, [
    ['45,000 kms', 45000],
    ['4,50,000', 450000],
    ['45.5', null],
  ]);
});

test('any amount that we show reads back the same', () => {
  assert.equal(formatMoney(12500050), '₹1,25,000.50');
  const readsBack = (paise) => parseRupees(formatMoney(paise)) === paise && parseRupees(rupeesText(paise)) === paise;
  fc.assert(fc.property(fc.integer({ min: 0, max: MAX_PRICE }), readsBack), { seed: 1 });
});

test('mobile numbers are read with any prefix, spacing or script', () => {
  const spellings = ['9876543210', '098765 43210', '+91-98765-43210', '919876543210', '९८७६५४३२१०', '೯೮೭೬೫೪೩೨೧೦'];
  assertReads(
    parsePhone,
    spellings.map((typed) => [typed, '+919876543210']),
  );
  assertReads(parsePhone, [
    ['9198765432', '+919198765432'],
    ['1234567890', null],
    ['+449876543210', null],
    ['98765', null],
  ]);
});

test('every form of plate on the road passes', () => {
  const plates = [
    'KA01AB1234',
    'DL3CAB1234',
    'DL10CA1234',
    '22BH1234AA',
    '21BH1234A',
    'PY019999',
    'T0826KA1234AB',
    'MHVAAA0001',
    'TS09EA1',
  ];
  const regNoOf = (typed) => parsePlate(typed)?.regNo ?? null;
  assertReads(
    regNoOf,
    plates.map((plate) => [plate, plate]),
  );
  assertReads(regNoOf, [
    ['ka 01-ek 171', 'KA01EK171'],
    ['XX01AB1234', null],
    ['22BH1234IO', null],
    ['KA01AB0000', null],
  ]);
});

test('two spellings of one plate share a key', () => {
  assert.equal(parsePlate('DL3CAB1234').key, parsePlate('DL03CAB1234').key);
  assert.equal(parsePlate('KA 01 EK 171').key, parsePlate('KA01EK0171').key);
});
