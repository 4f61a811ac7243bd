// The price list as a spreadsheet. Pure functions of bytes, so that reading can run off the main thread.
import { CAR_CLASSES } from '@doorstep/core/cars';
import { checkInput } from '@doorstep/core/fields';
import { MAX_PRICE_FILE_ROWS, serviceName } from '@doorstep/core/inputs/catalogue';
import { MAX_PRICE, rupeesText } from '@doorstep/core/money';
import { fileRefusal, Refusal } from '@doorstep/core/refusal';
import { parseRupees } from '@doorstep/core/typed-numbers';
import Papa from 'papaparse';
import { readWorkbook } from './read-workbook.js';
import { mapRows } from './row-faults.js';

const HEADINGS = {
  category: 'Category',
  service: 'Service',
  hatch: 'Hatch',
  sedan: 'Sedan',
  suv: 'SUV',
  luxury: 'Luxury',
};
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const NOT_OFFERED = /^(n\/?a|n\.a\.?|not offered)$/i;
const FREE = 'Free';

// A spreadsheet runs a cell that starts with one of these, unless an apostrophe leads. A leading apostrophe gets one
// too, so that reading can tell ours from the text's own.
const NEEDS_GUARD = /^[=+\-@\t\r']/;
const unguard = (text) => (text.startsWith("'") && NEEDS_GUARD.test(text.slice(1)) ? text.slice(1) : text);

const textOf = (cell) =>
  String(cell instanceof Date ? cell.toISOString().slice(0, 10) : (cell ?? ''))
    .replace(/\u200b|\ufeff/g, '')
    .trim();

/** The BOM makes Excel read the file as UTF-8. A class with no price gets an empty cell. */
export function writePriceFile(services) {
  const cellFor = (paise) => (paise === 0 ? FREE : paise ? rupeesText(paise) : '');
  const rows = services.map(({ category, name, prices }) => [
    category,
    name,
    ...CAR_CLASSES.map((carClass) => cellFor(prices[carClass])),
  ]);
  return `\ufeff${Papa.unparse([Object.values(HEADINGS), ...rows], { escapeFormulae: NEEDS_GUARD })}\r\n`;
}

/**
 * CSV or XLSX bytes → `{ rows: [{ row, category, service, prices }], faults, ignoredColumns }`. In `prices` an empty
 * cell is left out, and null means "not offered". `row` is the number that a spreadsheet shows.
 */
export async function readPriceFile(bytes) {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;
  const { table, delimiter } = isZip ? await workbookTable(bytes) : textTable(bytes);
  const headerAt = findHeader(table);
  const header = readHeader(table[headerAt], headerAt + 1);
  const lines = table
    .map((cells, index) => ({ cells, row: index + 1 }))
    .filter(({ cells }, index) => index > headerAt && cells.some(textOf));
  if (lines.length > MAX_PRICE_FILE_ROWS) throw fileRefusal('price_file_too_long');

  const faults = [];
  const rows = mapRows(lines, faults, (line) => readLine(line, header, delimiter) ?? []);
  if (lines.length === 0) throw fileRefusal('price_file_empty');
  return { rows, faults, ignoredColumns: header.ignored };
}

/** For a worker thread, from which a thrown Refusal would arrive as a plain error. */
export async function readPriceFileAsData(bytes) {
  try {
    return { sheet: await readPriceFile(bytes) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, params: error.params } };
  }
}

async function workbookTable(bytes) {
  const sheets = await readWorkbook(bytes, HEADER_WITHIN_ROWS + MAX_PRICE_FILE_ROWS);
  const [first, second] = sheets.filter((sheet) => findHeader(sheet.data) >= 0);
  if (!first) throw fileRefusal('price_file_no_header');
  if (second) throw fileRefusal('price_file_two_sheets', { first: first.sheet, second: second.sheet });
  return { table: first.data };
}

function textTable(bytes) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  // A title above the header misleads a guess from the first lines. The right delimiter is the one that shows a header.
  const delimiter = DELIMITERS.find(
    (candidate) => findHeader(Papa.parse(text, { delimiter: candidate, preview: HEADER_WITHIN_ROWS }).data) >= 0,
  );
  if (!delimiter) throw fileRefusal('price_file_no_header');
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0) throw fileRefusal('price_file_quotes', { row: errors[0].row + 1 });
  return { table: data, delimiter };
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw fileRefusal('price_file_unreadable');
  }
}

