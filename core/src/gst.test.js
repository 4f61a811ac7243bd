import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { creditLines, splitTax, spread, sumLines, withTax } from './gst.js';
import { MAX_PRICE, sum } from './money.js';

const SEEDED = { seed: 18 };
const price = fc.integer({ min: 0, max: MAX_PRICE });
const taxRate = fc.constantFrom(0, 5, 12, 18, 28);

test('₹100 including 18% is 8474 + 763 + 763 paise', () => {
  assert.deepEqual(splitTax(100_00, 18), { taxable: 8474, cgst: 763, sgst: 763 });
});

test('the parts of a line add up, and each tax is within a paisa of its rate', () => {
  fc.assert(
    fc.property(price, taxRate, (total, rate) => {
      const { taxable, cgst, sgst } = splitTax(total, rate);
      assert.equal(taxable + cgst + sgst, total);
      assert.equal(cgst, sgst);
      assert.ok(Math.abs((taxable * rate) / 200 - cgst) < 1);
    }),
    SEEDED,
  );
});

test('a discount and rewards of 41980 are spread over labour and pickup', () => {
  assert.deepEqual(spread(41980, [150000, 19900]), [37062, 4918]);
});

test('shares add up exactly, and none exceeds its weight', () => {
  fc.assert(
    fc.property(fc.array(price, { minLength: 1 }), fc.nat(), (weights, pick) => {
      const amount = pick % (sum(weights) + 1);
      const shares = spread(amount, weights);
      assert.equal(sum(shares), amount);
      shares.forEach((share, index) => assert.ok(share >= 0 && share <= weights[index]));
    }),
    SEEDED,
  );
});

const invoicedLines = fc
  .array(
    fc.record({ price: fc.integer({ min: 1, max: MAX_PRICE }), taxRate, taxCode: fc.constantFrom('998714', '8708') }),
    {
      minLength: 1,
    },
  )
  .map((lines) => lines.map(withTax));

test('a credit note for the whole invoice gives back exactly its tax', () => {
  fc.assert(
    fc.property(invoicedLines, (lines) => {
      assert.deepEqual(sumLines(creditLines(sumLines(lines).total, lines, [])), sumLines(lines));
    }),
    SEEDED,
  );
});

test('however a credit is split into notes, they add up and never give back more tax than was charged', () => {
  fc.assert(
    fc.property(invoicedLines, fc.array(fc.nat()), (lines, picks) => {
      const invoiced = sumLines(lines);
      const credited = [];
      for (const pick of picks) {
        const amount = pick % (invoiced.total - sumLines(credited).total + 1);
        const note = creditLines(amount, lines, credited);
        assert.equal(sumLines(note).total, amount);
        note.forEach((line) => assert.ok(line.taxable >= 0 && line.taxable + line.cgst + line.sgst === line.total));
        credited.push(...note);
        assert.ok(sumLines(credited).cgst <= invoiced.cgst);
      }
    }),
    SEEDED,
  );
});
