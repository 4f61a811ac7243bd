import { MINUTE, SECOND } from '@doorstep/core/city-time';
import { expect, shots, test } from './support/index.js';

const NORTH_EAST = { latitude: 12.9902, longitude: 77.6201 };

const markerOf = (page) => page.getByRole('group', { name: /^Map of/ }).getByRole('img', { name: 'Ravi Kumar' });
const headline = (page, name) => page.getByRole('heading', { name });

function postFix({ mechanic, booking }, world, lat, lng) {
  return mechanic.post(`/jobs/${booking.id}/location`, { lat, lng, at: new Date(world.clock.now()).toISOString() });
}

test('check 9: the marker moves within 15 s of the mechanic', { tag: '@acceptance' }, async ({ world, open }) => {
  const { owner, mechanic, booking } = await world.make.job({ status: 'en_route' });
  const phone = await open(mechanic, 'availability', { geolocation: NORTH_EAST, permissions: ['geolocation'] });
  await expect(phone.getByText(/^Location sent/)).toBeVisible();
  const page = await open(owner, `bookings/${booking.id}`);
  await expect(markerOf(page)).toHaveAttribute('data-lat', '12.9902');
  await expect(headline(page, /^Arriving in \d+–\d+ min$/)).toBeVisible();
  await shots(page, 'tracking-en-route', { height: 1000 });
  await shots(phone, 'availability-job');

  await phone.context().setGeolocation({ latitude: 12.9893, longitude: 77.6208 });
  await expect(markerOf(page)).toHaveAttribute('data-lat', '12.9893', { timeout: 15 * SECOND });
});

test('a jump is ignored, and an old position shows its age and no arrival time', async ({ world, open }) => {
  const job = await world.make.job({ status: 'en_route' });
  await postFix(job, world, 12.99, 77.62);
  const owner = await open(job.owner);
  await owner.clock.install();
  await owner.goto(`bookings/${job.booking.id}`);
  await expect(markerOf(owner)).toHaveAttribute('data-lat', '12.99');

  async function nextPoll(elapsed = 5 * SECOND) {
    const answered = owner.waitForResponse(/\/track$/);
    await owner.clock.fastForward(elapsed);
    await (await answered).finished();
    await owner.clock.runFor(100);
  }

  world.clock.advance(5 * SECOND);
  await postFix(job, world, 13.05, 77.62);
  await nextPoll();
  await expect(markerOf(owner)).toHaveAttribute('data-lat', '12.99');
  world.clock.advance(5 * SECOND);
  await postFix(job, world, 12.9895, 77.62);
  await nextPoll();
  await expect(markerOf(owner)).toHaveAttribute('data-lat', '12.9895');

  await owner.context().setOffline(true);
  await owner.clock.fastForward(6 * MINUTE);
  await expect(owner.getByText('Last seen 6 min ago')).toBeVisible();
  await expect(headline(owner, 'Waiting for a fresh position')).toBeVisible();
  await expect(markerOf(owner)).toHaveAttribute('data-lat', '12.9895');
  await shots(owner, 'tracking-stale');
});

test('the page leads with what the owner must do at each step', async ({ world, open }) => {
  const job = await world.make.job({ status: 'assigned' });
  const { id, handoverCode } = job.booking;
  const page = await open(job.owner, `bookings/${id}`);
  async function step(status) {
    await job.mechanic.patch(`/bookings/${id}/status`, { status, handoverCode });
    await page.reload();
  }

  await expect(page.getByRole('group', { name: 'Your mechanic' })).toContainText('Verified 9 Jan 2030');
  await expect(page.getByRole('group', { name: /^Map of/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Cancel booking/ })).toContainText('A fee of ₹99 applies');
  await shots(page, 'tracking-assigned', { height: 1500 });

  await step('en_route');
  await postFix(job, world, 12.9785, 77.6406);
  await step('arrived');
  await expect(headline(page, 'Ravi Kumar is here')).toBeVisible();
  await expect(page.getByRole('img', { name: `Handover code ${[...handoverCode].join(' ')}` })).toBeInViewport();
  await shots(page, 'tracking-arrived');

  await step('in_progress');
  await step('completed');
  await expect(page.getByRole('button', { name: 'Pay ₹1,500' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Map of/ })).toHaveCount(0);
  await expect(page.getByRole('list', { name: 'Progress' }).getByRole('listitem')).toHaveCount(7);
  await shots(page, 'tracking-completed');
});
