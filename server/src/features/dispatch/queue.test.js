import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@doorstep/core/city-time';
import { describeOnBoth } from '../../../test/world.js';

describeOnBoth('a mechanic’s list', (world) => {
  test('a finished job has the time that it closed, its total, and whether its cash is disputed', async () => {
    const { owner, mechanic, booking } = await world.make.job({ status: 'in_progress' });
    world.clock.advance(30 * HOUR);
    await mechanic.patch(`/bookings/${booking.id}/status`, { status: 'completed' });
    const payment = await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    async function listed(url) {
      const [{ closedAt, total, collected, disputed }] = (await mechanic.get(url)).items;
      return { closedAt, total, collected, disputed };
    }

    const closed = { closedAt: new Date(world.clock.now()).toISOString(), total: 1500_00 };
    assert.deepEqual(await listed('/jobs'), { ...closed, collected: 1500_00, disputed: false });
    await owner.post(`/payments/${payment.id}/dispute`, { reason: 'I paid less' });
    assert.deepEqual(await listed('/jobs'), { ...closed, collected: 1500_00, disputed: true });
    await owner.post(`/payments/${payment.id}/confirm`);
    assert.deepEqual(await listed('/jobs?group=past'), { ...closed, collected: null, disputed: false });
  });
});
