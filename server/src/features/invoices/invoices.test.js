import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { sum } from '@doorstep/core/money';
import Papa from 'papaparse';
import { assertRefused } from '../../../test/caller.js';
import { approvePart, exampleOrder, finish, openForBusiness, pdfText } from '../../../test/money.js';
import { describeOnBoth } from '../../../test/world.js';
import { updateRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';
import { issueDocuments } from './issue.js';

const pdfOf = ({ owner, booking }) => owner.get(`/bookings/${booking.id}/invoice.pdf`);
const paiseIn = (rows, column) => sum(rows.map((row) => Math.round(row[column] * 100)));

describeOnBoth('invoices', (world) => {
  beforeEach(() => openForBusiness(world));

  async function exported({ admin, booking }) {
    const csv = await admin.get('/admin/invoices.csv?from=2030-01-09&to=2030-01-09');
    const { data } = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true });
    return data.filter((row) => row.Booking === booking.reference);
  }

  it('shows each line’s tax and each part’s approval, adding up to the paisa', async () => {
    const job = await world.make.job({ ...(await exampleOrder(world)), status: 'in_progress' });
    await assertRefused(job.owner.try.get(`/bookings/${job.booking.id}/invoice.pdf`), 409, 'invoice_not_issued');
    await approvePart(job);
    const { id } = await approvePart(job, { name: 'Cabin filter' });
    await job.mechanic.post(`/items/${id}/not-fitted`, {});
    await finish(job);

    const text = pdfText(await pdfOf(job));
    for (const expected of [
      /Tax invoice/,
      /GSTIN 29AAPFU0939F1ZR/,
      /General check +998714 +1 +957\.10 +18% +86\.14 +86\.14 +1,129\.38/,
      /Pickup and drop +998714 +1 +126\.96 +18% +11\.43 +11\.43 +149\.82/,
      /Brake pads +8708 +1 +677\.96 +18% +61\.02 +61\.02 +800\.00\s+Approved by you on 9 Jan 2030, 8:30\sam/,
      /1,762\.02 +158\.59 +158\.59 +2,079\.20/,
      /Total +₹2,079\.20/,
    ]) {
      assert.match(text, expected);
    }
    assert.doesNotMatch(text, /Cabin filter/);
  });

  it('agrees with the booking and the export on 10% off 149999', async () => {
    const service = await world.make.service({ prices: { hatch: 149999 } });
    const { code } = await world.make.coupon({ maxDiscount: 500_00 });
    const job = await world.make.job({ serviceId: service.id, couponCode: code, status: 'completed' });
    assert.deepEqual([job.booking.discount, job.booking.total], [14999, 135000]);
    assert.match(pdfText(await pdfOf(job)), /−₹149\.99\s+Total +₹1,350\.00/);

    const rows = await exported(job);
    const [discount, total, ...parts] = ['Discount', 'Total', 'Taxable', 'CGST', 'SGST'].map((name) =>
      paiseIn(rows, name),
    );
    assert.deepEqual([discount, total, sum(parts)], [14999, 135000, 135000]);
  });

  it('never changes: a refund gets a credit note that cites it', async () => {
    const job = await world.make.job({ status: 'paid' });
    const original = await pdfOf(job);
    await openForBusiness(world, { name: 'Renamed Motors' });
    const refund = (amount) => job.admin.post(`/admin/bookings/${job.booking.id}/refund`, { amount, reason: 'Rework' });
    await refund(100_00);
    const [invoice, note] = (await refund(1400_00)).invoices;

    assert.deepEqual(await pdfOf(job), original);
    const text = pdfText(await job.owner.get(`/invoices/${note.id}/document.pdf`));
    for (const expected of ['Credit note', note.serial, `Against ${invoice.serial}`, 'Reason: Rework', '84.74']) {
      assert.ok(text.includes(expected), expected);
    }
    const rows = await exported(job);
    assert.deepEqual([rows.length, paiseIn(rows, 'Total'), paiseIn(rows, 'CGST')], [3, 0, 0]);
    await assertRefused((await world.make.owner()).try.get(`/invoices/${note.id}/document.pdf`), 404, 'not_found');
  });

  it('is a plain bill for an operator with no GSTIN, unless the city has its own', async () => {
    await openForBusiness(world, { gstin: null });
    assert.doesNotMatch(pdfText(await pdfOf(await world.make.job({ status: 'completed' }))), /GST|Tax/);

    const setGstin = async (gstin) => updateRow(world.ctx(), 'cities', (await world.make.defaultCity()).id, { gstin });
    await setGstin('29AAPFU0939F1ZR');
    assert.match(pdfText(await pdfOf(await world.make.job({ status: 'completed' }))), /Bengaluru, Karnataka \(29\)/);
    await setGstin(null);
  });

  it('keeps a customer’s words as text in the spreadsheet', async () => {
    const owner = await world.make.owner({ name: '=1+1, "प्रिया"\nx' });
    const [row] = await exported(await world.make.job({ owner, status: 'completed' }));
    assert.equal(row.Customer, `'=1+1, "प्रिया"\nx`);
  });

  it('numbers without gaps under load or after a rollback, and starts again on 1 April', async () => {
    const jobs = await Promise.all(Array.from({ length: 6 }, () => world.make.job({ status: 'in_progress' })));
    const serialsOf = async (some) =>
      (await Promise.all(some.map(finish))).map(({ invoices }) => invoices[0].serial).sort();

    world.clock.set('2031-03-31T18:29:59Z');
    const abandoned = transact(world.ctx(), async (ctx) => {
      await issueDocuments(ctx, jobs[0].booking);
      throw new Error('rolled back');
    });
    await assert.rejects(abandoned, /rolled back/);
    assert.deepEqual(
      await serialsOf(jobs.slice(1)),
      [1, 2, 3, 4, 5].map((number) => `DCS/30-31/00000${number}`),
    );

    world.clock.set('2031-03-31T18:30:00Z');
    assert.deepEqual(await serialsOf([jobs[0]]), ['DCS/31-32/000001']);
  });
});
