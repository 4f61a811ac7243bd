import { MINUTE } from '@doorstep/core/city-time';
import { expect, test } from './support/index.js';
import { setVisibility, watchTraffic } from './support/traffic.js';

const TRACK = 'GET /bookings/:id/track';
const BOOKING = 'GET /bookings/:id';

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
