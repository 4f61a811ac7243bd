import { awaitsOwner } from '@doorstep/core/items';
import { buildDemo } from '../server/src/demo/index.js';
import { expect, shots, test } from './support/index.js';

test.use({ worldOptions: { build: (options) => buildDemo({ ...options, simulation: true }) } });

const button = (page, name) => page.getByRole('button', { name });

/** Runs the simulation's beats without waiting for its timer, until the only booking satisfies `isDone`. */
async function playUntil(world, isDone) {
  const task = world.app.tasks.at(-1);
  const booking = () => world.db.selectFrom('bookings').selectAll().executeTakeFirstOrThrow();
  for (let beat = 0; !(await isDone(await booking())); beat += 1) {
    expect(beat, 'beats played').toBeLessThan(60);
    world.clock.advance(task.every);
    await task.run(world.ctx());
  }
}

test('a newcomer signs up at night, books, approves a part and pays', async ({ world, open }) => {
  world.clock.set('2030-01-09T17:45:00Z');
  const here = { geolocation: { latitude: 18.5314, longitude: 73.8446 }, permissions: ['geolocation'] };
  const page = await open(null, '', here);
  const rows = (table) => world.db.selectFrom(table).selectAll().execute();

  await test.step('sign up and book', async () => {
    await expect(page.getByRole('region', { name: 'DEMO · SAMPLE DATA' })).toBeVisible();
    await expect(button(page, /Mechanic.*Ravi Kumar/)).toBeVisible();
    await shots(page, 'demo-sign-in');
    await page.getByLabel('Mobile number').fill('98765 43210');
    await button(page, 'Send code').click();
    await expect(page.getByText(/^Your code is \d{6}$/)).toBeVisible();
    await shots(page, 'demo-code');
    await button(page, 'Use this code').click();
    await page.getByLabel('Your name').fill('Nisha Kulkarni');
    await button(page, 'Create account').click();
    await button(page, 'Pune').click();

    await button(page, 'Add your car').click();
    await page.getByLabel('Search make or model').fill('creta');
    await button(page, 'Hyundai Creta').first().click();
    await page.getByRole('radio', { name: 'Petrol' }).click();
    await page.getByLabel('Registration number').fill('MH 12 AB 4321');
    await page.getByLabel('Year').fill('2021');
    await page.getByLabel('Odometer').fill('32,000');
    await button(page, 'Save car').click();

    for (const name of [/^Battery from/, /^Jump start/, /^Book for/, 'Add address', 'Use my location']) {
      await button(page, name).click();
    }
    await page.getByLabel('Full address').fill('7, Model Colony');
    for (const name of ['Save address', 'Continue', 'Confirm booking', 'Track booking']) {
      await button(page, name).click();
    }
  });

  await test.step('follow the job', async () => {
    const bookedAt = world.clock.now();
    await playUntil(world, ({ status }) => status === 'en_route' && world.clock.now() - bookedAt > 14_000);
    await expect(page.getByRole('heading', { name: /^Arriving in/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /^Your mechanic/ })).toContainText('Ganesh Jadhav');
    await shots(page, 'demo-en-route');

    await playUntil(world, async () => (await rows('lineItems')).some(awaitsOwner));
    await page.reload();
    await expect(button(page, /^Approve/)).toBeVisible();
    await shots(page, 'demo-approval', { height: 1900 });
    await button(page, /^Approve/).click();
    await expect(button(page, /^Approve/)).toBeHidden();

    await playUntil(world, async () => (await rows('payments')).length > 0);
    await button(page, /^Confirm payment/).click();
    await button(page, /^Yes, I paid/).click();
    await expect(button(page, /^Yes, I paid/)).toBeHidden();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Done and paid' })).toBeVisible();
    await shots(page, 'demo-paid', { height: 1300 });
  });

  await page.getByRole('switch', { name: 'Simulation' }).click();
  await expect(page.getByText(/^Simulation paused/)).toBeVisible();
});

test('one page shows the three sides, each signed in on its own', async ({ world, open }) => {
  await world.runTasks();
  const page = await open(null, '../demo/sides', { viewport: { width: 1440, height: 900 } });
  const pane = (title) => page.getByTitle(title).contentFrame();
  await expect(pane('Customer').getByText('Asha')).toBeVisible();
  await expect(pane('Admin').getByRole('tab', { name: 'Dispatch' })).toBeVisible();
  await pane('Mechanic').getByRole('tab', { name: 'Availability' }).click();
  const notice = pane('Mechanic').getByText('The simulation is playing this mechanic');
  await expect(notice).toBeVisible();
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/demo-sides.png` });

  await page.getByRole('switch', { name: 'Simulation' }).click();
  await expect(notice).toBeHidden();
});
