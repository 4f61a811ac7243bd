import { MINUTE, SECOND } from '@doorstep/core/city-time';
import { expect, test } from './support/index.js';
import { setVisibility, watchTraffic } from './support/traffic.js';

const TRACK = 'GET /bookings/:id/track';
const BOOKING = 'GET /bookings/:id';
const POSITION = 'POST /jobs/:id/location';

test('tracking polls only the track, and nothing once it is covered or in the background', async ({ world, open }) => {
  const { owner, mechanic, booking } = await world.make.job({ status: 'in_progress' });
  const page = await open(owner);
  const traffic = await watchTraffic(page);
  await page.goto(`bookings/${booking.id}`);
  await expect(page.getByRole('group', { name: /^Map of/ })).toBeVisible();

  const shown = await traffic.during(MINUTE);
  expect(shown[TRACK]).toBeGreaterThanOrEqual(11);
  expect(shown[BOOKING] ?? 0).toBeLessThanOrEqual(1);
  expect(shown['GET /notices'] ?? 0).toBeLessThanOrEqual(2);

  // A tick has no notice, so only the track can tell of it.
  await mechanic.put(`/bookings/${booking.id}/checklist/0`, { done: true });
  await expect(page.getByText('1 of 2')).toBeVisible();

  await setVisibility(page, 'hidden');
  expect(await traffic.during(MINUTE)).toEqual({});
  await setVisibility(page, 'visible');

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await expect(page.getByRole('heading', { name: 'Report a problem' })).toBeVisible();
  expect(Object.keys(await traffic.during(MINUTE))).not.toContain(TRACK);
});

test('a mechanic on a job posts positions and little else, yet hears of news at once', async ({ world, open }) => {
  const { owner, mechanic, admin, booking } = await world.make.job({ status: 'in_progress' });
  const item = await mechanic.post(`/bookings/${booking.id}/items`, { kind: 'extra', name: 'Horn', price: 800_00 });
  const geolocation = { latitude: owner.address.lat, longitude: owner.address.lng };
  const page = await open(mechanic, '', { permissions: ['geolocation'], geolocation });
  const traffic = await watchTraffic(page);
  await Promise.all([page.waitForResponse(/\/location$/), page.goto(`jobs/${booking.id}`)]);

  const { [POSITION]: positions, ...others } = await traffic.during(2 * MINUTE);
  expect(positions).toBeGreaterThanOrEqual(8);
  expect(Object.values(others).reduce((sum, count) => sum + count, 0)).toBeLessThanOrEqual(6);

  await owner.patch(`/items/${item.id}`, { approval: 'approved', version: item.version });
  const next = await world.make.booking(owner);
  await admin.post(`/admin/bookings/${next.id}/offer`, { mechanicId: mechanic.id, overrule: true });
  expect(await traffic.during(20 * SECOND)).toHaveProperty(['GET /jobs']);
  await expect(page.getByRole('group', { name: 'Horn', exact: true })).toContainText('Approved');
  await expect(page.getByRole('button', { name: /offer: General check/i })).toBeVisible();
});
