import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumLines, withTax } from '@doorstep/core/gst';
import fc from 'fast-check';
import { pdfText, SAMPLE_BUSINESS } from '../../../../test/money.js';
import { renderDocument } from './render.js';

function invoiceFor(name, lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) =>
    withTax({ description: `Part ${index + 1}.`, quantity: 1, taxCode: '8708', taxRate: 18, price: 800_00 }),
  );
  return {
    kind: 'invoice',
    serial: 'DCS/29-30/000001',
    issuedAt: Date.parse('2030-01-09T03:00:00Z'),
    bookingRef: 'SAMPLE23',
    supplier: SAMPLE_BUSINESS,
    customer: { name, address: '12, 4th Cross' },
    car: { make: 'Tata', model: 'Nexon', regNo: 'KA01AB1234' },
    placeOfSupply: 'Bengaluru',
    lines,
    totals: sumLines(lines),
  };
}

test('50 lines run over pages that each have the column headings, and lose no line', async () => {
  const pages = pdfText(await renderDocument(invoiceFor('Asha Rao', 50)))
    .split('\f')
    .slice(0, -1);
  assert.ok(pages.length > 1);
  pages.forEach((page, index) => assert.match(page, new RegExp(`Description[^]*Page ${index + 1} of ${pages.length}`)));
  assert.equal(new Set(pages.join().match(/Part \d+\./g)).size, 50);
  assert.match(pages.at(-1), /Total +₹40,000\.00/);
});

test('a name too long for its column wraps without losing a letter', async () => {
  const text = pdfText(await renderDocument(invoiceFor('Z'.repeat(120), 1)));
  const rows = text.match(/Z{2,}/g);
  assert.deepEqual([rows.length > 1, rows.join('').length], [true, 120]);
});

// pdftotext reorders Indic letters, so this checks the fonts and the letters, not their order.
test('each Indian script is drawn in a font that has its letters', async () => {
  const pdf = await renderDocument(invoiceFor('Ravi/कमल ಕಮಲ கமல కమల কমল કમલ ਕਮਲ കമല କମଲ', 1));
  for (const script of ['Kannada', 'Tamil', 'Telugu', 'Bengali', 'Gujarati', 'Gurmukhi', 'Malayalam', 'Oriya']) {
    assert.ok(pdf.includes(`NotoSans${script}`), script);
  }
  const text = pdfText(pdf);
  for (const letter of 'कಕகకকકਕകକ') assert.ok(text.includes(letter), letter);
});

test('no name stops an invoice from being drawn', async () => {
  const indic = fc.integer({ min: 0x900, max: 0xd7f }).map((point) => String.fromCodePoint(point));
  const name = fc.string({ unit: fc.oneof(indic, fc.string({ unit: 'grapheme', maxLength: 1 })), maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(
      name,
      async (text) => (await renderDocument(invoiceFor(text, 1))).subarray(0, 4).toString() === '%PDF',
    ),
    { seed: 6, numRuns: 15 },
  );
});
