import { loadSampleCatalogue } from '../server/src/features/catalogue/sample-catalogue.js';
import { evenWeek } from '../server/src/features/cities/cities.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const setupPath = async (world) => `book/${(await world.make.defaultService()).id}`;

test('a returning customer gets from Home to a confirmed booking in 5 taps', async ({ world, open }) => {
  await loadSampleCatalogue(world.ctx(), { active: true });
  const owner = await world.make.owner();
  await owner.post('/addresses', { label: 'office', text: '5th floor, Embassy Park', lat: 12.95, lng: 77.64 });
  await world.make.job({ owner, status: 'paid' });
  const page = await open(owner);

  const taps = [/^Battery from/, /^Jump start/, 'Book for ₹349', 'Continue', 'Confirm booking'];
  for (const name of taps) await button(page, name).click();

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  await shots(page, 'confirmation');
  const [booking] = (await owner.get('/bookings')).items;
  expect(booking).toMatchObject({ carId: owner.car.id, addressId: owner.address.id, timing: 'instant', total: 349_00 });

  await button(page, 'Home').click();
  await expect(button(page, /Jump start.*Requested/)).toBeVisible();
});

test('check 4: a slot with 3 of 3 seats booked is disabled', { tag: '@acceptance' }, async ({ world, open }) => {
  const city = await world.make.defaultCity();
  await world.db
    .updateTable('cities')
    .set({ weeklyCapacity: evenWeek(3) })
    .where('id', '=', city.id)
    .execute();
  const bookFirstOpenSlot = async () => world.make.booking(await world.make.owner());
  for (let seat = 0; seat < 5; seat++) await bookFirstOpenSlot();
  const page = await open(await world.make.owner(), await setupPath(world));

  await expect(radio(page, '10 am – 12 pm Full')).toBeDisabled();
  await expect(radio(page, '12 pm – 2 pm 1 left')).toBeChecked();
  await expect(radio(page, /Instant.*No mechanic is on duty/)).toBeDisabled();
  await shots(page, 'booking-setup', { height: 1000 });

  await test.step('a slot that fills during checkout is not swapped for another', async () => {
    await button(page, 'Continue').click();
    await bookFirstOpenSlot();
    await button(page, 'Confirm booking').click();
    await expect(page.getByRole('alert')).toContainText('Slot just filled');
    await button(page, 'Choose another time').click();
    await expect(page.getByText('The slot you chose is no longer open')).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
  });
});

test('with location denied, a pin placed by hand books a pickup for tomorrow', async ({ world, open }) => {
  const user = await world.make.user();
  await world.make.car(user);
  const page = await open(user, await setupPath(world), { permissions: [] });
  await button(page, 'Add address').click();
  await button(page, 'Use my location').click();
  await expect(page.getByText('Location access is off.')).toBeVisible();
  await page.getByLabel('Full address').fill('B-402, Palm Grove, Domlur');
  await page.getByLabel('Access notes').fill('Basement 2, key with the guard');
  await button(page, 'Save address').click();
  await expect(page.getByText('Place the pin')).toBeVisible();

  const map = page.getByRole('group', { name: 'Where the car is parked' });
  await expect(map.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await map.click();
  await radio(page, 'Office').click();
  await shots(page, 'address');
  await button(page, 'Save address').click();

  await expect(radio(page, /Office · Bengaluru.*Palm Grove/)).toBeChecked();
  await radio(page, 'Tomorrow').click();
  await radio(page, '8 am – 10 am').click();
  await radio(page, 'Pickup and drop').click();
  await button(page, 'Continue').click();
  await button(page, 'Confirm booking · ₹1,699').click();
  await expect(page.getByText('Tomorrow, 8 am – 10 am').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect((await user.get('/bookings')).items).toMatchObject([
    { mode: 'pickup', slotStart: '2030-01-10T02:30:00.000Z', address: { notes: 'Basement 2, key with the guard' } },
  ]);
});

test('Instant says when every mechanic is busy, and an address outside the city can’t go on', async ({
  world,
  open,
}) => {
  await world.make.job({ status: 'en_route' });
  const owner = await world.make.owner();
  const page = await open(owner, await setupPath(world));
  await expect(radio(page, 'Pick a slot')).toBeChecked();
  await radio(page, /Instant.*All mechanics are on a job/).click();
  await expect(page.getByText('you may have to wait')).toBeVisible();

  await owner.post('/addresses', { label: 'other', text: 'Farmhouse, Mysuru', lat: 12.3, lng: 76.64 });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('outside the area we serve');
  await expect(button(page, 'Continue')).toHaveCount(0);
});

test('Home and Bookings put approvals and dues first, and search finds a symptom', async ({ world, open }) => {
  await loadSampleCatalogue(world.ctx(), { active: true });
  const owner = await world.make.owner();
  const { mechanic, booking } = await world.make.job({ owner, status: 'in_progress' });
  await mechanic.post(`/bookings/${booking.id}/items`, { kind: 'part', name: 'Brake pads', price: 800_00 });
  await world.make.job({ owner, status: 'completed' });
  await world.make.job({ owner, status: 'paid' });
  await world.make.booking(owner, { slotId: (await owner.get(`/slots?cityId=${owner.cityId}`)).items.at(-1).id });
  const page = await open(owner);

  await expect(button(page, '1 item needs your approval')).toBeVisible();
  await expect(button(page, 'Pay ₹1,500 due')).toBeVisible();
  await shots(page, 'home', { height: 1500 });
  await button(page, 'Flat tyre').click();
  await expect(button(page, /^Puncture repair.*₹249/)).toBeVisible();

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(button(page, /^General check/)).toHaveText([/In progress/, /Tue, 15 Jan, 6\spm – 8\spm.*Requested/]);
  await shots(page, 'bookings');
  await radio(page, 'Past').click();
  await expect(button(page, /^General check/)).toHaveText([/Paid/, /Completed/]);
  await shots(page, 'bookings-past');
  await button(page, 'Invoice').click();
  await expect(page).toHaveURL(/invoice$/);
  await page.goBack();
  await expect(radio(page, 'Past')).toBeChecked();
});
