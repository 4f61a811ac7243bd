import { DAY } from '@doorstep/core/city-time';
import { plainPicture } from '../server/test/pictures.js';
import { expect, shots, test } from './support/index.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const group = (scope, name) => scope.getByRole('group', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const wrongCode = ({ handoverCode }) => (handoverCode === '0000' ? '1111' : '0000');

async function noteCar(page, { km, fuel, colour }) {
  await page.getByLabel('Odometer').fill(km);
  await page.getByRole('radio', { name: fuel }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Photos of the car: Gallery').click();
  await (await chooser).setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer: await plainPicture(colour) });
  await expect(button(page, 'Enlarge Photos of the car 1')).toBeVisible();
}

test('a pickup job runs from an early start to cash, and the owner sees both ends', async ({ world, open }) => {
  const customer = await world.make.owner();
  await customer.post(`/cars/${customer.car.id}/odometer`, { km: 44_000 });
  const { items: slots } = await customer.get(`/slots?cityId=${customer.cityId}`);
  const tomorrow = slots.find(({ start }) => Date.parse(start) > world.clock.now() + DAY);
  const job = await world.make.job({
    owner: customer,
    mode: 'pickup',
    slotId: tomorrow.id,
    notes: 'Squeals when braking',
  });
  const page = await open(job.mechanic, `jobs/${job.booking.id}`);

  await expect(button(page, 'Set off')).toBeVisible();
  await shots(page, 'run-assigned');
  await button(page, 'Set off').click();
  await button(page, 'Set off now').click();
  await button(page, 'I have arrived').click();
  await button(page, 'Pick up the car').click();
  await expect(shown(page, 'Last reading: 44,000 km, on 9 Jan 2030')).toBeVisible();
  await page.getByLabel('Handover code').fill(wrongCode(job.booking));
  await noteCar(page, { km: '45,000 kms', fuel: '1/2', colour: 'steelblue' });
  await button(page, 'Take the car').click();
  await expect(shown(page, 'That isn’t the handover code. Tries left: 4.')).toBeVisible();
  await shots(page, 'run-handover');
  await page.getByLabel('Handover code').fill(job.booking.handoverCode);
  await button(page, 'Take the car').click();
  await button(page, 'Start work').click();

  const owner = await open(customer, `bookings/${job.booking.id}`);
  await expect(group(owner, 'Road test: not ticked')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Road test' }).click();
  await shots(page, 'run-working', { height: 1400 });
  await button(page, 'Drop the car back').click();
  await noteCar(page, { km: '45012', fuel: '1/4', colour: 'slategray' });
  await button(page, 'Hand the car back').click();

  await expect(group(owner, 'Road test: done')).toBeVisible();
  await expect(group(owner, 'At pickup')).toContainText(/45,000 km.*1\/2/);
  await expect(group(owner, 'At drop')).toContainText(/45,012 km.*1\/4/);
  await expect(button(owner, 'Enlarge At drop 1')).toBeVisible();
  await expect(shown(owner, 'Driven while away: 12 km')).toBeVisible();
  await shots(owner, 'both-ends', { height: 1500 });

  await button(page, 'Complete').click();
  await expect(shown(page, 'The report will show 1 line as not ticked')).toBeVisible();
  await shots(page, 'run-complete');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Check fluid levels' }).click();
  await expect(shown(page, 'Every line is ticked')).toBeVisible();
  await button(page, 'Finish and bill').click();
  await expect(page.getByRole('button', { name: /cash/i })).toBeVisible();
  await shots(page, 'run-cash');
});

test('a locked code waits for the office, and a dead dashboard stops nothing', async ({ world, open }) => {
  const { mechanic, admin, booking } = await world.make.job({ status: 'arrived' });
  const wrongTry = { status: 'in_progress', handoverCode: wrongCode(booking) };
  for (let tries = 0; tries < 5; tries += 1) await mechanic.try.patch(`/bookings/${booking.id}/status`, wrongTry);
  const [page, office] = await Promise.all([
    open(mechanic, `jobs/${booking.id}`),
    open(admin, `admin/bookings/${booking.id}`),
  ]);
  await expect(shown(page, /handover code is locked/)).toBeVisible();
  await expect(button(page, 'Start work')).toBeDisabled();
  await button(page, 'Ask the office').click();
  await expect(button(page, 'The office has been asked')).toBeDisabled();
  expect((await admin.get('/admin/support')).items).toMatchObject([
    { text: expect.stringContaining('code is locked') },
  ]);

  await button(office, 'Waive the code').click();
  await office.getByLabel('Reason').fill('Spoke to the owner');
  await button(office, 'Waive it').click();

  await button(page, 'Start work').click();
  await page.getByRole('checkbox', { name: 'The dashboard is dead' }).click();
  await button(page, 'Take the car').click();
  await expect(button(page, 'Complete')).toBeVisible();
});

test('a draft outlasts a refusal, a lost signal and a restart', async ({ world, open }) => {
  const { mechanic, booking } = await world.make.job({ status: 'in_progress' });
  const page = await open(mechanic, `jobs/${booking.id}`);
  const price = page.getByLabel('Price in all');
  const send = () => button(page, 'Send to the owner').click();
  await button(page, 'Add a part or extra work').click();
  await button(page, 'Type a part').click();
  for (const [typed, refusal] of [
    ['5,00,001', 'An amount can’t be above ₹5,00,000.'],
    ['-800', 'An amount can’t be negative.'],
    ['800.505', 'Enter an amount in rupees'],
  ]) {
    await price.fill(typed);
    await send();
    await expect(shown(page, refusal)).toBeVisible();
  }
  await expect(shown(page, 'This is needed.')).toBeVisible();

  await page.getByLabel('Name of the part').fill('Fan belt');
  await price.fill('649.50');
  await page.context().setOffline(true);
  await send();
  await expect(shown(page, /You.re offline/)).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('649.50'));

  await page.context().setOffline(false);
  await page.reload();
  await button(page, 'Open the draft').click();
  await expect(price).toHaveValue('649.50');
  await send();
  await expect(group(page, 'Fan belt')).toContainText('₹649.50');
  await expect(button(page, 'Add a part or extra work')).toBeVisible();
});

test('a car whose booking was cancelled comes back, and its owner says so', async ({ world, open }) => {
  const job = await world.make.job({ mode: 'pickup', status: 'picked_up' });
  await job.owner.patch(`/bookings/${job.booking.id}/status`, { status: 'cancelled', expectedFee: 99_00 });
  const page = await open(job.mechanic, `jobs/${job.booking.id}`);
  await expect(shown(page, '12, 4th Cross, Indiranagar')).toBeVisible();
  await expect(button(page, 'Navigate')).toBeInViewport();
  await expect(button(page, 'Cash received')).toBeHidden();
  await shots(page, 'run-return');
  await button(page, 'Return the car').click();
  await noteCar(page, { km: '45,004', fuel: 'Full', colour: 'steelblue' });
  await button(page, 'Hand the car back').click();
  await expect(shown(page, 'You have handed the car back')).toBeVisible();
  await expect(button(page, 'Cash received')).toBeVisible();

  const owner = await open(job.owner, `bookings/${job.booking.id}`);
  await expect(group(owner, 'At drop')).toContainText('45,004 km');
  await shots(owner, 'owner-return', { height: 1200 });
  await button(owner, 'My car is back').click();
  await button(owner, 'Yes, I have them').click();
  await expect(button(page, 'Back to my jobs')).toBeVisible();
  await expect(shown(page, '12, 4th Cross, Indiranagar')).toBeHidden();
});
