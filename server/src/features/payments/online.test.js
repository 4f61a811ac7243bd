import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { DAY } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { newBankReference, noticeFor, openForBusiness, sendNotice, WITH_BANK } from '../../../test/money.js';
import { describeOnBoth, openWorld } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';
import { signBankNotice } from './bank-signature.js';

describeOnBoth(
  'paying online',
  (world) => {
    beforeEach(() => openForBusiness(world));
    afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

    async function pendingJob() {
      const { owner, admin, booking } = await world.make.job({ status: 'completed' });
      const order = await owner.post('/payments', { bookingId: booking.id });
      return {
        ...{ owner, admin, booking, order },
        read: () => owner.get(`/bookings/${booking.id}`),
        match: (body, { id } = order) => admin.try.post(`/admin/payments/${id}/match`, body),
      };
    }

    it('gives one pending order, with a link to the operator’s account, until a retry asks for another', async () => {
      const { owner, booking, order, read } = await pendingJob();
      const { searchParams } = new URL(order.upiLink);
      assert.deepEqual(
        ['pa', 'tr', 'am'].map((name) => searchParams.get(name)),
        ['sample@invalid', order.orderRef, '1500.00'],
      );
      assert.deepEqual([order.status, (await read()).paymentStatus], ['created', 'pending']);

      assert.equal((await owner.post('/payments', { bookingId: booking.id })).id, order.id);
      assert.notEqual((await owner.post('/payments', { bookingId: booking.id, retry: true })).orderRef, order.orderRef);
    });

    it('is refused with no UPI account, and can’t be confirmed by the customer or seen by another', async () => {
      const { owner, booking, order } = await pendingJob();
      await assertRefused(owner.try.post(`/payments/${order.id}/confirm`), 409, 'payment_is_online');
      await assertRefused((await world.make.owner()).try.get(`/payments/${order.id}`), 404, 'not_found');

      await openForBusiness(world, { upiId: null });
      assert.equal((await owner.try.post('/payments', { bookingId: booking.id })).code, 'online_unavailable');
    });

    it('ignores a notice that is unsigned, altered or signed with another secret', async () => {
      const [{ order, read }, other] = [await pendingJob(), await pendingJob()];
      const { signature: _, ...unsigned } = noticeFor(order);
      for (const notice of [
        unsigned,
        { ...unsigned, signature: '' },
        { ...unsigned, signature: 'é'.repeat(64) },
        signBankNotice(unsigned, 'another secret'),
        { ...noticeFor(order, { amount: 1 }), amount: order.amount },
        { ...noticeFor(order, { outcome: 'failed' }), outcome: 'success' },
        { ...noticeFor(order), bankReference: newBankReference() },
        { ...noticeFor(other.order), orderRef: order.orderRef },
      ]) {
        await assertRefused(world.stranger.try.post('/bank/notices', notice), 401, 'bad_signature');
      }
      const { status, received } = await read();
      assert.deepEqual([status, received], ['completed', 0]);
    });

    for (const [amount, due, refunded] of [
      [1499_99, 1, 0],
      [1500_01, 0, 1],
    ]) {
      it(`holds a notice of ${amount} for an order of 150000 until an admin matches it`, async () => {
        const { admin, order, read, match } = await pendingJob();
        const notice = noticeFor(order, { amount });
        assert.deepEqual([await sendNotice(world, notice), await sendNotice(world, notice)], ['held', 'unchanged']);
        assert.deepEqual([(await read()).status, (await read()).received], ['completed', 0]);

        const [held] = (await admin.get('/admin/money/matches')).items;
        assert.deepEqual([held.amount, held.bankReference], [amount, notice.bankReference]);
        await match({ bankReference: held.bankReference }, held);
        const after = await read();
        assert.deepEqual([after.received, after.due, after.refunded], [amount, due, refunded]);
      });
    }

    it('stays paid, with one payment and one invoice, after success twice and then a late failure', async () => {
      const { order, read } = await pendingJob();
      const success = noticeFor(order);
      const results = [];
      for (const notice of [success, success, noticeFor(order, { outcome: 'failed' })]) {
        results.push(await sendNotice(world, notice));
      }
      assert.deepEqual(results, ['settled', 'unchanged', 'unchanged']);
      const { status, payments, invoices, refunds } = await read();
      assert.deepEqual([status, payments.length, invoices.length, refunds.length], ['paid', 1, 1, 0]);
    });

    it('records money that arrives after a failure, and refunds money that arrives twice', async () => {
      const { order, read } = await pendingJob();
      await sendNotice(world, noticeFor(order, { outcome: 'failed', bankReference: undefined }));
      assert.equal((await read()).paymentStatus, 'failed');

      await sendNotice(world, noticeFor(order));
      await sendNotice(world, noticeFor(order));
      const { status, received, refunds, invoices } = await read();
      assert.deepEqual([status, received, refunds[0].amount, invoices.length], ['paid', 3000_00, 1500_00, 1]);
    });

    it('counts a bank reference once, between admins, bookings and the bank', async () => {
      const [one, other] = [await pendingJob(), await pendingJob()];
      const bankReference = newBankReference();
      const answers = await Promise.all([one, other].map(({ match }) => match({ bankReference })));
      assert.deepEqual(answers.map(({ code }) => code).sort(), ['bank_reference_used', undefined]);

      for (const { order } of [one, other]) {
        assert.equal(await sendNotice(world, noticeFor(order, { bankReference })), 'unchanged');
      }
      assert.equal((await one.read()).received + (await other.read()).received, 1500_00);
    });

    it('lets an admin record a second transfer under an order that is already paid', async () => {
      const { read, match } = await pendingJob();
      for (const bankReference of [newBankReference(), newBankReference()]) await match({ bankReference });
      const { received, refunded } = await read();
      assert.deepEqual([received, refunded], [3000_00, 1500_00]);
    });

    it('lapses an order after a week, and still finds and matches it by its reference', async () => {
      const { admin, order, read, match } = await pendingJob();
      world.clock.advance(7 * DAY);
      await world.runTasks();
      const listed = async (query) => (await admin.get(`/admin/money/matches${query}`)).items.map(({ id }) => id);
      assert.deepEqual([await listed(''), await listed(`?q=${order.orderRef.toLowerCase()}`)], [[], [order.id]]);

      await match({ bankReference: newBankReference() });
      assert.equal((await read()).status, 'paid');
    });
  },
  WITH_BANK,
);

it('accepts no notice on a server that has no secret', async (test) => {
  const world = await openWorld();
  test.after(world.close);
  const notice = signBankNotice({ orderRef: 'A1', outcome: 'success', amount: 1, bankReference: '1' }, '');
  await assertRefused(world.stranger.try.post('/bank/notices', notice), 401, 'bad_signature');
});
