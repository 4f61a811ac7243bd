import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { audit } from '../integrity/audit.js';

describeOnBoth('privacy', (world) => {
  /** Looks in every table, so that one added later is covered too. */
  async function tablesHolding(traces) {
    const holding = [];
    for (const { name } of await world.db.introspection.getTables()) {
      const contents = JSON.stringify(await world.db.selectFrom(name).selectAll().execute());
      if (traces.some((trace) => contents.includes(trace))) holding.push(name);
    }
    return holding;
  }

  it('leaves a deleted owner in the invoices and nowhere else', async () => {
    const owner = await world.make.owner({
      name: 'Zoya Quereshi',
      car: { regNo: 'KA53ZQ7777', regKey: 'KA53ZQ7777' },
      address: { text: '9 Jacaranda Lane', notes: 'Blue gate', lat: 12.97312, lng: 77.61987 },
    });
    const { booking, admin, mechanic } = await world.make.job({ owner, status: 'arrived', notes: 'Mind the parrot' });
    for (const status of ['in_progress', 'completed']) {
      const step = { status, handoverCode: booking.handoverCode };
      await mechanic.patch(`/bookings/${booking.id}/status`, step, { 'idempotency-key': status });
    }
    const cash = await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    await owner.post(`/payments/${cash.id}/confirm`);
    await owner.post(`/bookings/${booking.id}/reports`, { topic: 'other', text: 'The parrot is upset' });
    await owner.post('/waitlist', { cityName: 'Ziro' }, { 'idempotency-key': 'one' });
    await world.stranger.post('/auth/otp', { phone: owner.phone });
    const invoices = () => world.db.selectFrom('invoices').selectAll().where('bookingId', '=', booking.id).execute();
    const issued = await invoices();

    await owner.delete('/me');
    const traces = ['Zoya', owner.phone.slice(3), 'ZQ7777', 'Jacaranda', 'Blue gate', '12.97312', 'parrot', 'Ziro'];
    assert.deepEqual(await tablesHolding(traces), ['invoices']);
    assert.deepEqual(await invoices(), issued);
    await assertRefused(owner.try.get('/me'), 401, 'signed_out');
    assert.equal((await admin.get(`/bookings/${booking.id}`)).total, booking.total);
    assert.deepEqual(await audit(world.ctx()), []);
  });

  it('erases a mechanic, whose finished jobs stay with their owners', async () => {
    const mechanic = await world.make.mechanic({ name: 'Xerxes Billimoria', lat: 12.98765 });
    const { owner, booking } = await world.make.job({ mechanic, status: 'paid' });
    await mechanic.delete('/me');
    const holding = await tablesHolding(['Xerxes', mechanic.phone.slice(3), '12.98765']);
    assert.deepEqual(
      holding.filter((table) => table !== 'invoices'),
      [],
    );
    assert.equal((await owner.get(`/bookings/${booking.id}`)).status, 'paid');
  });

  it('says why an account can’t go yet, and changes nothing', async () => {
    const open = await world.make.job();
    for (const user of [open.owner, open.mechanic]) {
      const { message } = await assertRefused(user.try.delete('/me'), 409, 'account_has_open_job');
      assert.match(message, new RegExp(open.booking.reference));
    }
    assert.equal((await open.owner.get(`/cars/${open.owner.car.id}`)).regNo, open.owner.car.regNo);

    const unpaid = await world.make.job({ status: 'completed' });
    await assertRefused(unpaid.owner.try.delete('/me'), 409, 'account_has_dues');
    await unpaid.mechanic.post('/payments/cash', { bookingId: unpaid.booking.id, method: 'cash' });
    await assertRefused(unpaid.mechanic.try.delete('/me'), 409, 'account_has_open_job');

    const refunded = await world.make.job({ status: 'paid' });
    await refunded.admin.post(`/admin/bookings/${refunded.booking.id}/refund`, { amount: 200_00, reason: 'Late' });
    await assertRefused(refunded.owner.try.delete('/me'), 409, 'account_has_refund');
    await assertRefused(refunded.admin.try.delete('/me'), 409, 'last_admin');
  });

  it('never leaves an open booking on a deleted account', async () => {
    for (let round = 0; round < 5; round += 1) {
      const owner = await world.make.owner();
      const order = await world.make.order(owner);
      const attempts = [() => owner.try.post('/bookings', order), () => owner.try.delete('/me')];
      const answers = await Promise.all((round % 2 ? attempts : attempts.reverse()).map((attempt) => attempt()));
      assert.deepEqual(answers.map(({ status }) => (status === 200 ? 'done' : Math.floor(status / 100))).sort(), [
        4,
        'done',
      ]);
    }
  });

  it('gives each party a copy of their own data, without the other’s number', async () => {
    const { owner, mechanic, booking } = await world.make.job({ status: 'paid' });
    const [ownersCopy, mechanicsCopy] = [await owner.get('/me/data'), await mechanic.get('/me/data')];
    assert.deepEqual(
      [
        ownersCopy.madeAt,
        ownersCopy.profile.phone,
        ownersCopy.cars[0].regNo,
        ownersCopy.addresses[0].text,
        ownersCopy.bookings[0].total,
      ],
      ['2030-01-09T03:00:00.000Z', owner.phone, owner.car.regNo, owner.address.text, booking.total],
    );
    assert.equal(mechanicsCopy.jobs[0].reference, booking.reference);
    assert.doesNotMatch(JSON.stringify(ownersCopy), new RegExp(`${mechanic.phone.slice(3)}|phoneHash`));
    assert.doesNotMatch(JSON.stringify(mechanicsCopy), new RegExp(`${owner.phone.slice(3)}|${owner.address.text}`));
  });
});
