import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

describeOnBoth('support and notices', (world) => {
  const openFor = async (admin, booking) =>
    (await admin.get('/admin/support')).items.filter(({ bookingId }) => bookingId === booking.id);

  it('files one call-back when there is no bridge, however often it is asked for', async () => {
    const { owner, admin, booking } = await world.make.job();
    const calls = await Promise.all([1, 2, 3].map(() => owner.post(`/bookings/${booking.id}/call`)));
    const open = await openFor(admin, booking);
    assert.deepEqual(
      open.map(({ kind, phone }) => [kind, phone]),
      [['callback', owner.phone]],
    );
    assert.deepEqual(
      calls.map(({ pin, callBackId }) => [pin, callBackId]),
      Array(3).fill([null, open[0].id]),
    );
  });

  it('carries a report to the admins and their answer back, once, and keeps it from the mechanic', async () => {
    const { owner, mechanic, admin, booking } = await world.make.job();
    const url = `/bookings/${booking.id}/reports`;
    await assertRefused(owner.try.post(url, { topic: 'damage', text: ' ' }), 422, 'required', 'text');
    await assertRefused((await world.make.user()).try.post(url, { topic: 'other', text: 'x' }), 404, 'not_found');
    const { id } = await owner.post(url, { topic: 'damage', text: 'A scratch on the door' });
    assert.deepEqual((await mechanic.get(url)).items, []);

    const answer = 'We will polish it <free> & {{soon}}';
    const resolutions = await Promise.all(
      [1, 2].map(() => admin.try.post(`/admin/support/${id}/resolve`, { reason: answer })),
    );
    assert.deepEqual(resolutions.map(({ status }) => status).sort(), [200, 409]);
    assert.deepEqual(await openFor(admin, booking), []);
    assert.equal((await owner.get(url)).items[0].resolution, answer);
    assert.equal((await owner.get('/notices')).items[0].text, `About your report on General check: ${answer}`);
  });

  it('marks notices read only up to the one that was seen, and only one’s own', async () => {
    const { owner, mechanic, booking } = await world.make.job();
    const unread = async () => (await owner.get('/notices/unread')).count;
    const [seen] = (await owner.get('/notices')).items;
    await mechanic.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });
    await mechanic.post('/notices/read', { upTo: seen.id });
    assert.equal(await unread(), 2);
    await owner.post('/notices/read', { upTo: seen.id });
    assert.equal(await unread(), 1);
  });
});
