import { buffer } from 'node:stream/consumers';
import { sum } from '@doorstep/core/money';
import PDFDocument from 'pdfkit';
import { textBlock } from './text.js';
import { closingNotes, figureColumns, lineNote, referencesOf, summaryOf, titleOf } from './wording.js';

const LEFT = 36;
const TOP = 40;
const WIDTH = 523;
const BOTTOM = 786;
const CELL_PADDING = 5;
const SECTION_GAP = 16;

const INK = '#0F172A';
const MUTED = '#475569';
const BRAND = '#0F766E';
const TINT = '#F0FDFA';
const RULE = '#E2E8F0';

const body = (text) => ({ text, size: 8.5, colour: INK });
const strong = (text) => ({ text, size: 8.5, colour: INK, bold: true });
const small = (text) => ({ text, size: 7.5, colour: MUTED });
const label = (text) => ({ text, size: 7.5, colour: BRAND, bold: true });
const large = (text, colour = INK) => ({ text, size: 14, colour, bold: true });

/** Cells side by side, each `{ width, align?, paragraphs }`. */
function row(doc, cells, { fill, ruled, padding = CELL_PADDING } = {}) {
  const blocks = cells.map(({ width, align, paragraphs }) =>
    textBlock(doc, paragraphs, { width: width - CELL_PADDING, align }),
  );
  const height = Math.max(...blocks.map((block) => block.height)) + 2 * padding;
  return {
    height,
    draw(top) {
      if (fill) doc.rect(LEFT, top, WIDTH, height).fill(fill);
      if (ruled) doc.rect(LEFT, top + height - 0.5, WIDTH, 0.5).fill(RULE);
      let left = LEFT;
      blocks.forEach((block, index) => {
        block.draw(cells[index].align === 'right' ? left : left + CELL_PADDING, top + padding);
        left += cells[index].width;
      });
    },
  };
}

const gap = { height: SECTION_GAP, draw() {} };

function headingRows(doc, document) {
  const { supplier, customer, car } = document;
  const from = [large(supplier.name), body(supplier.address), strong(supplier.gstin && `GSTIN ${supplier.gstin}`)];
  const to = [label('BILLED TO'), strong(customer.name), body(customer.address)];
  return [
    row(doc, [
      { width: 313, paragraphs: from },
      {
        width: 210,
        align: 'right',
        paragraphs: [large(titleOf(document), BRAND), ...referencesOf(document).map(body)],
      },
    ]),
    gap,
    row(doc, [
      { width: 233, paragraphs: to },
      { width: 150, paragraphs: [label('CAR'), strong(car.regNo), body(`${car.make} ${car.model}`)] },
      { width: 140, align: 'right', paragraphs: [label('PLACE OF SUPPLY'), body(document.placeOfSupply)] },
    ]),
    gap,
  ];
}

function tableRows(doc, document) {
  const columns = figureColumns(document);
  const descriptionWidth = WIDTH - sum(columns.map((column) => column.width));
  const tableRow = (description, figure, options) =>
    row(
      doc,
      [
        { width: descriptionWidth, paragraphs: description },
        ...columns.map((column) => ({ width: column.width, align: 'right', paragraphs: [figure(column)] })),
      ],
      options,
    );
  return {
    header: tableRow([label('Description')], (column) => label(column.heading), { fill: TINT }),
    lines: document.lines.map((line) =>
      tableRow([body(line.description), small(lineNote(line))], (column) => body(column.cell(line)), { ruled: true }),
    ),
    sums: tableRow([], (column) => strong(column.field && column.cell(document.totals)), { fill: TINT }),
  };
}

function closingRows(doc, document) {
  const summary = summaryOf(document).map(([name, value], index, all) => {
    const style = index === all.length - 1 ? large : body;
    const cells = [
      { width: WIDTH - 120, align: 'right', paragraphs: [style(name)] },
      { width: 120, align: 'right', paragraphs: [style(value)] },
    ];
    return row(doc, cells, { padding: 1 });
  });
  return [gap, ...summary, gap, row(doc, [{ width: WIDTH, paragraphs: closingNotes(document).map(small) }])];
}

function numberPages(doc, serial) {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    const paragraphs = [small(`${serial} · Page ${page + 1} of ${count}`)];
    row(doc, [{ width: WIDTH, align: 'right', paragraphs }]).draw(BOTTOM + CELL_PADDING);
  }
}

/** A stored invoice or credit note → its PDF. */
export function renderDocument(document) {
  const info = { Title: `${titleOf(document)} ${document.serial}`, CreationDate: new Date(document.issuedAt) };
  const doc = new PDFDocument({ size: 'A4', margin: 0, font: null, bufferPages: true, lang: 'en-IN', info });
  const table = tableRows(doc, document);

  let y = TOP;
  const draw = (each) => {
    each.draw(y);
    y += each.height;
  };
  const keepTogether = (rows) => {
    if (y + sum(rows.map((each) => each.height)) > BOTTOM) {
      doc.addPage();
      y = TOP;
      draw(table.header);
    }
    rows.forEach(draw);
  };

  [...headingRows(doc, document), table.header].forEach(draw);
  table.lines.slice(0, -1).forEach((line) => keepTogether([line]));
  keepTogether([table.lines.at(-1), table.sums, ...closingRows(doc, document)]);
  numberPages(doc, document.serial);
  doc.end();
  return buffer(doc);
}
