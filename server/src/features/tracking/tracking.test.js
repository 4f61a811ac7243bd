import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { lockRow } from '../../platform/database/rows.js';
import { transact } from '../../platform/database/transact.js';

const iso = (time) => new Date(time).toISOString();
const hidden = (status) => ({ lat: null, lng: null, at: null, status });

describeOnBoth('tracking', (world) => {
  async function trackedJob(details) {
    const job = await world.make.job({ status: 'en_route', ...details });
    const { id, handoverCode } = job.booking;
    const fix = (lat, offset = 0) => ({ lat, lng: 77.6, at: iso(world.clock.now() + offset) });
    return {
      ...job,
      id,
      post: (lat, offset) => job.mechanic.try.post(`/jobs/${id}/location`, fix(lat, offset)),
      async track() {
        const { lat, lng, at, status } = await job.owner.get(`/bookings/${id}/track`);
        return { lat, lng, at, status };
      },
      step: (status) => job.mechanic.patch(`/bookings/${id}/status`, { status, handoverCode }),
      fix,
    };
  }

  test('the answer to a fix names the mechanic’s newest notice, whether or not the fix is in order', async () => {
    const job = await trackedJob({ status: 'in_progress' });
    const post = (offset) => job.mechanic.post(`/jobs/${job.id}/location`, job.fix(12.95, offset));
    const newest = async () => ({ newestNoticeId: (await job.mechanic.get('/notices')).items[0].id });
    const before = await post(0);
    assert.deepEqual(before, await newest());

    const item = await job.mechanic.post(`/bookings/${job.id}/items`, { kind: 'extra', name: 'Horn', price: 100 });
    assert.deepEqual(await post(SECOND), before);
    await job.owner.patch(`/items/${item.id}`, { approval: 'approved', version: item.version });
    assert.notDeepEqual(await newest(), before);
    assert.deepEqual(await post(2 * SECOND), await newest());
    assert.deepEqual(await post(-SECOND), await newest());
  });

  test('the track’s revision is the booking’s, and rises with each change but not with a fix or a refusal', async () => {
    const job = await trackedJob({ status: 'in_progress' });
    const url = `/bookings/${job.id}`;
    let seen = job.booking.revision;
    async function rises(change) {
      const before = seen;
      await change();
      seen = (await job.owner.get(`${url}/track`)).revision;
      assert.equal((await job.owner.get(url)).revision, seen);
      return seen > before;
    }

    assert.equal(await rises(() => job.post(12.95)), false);
    assert.equal(await rises(() => job.mechanic.put(`${url}/checklist/0`, { done: true })), true);
    assert.equal(
      await rises(() => job.mechanic.post(`${url}/items`, { kind: 'extra', name: 'Horn', price: 100 })),
      true,
    );
    assert.equal(await rises(() => job.mechanic.try.patch(`${url}/status`, { status: 'completed' })), false);
  });

  test('a position shows only from setting off until completion', async () => {
    const job = await trackedJob({ status: 'assigned' });
    await assertRefused(job.post(12.95), 409, 'not_tracking');
    assert.deepEqual(await job.track(), hidden('assigned'));

    await job.step('en_route');
    assert.deepEqual(await job.track(), hidden('en_route'), 'the duty position is not the customer’s to see');
    for (const [index, status] of ['en_route', 'arrived', 'in_progress'].entries()) {
      if (index > 0) await job.step(status);
      world.clock.advance(5 * SECOND);
      await job.post(12.95 + index);
      assert.deepEqual(await job.track(), { ...job.fix(12.95 + index), status });
    }

    await job.step('completed');
    world.clock.advance(5 * SECOND);
    await assertRefused(job.post(12.96), 409, 'not_tracking');
    assert.deepEqual(await job.track(), hidden('completed'));
  });

  test('simultaneous fixes each get their own answer, and a job keeps its newest', async () => {
    const jobs = await Promise.all([1, 2, 3].map(() => trackedJob()));
    const [first, second, ended] = jobs;
    await Promise.all(jobs.map((job) => job.post(12.9)));
    await ended.owner.patch(`/bookings/${ended.id}/status`, { status: 'cancelled', expectedFee: 99_00 });
    world.clock.advance(MINUTE);

    const answers = await Promise.all([
      first.post(12.92, -5 * SECOND),
      first.post(12.93),
      first.post(12.91, -10 * SECOND),
      ended.post(12.95),
      second.post(12.94),
      second.mechanic.try.post(`/jobs/${first.id}/location`, first.fix(12.99)),
    ]);
    assert.deepEqual(
      answers.map(({ status }) => status),
      [200, 200, 200, 409, 200, 404],
    );
    const tracks = await Promise.all(jobs.map((job) => job.track()));
    assert.deepEqual(
      tracks.map(({ lat }) => lat),
      [12.93, 12.94, null],
    );
  });

  test('a fix is taken while a long write is under way', async () => {
    const job = await trackedJob();
    await job.post(12.9);
    world.clock.advance(MINUTE);
    await transact(world.ctx(), async (ctx) => {
      await lockRow(ctx, 'services', job.booking.serviceId);
      assert.equal((await job.post(12.91)).status, 200);
    });
    assert.equal((await job.track()).lat, 12.91);
  });

  test('cancelling hides the position, unless the mechanic still has the car', async () => {
    for (const [details, lat] of [
      [{ status: 'en_route' }, null],
      [{ status: 'picked_up', mode: 'pickup' }, 12.96],
    ]) {
      const job = await trackedJob(details);
      await job.post(12.95);
      await job.owner.patch(`/bookings/${job.id}/status`, { status: 'cancelled', expectedFee: 99_00 });
      world.clock.advance(5 * SECOND);
      await job.post(12.96);
      assert.equal((await job.track()).lat, lat);
    }
  });

  test('only the owner and admins read it, and only the job’s mechanic writes it', async () => {
    const job = await trackedJob();
    const other = await trackedJob();
    await job.post(12.95);
    const url = `/bookings/${job.id}/track`;
    assert.equal((await job.admin.get(url)).lat, 12.95);
    await assertRefused(other.owner.try.get(url), 404, 'not_found');
    await assertRefused(other.mechanic.try.get(url), 403, 'wrong_role');
    await assertRefused(other.mechanic.try.post(`/jobs/${job.id}/location`, job.fix(1, SECOND)), 404, 'not_found');
    assert.equal((await job.track()).lat, 12.95);
  });

  test('a mechanic’s next customer sees nothing of the last job', async () => {
    const first = await trackedJob({ status: 'in_progress' });
    await first.post(12.95);
    await first.step('completed');
    const second = await trackedJob({ mechanic: first.mechanic });
    assert.deepEqual(await second.track(), hidden('en_route'));
    await second.post(12.99);
    assert.deepEqual(await first.track(), hidden('completed'));
  });

  test('duty reports and going off duty leave a job’s position alone', async () => {
    const job = await trackedJob();
    await job.post(12.95123);
    await job.mechanic.post('/mechanic/position', { lat: 13.1, lng: 77.1 });
    await job.mechanic.put('/mechanic/duty', { onDuty: false });
    assert.equal((await job.track()).lat, 12.95123);
  });

  test('the newest fix wins, however a batch arrives', async () => {
    const job = await trackedJob();
    await job.post(12.9);
    await job.post(12.8, -10 * SECOND);
    assert.equal((await job.track()).lat, 12.9);

    world.clock.advance(6 * MINUTE);
    await Promise.all([3, 1, 5, 2, 4].map((minutes) => job.post(12 + minutes, -minutes * MINUTE)));
    assert.deepEqual(await job.track(), { ...job.fix(13, -MINUTE), status: 'en_route' });
  });

  test('a wrong phone clock never freezes the marker', async () => {
    const job = await trackedJob();
    for (const [index, skew] of [HOUR, 0, -3 * HOUR, 0].entries()) {
      for (const lat of [1, 10 + index]) {
        world.clock.advance(10 * SECOND);
        await job.post(lat, skew);
      }
      assert.deepEqual(await job.track(), { ...job.fix(10 + index), status: 'en_route' });
    }
  });
});
