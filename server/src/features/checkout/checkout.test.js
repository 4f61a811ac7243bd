import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth, openWorld } from '../../../test/world.js';
import { findRow, updateRow } from '../../platform/database/rows.js';
import { loadSampleCatalogue } from '../catalogue/sample-catalogue.js';

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

describeOnBoth('booking', (world) => {
  async function slotWithSeats(owner, index, capacity) {
    const { items } = await owner.get(`/slots?cityId=${owner.cityId}`);
    return updateRow(world.ctx(), 'slots', items[index].id, { capacity });
  }

  it('prices pickup, coupon and rewards, and books the total that was shown', async () => {
    const owner = await world.make.owner({ rewardBalance: 400_00 });
    const { code } = await world.make.coupon();
    const booking = await world.make.booking(owner, {
      mode: 'pickup',
      couponCode: ` ${code.toLowerCase()} `,
      useRewards: true,
    });

    const { labour, pickupFee, discount, rewardUsed, total, due } = booking;
    assert.deepEqual(
      [labour, pickupFee, discount, rewardUsed, total, due],
      [150000, 19900, 10000, 31980, 127920, 127920],
    );
    assert.equal((await owner.get('/me')).rewardBalance, 8020);
  });

  it('gives 3 seats to 200 simultaneous bookings', async () => {
    const owners = await Promise.all(Array.from({ length: 200 }, () => world.make.owner()));
    const slot = await slotWithSeats(owners[0], 10, 3);
    const order = await world.make.order(owners[0], { slotId: slot.id });

    const answers = await Promise.all(
      owners.map((owner) =>
        owner.try.post('/bookings', { ...order, carId: owner.car.id, addressId: owner.address.id }),
      ),
    );
    assert.equal(answers.filter(({ status }) => status === 200).length, 3);
    assert.equal(answers.filter(({ body }) => body.error?.message === 'Slot just filled').length, 197);
    assert.equal((await findRow(world.ctx(), 'slots', slot.id)).booked, 3);
  });

  it('leaves coupon and rewards with the customer who loses the last seat', async () => {
    const owner = await world.make.owner({ rewardBalance: 100_00 });
    const slot = await slotWithSeats(owner, 11, 1);
    const order = await world.make.order(owner, {
      slotId: slot.id,
      couponCode: (await world.make.coupon()).code,
      useRewards: true,
    });
    await world.make.booking(await world.make.owner(), { slotId: slot.id });

    await assertRefused(owner.try.post('/bookings', order), 409, 'slot_full');
    assert.equal((await owner.post('/quotes', order)).total, order.expectedTotal);
  });

  it('gives a repeated Confirm the same booking, even for the last seat', async () => {
    const owner = await world.make.owner();
    const order = await world.make.order(owner, { slotId: (await slotWithSeats(owner, 12, 1)).id });
    const confirm = (body) => owner.try.post('/bookings', body, { 'idempotency-key': 'confirm' });

    const answers = [...(await Promise.all([confirm(order), confirm(order), confirm(order)])), await confirm(order)];
    for (const answer of answers) assert.deepEqual([answer.status, answer.body], [200, answers[0].body]);
    assert.equal((await owner.get('/bookings')).items.length, 1);
    await assertRefused(confirm({ ...order, notes: 'Gate 2' }), 422, 'idempotency_mismatch');
  });

  it('gives a repeated Confirm its booking after the address has been deleted', async () => {
    const owner = await world.make.owner();
    const order = await world.make.order(owner);
    const confirm = () => owner.post('/bookings', order, { 'idempotency-key': 'confirm' });
    const booking = await confirm();
    await owner.delete(`/addresses/${owner.address.id}`);
    assert.equal((await confirm()).id, booking.id);
  });

  it('answers a new booking, estimated parts included, just as it reads back', async (t) => {
    const fresh = await openWorld({ database: world.database });
    t.after(() => fresh.close());
    await loadSampleCatalogue(fresh.ctx(), { active: true });
    const owner = await fresh.make.owner();
    const { items } = await owner.get(`/services?carId=${owner.car.id}`);
    const booking = await fresh.make.booking(owner, {
      serviceId: items.find(({ name }) => name === 'Major service').id,
    });
    assert.ok(booking.items.length > 1);
    assert.deepEqual(booking, await owner.get(`/bookings/${booking.id}`));
  });

  it('books once for a repeated Confirm while seats remain', async () => {
    const owner = await world.make.owner();
    const order = await world.make.order(owner, { slotId: (await slotWithSeats(owner, 13, 9)).id });
    await Promise.all([1, 2, 3].map(() => owner.post('/bookings', order, { 'idempotency-key': 'confirm' })));
    assert.equal((await findRow(world.ctx(), 'slots', order.slotId)).booked, 1);
  });

  for (const [what, spending] of [
    ['coupon use', async () => ({ couponCode: (await world.make.coupon()).code })],
    ['reward balance', () => ({ useRewards: true })],
  ]) {
    it(`lets only one of two phones spend one ${what}`, async () => {
      const owner = await world.make.owner({ rewardBalance: 200_00 });
      const order = await world.make.order(owner, await spending());
      const cars = [owner.car, await world.make.car(owner)];
      const answers = await Promise.all(cars.map((car) => owner.try.post('/bookings', { ...order, carId: car.id })));
      assert.equal(statusesOf(answers).filter((status) => status === 200).length, 1);
    });
  }

  it('books nothing when the price has changed, and keeps a booked price', async () => {
    const owner = await world.make.owner();
    const service = await world.make.service();
    const order = await world.make.order(owner, { serviceId: service.id });
    const booking = await owner.post('/bookings', order);
    await updateRow(world.ctx(), 'services', service.id, { prices: { hatch: 1600_00 }, name: 'Renamed' });

    const error = await assertRefused(owner.try.post('/bookings', order), 409, 'price_changed');
    assert.equal(error.message, 'The total has changed from ₹1,500 to ₹1,600. Nothing was booked.');
    const kept = await owner.get(`/bookings/${booking.id}`);
    assert.deepEqual([kept.total, kept.service.name], [1500_00, service.name]);
  });

  it('stores the first slot as 02:30Z, and closes a slot 60 minutes before it starts', async () => {
    const owner = await world.make.owner();
    const { items } = await owner.get(`/slots?cityId=${owner.cityId}`);
    assert.deepEqual([items.length, items[0].start], [42, '2030-01-09T02:30:00.000Z']);

    const order = await world.make.order(owner, { slotId: items[2].id });
    world.clock.set(Date.parse(items[2].start) - HOUR);
    await assertRefused(owner.try.post('/bookings', order), 409, 'slot_closed');
    world.clock.advance(-1);
    assert.equal((await owner.post('/bookings', order)).slotStart, items[2].start);
  });

  it('allows Instant from 08:00 city time, and takes no seat for it', async () => {
    world.clock.set('2030-01-09T02:29:59Z');
    const [owner] = [await world.make.owner(), await world.make.mechanic()];
    const order = await world.make.order(owner, { timing: 'instant' });
    await assertRefused(owner.try.post('/bookings', order), 409, 'instant_unavailable');
    world.clock.set('2030-01-09T02:30:00Z');
    assert.equal((await owner.post('/bookings', order)).slotId, null);
  });

  it('takes the city from the pin', async () => {
    const pune = await world.make.city({ center: { lat: 18.52, lng: 73.85 } });
    const owner = await world.make.owner({ address: { lat: 18.53, lng: 73.86 } });
    await assertRefused(owner.try.post('/bookings', await world.make.order(owner)), 422, 'slot_other_city');
    assert.equal((await world.make.booking({ ...owner, cityId: pune.id })).cityId, pune.id);

    const faraway = await world.make.owner({ address: { lat: 26.9, lng: 75.8 } });
    await assertRefused(
      faraway.try.post('/bookings', await world.make.order(faraway)),
      422,
      'outside_service_area',
      'addressId',
    );
  });

  it('answers 404 for someone else’s car, address or booking', async () => {
    const [owner, other] = [await world.make.owner(), await world.make.owner()];
    const order = await world.make.order(owner);
    for (const theirs of [{ carId: other.car.id }, { addressId: other.address.id }]) {
      await assertRefused(owner.try.post('/bookings', { ...order, ...theirs }), 404, 'not_found');
    }
    await assertRefused(other.try.get(`/bookings/${(await owner.post('/bookings', order)).id}`), 404, 'not_found');
  });
});
