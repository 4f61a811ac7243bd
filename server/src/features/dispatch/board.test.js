import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { townIn } from '../../../test/town.js';
import { describeOnBoth } from '../../../test/world.js';

const idsOf = (rows) => rows.map((row) => row.id ?? row.mechanicId);

describeOnBoth('the dispatch board', (world) => {
  const report = (town, job, km) =>
    job.worker.post(`/jobs/${job.id}/location`, { ...town.north(km), at: new Date(world.clock.now()) });

  it('lists a city’s unassigned bookings by deadline, a page at a time', async () => {
    const town = await townIn(world);
    const assigned = await town.job();
    const [later, sooner] = [await town.booking({ slot: 1 }), await town.booking()];
    const instant = await town.booking({ timing: 'instant' });
    assert.deepEqual(idsOf(await town.board()), idsOf([instant, sooner, later]));

    const list = (query) => town.admin.try.get(`/admin/dispatch?cityId=${town.city.id}&${query}`);
    assert.deepEqual(idsOf((await list('cursor=2')).body.items), [later.id]);
    assert.deepEqual(idsOf((await list('group=assigned')).body.items), [assigned.id]);
    assert.equal((await list('cursor=soon')).field, 'cursor');
    await assertRefused(town.admin.try.get('/admin/dispatch?cityId=nowhere'), 404, 'not_found');
  });

  it('ranks candidates with reasons, and says why the others are ruled out', async () => {
    const town = await townIn(world);
    const [far, near] = [await town.mechanic({ km: 8 }), await town.mechanic({ km: 2 })];
    await town.job({ mechanic: near, status: 'completed' });
    await town.job({ status: 'in_progress' });
    for (const profile of [{ suspended: true }, { onDuty: false }, { verified: 'pending' }])
      await town.mechanic(profile);

    const booking = await town.booking({ timing: 'instant' });
    const { move, candidates, ruledOut } = await town.admin.get(`/admin/bookings/${booking.id}/candidates`);
    assert.deepEqual([move, idsOf(candidates)], ['offer', [near.id, far.id]]);
    assert.deepEqual([candidates[0].distanceKm.toFixed(1), candidates[0].jobsThatDay], ['2.7', 1]);
    assert.deepEqual(
      ruledOut.map(({ reason, canOverrule }) => [reason, canOverrule]),
      [
        ['busy', true],
        ['off_duty', true],
        ['not_verified', false],
      ],
    );
    assert.equal((await town.board())[0].best.mechanicId, near.id);
  });

  it('lays out each mechanic’s day, in the order of their own queue', async () => {
    const town = await townIn(world);
    const mechanic = await town.mechanic();
    const slots = (await mechanic.get(`/slots?cityId=${town.city.id}`)).items.filter(({ selectable }) => selectable);
    const afternoon = await town.job({ mechanic, slotId: slots[2].id, km: 4 });
    const done = await town.job({ mechanic, status: 'completed' });
    const morning = await town.job({ mechanic });

    const [{ state, stops }] = (await town.overview()).mechanics;
    assert.deepEqual([state, stops.map(({ bookingId }) => bookingId)], ['free', idsOf([done, morning, afternoon])]);
    const { items } = await mechanic.get('/jobs');
    assert.deepEqual(idsOf(items), idsOf([morning, afternoon, done]));
    assert.equal(Math.round((Date.parse(afternoon.slotStart) - Date.parse(items[1].leaveAt)) / MINUTE), 15);
  });

  it('flags a silent phone at five minutes, and lateness as soon as it is foreseen', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'en_route', timing: 'instant' });
    world.clock.advance(5 * MINUTE - 1);
    assert.deepEqual(await town.attention(), []);
    world.clock.advance(1);
    assert.deepEqual(await town.attention(), ['location_silent']);

    world.clock.advance(25 * MINUTE);
    await report(town, job, 5);
    assert.deepEqual(await town.attention(), []);
    world.clock.advance(15 * MINUTE);
    await report(town, job, 5);
    assert.deepEqual(await town.attention(), ['running_late']);
  });

  it('flags an approval that has waited 15 minutes, until it is decided', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'in_progress' });
    const item = await job.worker.post(`/bookings/${job.id}/items`, {
      kind: 'part',
      name: 'Brake pads',
      price: 800_00,
    });
    world.clock.advance(15 * MINUTE);
    await report(town, job, 0);
    assert.deepEqual(await town.attention(), ['approval_waiting']);
    await job.owner.patch(`/items/${item.id}`, { approval: 'declined', version: item.version });
    assert.deepEqual(await town.attention(), []);
  });

  it('flags a locked handover code until it is waived, and a car to return', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'arrived', mode: 'pickup' });
    const pickUp = (handoverCode) =>
      job.worker.try.patch(`/bookings/${job.id}/status`, { status: 'picked_up', handoverCode });
    for (let tries = 0; tries < 5; tries += 1) await pickUp(job.handoverCode === '0000' ? '1111' : '0000');
    assert.deepEqual(await town.attention(), ['handover_locked']);
    await town.admin.post(`/admin/bookings/${job.id}/waive-handover`, { reason: 'Owner confirmed' });
    assert.deepEqual(await town.attention(), []);

    await pickUp();
    await town.admin.patch(`/bookings/${job.id}/status`, { status: 'cancelled', reason: 'Part unavailable' });
    assert.deepEqual(await town.attention(), ['return_car']);
    assert.equal((await job.worker.get('/jobs')).items[0].address.text, job.address.text);
  });

  it('flags the car of a pickup job that was closed at the workshop, and shows that job once', async () => {
    const town = await townIn(world);
    const job = await town.job({ status: 'in_progress', mode: 'pickup' });
    await town.admin.post(`/admin/bookings/${job.id}/close`, { reason: 'Part unavailable' });
    assert.deepEqual(await town.attention(), ['return_car']);
    const { mechanics } = await town.admin.get(`/admin/dispatch/overview?cityId=${job.cityId}`);
    assert.deepEqual(
      mechanics.flatMap(({ stops }) => stops.map(({ bookingId }) => bookingId)),
      [job.id],
    );
  });

  it('flags the accepted jobs of a mechanic whose licence has run out, or who was since rejected', async () => {
    const town = await townIn(world);
    await town.job({ mechanic: await town.mechanic({ licenceExpiresAt: world.clock.now() }) });
    const { worker } = await town.job();
    await town.admin.post(`/admin/mechanics/${worker.id}/decision`, { verified: 'rejected', reason: 'Forged ID' });
    const barred = async () => (await town.attention()).filter((kind) => kind === 'mechanic_barred').length;
    assert.equal(await barred(), 1);
    world.clock.advance(DAY);
    assert.equal(await barred(), 2);
  });
});
