import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@doorstep/core/city-time';
import fc from 'fast-check';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

describeOnBoth('the odometer log', (world) => {
  async function garage() {
    const owner = await world.make.owner();
    const url = `/cars/${owner.car.id}`;
    await owner.post(`${url}/odometer`, { km: 45_000 });
    return {
      owner,
      url,
      log: (km, details) => owner.try.post(`${url}/odometer`, { km, ...details }),
      car: () => owner.get(url),
      entries: async () => (await owner.get(`${url}/odometer`)).items,
    };
  }

  async function readByMechanic(owner, odometerKm) {
    const { mechanic, booking } = await world.make.job({ owner, status: 'arrived' });
    const { handoverCode, id } = booking;
    await mechanic.patch(`/bookings/${id}/status`, { status: 'in_progress', handoverCode, odometerKm });
    return mechanic.patch(`/bookings/${id}/status`, { status: 'completed' });
  }

  it('passes an equal reading, and needs a lower one confirmed', async () => {
    const { owner, url, log, car } = await garage();
    assert.equal((await log(45_000, { recordedAt: '2030-01-09' })).status, 200);
    await assertRefused(log(44_999), 409, 'odometer_lower', 'km');
    await assertRefused(owner.try.patch(url, { odometerKm: 100 }), 409, 'odometer_lower', 'odometerKm');
    await log(44_999, { confirmCorrection: true });
    assert.equal((await car()).odometerKm, 44_999);
  });

  it('stops counting a corrected typo, but keeps it in the log', async () => {
    const { log, entries } = await garage();
    await log(4_50_000);
    await log(45_100, { confirmCorrection: true });
    assert.equal((await log(45_200)).status, 200);
    assert.deepEqual(
      (await entries()).map(({ km, status }) => [km, status]),
      [
        [45_200, 'valid'],
        [45_100, 'valid'],
        [4_50_000, 'corrected'],
        [45_000, 'valid'],
      ],
    );
  });

  it('checks a backdated reading against both neighbours, and refuses impossible dates', async () => {
    const { log, car } = await garage();
    await log(30_000, { recordedAt: '2029-01-01' });
    await assertRefused(log(29_000, { recordedAt: '2029-06-01' }), 409, 'odometer_lower');
    await assertRefused(log(46_000, { recordedAt: '2029-06-01' }), 409, 'odometer_lower');
    assert.equal((await log(38_000, { recordedAt: '2029-06-01' })).status, 200);
    assert.equal((await car()).odometerKm, 45_000);
    await assertRefused(log(50_000, { recordedAt: '2030-01-10' }), 422, 'odometer_future', 'recordedAt');
    await assertRefused(log(5, { recordedAt: '2002-01-10' }), 422, 'odometer_before_car', 'recordedAt');
  });

  it('keeps the valid readings in rising order, whatever is confirmed', () => {
    const reading = fc.record({ km: fc.nat(90_000), daysAgo: fc.nat(5) });
    const property = fc.asyncProperty(fc.array(reading, { maxLength: 8 }), async (readings) => {
      const { log, car, entries } = await garage();
      for (const { km, daysAgo } of readings) {
        await log(km, { recordedAt: new Date(world.clock.now() - daysAgo * DAY), confirmCorrection: true });
      }
      const all = await entries();
      const valid = all.filter(({ status }) => status === 'valid').map(({ km }) => km);
      assert.equal(all.length, readings.length + 1);
      assert.deepEqual(
        valid,
        valid.toSorted((a, b) => b - a),
      );
      assert.equal((await car()).odometerKm, valid[0]);
    });
    return fc.assert(property, { seed: 11, numRuns: 15 });
  });

  for (const [correct, odometerKm] of [
    [true, 44_000],
    [false, 45_000],
  ]) {
    it(`finishes a job on a lower reading, which the owner then ${correct ? 'confirms' : 'rejects'}`, async () => {
      const { owner, url, car } = await garage();
      assert.equal((await readByMechanic(owner, 44_000)).status, 'completed');
      const { pendingReading, odometerKm: meanwhile } = await car();
      assert.deepEqual([pendingReading.km, meanwhile], [44_000, 45_000]);

      const decide = () => owner.try.patch(`${url}/odometer/${pendingReading.id}`, { correct });
      await decide();
      const after = await car();
      assert.deepEqual([after.pendingReading, after.odometerKm], [null, odometerKm]);
      await assertRefused(decide(), 409, 'reading_decided');
    });
  }

  it('has the next service due a year or 10,000 km after the last', async () => {
    const { owner, log, car } = await garage();
    const state = async () => (await car()).nextService.state;
    assert.equal((await car()).nextService, null);
    await readByMechanic(owner, 46_000);
    assert.deepEqual((await car()).nextService, { state: 'ok', dueAt: '2031-01-09T03:00:00.000Z', dueKm: 56_000 });

    world.clock.advance(DAY);
    await log(55_000);
    assert.equal(await state(), 'soon');
    await log(56_000);
    assert.equal(await state(), 'due');
  });
});
