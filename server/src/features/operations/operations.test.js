import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@doorstep/core/city-time';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { actionOf, isAudited } from '../../platform/admin-actions.js';
import { featureRoutes } from '../index.js';
import { ACTION_NAMES } from './action-names.js';

describeOnBoth('operations', (world) => {
  it('finds a booking by phone, plate or reference, as people type them', async () => {
    const owner = await world.make.owner({
      phone: '+919876543210',
      car: { regNo: 'DL3CAB1234', regKey: 'DL03CAB1234' },
    });
    const { admin, mechanic, booking } = await world.make.job({ owner });
    await world.make.booking(await world.make.owner());
    const find = async (q) => (await admin.get(`/admin/bookings?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
    for (const typed of ['098765 43210', mechanic.phone, 'dl 03 cab-1234', ` #${booking.reference.toLowerCase()}`]) {
      assert.deepEqual(await find(typed), [booking.id], typed);
    }
    for (const typed of ['%', "' or 1=1", '9000000000']) assert.deepEqual(await find(typed), []);
    assert.equal((await find('')).length, 2);
  });

  it('records who cancelled what, when and why, in the log and in the booking’s story', async () => {
    const { admin, owner, mechanic, booking } = await world.make.job();
    await admin.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', reason: 'Road closed' });
    const [latest] = (await admin.get('/admin/audit')).items;
    assert.deepEqual(
      [latest.adminName, latest.subject, latest.at, latest.reason],
      [admin.name, booking.reference, '2030-01-09T03:00:00.000Z', 'Road closed'],
    );
    const story = await admin.get(`/admin/bookings/${booking.id}/story`);
    assert.deepEqual(
      story.offers.map(({ mechanicName }) => mechanicName),
      [mechanic.name],
    );
    assert.deepEqual(
      [story.customerPhone, story.mechanicPhone, story.actions.at(-1)],
      [owner.phone, mechanic.phone, latest],
    );
  });

  it('has a name for every audited route, and for no other', () => {
    const audited = featureRoutes.filter((route) => route.method !== 'GET' && isAudited(route));
    assert.deepEqual(audited.map(actionOf).sort(), Object.keys(ACTION_NAMES).sort());
  });

  it('files a decision on a payment under its booking, and counts what waits until then', async () => {
    const { admin, owner, mechanic, booking } = await world.make.job({ status: 'completed' });
    const payment = await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    await owner.post(`/payments/${payment.id}/dispute`, { reason: 'Not paid yet' });
    assert.deepEqual(await admin.get('/admin/waiting'), { applications: 0, money: 1, requests: 0 });

    await admin.post(`/admin/payments/${payment.id}/decision`, { received: false, reason: 'Mechanic agrees' });
    const { actions } = await admin.get(`/admin/bookings/${booking.id}/story`);
    assert.deepEqual(
      actions.map(({ action, mechanicName, detail }) => [action, mechanicName ?? detail.amount]),
      [
        ['job_offered', mechanic.name],
        ['cash_struck_out', 1500_00],
      ],
    );
    assert.equal((await admin.get('/admin/waiting')).money, 0);
  });

  it('moves a booking past the customer’s deadline, with a fresh handover, and lists it on its new date', async () => {
    const { admin, owner, booking } = await world.make.job({ status: 'arrived' });
    const { id, cityId } = booking;
    await admin.post(`/admin/bookings/${id}/waive-handover`, { reason: 'Phone is flat' });
    const { id: slotId } = (await admin.get(`/slots?cityId=${cityId}`)).items[9];
    await assertRefused(owner.try.post(`/bookings/${id}/reschedule`, { slotId }), 409, 'too_late_to_reschedule');

    const moved = await admin.post(`/admin/bookings/${id}/reschedule`, { slotId, reason: 'Rain' });
    assert.deepEqual([moved.status, moved.total, moved.handoverWaived], ['requested', booking.total, false]);
    assert.match((await owner.get('/notices')).items[0].text, /14:00 slot on 10 Jan 2030/);
    const { items } = await admin.get(`/admin/bookings?cityId=${cityId}&date=2030-01-10`);
    assert.deepEqual(
      items.map((item) => item.id),
      [id],
    );
  });

  it('counts no one as on duty after the last day of their licence', async () => {
    const admin = await world.make.defaultAdmin();
    await world.make.mechanic({ licenceExpiresAt: world.clock.now() });
    const onDuty = async () => (await admin.get('/admin/today')).cities[0].onDuty;
    const onLastDay = await onDuty();
    world.clock.advance(DAY);
    assert.equal(await onDuty(), onLastDay - 1);
  });

  it('counts today’s jobs by the city’s day', async () => {
    world.clock.advance(20 * DAY);
    const { admin } = await world.make.job({ status: 'paid' });
    await world.make.job({ status: 'en_route' });
    const owner = await world.make.owner();
    await world.make.booking(owner);
    const tomorrow = (await owner.get(`/slots?cityId=${owner.cityId}`)).items[6];
    await world.make.booking(owner, { slotId: tomorrow.id });

    async function figuresAt(time) {
      world.clock.set(time);
      const [{ waiting, underWay, finished, billed }] = (await admin.get('/admin/today')).cities;
      return { waiting, underWay, finished, billed };
    }
    assert.deepEqual(await figuresAt('2030-01-29T18:29:59Z'), {
      waiting: 1,
      underWay: 1,
      finished: 1,
      billed: 1500_00,
    });
    assert.deepEqual(await figuresAt('2030-01-29T18:30:00Z'), { waiting: 1, underWay: 0, finished: 0, billed: 0 });
  });

  it('makes no admin of a mechanic, or of an owner with an open job', async () => {
    const { admin, owner, mechanic } = await world.make.job();
    const add = ({ phone }) => admin.try.post('/admin/admins', { phone, name: 'New Admin' });
    await assertRefused(add(mechanic), 422, 'admin_is_mechanic', 'phone');
    await assertRefused(add(owner), 409, 'admin_has_jobs', 'phone');
  });
});

describeOnBoth('admins', (world) => {
  it('leaves one when the last two remove each other at once', async () => {
    const [first, second] = [await world.make.admin(), await world.make.user()];
    await first.post('/admin/admins', { phone: second.phone, name: 'Second' });
    const remove = (by, admin) => by.try.post(`/admin/admins/${admin.id}/remove`, { reason: 'Left the company' });
    const answers = await Promise.all([remove(first, second), remove(second, first)]);
    assert.equal(answers.filter(({ status }) => status === 200).length, 1);

    const [left, removed] = answers[0].status === 200 ? [first, second] : [second, first];
    await assertRefused(removed.try.get('/admin/admins'), 403, 'wrong_role');
    await assertRefused(remove(left, left), 409, 'last_admin');
  });
});
