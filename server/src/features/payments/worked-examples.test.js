// One order throughout: labour 150000, pickup 19900, a 10% coupon capped at 10000 and a reward balance of 40000.
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { HOUR, MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { approvePart, exampleOrder, finish, openForBusiness, payOnline, WITH_BANK } from '../../../test/money.js';
import { describeOnBoth } from '../../../test/world.js';
import { findRow } from '../../platform/database/rows.js';

const amountsOf = (rows) => rows.map(({ amount }) => amount);

describeOnBoth(
  'the worked example',
  (world) => {
    before(() => openForBusiness(world));

    const read = ({ owner, booking }) => owner.get(`/bookings/${booking.id}`);
    const cancel = ({ owner, booking }, expectedFee) =>
      owner.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', expectedFee });

    it('costs 127920, and exactly 207920 once an 80000 part is approved', async () => {
      const job = await world.make.job({ ...(await exampleOrder(world)), status: 'in_progress' });
      const { labour, pickupFee, discount, rewardUsed, total } = job.booking;
      assert.deepEqual([labour + pickupFee, discount, rewardUsed, total], [169900, 10000, 31980, 127920]);

      await approvePart(job);
      const after = await read(job);
      assert.deepEqual([after.discount, after.rewardUsed, after.total], [10000, 31980, 207920]);
    });

    it('changes only the payment status when prepaid, and leaves a later part due by any method', async () => {
      const job = await world.make.job({ ...(await exampleOrder(world)), status: 'in_progress' });
      await payOnline(world, job.owner, job.booking);
      const prepaid = await read(job);
      assert.deepEqual([prepaid.steps, prepaid.paymentStatus, prepaid.due], [job.booking.steps, 'paid', 0]);

      await approvePart(job);
      const completed = await finish(job);
      assert.deepEqual([completed.status, completed.paymentStatus, completed.due], ['completed', 'unpaid', 80000]);
      const cash = await job.mechanic.post('/payments/cash', { bookingId: job.booking.id, method: 'cash' });
      await job.owner.post(`/payments/${cash.id}/confirm`);
      const paid = await read(job);
      assert.deepEqual([paid.status, amountsOf(paid.payments)], ['paid', [127920, 80000]]);
    });

    it('gives a fully prepaid job, and one that costs nothing, both last steps together', async () => {
      const prepaid = await world.make.job({ ...(await exampleOrder(world)), status: 'in_progress' });
      await payOnline(world, prepaid.owner, prepaid.booking);
      const { code } = await world.make.coupon({ type: 'flat', value: 9000_00 });
      const free = await world.make.job({ couponCode: code, status: 'in_progress' });

      for (const job of [prepaid, free]) {
        const [completed, paid] = (await finish(job)).steps.slice(-2);
        assert.deepEqual([completed.name, paid.name, paid.at], ['completed', 'paid', completed.at]);
      }
    });

    for (const [when, notice, fee, refund] of [
      ['3 hours', 3 * HOUR, 0, 127920],
      ['a moment over 2 hours', 2 * HOUR + 1, 0, 127920],
      ['exactly 2 hours', 2 * HOUR, 9900, 118020],
    ]) {
      it(`refunds ${refund} when cancelled ${when} ahead, and returns the seat, coupon and rewards`, async () => {
        const { owner, ...order } = await exampleOrder(world);
        const slot = (await owner.get(`/slots?cityId=${owner.cityId}`)).items[4];
        const booking = await world.make.booking(owner, { ...order, slotId: slot.id, payMethod: 'online' });
        await payOnline(world, owner, booking);
        world.clock.set(Date.parse(slot.start) - notice);

        assert.equal((await read({ owner, booking })).cancellationFee, fee);
        const { due, paymentStatus, refunds, invoices } = await cancel({ owner, booking }, fee);
        assert.deepEqual([due, paymentStatus, amountsOf(refunds)], [0, 'refunded', [refund]]);
        assert.deepEqual(
          invoices.map(({ total }) => total),
          fee ? [fee] : [],
        );
        assert.equal((await findRow(world.ctx(), 'slots', slot.id)).booked, 0);
        assert.equal((await owner.get('/rewards')).balance, 40000);
        assert.equal((await world.make.order(owner, { ...order, slotId: slot.id })).expectedTotal, 127920);
      });
    }

    it('keeps an unpaid fee due, lets the owner book again, and takes it online', async () => {
      const job = await world.make.job({ timing: 'instant', status: 'en_route' });
      assert.equal((await cancel(job, 9900)).due, 9900);
      await world.make.booking(job.owner);
      await payOnline(world, job.owner, job.booking);
      const { status, paymentStatus, due } = await read(job);
      assert.deepEqual([status, paymentStatus, due], ['cancelled', 'paid', 0]);
    });

    it('charges no fee once the mechanic is 30 minutes late, even if a fee was on screen', async () => {
      const job = await world.make.job({ status: 'en_route' });
      world.clock.set(Date.parse(job.booking.slotEnd) + 30 * MINUTE);
      assert.equal((await read(job)).cancellationWaiver, 'mechanic_late');
      assert.equal((await cancel(job, 9900)).due, 0);
    });

    it('never reopens a debt with an admin’s refund, or refunds more than was received', async () => {
      const job = await world.make.job({ ...(await exampleOrder(world)), status: 'in_progress' });
      await payOnline(world, job.owner, job.booking);
      await approvePart(job);
      const refund = (amount) =>
        job.admin.try.post(`/admin/bookings/${job.booking.id}/refund`, { amount, reason: 'Late' });

      assert.equal((await refund(20000)).body.due, 80000);
      await assertRefused(refund(107921), 422, 'refund_too_high', 'amount');
      await assertRefused(refund(0), 422, 'amount_zero', 'amount');
    });
  },
  WITH_BANK,
);
