import assert from 'node:assert/strict';
import { it } from 'node:test';
import { statusPath } from '@doorstep/core/booking-status';
import { HOUR } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { findRow } from '../../platform/database/rows.js';

const ask = (user, booking, status, more) => user.try.patch(`/bookings/${booking.id}/status`, { status, ...more });
const stepsOf = (booking) => booking.steps.map(({ name }) => name);

describeOnBoth('a booking’s life', (world) => {
  const seatsTaken = async (slotId) => (await findRow(world.ctx(), 'slots', slotId)).booked;
  const slotsFor = async (owner) => (await owner.get(`/slots?cityId=${owner.cityId}`)).items;

  for (const mode of ['doorstep', 'pickup']) {
    it(`takes a ${mode} job to paid with one step for each status`, async () => {
      const { booking } = await world.make.job({ mode, status: 'paid' });
      assert.deepEqual([stepsOf(booking), booking.due], [statusPath(mode), 0]);
    });
  }

  it('lets the mechanic take one step at a time, and no one set paid', async () => {
    const { owner, mechanic, admin, booking } = await world.make.job();
    await assertRefused(ask(mechanic, booking, 'arrived'), 409, 'status_changed');
    await assertRefused(ask(owner, booking, 'en_route'), 403, 'wrong_role');
    await assertRefused(ask(mechanic, booking, 'cancelled'), 403, 'wrong_role');
    await assertRefused(ask(await world.make.mechanic(), booking, 'en_route'), 404, 'not_found');
    for (const user of [owner, mechanic, admin]) await assertRefused(ask(user, booking, 'paid'), 403, 'wrong_role');
  });

  it('shows the mechanic the address only while the job is open, and never the code', async () => {
    const open = await world.make.job({ status: 'arrived' });
    const seen = await open.mechanic.get(`/bookings/${open.booking.id}`);
    assert.deepEqual([seen.address.text, seen.handoverCode], [open.owner.address.text, undefined]);

    const closed = await world.make.job({ status: 'completed' });
    const { address } = await closed.mechanic.get(`/bookings/${closed.booking.id}`);
    assert.deepEqual([address.text, address.lat], [null, null]);
  });

  it('locks the handover code after five wrong tries, until an admin waives it', async () => {
    const { mechanic, admin, booking } = await world.make.job({ status: 'arrived' });
    const start = (handoverCode) => ask(mechanic, booking, 'in_progress', { handoverCode });
    const wrong = booking.handoverCode === '0000' ? '1111' : '0000';
    await assertRefused(start(), 422, 'handover_code_required');
    for (let tries = 0; tries < 5; tries += 1) await assertRefused(start(wrong), 422, 'handover_code_wrong');
    await assertRefused(start(booking.handoverCode), 409, 'handover_locked');

    await admin.post(`/admin/bookings/${booking.id}/waive-handover`, { reason: 'Owner confirmed by phone' });
    assert.equal((await start()).body.status, 'in_progress');
    const actions = await world.db
      .selectFrom('adminActions')
      .selectAll()
      .where('subjectId', '=', booking.id)
      .orderBy('id')
      .execute();
    assert.deepEqual([actions.at(-1).adminId, actions.at(-1).reason], [admin.id, 'Owner confirmed by phone']);
  });

  it('returns seat, coupon and rewards once, however often it is cancelled', async () => {
    const owner = await world.make.owner({ rewardBalance: 400_00 });
    const order = await world.make.order(owner, {
      slotId: (await slotsFor(owner))[8].id,
      couponCode: (await world.make.coupon()).code,
      useRewards: true,
    });
    const booking = await owner.post('/bookings', order);

    await Promise.all([ask(owner, booking, 'cancelled'), ask(owner, booking, 'cancelled')]);
    const cancelled = await owner.get(`/bookings/${booking.id}`);
    assert.deepEqual([stepsOf(cancelled), cancelled.due], [['requested', 'cancelled'], 0]);
    assert.equal(await seatsTaken(order.slotId), 0);
    assert.equal((await owner.get('/me')).rewardBalance, 400_00);
    assert.equal((await owner.post('/quotes', order)).total, order.expectedTotal);
  });

  it('charges ₹99 from two hours before the slot, but only once it has been shown', async () => {
    const owner = await world.make.owner();
    const booking = await world.make.booking(owner, { slotId: (await slotsFor(owner))[3].id });
    world.clock.set(Date.parse(booking.slotStart) - 2 * HOUR);

    await assertRefused(ask(owner, booking, 'cancelled', { expectedFee: booking.cancellationFee }), 409, 'fee_changed');
    assert.equal((await ask(owner, booking, 'cancelled', { expectedFee: 99_00 })).body.due, 99_00);
    assert.deepEqual(
      (await owner.get('/bookings?group=active')).items.map(({ id }) => id),
      [booking.id],
    );
  });

  it('charges nothing when an admin cancels, unless the customer did not show', async () => {
    for (const [noShow, due] of [
      [false, 0],
      [true, 99_00],
    ]) {
      const { admin, booking } = await world.make.job({ status: 'arrived' });
      await assertRefused(ask(admin, booking, 'cancelled'), 422, 'required', 'reason');
      assert.equal((await ask(admin, booking, 'cancelled', { noShow, reason: 'No answer' })).body.due, due);
    }
  });

  it('settles cancelling against starting work one way or the other', async () => {
    for (let round = 0; round < 4; round += 1) {
      const { owner, mechanic, booking } = await world.make.job({ status: 'arrived' });
      const moves = [
        () => ask(owner, booking, 'cancelled', { expectedFee: 99_00 }),
        () => ask(mechanic, booking, 'in_progress', { handoverCode: booking.handoverCode }),
      ];
      const answers = await Promise.all((round % 2 ? moves.reverse() : moves).map((move) => move()));
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
      assert.equal((await owner.get(`/bookings/${booking.id}`)).steps.length, 5);
    }
  });

  it('reschedules while cancelling is free, keeping the price and freeing the mechanic', async () => {
    const owner = await world.make.owner();
    const [from, to] = (await slotsFor(owner)).slice(20);
    const { booking } = await world.make.job({ owner, slotId: from.id });

    const moved = await owner.post(`/bookings/${booking.id}/reschedule`, { slotId: to.id });
    assert.deepEqual(
      [moved.status, moved.mechanicId, moved.slotStart, moved.total],
      ['requested', null, to.start, booking.total],
    );
    assert.deepEqual([await seatsTaken(from.id), await seatsTaken(to.id)], [0, 1]);

    world.clock.set(Date.parse(to.start) - HOUR);
    await assertRefused(
      owner.try.post(`/bookings/${booking.id}/reschedule`, { slotId: from.id }),
      409,
      'too_late_to_reschedule',
    );
  });
});
