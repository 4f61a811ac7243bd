import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { evenWeek } from '../cities/cities.js';

describeOnBoth('a city’s schedule', (world) => {
  let cities = 0;

  /** A city of its own, far from the others, with three seats a slot and an owner who lives there. */
  async function setUp() {
    const center = { lat: 14 + (cities += 1), lng: 78 };
    const city = await world.make.city({ center, weeklyCapacity: evenWeek(3) });
    const newOwner = () => world.make.owner({ cityId: city.id, address: center });
    const [admin, owner] = [await world.make.defaultAdmin(), await newOwner()];
    const slots = async () => (await admin.get(`/slots?cityId=${city.id}`)).items;
    return { admin, owner, newOwner, slots, url: `/admin/cities/${city.id}` };
  }

  it('keeps capacity at or above what is booked', async () => {
    const { admin, owner } = await setUp();
    const { slotId } = await world.make.booking(owner);
    await assertRefused(
      admin.try.patch(`/admin/slots/${slotId}`, { capacity: 0 }),
      422,
      'capacity_below_booked',
      'capacity',
    );
    const { capacity, booked, selectable } = await admin.patch(`/admin/slots/${slotId}`, { capacity: 1 });
    assert.deepEqual([capacity, booked, selectable], [1, 1, false]);
  });

  it('has one answer when capacity is cut while a seat is taken', async () => {
    const { admin, owner, slots } = await setUp();
    const order = await world.make.order(owner);
    const answers = await Promise.all([
      owner.try.post('/bookings', order),
      admin.try.patch(`/admin/slots/${order.slotId}`, { capacity: 0 }),
    ]);
    assert.equal(answers.filter(({ status }) => status === 200).length, 1);
    const { capacity, booked } = (await slots()).find(({ id }) => id === order.slotId);
    assert.ok(booked <= capacity);
  });

  it('applies a template to this week and the next, sparing bookings and capacities set by hand', async () => {
    const { admin, owner, slots, url } = await setUp();
    await world.make.booking(owner);
    await admin.patch(`/admin/slots/${(await slots())[2].id}`, { capacity: 9 });
    const wednesday = [0, 0, 0, 4, 5, 6];
    await admin.put(`${url}/week`, { weeklyCapacity: evenWeek(1).with(3, wednesday) });
    const capacities = async () => (await slots()).slice(0, 7).map(({ capacity }) => capacity);
    assert.deepEqual(await capacities(), [3, 1, 9, 4, 5, 6, 1]);

    world.clock.advance(7 * DAY);
    assert.deepEqual(await capacities(), [...wednesday, 1]);
  });

  it('takes no booking on a closed day, keeps those that it has, and reopens it', async () => {
    const { admin, owner, newOwner, slots, url } = await setUp();
    const booking = await world.make.booking(owner);
    const latecomer = await newOwner();
    const order = await world.make.order(latecomer);
    await admin.post(`${url}/close-day`, { date: '2030-01-09', reason: 'Flooding' });
    assert.equal((await latecomer.try.post('/bookings', order)).code, 'slot_closed');
    assert.equal((await owner.get(`/bookings/${booking.id}`)).status, 'requested');
    assert.equal((await slots()).filter(({ closed }) => closed).length, 6);

    assert.deepEqual((await admin.post(`${url}/reopen-day`, { date: '2030-01-09' })).closedDays, []);
    await latecomer.post('/bookings', order);
  });

  it('closes a day whose slots are not made yet, but not one that has passed', async () => {
    const { admin, slots, url } = await setUp();
    const close = (date) => admin.try.post(`${url}/close-day`, { date, reason: 'Republic Day' });
    await assertRefused(close('2030-01-08'), 422, 'date_passed', 'date');
    await assertRefused(close('2030-02-30'), 422, 'date_unclear', 'date');
    await close('2030-01-26');
    world.clock.set('2030-01-25T03:00:00Z');
    const closed = (await slots()).filter((slot) => slot.closed);
    assert.deepEqual([closed.length, closed[0].start], [6, '2030-01-26T02:30:00.000Z']);
  });
});
