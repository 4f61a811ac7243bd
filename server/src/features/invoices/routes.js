import { Readable } from 'node:stream';
import { cityDate, endOfCityDay } from '@doorstep/core/city-time';
import { exportRange } from '@doorstep/core/inputs/payments';
import { Refusal } from '@doorstep/core/refusal';
import { documentFileName } from '@doorstep/core/serials';
import { findRow, found } from '../../platform/database/rows.js';
import { ADMIN, CUSTOMER } from '../../platform/http/access.js';
import { runInWorker } from '../../platform/workers.js';
import { readBooking } from '../bookings/records.js';
import { invoicesCsv } from './export.js';

const RENDERER = new URL('./pdf/render.js', import.meta.url);
const OWNER_OR_ADMIN = [...CUSTOMER, ...ADMIN];

const sendAs = (reply, name) => reply.header('content-disposition', `attachment; filename="${name}"`);

async function pdfOf({ serial, document }, reply) {
  const bytes = await runInWorker(RENDERER, 'renderDocument', document);
  sendAs(reply, documentFileName(serial));
  return Buffer.from(bytes);
}

export default [
  {
    method: 'GET',
    url: '/bookings/:id/invoice.pdf',
    summary: 'Download a booking’s invoice',
    access: OWNER_OR_ADMIN,
    produces: 'application/pdf',
    async handle(ctx, { params, reply }) {
      const booking = await readBooking(ctx, params.id, ['owner', 'admin']);
      const invoice = await ctx.db
        .selectFrom('invoices')
        .selectAll()
        .where((where) => where.and({ bookingId: booking.id, kind: 'invoice' }))
        .executeTakeFirst();
      if (!invoice) throw new Refusal('invoice_not_issued');
      return pdfOf(invoice, reply);
    },
  },
  {
    method: 'GET',
    url: '/invoices/:id/document.pdf',
    summary: 'Download an invoice or a credit note',
    access: OWNER_OR_ADMIN,
    produces: 'application/pdf',
    async handle(ctx, { params, reply }) {
      const issued = found(await findRow(ctx, 'invoices', params.id));
      await readBooking(ctx, issued.bookingId, ['owner', 'admin']);
      return pdfOf(issued, reply);
    },
  },
  {
    method: 'GET',
    url: '/admin/invoices.csv',
    summary: 'Export invoices and credit notes for the accountant',
    access: ADMIN,
    query: exportRange,
    produces: 'text/csv; charset=utf-8',
    handle(ctx, { query: { from, to }, reply }) {
      sendAs(reply, `invoices-${cityDate(from)}-to-${cityDate(to)}.csv`);
      return Readable.from(invoicesCsv(ctx, from, endOfCityDay(to)));
    },
  },
];
