import { makeAdmin } from '../server/src/features/accounts/admins.js';
import { writeFact } from '../server/src/platform/facts.js';
import { expect, shots, signIn, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });

test('the first admin is led through setting up an empty company', async ({ world, open }) => {
  await makeAdmin(world.ctx(), { phone: '+919000000001', name: 'Meera Iyer' });
  const page = await open(null);
  await signIn(page, world, { phone: '9000000001' });
  await expect(page.getByText('Next: Business details')).toBeVisible();
  await shots(page, 'setup-board');
  await button(page, 'Open the checklist').click();
  await expect(page.getByText('0 of 4 done')).toBeVisible();

  await button(page, /^Business details/).click();
  await page.getByLabel('Legal name').fill('Sample Motors');
  await page.getByLabel('Registered address').fill('1 Sample Road, Pune');
  await page.getByLabel('Support phone').fill('020 2567 1234');
  await page.getByLabel('GSTIN').fill('27AAPFU0939F1ZX');
  await page.getByLabel('UPI id').fill('sample@bank');
  await button(page, 'Save details').click();
  await expect(page.getByText('That isn’t a valid GSTIN')).toBeVisible();
  await shots(page, 'setup-business');
  await page.getByLabel('GSTIN').fill('27aapfu0939f1zv');
  await button(page, 'Save details').click();
  await expect(button(page, /Sample Motors.*Done/)).toBeVisible();
  await expect(page.getByText('An admin matches each one')).toBeVisible();

  await button(page, /^An open city/).click();
  await button(page, 'Add a city').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Pune');
  await page.getByLabel('Centre', { exact: true }).fill('18.5204, 73.8567');
  await page.getByRole('switch', { name: 'Open for bookings' }).click();
  await button(page, /^Save$/).click();
  await expect(button(page, /Pune.*Open/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('2 of 4 done')).toBeVisible();
  await shots(page, 'setup', { height: 1150 });

  await button(page, /^Services and prices/).click();
  await button(page, 'Load the sample catalogue').click();
  await page.getByRole('switch', { name: 'Show Oil change to customers' }).click();
  await expect(button(page, /^Oil change.*Hidden/)).toHaveCount(0);
  await world.make.mechanic();
  await page.goto('admin/setup');
  await expect(page.getByText('4 of 4 done')).toBeVisible();
});

test('a failing SMS gateway shows on the board', async ({ world, open }) => {
  await writeFact(world.db, 'smsGateway', { problem: 'line_down', since: world.clock.now() });
  await world.stranger.post('/auth/otp', { phone: '9000000002' });
  const page = await open(await world.make.admin());
  await expect(page.getByRole('alert')).toContainText(/lost its line to the carrier.*8:30\sam.*1 message is waiting/);
  await shots(page, 'setup-gateway');
});
