import assert from 'node:assert/strict';
import { it } from 'node:test';
import { HOUR, MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { noticeKinds, townIn } from '../../../test/town.js';
import { describeOnBoth, openWorld } from '../../../test/world.js';
import tasks from './tasks.js';

const instant = { timing: 'instant' };

describeOnBoth('auto-dispatch', (world) => {
  const askedFor = async (town, booking) => (await town.board()).find(({ id }) => id === booking.id).offer?.mechanicId;

  async function runTasksOn(server = world) {
    for (const task of tasks) await task.run(server.ctx());
  }

  async function townWithMechanicsAt(...distances) {
    const town = await townIn(world, { autoDispatch: true });
    const mechanics = [];
    for (const km of distances) mechanics.push(await town.mechanic({ km }));
    return [town, ...mechanics];
  }

  it('offers an Instant job at once, then moves on after a decline and after a timeout', async () => {
    const [town, third, first, second] = await townWithMechanicsAt(6, 2, 4);
    const booking = await town.booking(instant);
    assert.equal(await askedFor(town, booking), first.id);

    await first.post(`/jobs/${booking.id}/decline`);
    assert.equal(await askedFor(town, booking), second.id);

    world.clock.advance(2 * MINUTE);
    await runTasksOn();
    assert.equal(await askedFor(town, booking), third.id);

    await third.post(`/jobs/${booking.id}/decline`);
    assert.deepEqual([await askedFor(town, booking), await town.attention()], [undefined, ['no_candidate']]);

    world.clock.advance(10 * MINUTE);
    await runTasksOn();
    assert.equal(await askedFor(town, booking), second.id, 'silence is not a refusal');
  });

  it('offers a slot job in good time, and not once its time is long past', async () => {
    const [town, mechanic] = await townWithMechanicsAt(1);
    const booking = await town.booking({ slot: 1 });
    const askedAt = async (time) => {
      world.clock.set(time);
      await runTasksOn();
      return askedFor(town, booking);
    };
    const start = Date.parse(booking.slotStart);
    assert.equal(await askedAt(start - 2 * HOUR - 1), undefined);
    assert.equal(await askedAt(start - 2 * HOUR), mechanic.id);
    assert.equal(await askedAt(start + 4 * HOUR + 1), undefined);
    assert.deepEqual(await town.attention(), ['lapsed']);
  });

  it('asks a mechanic who declined again once the job has moved to another time', async () => {
    const [town, mechanic] = await townWithMechanicsAt(1);
    const booking = await town.booking(instant);
    await mechanic.post(`/jobs/${booking.id}/decline`);
    const slot = (await mechanic.get(`/slots?cityId=${town.city.id}`)).items.find(({ selectable }) => selectable);
    await booking.owner.post(`/bookings/${booking.id}/reschedule`, { slotId: slot.id });
    await runTasksOn();
    assert.equal(await askedFor(town, booking), mechanic.id);
  });

  it('does nothing in a city where it is off', async () => {
    const town = await townIn(world);
    await town.mechanic();
    const booking = await town.booking(instant);
    await runTasksOn();
    assert.equal(await askedFor(town, booking), undefined);
  });

  it('gives way to an admin, and does not go back to a mechanic whose offer was withdrawn', async () => {
    const [town, near, far] = await townWithMechanicsAt(1, 5);
    const booking = await town.booking(instant);
    assert.equal((await town.offer(booking, far)).status, 200);
    await assertRefused(near.try.post(`/jobs/${booking.id}/accept`), 409, 'offer_closed');

    await town.admin.post(`/admin/bookings/${booking.id}/withdraw-offer`);
    await runTasksOn();
    await town.admin.post(`/admin/bookings/${booking.id}/withdraw-offer`);
    await runTasksOn();
    assert.equal(await askedFor(town, booking), undefined);
  });

  it('moves an offer on when its mechanic goes off duty', async () => {
    const [town, near, far] = await townWithMechanicsAt(1, 5);
    const booking = await town.booking(instant);
    await near.put('/mechanic/duty', { onDuty: false });
    await runTasksOn();
    assert.equal(await askedFor(town, booking), far.id);
  });

  it('race: Instant jobs booked together never share a mechanic', async () => {
    const [town] = await townWithMechanicsAt(1, 2, 3);
    await Promise.all([1, 2, 3].map(() => town.booking(instant)));
    await runTasksOn();
    assert.equal(new Set((await town.board()).map(({ offer }) => offer.mechanicId)).size, 3);
  });

  it('race: several processes make each offer and each long-wait notice once', async () => {
    const [town, ...mechanics] = await townWithMechanicsAt(1, 2, 3, 4);
    const bookings = [await town.booking(instant), await town.booking({ km: 1 })];
    // SQLite's driver blocks the thread while it waits for a lock, so there the rivals share one connection.
    const rival = world.database === 'postgres' && (await openWorld({ settings: world.settings, clock: world.clock }));
    try {
      world.clock.advance(15 * MINUTE);
      for (const mechanic of mechanics) await mechanic.post('/mechanic/position', town.north(1));
      await Promise.all([world, world, rival || world, rival || world].map(runTasksOn));
    } finally {
      if (rival) await rival.close();
    }
    const offers = (await Promise.all(mechanics.map((mechanic) => noticeKinds(world, mechanic)))).flat();
    assert.equal(offers.length, 3, 'the first Instant offer, which timed out, and one for each job');
    assert.deepEqual(await noticeKinds(world, bookings[0].owner), ['long_wait']);
  });

  it('tells an Instant customer at 15 minutes, who can then take a slot or cancel for free', async () => {
    const town = await townIn(world);
    await town.mechanic();
    const { id, owner } = await town.booking(instant);
    const noticesAfter = async (millis) => {
      world.clock.advance(millis);
      await runTasksOn();
      return noticeKinds(world, owner);
    };
    assert.deepEqual(await noticesAfter(15 * MINUTE - 1), []);
    assert.deepEqual(await noticesAfter(1), ['long_wait']);
    assert.deepEqual(await noticesAfter(20 * MINUTE), ['long_wait']);
    assert.equal((await owner.get(`/bookings/${id}`)).cancellationFee, 0);
    const slot = (await owner.get(`/slots?cityId=${town.city.id}`)).items.find(({ selectable }) => selectable);
    assert.equal((await owner.post(`/bookings/${id}/reschedule`, { slotId: slot.id })).timing, 'slot');
  });

  it('has Instant only with a verified, on-duty mechanic just seen in the city, and says if all are busy', async () => {
    const town = await townIn(world);
    const availability = () => town.admin.get(`/instant?cityId=${town.city.id}`);
    const unfit = [{ onDuty: false }, { suspended: true }, { km: 26 }, { locatedAt: world.clock.now() - 15 * MINUTE }];
    for (const profile of unfit) await town.mechanic(profile);
    assert.deepEqual(await availability(), { available: false, reason: 'no_mechanic', allBusy: false });

    const { id, worker } = await town.job();
    assert.deepEqual(await availability(), { available: true, reason: null, allBusy: false });
    await worker.patch(`/bookings/${id}/status`, { status: 'en_route' });
    assert.deepEqual(await availability(), { available: true, reason: null, allBusy: true });

    world.clock.set('2030-01-09T13:30:00Z');
    assert.equal((await availability()).reason, 'outside_hours');
  });
});
