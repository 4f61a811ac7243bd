import { readFile } from 'node:fs/promises';
import { saveBusiness } from '../server/src/features/business/business.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });

test('an owner changes their name, theme and language, and they outlive a restart', async ({ world, open }) => {
  const owner = await world.make.owner({ rewardBalance: 100_00 });
  const page = await open(owner, 'account');
  await expect(button(page, /City.*Bengaluru/)).toBeVisible();
  await shots(page, 'account');

  await button(page, 'Change your name').click();
  await page.getByLabel('Your name', { exact: true }).fill(' ');
  await button(page, 'Save').last().click();
  await expect(page.getByText('This is needed.')).toBeVisible();
  await page.getByLabel('Your name', { exact: true }).fill('Asha R. Menon');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect.poll(async () => (await owner.get('/me')).language).toBe('hi');
  await page.reload();
  await expect(page.getByText('Asha R. Menon')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'डार्क' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'खाता' })).toHaveCSS('color', 'rgb(249, 250, 251)');
  await shots(page, 'account-hindi');

  await button(page, 'साइन आउट करें').click();
  await button(page.getByRole('dialog'), 'साइन आउट करें').click();
  await expect.poll(async () => (await owner.try.get('/me')).status).toBe(401);
});

test('help finds an answer and gives the operator’s contact', async ({ world, open }) => {
  await saveBusiness(world.ctx(), {
    name: 'Sample Motors',
    supportPhone: '+918040001234',
    supportEmail: 'help@example.com',
  });
  const page = await open(await world.make.owner(), 'help');
  await expect(button(page, /Email us.*help@example.com/)).toBeVisible();
  await button(page, /Is the price/).click();
  await shots(page, 'help');
  await page.getByLabel('Search the questions').fill('CANCEL slot');
  await expect(button(page, /Is the price/)).toBeHidden();
  await button(page, /Can I cancel/).click();
  await expect(page.getByText('cancelling costs ₹99')).toBeVisible();
});

test('an owner takes a copy of their data, and can delete the account once its job has closed', async ({
  world,
  open,
}) => {
  const { owner, admin, booking } = await world.make.job();
  const page = await open(owner, 'privacy');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download a copy of my data').click();
  const copy = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(copy.bookings[0].reference).toBe(booking.reference);
  await shots(page, 'privacy');

  async function tryToDelete() {
    await button(page, 'Delete my account').last().click();
    await button(page, 'Delete for good').click();
  }
  await button(page, 'Delete my account').click();
  await expect(page.getByText('This can’t be undone')).toBeVisible();
  await tryToDelete();
  await expect(page.getByRole('alert')).toContainText(`Booking ${booking.reference} is still open`);
  await shots(page, 'delete-account');

  await admin.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', reason: 'Asked by phone' });
  await tryToDelete();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.name);
});

test('a notice shows as it arrives, counts on the bell and stays in the inbox', async ({ world, open }) => {
  const { owner, mechanic, booking } = await world.make.job();
  const page = await open(owner, 'account');
  await expect(button(page, 'Notices, 1 unread')).toBeVisible();
  // What the first poll finds is history, so the news has to come after it.
  await expect
    .poll(() => page.evaluate(() => performance.getEntriesByName(`${location.origin}/notices`).length))
    .toBe(1);
  await mechanic.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });
  await expect(page.getByRole('status')).toHaveText(/Your mechanic is on the way/, { timeout: 10_000 });

  await button(page, 'Notices, 2 unread').click();
  await expect(button(page, /Your mechanic is on the way.*New/)).toBeVisible();
  await shots(page, 'notices');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
});

test('a problem report reaches an admin, whose answer comes back', async ({ world, open }) => {
  const { owner, admin, booking } = await world.make.job({ status: 'paid' });
  const page = await open(owner, `bookings/${booking.id}/problem`);
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page.getByLabel('What happened?').fill('A <b>scratch</b> on the left door');
  await page.context().setOffline(true);
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await expect(page.getByText('No connection')).toBeHidden();
  await button(page, 'Send report').click();
  await expect(page.getByText('With our team')).toBeVisible();

  const desk = await open(admin, 'admin/operations');
  await button(desk, /Reports and call-backs.*1 open/).click();
  await expect(desk.getByText('A <b>scratch</b> on the left door')).toBeVisible();
  await shots(desk, 'requests');
  await button(desk, 'Answer').click();
  await desk.getByLabel('Your answer').fill('We will polish it on Friday.');
  await button(desk.getByRole('dialog'), 'Answer').click();
  await expect(desk.getByText('Nothing is waiting')).toBeVisible();

  await page.reload();
  await expect(page.getByText('We will polish it on Friday.')).toBeVisible();
  await shots(page, 'report-problem');
});
