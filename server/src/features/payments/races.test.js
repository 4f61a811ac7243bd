import assert from 'node:assert/strict';
import { afterEach, before, it } from 'node:test';
import { approvePart, noticeFor, openForBusiness, payOnline, sendNotice, WITH_BANK } from '../../../test/money.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

const amountsOf = (rows) => rows.map(({ amount }) => amount);

describeOnBoth(
  'money races',
  (world) => {
    before(() => openForBusiness(world));
    afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

    /** Runs a scenario twice. Its `together` starts the moves at once, in one order and then in the other. */
    const race = (title, scenario) =>
      it(title, async () => {
        await scenario((...moves) => Promise.all(moves.map((move) => move())));
        await scenario((...moves) => Promise.all(moves.toReversed().map((move) => move())));
      });

    const read = ({ owner, booking }) => owner.get(`/bookings/${booking.id}`);
    const order = ({ owner, booking }) => owner.post('/payments', { bookingId: booking.id });
    const recordCash = ({ mechanic, booking }) =>
      mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    const cancel = ({ owner, booking }) =>
      owner.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', expectedFee: 99_00 });

    race('a part approved while a payment is pending stays due, and the payment settles', async (together) => {
      const job = await world.make.job({ status: 'in_progress' });
      const notice = noticeFor(await order(job));
      await together(
        () => approvePart(job),
        () => sendNotice(world, notice),
      );
      const { received, due, paymentStatus } = await read(job);
      assert.deepEqual([received, due, paymentStatus], [1500_00, 800_00, 'unpaid']);
    });

    race('cash, a notice and its repeats give one paid step and one refund', async (together) => {
      const job = await world.make.job({ status: 'completed' });
      const [notice, cash] = [noticeFor(await order(job)), await recordCash(job)];
      const notify = () => sendNotice(world, notice);
      await together(() => job.owner.post(`/payments/${cash.id}/confirm`), notify, notify, notify);

      const { steps, received, refunds, invoices } = await read(job);
      assert.equal(steps.filter(({ name }) => name === 'paid').length, 1);
      assert.deepEqual([received, amountsOf(refunds), invoices.length], [3000_00, [1500_00], 1]);
    });

    race('cancelling twice gives one refund', async (together) => {
      const job = await world.make.job();
      await payOnline(world, job.owner, job.booking);
      await together(
        () => cancel(job),
        () => cancel(job),
      );
      assert.deepEqual(amountsOf((await read(job)).refunds), [1401_00]);
    });

    race('money that lands as the booking is cancelled is refunded, less the fee', async (together) => {
      const job = await world.make.job();
      const notice = noticeFor(await order(job));
      await together(
        () => cancel(job),
        () => sendNotice(world, notice),
      );
      const { due, refunds } = await read(job);
      assert.deepEqual([due, amountsOf(refunds)], [0, [1401_00]]);
    });

    race('cancelling an Instant job against setting off never costs more than was shown', async (together) => {
      const job = await world.make.job({ timing: 'instant' });
      const ask = (user, body) => () => user.try.patch(`/bookings/${job.booking.id}/status`, body);
      const answers = await together(
        ask(job.owner, { status: 'cancelled', expectedFee: 0 }),
        ask(job.mechanic, { status: 'en_route' }),
      );
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
      assert.equal((await read(job)).fee, 0);
    });

    race('two admins can’t refund the same money', async (together) => {
      const job = await world.make.job({ status: 'paid' });
      const refundBy = (admin) => () =>
        admin.try.post(`/admin/bookings/${job.booking.id}/refund`, { amount: 1000_00, reason: 'Poor work' });
      await together(refundBy(job.admin), refundBy(await world.make.admin()));
      assert.deepEqual(amountsOf((await read(job)).refunds), [1000_00]);
    });

    race('a referred user’s two jobs, paid together, earn one pair of rewards', async (together) => {
      const referrer = await world.make.owner();
      const owner = await world.make.owner({ referredBy: referrer.id });
      const recorded = async () => recordCash(await world.make.job({ owner, status: 'completed' }));
      const payments = [await recorded(), await recorded()];
      await together(
        ...payments.map(
          ({ id }) =>
            () =>
              owner.post(`/payments/${id}/confirm`),
        ),
      );
      for (const user of [owner, referrer]) assert.deepEqual(amountsOf((await user.get('/rewards')).items), [100_00]);
    });
  },
  WITH_BANK,
);
