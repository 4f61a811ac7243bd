import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { serviceName } from '@doorstep/core/inputs/catalogue';
import { MAX_PRICE } from '@doorstep/core/money';
import fc from 'fast-check';
import Papa from 'papaparse';
import { workbook } from '../../../test/workbook.js';
import { readPriceFile, writePriceFile } from './price-file.js';
import { refuseFaults } from './row-faults.js';

const HEADER = 'Category,Service,Hatch,Sedan,SUV,Luxury';
const PRICES = { hatch: 1499_00, sedan: 1800_00, suv: 2200_50, luxury: 1_25_000_50 };

async function read(file) {
  const sheet = await readPriceFile(typeof file === 'string' ? Buffer.from(file) : file);
  refuseFaults(sheet.faults);
  return sheet;
}
const refusalOf = (file) => read(file).then(assert.fail, (refusal) => refusal.describe('en'));

describe('reading a price file', () => {
  const sameAsClean = {
    clean: `${HEADER}\nac,AC service,1499,1800,2200.50,125000.50`,
    'a BOM and CRLF': `\ufeff${HEADER}\r\nac,AC service,1499,1800,2200.5,125000.50\r\n`,
    'semicolons after a sep line':
      'sep=;\nCategory;Service;Hatch;Sedan;SUV;Luxury\nac;AC service;1,499;1,800;2,200.50;1,25,000.50',
    'tabs under a title with commas': `Prices, Pune, April\n\n${HEADER.replaceAll(',', '\t')}\nac\tAC service\t1499\t1800\t2200.50\t125000.50`,
    'blank rows, a heading and a note': `${HEADER}\n,,,,,\nCooling\n\nac,AC service,1499,1800,2200.50,125000.50\n,GST included`,
    'other order and case':
      'LUXURY, suv ,service name,Sedan (₹),Hatchback price,category\n125000.50,2200.50, AC  service ,1800,1499,ac',
    'rupees as people write them': `${HEADER}\nac,AC service,"Rs. 1,499/-",INR 1800,"₹2,200.50","₹1,25,000.50"`,
    'Indic and full-width digits': `${HEADER}\nac,AC service,१४९९,１８００,2200.50,125000.50`,
    'trailing commas and a repeated header': `${HEADER}\n${HEADER}\nac,AC service,1499,1800,2200.50,125000.50,,`,
    'a workbook with a cover sheet, a title and formula dust': workbook({
      Cover: [['Price list']],
      Prices: [['April'], [], HEADER.split(','), ['ac', 'AC service', '₹1,499', 1800.0000000002, 2200.5, 125000.5]],
    }),
  };
  for (const [form, file] of Object.entries(sameAsClean)) {
    it(`reads ${form}`, async () => {
      const { rows } = await read(file);
      assert.deepEqual(
        rows.map(({ category, service, prices }) => ({ category, service, prices })),
        [{ category: 'ac', service: 'AC service', prices: PRICES }],
      );
    });
  }

  it('tells an empty cell from NA and from Free, and names ignored columns', async () => {
    const { rows, ignoredColumns } = await read('Service,Hatch,Sedan,SUV,Luxary\nWash, ,n/a,free,900');
    assert.deepEqual(rows[0].prices, { sedan: null, suv: 0 });
    assert.deepEqual(ignoredColumns, ['Luxary']);
  });

  const inRowThree = {
    'ac,Wash,"9,99",,,': 'price_file_unclear_price',
    'ac,Wash,1.500,,,': 'price_file_unclear_price',
    'ac,Wash,1.50E+03,,,': 'price_file_unclear_price',
    'ac,Wash,-500,,,': 'price_file_unclear_price',
    'ac,Wash,499-599,,,': 'price_file_unclear_price',
    'ac,Wash,499.999,,,': 'price_file_unclear_price',
    'ac,Wash,0,,,': 'price_file_zero',
    'ac,Wash,500001,,,': 'price_file_price_too_high',
    'ac,Wash,1,499,1800,2200,4500': 'price_file_extra_cells',
    'ac,Wash,1,499,1800,2200,': 'price_file_extra_cells',
    'Total,,1,2,3,4': 'price_file_no_name',
    'ac,Wa\0sh,499,,,': 'price_file_bad_name',
    'ac,"Wash,499,,,': 'price_file_quotes',
    'Category,Service,SUV,Sedan,Hatch,Luxury': 'price_file_two_headers',
  };
  for (const [line, code] of Object.entries(inRowThree)) {
    it(`refuses ${JSON.stringify(line)} by its row`, async () => {
      const refusal = await refusalOf(`${HEADER}\n\n${line}`);
      assert.equal(refusal.code, code);
      assert.match(refusal.message, /^Row 3\b/);
    });
  }

  it('refuses a workbook’s broken formula by its row', async () => {
    const refusal = await refusalOf(workbook({ A: [[], ['Service', 'SUV'], [], ['Wash', { error: '#DIV/0!' }]] }));
    assert.match(refusal.message, /^Row 4, SUV/);
  });

  const sheet = [
    ['Service', 'SUV'],
    ['Wash', 500],
  ];
  const wholeFiles = [
    ['nothing', '', 'price_file_no_header'],
    ['only a header', HEADER, 'price_file_empty'],
    ['a column twice', 'Service,SUV,suv\nWash,1,2', 'price_file_column_twice'],
    ['text that is not UTF-8', Buffer.from(`${HEADER}\nac,Café,1`, 'latin1'), 'price_file_unreadable'],
    ['half a workbook', workbook({ A: sheet }).subarray(0, 200), 'price_file_unreadable'],
    ['two price sheets', workbook({ Old: sheet, New: sheet }), 'price_file_two_sheets'],
    [
      'a stray value far below a workbook’s table',
      workbook({ A: Object.assign([...sheet], { 999_999: [1] }) }),
      'price_file_too_long',
    ],
    ['20,001 rows', `Service,SUV\n${'Wash,500\n'.repeat(20_001)}`, 'price_file_too_long'],
    ['a small workbook that unpacks to 25 MB', workbook({ A: [['x'.repeat(25 << 20)]] }), 'price_file_too_long'],
  ];
  for (const [what, file, code] of wholeFiles) {
    it(`refuses ${what}`, async () => assert.equal((await refusalOf(file)).code, code));
  }
});

describe('writing a price file', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;|\t a1₹क`), minLength: 1, maxLength: 12 })
    .map((text) => serviceName.safeParse(text).data)
    .filter(Boolean);
  const price = fc.oneof(fc.constant(0), fc.integer({ min: 1, max: MAX_PRICE }));
  const prices = fc.record({ hatch: price, sedan: price, suv: price, luxury: price }, { requiredKeys: ['suv'] });

  it('never starts a cell with a formula, and reads back unchanged', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.record({ name, prices }), { minLength: 1 }), async (services) => {
        const text = writePriceFile(services.map((service) => ({ ...service, category: 'ac' })));
        for (const cell of Papa.parse(text, { delimiter: ',' }).data.flat()) assert.doesNotMatch(cell, /^[=+\-@]/);
        assert.deepEqual(
          (await read(text)).rows.map((row) => [row.service, row.prices]),
          services.map((service) => [service.name, { ...service.prices }]),
        );
      }),
      { seed: 3, numRuns: 200 },
    ));
});
