import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '@doorstep/core/city-time';
import { assertRefused, callerFor } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

const settings = { callBridgeNumber: '+918040000000', callBridgeSecret: 'a-secret-for-these-tests-only' };

describeOnBoth(
  'calls through the bridge',
  (world) => {
    const resolve = (body) => callerFor(world.app, settings.callBridgeSecret).try.post('/calls/resolve', body);

    it('connects each party to the other, and shows neither number', async () => {
      const { owner, mechanic, booking } = await world.make.job();
      for (const [caller, callee] of [
        [owner, mechanic],
        [mechanic, owner],
      ]) {
        const call = await caller.post(`/bookings/${booking.id}/call`);
        assert.equal(call.bridgeNumber, settings.callBridgeNumber);
        assert.ok(!JSON.stringify([call, await caller.get(`/bookings/${booking.id}`)]).includes(callee.phone.slice(3)));
        assert.deepEqual((await resolve({ pin: `${call.pin}#`, from: caller.phone })).body, {
          connectTo: callee.phone,
        });
      }
    });

    it('answers only the phone system', async () => {
      const { owner, booking } = await world.make.job();
      const { pin } = await owner.post(`/bookings/${booking.id}/call`);
      for (const caller of [world.stranger, owner])
        await assertRefused(caller.try.post('/calls/resolve', { pin }), 401, 'signed_out');
    });

    it('lets a PIN die after ten minutes, or with the job', async () => {
      const { owner, admin, booking } = await world.make.job();
      const newPin = async () => ({ pin: (await owner.post(`/bookings/${booking.id}/call`)).pin, from: owner.phone });
      const old = await newPin();
      world.clock.advance(10 * MINUTE);
      await assertRefused(resolve(old), 404, 'pin_unknown');

      const fresh = await newPin();
      await admin.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', reason: 'Asked by phone' });
      await assertRefused(resolve(fresh), 404, 'pin_unknown');
      await assertRefused(owner.try.post(`/bookings/${booking.id}/call`), 409, 'call_unavailable');
    });

    it('stops a caller after five wrong PINs', async () => {
      const wrong = { pin: '1', from: '09000000001' };
      for (let tries = 0; tries < 5; tries += 1) await assertRefused(resolve(wrong), 404, 'pin_unknown');
      await assertRefused(resolve(wrong), 429, 'too_many_requests');
    });

    it('needs a mechanic on the job, and a part in it', async () => {
      const [owner, other] = [await world.make.owner(), await world.make.owner()];
      const url = `/bookings/${(await world.make.booking(owner)).id}/call`;
      await assertRefused(owner.try.post(url), 409, 'call_unavailable');
      await assertRefused(other.try.post(url), 404, 'not_found');
    });
  },
  { settings },
);
