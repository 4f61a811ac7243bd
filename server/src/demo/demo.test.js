import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { awaitsOwner } from '@doorstep/core/items';
import { assertRefused, callerFor } from '../../test/caller.js';
import { DATABASES } from '../../test/databases.js';
import { openWorld } from '../../test/world.js';
import { audit } from '../features/integrity/audit.js';
import { buildDemo } from './index.js';
import { seedDemo } from './seed.js';

const MIDNIGHT = '2030-01-09T18:30:00Z';

for (const database of DATABASES) {
  describe(`the demo (${database})`, () => {
    let world, owner, task;

    async function signIn(role) {
      const { phone } = (await world.stranger.get('/demo/accounts')).items.find((account) => account.role === role);
      await world.stranger.post('/auth/otp', { phone });
      const [{ code }] = (await world.stranger.get(`/demo/sms?phone=${phone.slice(3)}`)).items;
      const { token, user } = await world.stranger.post('/auth/verify', { phone, code });
      return { ...user, ...callerFor(world.app, token) };
    }

    async function book(details) {
      const [[car], [address]] = [(await owner.get('/cars')).items, (await owner.get('/addresses')).items];
      const service = (await owner.get(`/services?carId=${car.id}`)).items.find(details.choose);
      return world.make.booking({ ...owner, car, address }, { ...details, serviceId: service.id });
    }

    /** Runs beats, approving whatever is asked, until `isDone`. Gives the booking. */
    async function playUntil({ id }, isDone) {
      for (let beat = 0; beat < 120; beat += 1) {
        world.clock.advance(task.every);
        await task.run(world.ctx());
        const booking = await owner.get(`/bookings/${id}`);
        if (isDone(booking)) return booking;
        for (const { id, version } of booking.items.filter(awaitsOwner)) {
          await owner.patch(`/items/${id}`, { approval: 'approved', version });
        }
      }
      assert.fail('the job stalled');
    }

    before(async () => {
      world = await openWorld({ database, build: (options) => buildDemo({ ...options, simulation: true }) });
      world.clock.set(MIDNIGHT);
      task = world.app.tasks.at(-1);
      owner = await signIn('customer');
    });
    after(() => world.close());

    test('a job booked at midnight is being worked on within a minute, and ends paid in cash', async () => {
      const bookedAt = world.clock.now();
      const booking = await book({ choose: ({ category }) => category === 'washing' });
      await playUntil(booking, ({ status }) => status === 'in_progress');
      assert.ok(world.clock.now() - bookedAt < 60_000);

      const done = await playUntil(booking, ({ payments }) => payments.length > 0);
      assert.ok(done.total > booking.total && done.checklist.every((step) => step.doneAt));
      await owner.post(`/payments/${done.payments[0].id}/confirm`);
      assert.equal((await owner.get(`/bookings/${booking.id}`)).status, 'paid');
    });

    test('a pickup job is driven away and back, and the simulated bank settles it once', async () => {
      const booking = await book({ choose: (service) => service.pickupAllowed, mode: 'pickup', payMethod: 'online' });
      await playUntil(booking, ({ status }) => status === 'completed');
      const { orderRef } = await owner.post('/payments', { bookingId: booking.id });
      for (const outcome of ['success', 'success', 'failed']) await owner.post(`/demo/bank/${orderRef}`, { outcome });
      const { status, received, total } = await owner.get(`/bookings/${booking.id}`);
      assert.deepEqual([status, received], ['paid', total]);
      assert.deepEqual(await audit(world.ctx()), []);
    });

    test('paused, it leaves a booking to people, and only the playable mechanic stays on duty', async () => {
      await world.stranger.put('/demo/simulation', { running: false });
      const booking = await book({ choose: () => true });
      await task.run(world.ctx());
      await task.run(world.ctx());
      const admin = await signIn('admin');
      const [waiting] = (await admin.get(`/admin/dispatch?cityId=${booking.cityId}`)).items;
      assert.deepEqual([waiting.id, waiting.offer], [booking.id, null]);
      const onDuty = (await admin.get('/admin/mechanics')).items.filter((mechanic) => mechanic.onDuty);
      assert.deepEqual(
        onDuty.map(({ userId }) => userId),
        [(await signIn('mechanic')).id],
      );
    });

    test('resumed, it passes over a mechanic whom an admin has suspended', async () => {
      const [admin, suspended] = [await signIn('admin'), await signIn('mechanic')];
      await admin.post(`/admin/mechanics/${suspended.id}/suspension`, { suspended: true, reason: 'Trying it out' });
      await world.stranger.put('/demo/simulation', { running: true });
      const { mechanicId } = await playUntil(await book({ choose: () => true }), ({ status }) => status === 'en_route');
      assert.notEqual(mechanicId, suspended.id);
    });

    test('its routes answer only direct loopback callers', async () => {
      const strangers = [
        { remoteAddress: '192.0.2.7' },
        { headers: { 'x-forwarded-for': '127.0.0.1' } },
        { headers: { host: 'demo.example' } },
      ];
      for (const { url } of world.app.routeList.filter(
        (route) => route.method === 'GET' && /^\/demo/.test(route.url),
      )) {
        for (const stranger of strangers) {
          assert.equal((await world.app.inject({ url: `${url}?phone=9000000001`, ...stranger })).statusCode, 404, url);
        }
      }
      await assertRefused(world.stranger.try.post('/demo/bank/unknown', { outcome: 'success' }), 404, 'not_found');
    });

    test('a second start adds nothing', async () => {
      await seedDemo(world.ctx());
      const { items } = await world.stranger.get('/cities');
      assert.equal(items.filter((city) => city.active && city.localities.length === 30).length, 6);
    });
  });
}

test('started paused, the demo puts the playable mechanic on duty', async (t) => {
  const world = await openWorld({ build: (options) => buildDemo({ ...options, simulation: false }) });
  t.after(() => world.close());
  await world.runTasks();
  const onDuty = await world.db.selectFrom('mechanics').select('id').where('onDuty', '=', true).execute();
  assert.equal(onDuty.length, 1);
});
