import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { approvePart } from '../../../test/money.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const documentsOf = ({ invoices }) => invoices.map(({ kind, total }) => [kind, total]);

describeOnBoth('an admin’s adjustments', (world) => {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  const adjust = ({ admin, booking }, action, amount) =>
    admin.try.post(`/admin/bookings/${booking.id}/${action}`, { amount, reason: 'Agreed by phone' });

  it('records a fee paid to the office, in cash or under a bank reference that is used once', async () => {
    const { admin, owner, booking } = await world.make.job();
    await owner.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', expectedFee: 99_00 });
    const record = (amount, bankReference) =>
      admin.try.post(`/admin/bookings/${booking.id}/receipt`, { amount, bankReference, reason: 'At the office' });

    await assertRefused(record(99_01), 422, 'receipt_too_high', 'amount');
    assert.equal((await record(50_00, '301234567890')).body.due, 49_00);
    await assertRefused(record(49_00, '301234567890'), 409, 'bank_reference_used', 'bankReference');
    const { due, paymentStatus, payments, invoices } = (await record(49_00)).body;
    assert.deepEqual(
      [due, paymentStatus, payments.map(({ method }) => method), documentsOf({ invoices })],
      [0, 'paid', ['online', 'cash'], [['invoice', 99_00]]],
    );
  });

  it('waives a cancellation fee with a credit note, but no more than is due', async () => {
    const job = await world.make.job({ status: 'arrived' });
    await job.owner.patch(`/bookings/${job.booking.id}/status`, { status: 'cancelled', expectedFee: 99_00 });
    await assertRefused(adjust(job, 'waive', 99_01), 422, 'credit_too_high', 'amount');

    const { body } = await adjust(job, 'waive', 99_00);
    assert.deepEqual([body.due, ...documentsOf(body)], [0, ['invoice', 99_00], ['credit_note', 99_00]]);
  });

  it('shows a refund as owed until its transfer is recorded, once', async () => {
    const job = await world.make.job({ status: 'paid' });
    const [{ id }] = (await adjust(job, 'refund', 200_00)).body.refunds;
    const owed = async () => (await job.admin.get('/admin/money/refunds')).items.map((refund) => refund.id);
    assert.deepEqual([await owed(), (await job.admin.get('/admin/money')).refunds], [[id], 1]);

    const transfer = () => job.admin.try.post(`/admin/refunds/${id}/transfer`, { reference: '409876543210' });
    const answers = await Promise.all([transfer(), transfer()]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    assert.deepEqual(await owed(), []);
  });

  it('closes a started job with a credit, billing approved items and withdrawing undecided ones', async () => {
    const job = await world.make.job({ status: 'in_progress' });
    await approvePart(job);
    await job.mechanic.post(`/bookings/${job.booking.id}/items`, { kind: 'extra', name: 'Polish', price: 500_00 });

    const { body } = await adjust(job, 'close', 600_00);
    assert.deepEqual([body.status, body.due], ['completed', 1700_00]);
    assert.deepEqual(
      body.items.map(({ approval }) => approval),
      ['approved', 'withdrawn'],
    );
    assert.deepEqual(documentsOf(body), [
      ['invoice', 2300_00],
      ['credit_note', 600_00],
    ]);
    await assertRefused(adjust(job, 'close', 0), 409, 'status_changed');
  });

  it('closes only a job whose car was handed over, and keeps track of a car that is still away', async () => {
    await assertRefused(adjust(await world.make.job({ status: 'arrived' }), 'close', 0), 409, 'job_not_started');

    const job = await world.make.job({ mode: 'pickup', status: 'in_progress' });
    const { body } = await adjust(job, 'close', job.booking.total);
    assert.deepEqual([body.status, body.returnPending], ['paid', true]);
    assert.equal((await job.owner.post(`/bookings/${body.id}/return/confirm`)).returnPending, false);
  });
});