/** "SUV price (₹)" → suv, "Hatchback" → hatch, "Service name" → service. */
function columnNamed(cell) {
  const words =
    textOf(cell)
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const name = words.filter((word) => !/^(name|price|labour|in|rs|inr|rupees)$/.test(word)).join('');
  const column = { hatchback: 'hatch', services: 'service' }[name] ?? name;
  return Object.keys(HEADINGS).find((known) => known === column);
}

function isHeader(cells) {
  const columns = cells.map(columnNamed);
  return columns.includes('service') && CAR_CLASSES.some((carClass) => columns.includes(carClass));
}

const findHeader = (table) => table.slice(0, HEADER_WITHIN_ROWS).findIndex(isHeader);

function readHeader(cells, row) {
  const columns = cells.map(columnNamed);
  const repeated = columns.find((column, at) => column && columns.indexOf(column) !== at);
  if (repeated) throw fileRefusal('price_file_column_twice', { row, column: HEADINGS[repeated] });
  return {
    columns,
    width: cells.findLastIndex(textOf) + 1,
    ignored: cells.filter((cell, at) => !columns[at] && textOf(cell)).map((cell) => textOf(cell).slice(0, 40)),
  };
}

/** Null for a repeated header, and for a row without prices, such as a heading or a note. */
function readLine({ cells, row }, header, delimiter) {
  const cellIn = (column) => cells[header.columns.indexOf(column)];
  if (columnNamed(cellIn('service')) === 'service' && isHeader(cells)) {
    if (cells.some((cell, at) => columnNamed(cell) !== header.columns[at]))
      throw fileRefusal('price_file_two_headers', { row });
    return null;
  }
  if (isShifted(cells, header, delimiter)) throw fileRefusal('price_file_extra_cells', { row });

  const filled = CAR_CLASSES.filter((carClass) => textOf(cellIn(carClass)));
  const name = unguard(textOf(cellIn('service')));
  if (filled.length === 0) return null;
  if (!name) throw fileRefusal('price_file_no_name', { row });
  const { value: service } = checkInput(serviceName, name);
  if (!service) throw fileRefusal('price_file_bad_name', { row });

  const priceIn = (carClass) => readPrice(cellIn(carClass), { row, column: HEADINGS[carClass] });
  const prices = Object.fromEntries(filled.map((carClass) => [carClass, priceIn(carClass)]));
  return { row, category: textOf(cellIn('category')).slice(0, 60), service, prices };
}

/** An unquoted 1,499 in a comma-separated line pushes every later price one column to the right. */
function isShifted(cells, header, delimiter) {
  if (!delimiter) return false;
  if (cells.slice(header.width).some(textOf)) return true;
  const splitsAmount = (cell, at) => /^\D*\d{1,2}$/.test(cell) && /^\d{3}(\D|$)/.test(cells[at + 1] ?? '');
  const inPriceColumn = (at) => CAR_CLASSES.includes(header.columns[at]);
  const isLong = delimiter === ',' && cells.length > header.columns.length;
  return isLong && cells.some((cell, at) => inPriceColumn(at) && splitsAmount(cell, at));
}

function readPrice(cell, place) {
  // A spreadsheet's arithmetic leaves dust such as 1648.9000000000001.
  const text = typeof cell === 'number' ? String(Number(cell.toFixed(6))) : textOf(cell).normalize('NFKC');
  if (NOT_OFFERED.test(text)) return null;
  if (text.toLowerCase() === FREE.toLowerCase()) return 0;

  const params = { ...place, value: text.slice(0, 40) };
  const mayBeThousands = /(?<![\d,])\d{1,2}\.\d{3}(?!\d)/.test(text);
  const paise = mayBeThousands ? null : parseRupees(text);
  if (paise === null) throw fileRefusal('price_file_unclear_price', params);
  if (paise === 0) throw fileRefusal('price_file_zero', params);
  if (paise > MAX_PRICE) throw fileRefusal('price_file_price_too_high', { ...params, limit: MAX_PRICE });
  return paise;
}
