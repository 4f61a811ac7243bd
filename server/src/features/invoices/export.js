import { setImmediate as letOthersRun } from 'node:timers/promises';
import { cityDate } from '@doorstep/core/city-time';
import Papa from 'papaparse';

const BATCH = 100;
const NEWLINE = '\r\n';
// Without it, Excel reads Indic names as another encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** Credit notes are negative, so that a column's sum is the period's net figure. */
const rupees = (field) => (document, line) => ((document.kind === 'credit_note' ? -1 : 1) * line[field]) / 100;

const COLUMNS = {
  Type: ({ kind }) => (kind === 'credit_note' ? 'Credit note' : 'Invoice'),
  Number: ({ serial }) => serial,
  Date: ({ issuedAt }) => cityDate(issuedAt),
  Against: ({ against }) => against?.serial,
  Booking: ({ bookingRef }) => bookingRef,
  Customer: ({ customer }) => customer.name,
  GSTIN: ({ supplier }) => supplier.gstin,
  'Place of supply': ({ placeOfSupply }) => placeOfSupply,
  Description: (_, line) => line.description,
  'HSN/SAC': (_, line) => line.taxCode,
  Quantity: (_, line) => line.quantity,
  'GST rate': (_, line) => line.taxRate,
  Discount: rupees('discount'),
  Taxable: rupees('taxable'),
  CGST: rupees('cgst'),
  SGST: rupees('sgst'),
  Total: rupees('total'),
};

const csvOf = (rows) => Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/, newline: NEWLINE }) + NEWLINE;
const rowsOf = ({ document }) =>
  document.lines.map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(document, line)));

/** A row for each line of each document issued between two times, a batch at a time so that other requests go on. */
export async function* invoicesCsv(ctx, from, to) {
  yield BYTE_ORDER_MARK + csvOf([Object.keys(COLUMNS)]);
  let last = { issuedAt: from, id: '' };
  for (;;) {
    const batch = await ctx.db
      .selectFrom('invoices')
      .selectAll()
      .where(({ eb, refTuple, tuple }) => eb(refTuple('issuedAt', 'id'), '>', tuple(last.issuedAt, last.id)))
      .where('issuedAt', '<=', to)
      .orderBy('issuedAt')
      .orderBy('id')
      .limit(BATCH)
      .execute();
    if (batch.length === 0) return;
    yield csvOf(batch.flatMap(rowsOf));
    last = batch.at(-1);
    await letOthersRun();
  }
}
