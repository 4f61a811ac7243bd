import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { uploadAs } from '../../../test/pictures.js';
import { describeOnBoth } from '../../../test/world.js';
import { updateRow } from '../../platform/database/rows.js';

describeOnBoth('the job sheet', (world) => {
  async function startJob(details) {
    const job = await world.make.job(details);
    const url = `/bookings/${job.booking.id}`;
    const { handoverCode } = job.booking;
    return {
      ...job,
      url,
      step: (status, rest) => job.mechanic.try.patch(`${url}/status`, { status, handoverCode, ...rest }),
    };
  }

  test('the owner sees each inclusion ticked, and only while the work is under way', async () => {
    const { owner, mechanic, url, step } = await startJob({ status: 'arrived' });
    const tick = (position, done = true) => mechanic.try.put(`${url}/checklist/${position}`, { done });
    const times = async () => (await owner.get(url)).checklist.map(({ doneAt }) => doneAt?.slice(11, 16));
    await assertRefused(tick(0), 409, 'checklist_closed');

    await step('in_progress');
    await Promise.all([tick(0), tick(1)]);
    world.clock.advance(MINUTE);
    await tick(0);
    assert.deepEqual(await times(), ['03:00', '03:00']);
    await tick(1, false);
    assert.deepEqual(await times(), ['03:00', undefined]);

    for (const position of [2, -1, '01', 'length', '__proto__']) await assertRefused(tick(position), 404, 'not_found');
    await assertRefused(owner.try.put(`${url}/checklist/1`, { done: true }), 403, 'wrong_role');
    await step('completed');
    await assertRefused(tick(1), 409, 'checklist_closed');
  });

  test('the mechanic sees the last reading, and neither a lower one nor none stops the job', async () => {
    const { owner, mechanic, url, step } = await startJob({ status: 'arrived' });
    await owner.post(`/cars/${owner.car.id}/odometer`, { km: 45_000 });
    assert.equal((await mechanic.get(url)).lastOdometer.km, 45_000);
    assert.equal((await step('in_progress', { odometerKm: 44_000 })).body.atHandover.odometerKm, 44_000);
    assert.equal((await owner.get(`/cars/${owner.car.id}`)).odometerKm, 45_000);

    const dead = await startJob({ status: 'arrived' });
    assert.equal((await dead.step('in_progress')).body.atHandover.odometerKm, null);
    await dead.step('completed', { odometerKm: 61_200 });
    assert.equal((await dead.owner.get(`/cars/${dead.owner.car.id}`)).odometerKm, 61_200);
  });

  test('a pickup keeps the car’s state at both ends, and a wrong code records nothing', async () => {
    const { owner, mechanic, booking, url, step } = await startJob({ mode: 'pickup', status: 'arrived' });
    const report = { fuelLevel: 50, photoIds: [await uploadAs(mechanic)], notes: 'Dent on the left door' };
    const handoverCode = booking.handoverCode === '0000' ? '1111' : '0000';
    await assertRefused(step('picked_up', { handoverCode, odometerKm: 1, report }), 422, 'handover_code_wrong');
    await assertRefused(owner.try.get(`/uploads/${report.photoIds[0]}`), 404, 'not_found');
    await assertRefused(step('picked_up', { report: { fuelLevel: 40 } }), 422, 'not_an_option', 'report.fuelLevel');

    await step('picked_up', { odometerKm: 45_000, report });
    await step('in_progress');
    await step('dropped', { odometerKm: 45_012, report: { fuelLevel: 25 } });
    const { atHandover, atReturn } = await owner.get(url);
    const at = '2030-01-09T03:00:00.000Z';
    assert.deepEqual(atHandover, { at, odometerKm: 45_000, ...report });
    assert.deepEqual(atReturn, { at, odometerKm: 45_012, fuelLevel: 25, photoIds: [], notes: null });
    await owner.get(`/uploads/${report.photoIds[0]}`);
  });

  test('a mechanic suspended on the way can’t take the car, and one who has it can bring it back', async () => {
    const suspend = ({ mechanic }) => updateRow(world.ctx(), 'mechanics', mechanic.id, { suspended: true });
    const atDoor = await startJob({ mode: 'pickup', status: 'arrived' });
    const away = await startJob({ mode: 'pickup', status: 'in_progress' });
    await Promise.all([atDoor, away].map(suspend));
    assert.equal((await atDoor.step('picked_up')).code, 'mechanic_not_verified');
    assert.equal((await away.step('dropped')).status, 200);
  });

  async function cancelledWhileAway() {
    const job = await startJob({ mode: 'pickup', status: 'picked_up' });
    await job.owner.patch(`${job.url}/status`, { status: 'cancelled', expectedFee: 99_00 });
    return job;
  }

  test('a cancelled car keeps its mechanic busy until the owner confirms that it is back', async () => {
    const { owner, mechanic, url } = await cancelledWhileAway();
    const next = await startJob({ mechanic });
    const returned = await mechanic.post(`${url}/return`, { odometerKm: 45_004, report: { fuelLevel: 50 } });
    assert.deepEqual([returned.returnPending, returned.address.text], [true, owner.address.text]);
    assert.match((await owner.get('/notices')).items[0].text, /brought your car back/);
    await assertRefused(mechanic.try.post(`${url}/return`, { odometerKm: 45_000 }), 409, 'status_changed');
    await assertRefused(mechanic.try.post(`${url}/return/confirm`), 403, 'wrong_role');
    assert.equal((await next.step('en_route')).code, 'mechanic_busy');

    await owner.post(`${url}/return/confirm`);
    assert.equal((await mechanic.get(url)).address.text, null);
    assert.equal((await next.step('en_route')).status, 200);
    await assertRefused(owner.try.post(`${url}/return/confirm`), 409, 'status_changed');
  });

  test('an admin confirms a return only with a reason, and the owner is told', async () => {
    const { owner, admin, url } = await cancelledWhileAway();
    await assertRefused(admin.try.post(`${url}/return/confirm`), 422, 'required', 'reason');
    assert.equal((await admin.post(`${url}/return/confirm`, { reason: 'Owner phoned' })).returnPending, false);
    assert.match((await owner.get('/notices')).items[0].text, /confirmed as back/);
  });
});
