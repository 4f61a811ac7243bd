import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { cityDate, DAY } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

describeOnBoth('paying the mechanic', (world) => {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));

  async function recordedJob({ method = 'cash', ...details } = {}) {
    const { owner, mechanic, admin, booking } = await world.make.job({ status: 'completed', ...details });
    const record = () => mechanic.post('/payments/cash', { bookingId: booking.id, method });
    const payment = await record();
    return {
      ...{ owner, mechanic, admin, payment, record },
      read: () => owner.get(`/bookings/${booking.id}`),
      isWithAdmin: async () => (await admin.get('/admin/money/disputes')).items.some(({ id }) => id === payment.id),
      decide: (received) => admin.try.post(`/admin/payments/${payment.id}/decision`, { received, reason: 'Rang both' }),
    };
  }

  it('is recorded only once the job is complete', async () => {
    const { mechanic, booking } = await world.make.job({ status: 'in_progress' });
    const attempt = mechanic.try.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    await assertRefused(attempt, 409, 'cash_too_early');
  });

  it('counts once, and only when the owner confirms', async () => {
    const { owner, payment, record, read } = await recordedJob();
    assert.equal((await record()).id, payment.id);
    assert.equal((await read()).due, 1500_00);

    await Promise.all([1, 2].map(() => owner.post(`/payments/${payment.id}/confirm`)));
    const { status, received } = await read();
    assert.deepEqual([status, received], ['paid', 1500_00]);
  });

  it('goes to an admin when disputed, and can be recorded afresh if it was never paid', async () => {
    const { owner, payment, record, read, isWithAdmin, decide } = await recordedJob();
    await owner.post(`/payments/${payment.id}/dispute`, { reason: 'I have not paid yet' });
    assert.equal(await isWithAdmin(), true);

    await decide(false);
    await assertRefused(decide(true), 409, 'payment_closed');
    await assertRefused(owner.try.post(`/payments/${payment.id}/confirm`), 409, 'payment_closed');
    assert.deepEqual([(await read()).due, await isWithAdmin()], [1500_00, false]);
    assert.notEqual((await record()).id, payment.id);
  });

  it('counts a part that was paid, in the takings of the mechanic and the day that it was taken', async () => {
    const { owner, mechanic, admin, payment, record, read } = await recordedJob();
    const takenOn = cityDate(world.clock.now());
    await owner.post(`/payments/${payment.id}/dispute`, { reason: 'I gave only 1,000' });
    const listed = (await admin.get('/admin/money/disputes')).items.find(({ id }) => id === payment.id);
    assert.deepEqual([listed.customerPhone, listed.mechanicPhone], [owner.phone, mechanic.phone]);

    world.clock.advance(DAY);
    const decide = (part) =>
      admin.try.post(`/admin/payments/${payment.id}/decision`, { received: true, part, reason: 'Rang both' });
    await assertRefused(decide(1500_00), 422, 'cash_part_too_high', 'part');
    await decide(1000_00);
    await assertRefused(decide(1000_00), 409, 'payment_closed');
    const { status, due } = await read();
    assert.deepEqual([status, due], ['completed', 500_00]);
    const { items } = await admin.get(`/admin/money/collections?date=${takenOn}`);
    const { jobs, cash, unconfirmed } = items.find(({ id }) => id === mechanic.id);
    assert.deepEqual([jobs, cash, unconfirmed], [1, 1000_00, 0]);
    assert.match((await mechanic.get('/notices')).items[0].text, /^Only ₹1,000 of what was recorded/);
    assert.equal((await record()).amount, 500_00);
  });

  it('goes to an admin after 24 hours of silence, and is never settled by time', async () => {
    const { read, isWithAdmin, decide } = await recordedJob();
    world.clock.advance(DAY - 1);
    assert.equal(await isWithAdmin(), false);
    world.clock.advance(1);
    await world.runTasks();
    assert.deepEqual([await isWithAdmin(), (await read()).status], [true, 'completed']);

    await decide(true);
    assert.equal((await read()).status, 'paid');
  });

  it('adds up each mechanic’s takings by the city’s day', async () => {
    const { owner, mechanic, admin, payment } = await recordedJob();
    await owner.post(`/payments/${payment.id}/confirm`);
    await recordedJob({ mechanic, method: 'upi_to_mechanic' });

    const takingsOn = async (time) =>
      (await admin.get(`/admin/money/collections?date=${cityDate(time)}`)).items.find(({ id }) => id === mechanic.id);
    const { jobs, cash, upi, unconfirmed } = await takingsOn(world.clock.now());
    assert.deepEqual([jobs, cash, upi, unconfirmed], [2, 1500_00, 1500_00, 1500_00]);
    assert.equal(await takingsOn(world.clock.now() + DAY), undefined);
  });
});
