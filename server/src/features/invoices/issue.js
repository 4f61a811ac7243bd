import { creditLines, sumLines } from '@doorstep/core/gst';
import { gstinState } from '@doorstep/core/gstin';
import { sum } from '@doorstep/core/money';
import { financialYear, formatSerial } from '@doorstep/core/serials';
import { findRow, insertRow, rowsWhere } from '../../platform/database/rows.js';
import { readBusiness } from '../business/business.js';
import { invoiceLines } from './lines.js';

const UNNAMED_BUSINESS = 'Doorstep Car Service';

/** The count rises in the transaction that stores the document, so a rollback leaves no gap. */
async function nextSerial(ctx, kind) {
  const year = financialYear(ctx.now);
  const { issued } = await ctx.db
    .insertInto('invoiceSeries')
    .values({ kind, year, issued: 1 })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'year']).doUpdateSet((column) => ({ issued: column('invoiceSeries.issued', '+', 1) })),
    )
    .returning('issued')
    .executeTakeFirstOrThrow();
  return formatSerial(kind, year, issued);
}

async function store(ctx, booking, kind, content) {
  const heading = { kind, serial: await nextSerial(ctx, kind), issuedAt: ctx.now };
  const document = { ...content, ...heading, totals: sumLines(content.lines) };
  return insertRow(ctx, 'invoices', { ...heading, bookingId: booking.id, total: document.totals.total, document });
}

// Only a city's own registration says which state the city is in.
function placeOfSupply({ name, gstin }) {
  if (!gstin) return name;
  const state = gstinState(gstin);
  return `${name}, ${state.name} (${state.code})`;
}

async function issueInvoice(ctx, booking) {
  const business = await readBusiness(ctx);
  const city = await findRow(ctx, 'cities', booking.cityId);
  const items = await rowsWhere(ctx, 'lineItems', 'bookingId', [booking.id]);
  const gstin = city.gstin ?? business.gstin;
  const { couponCode, discount, rewardUsed, car } = booking;
  return store(ctx, booking, 'invoice', {
    bookingRef: booking.reference,
    supplier: {
      name: business.name ?? UNNAMED_BUSINESS,
      address: business.address,
      gstin,
      contact: [business.supportPhone, business.supportEmail].filter(Boolean).join(', '),
    },
    customer: { name: booking.customerName, address: booking.address.text },
    car: { make: car.make, model: car.model, regNo: car.regNo },
    placeOfSupply: placeOfSupply(city),
    ...(booking.status !== 'cancelled' && { couponCode, discount, rewardUsed }),
    lines: invoiceLines(booking, items, { taxed: Boolean(gstin) }),
  });
}

function issueCreditNote(ctx, booking, { invoice, earlierNotes, amount, reason }) {
  const { bookingRef, supplier, customer, car, placeOfSupply, serial, issuedAt, lines } = invoice.document;
  const credited = earlierNotes.flatMap((note) => note.document.lines);
  return store(ctx, booking, 'credit_note', {
    ...{ bookingRef, supplier, customer, car, placeOfSupply, reason },
    against: { serial, issuedAt },
    lines: creditLines(amount, lines, credited).map((line) => ({ ...line, description: `Credit on ${serial}` })),
  });
}

/**
 * Brings a locked booking's documents up to date: its one invoice, and a credit note for any credit that has none yet.
 * The invoice less its credit notes is then what the customer owes.
 */
export async function issueDocuments(ctx, booking, reason = 'Credit given before the invoice was issued') {
  const issued = await rowsWhere(ctx, 'invoices', 'bookingId', [booking.id]);
  const invoice = issued.find(({ kind }) => kind === 'invoice') ?? (await issueInvoice(ctx, booking));
  const earlierNotes = issued.filter(({ kind }) => kind === 'credit_note');
  const amount = Math.min(booking.credit, invoice.total) - sum(earlierNotes.map((note) => note.total));
  if (amount > 0) await issueCreditNote(ctx, booking, { invoice, earlierNotes, amount, reason });
}
