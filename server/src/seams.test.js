// Where one feature's change must reach another.
import assert from 'node:assert/strict';
import { afterEach, it } from 'node:test';
import { HOUR, MINUTE } from '@doorstep/core/city-time';
import { assertRefused } from '../test/caller.js';
import { WITH_BANK, noticeFor, openForBusiness, payOnline, sendNotice } from '../test/money.js';
import { uploadAs } from '../test/pictures.js';
import { townIn } from '../test/town.js';
import { describeOnBoth } from '../test/world.js';
import { offersFor } from './features/dispatch/snapshot.js';
import { audit } from './features/integrity/audit.js';
import { transact } from './platform/database/transact.js';

const reason = 'A sample reason';

function seams(world) {
  afterEach(async () => assert.deepEqual(await audit(world.ctx()), []));
  const openSlots = async (user) =>
    (await user.get(`/slots?cityId=${user.cityId}`)).items.filter((slot) => slot.selectable);
  const reschedule = (booking, slot) =>
    booking.owner.try.post(`/bookings/${booking.id}/reschedule`, { slotId: slot.id });
  const cancel = (owner, { id }) => owner.patch(`/bookings/${id}/status`, { status: 'cancelled', expectedFee: 99_00 });

  it('gives a rescheduled job’s next mechanic a fresh handover: no waiver, and no wrong tries', async () => {
    const town = await townIn(world);
    const slots = await openSlots(await world.make.user({ cityId: town.city.id }));
    const job = await town.job({ status: 'arrived', slotId: slots[3].id });
    const handoverCode = job.handoverCode === '0000' ? '1111' : '0000';
    await job.worker.try.patch(`/bookings/${job.id}/status`, { status: 'in_progress', handoverCode });
    await town.admin.post(`/admin/bookings/${job.id}/waive-handover`, { reason });

    const { body } = await reschedule(job, slots[8]);
    assert.deepEqual([body.status, body.handoverTries, body.handoverWaived], ['requested', 0, false]);
  });

  it('ends a waiver when the job is taken back', async () => {
    const { admin, booking } = await world.make.job({ status: 'arrived' });
    await admin.post(`/admin/bookings/${booking.id}/waive-handover`, { reason });
    assert.equal((await admin.post(`/admin/bookings/${booking.id}/take-back`, { reason })).handoverWaived, false);
  });

  it('holds a second mechanic to an Instant job’s first ETA, so a late arrival cancels free', async () => {
    const town = await townIn(world);
    const job = await town.job({ timing: 'instant', status: 'en_route' });
    world.clock.advance(20 * MINUTE);
    const next = await town.mechanic();
    await town.admin.post(`/admin/bookings/${job.id}/take-back`, { reason, mechanicId: next.id });
    await next.post(`/jobs/${job.id}/accept`);
    await next.patch(`/bookings/${job.id}/status`, { status: 'en_route' });
    const fee = async () => (await job.owner.get(`/bookings/${job.id}`)).cancellationFee;
    assert.equal(await fee(), 99_00);
    world.clock.advance(10 * MINUTE);
    assert.equal(await fee(), 0);
  });

  it('closes a live offer when its job is rescheduled', async () => {
    const town = await townIn(world);
    const [booking, mechanic] = [await town.booking({ slot: 3 }), await town.mechanic()];
    assert.equal((await town.offer(booking, mechanic)).status, 200);
    await reschedule(booking, (await openSlots(booking.owner))[8]);
    await assertRefused(mechanic.try.post(`/jobs/${booking.id}/accept`), 409, 'offer_closed');
  });

  it('leaves nothing to approve on a cancelled pickup, and keeps its car until it is back', async () => {
    const { owner, mechanic, booking } = await world.make.job({ mode: 'pickup', status: 'picked_up' });
    const part = { kind: 'part', name: 'Brake pads', price: 800_00 };
    const { id, version } = await mechanic.post(`/bookings/${booking.id}/items`, part);
    await cancel(owner, booking);
    await assertRefused(owner.try.patch(`/items/${id}`, { approval: 'approved', version }), 409, 'item_changed');

    await assertRefused(owner.try.delete(`/cars/${owner.car.id}`), 409, 'car_has_open_booking');
    await owner.post(`/bookings/${booking.id}/return/confirm`);
    await owner.delete(`/cars/${owner.car.id}`);
  });

  it('gives no new slot in a city that has been switched off', async () => {
    const town = await townIn(world);
    const booking = await town.booking({ slot: 3 });
    const slots = await openSlots(booking.owner);
    await town.admin.patch(`/admin/cities/${town.city.id}`, { active: false });
    await assertRefused(reschedule(booking, slots[8]), 422, 'outside_service_area');
  });

  it('race: owners who swap between two slots in both directions all succeed', async () => {
    const town = await townIn(world);
    const bookings = [];
    for (let count = 0; count < 10; count += 1) bookings.push(await town.booking({ slot: 3 + (count % 2) }));
    const slots = await openSlots(bookings[0].owner);
    const answers = await Promise.all(bookings.map((booking, count) => reschedule(booking, slots[4 - (count % 2)])));
    assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200]));
  });

  it('offers only its own job inside a booking’s transaction, so that it never waits on another booking', async () => {
    const town = await townIn(world, { autoDispatch: true });
    await Promise.all([town.mechanic(), town.mechanic(), town.mechanic()]);
    const first = await town.booking({ timing: 'instant' });
    world.clock.advance(3 * MINUTE);
    const second = await town.booking({ timing: 'instant' });
    const statesOf = async ({ id }) => (await offersFor(world.ctx(), { id })).map(({ state }) => state);
    assert.deepEqual([await statesOf(first), await statesOf(second)], [['open'], ['open']]);
  });

  it('tells a tracking app to read again after the bank’s notice and after a refund’s transfer', async () => {
    await openForBusiness(world);
    const { owner, admin, booking } = await world.make.job({ status: 'in_progress' });
    const revision = async () => (await owner.get(`/bookings/${booking.id}/track`)).revision;
    async function assertRaises(change) {
      const before = await revision();
      const result = await change();
      assert.ok((await revision()) > before);
      return result;
    }
    const order = await owner.post('/payments', { bookingId: booking.id });
    await assertRaises(() => sendNotice(world, noticeFor(order)));
    const { refunds } = await admin.post(`/admin/bookings/${booking.id}/refund`, { amount: 100_00, reason });
    await assertRaises(() => admin.post(`/admin/refunds/${refunds[0].id}/transfer`, { reference: 'SAMPLE' }));
  });

  it('makes no one staff while they owe a fee or their car is away, since only a customer can settle those', async () => {
    const admin = await world.make.defaultAdmin();
    const owing = await world.make.owner();
    await cancel(owing, await world.make.booking(owing));
    const away = await world.make.job({ mode: 'pickup', status: 'picked_up' });
    await admin.patch(`/bookings/${away.booking.id}/status`, { status: 'cancelled', reason });

    for (const user of [owing, away.owner]) {
      await assertRefused(
        admin.try.post('/admin/admins', { phone: user.phone, name: user.name }),
        409,
        'admin_has_jobs',
      );
      const [photoId, idDocumentId, licenceId] = await Promise.all([1, 2, 3].map(() => uploadAs(user)));
      await user.post('/mechanic/application', { cityId: user.cityId, photoId, idDocumentId, licenceId });
      const decision = admin.try.post(`/admin/mechanics/${user.id}/decision`, { verified: 'verified' });
      await assertRefused(decision, 409, 'applicant_has_booking');
    }
  });

  it('keeps an account whose money the bank has reported and no admin has yet matched', async () => {
    await openForBusiness(world);
    const town = await townIn(world);
    const { owner, ...booking } = await town.booking({ slot: 3 });
    const order = await owner.post('/payments', { bookingId: booking.id });
    assert.equal(await sendNotice(world, noticeFor(order, { amount: 1000_00 })), 'held');
    await cancel(owner, booking);
    const { params } = await assertRefused(owner.try.delete('/me'), 409, 'account_has_refund');
    assert.equal(params.amount, 1000_00);
  });

  it('keeps the account of a mechanic who still has the car of a job that was closed and paid', async () => {
    const { mechanic, admin, booking } = await world.make.job({ mode: 'pickup', status: 'in_progress' });
    const closed = await admin.post(`/admin/bookings/${booking.id}/close`, { amount: booking.total, reason });
    assert.deepEqual([closed.status, closed.returnPending], ['paid', true]);
    await assertRefused(mechanic.try.delete('/me'), 409, 'account_has_open_job');
  });

  it('refuses a received amount that no bill could reach, such as a bank reference in the wrong field', async () => {
    await openForBusiness(world);
    const { owner, admin, booking } = await world.make.job();
    const order = await payOnline(world, owner, booking);
    for (const amount of [Number.MAX_SAFE_INTEGER, 412345678901_00]) {
      const match = admin.try.post(`/admin/payments/${order.id}/match`, { bankReference: '412345678901', amount });
      const { status, field } = await match;
      assert.deepEqual([(await owner.try.get(`/bookings/${booking.id}`)).status, status, field], [200, 422, 'amount']);
    }
  });

  it('shows a mechanic that a bill was paid, but not the owner’s bank reference', async () => {
    await openForBusiness(world);
    const { owner, mechanic, booking } = await world.make.job();
    const { id } = await payOnline(world, owner, booking);
    const seen = [(await mechanic.get(`/bookings/${booking.id}`)).payments[0], await mechanic.get(`/payments/${id}`)];
    for (const { status, bankReference } of seen) assert.deepEqual([status, bankReference], ['success', null]);
    assert.match((await owner.get(`/payments/${id}`)).bankReference, /^\d{12}$/);
  });

  it('runs a transaction again when a random key, such as a call’s PIN, is already taken', async () => {
    const { owner, booking } = await world.make.job();
    const pins = ['123456', '123456', '654321'];
    const issue = (ctx) =>
      ctx.db
        .insertInto('callPins')
        .values({ pin: pins.shift(), bookingId: booking.id, callerId: owner.id, expiresAt: ctx.now + HOUR })
        .execute();
    await transact(world.ctx(), issue);
    await transact(world.ctx(), issue);
    assert.deepEqual(pins, []);
  });
}

describeOnBoth('between features', seams, WITH_BANK);
