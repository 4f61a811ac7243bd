import { DAY } from '@doorstep/core/city-time';
import { recordJobOdometer } from '../server/src/features/garage/odometer.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const CRETA = { make: 'Hyundai', model: 'Creta', fuel: 'diesel', year: 2021, regNo: 'DL3CAB1234', odometerKm: 45_000 };

async function logReading(page, km) {
  await button(page, 'Log a reading').click();
  await page.getByRole('textbox', { name: 'Reading' }).fill(km);
  await button(page, 'Save reading').click();
}

test(
  'check 11: a lower odometer reading needs a confirmed correction',
  { tag: '@acceptance' },
  async ({ world, open }) => {
    const owner = await world.make.user();
    const car = await owner.post('/cars', CRETA);
    const page = await open(owner, `garage/${car.id}`);
    await logReading(page, '44,000');
    await expect(page.getByText(/doesn’t fit the reading of 45,000 km/)).toBeVisible();
    await shots(page, 'correction');
    await button(page, 'Check again').click();
    expect((await owner.get(`/cars/${car.id}`)).odometerKm).toBe(45_000);

    await button(page, 'Save reading').click();
    await button(page, 'Yes, correct it').click();
    await expect(page.getByText('Corrected later')).toBeVisible();
    expect((await owner.get(`/cars/${car.id}`)).odometerKm).toBe(44_000);
  },
);

test('a car’s page shows its log, history and next service, and takes the owner’s word on a reading', async ({
  world,
  open,
}) => {
  const owner = await world.make.owner();
  const log = (km, daysAgo) =>
    owner.post(`/cars/${owner.car.id}/odometer`, { km, recordedAt: new Date(world.clock.now() - daysAgo * DAY) });
  await log(30_000, 300);
  await log(33_500, 200);
  await log(40_000, 10);
  const { booking } = await world.make.job({ owner, status: 'completed' });
  await log(49_500, 0);
  await recordJobOdometer(world.ctx(), booking, 49_200);

  const page = await open(owner, 'garage');
  await expect(button(page, /Service due soon.*Confirm a reading/)).toBeVisible();
  await shots(page, 'garage');
  await button(page, 'Swift').click();
  await expect(page.getByText('9 Jan 2031 or at 50,000 km')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Chart of kilometres' })).toBeVisible();
  await expect(button(page, /General check.*₹1,500/)).toBeVisible();
  await shots(page, 'car-detail', { height: 1400 });

  await button(page, 'Yes, it’s right').click();
  await expect(page.getByText('19,200 km in')).toBeVisible();
});

test('an unlisted car is added, edited, made the default and deleted', async ({ world, open }) => {
  const owner = await world.make.owner();
  const page = await open(owner, 'garage');
  await button(page, 'Add car').click();
  await page.getByLabel('Search make or model').fill('Sipani Dolphin');
  await button(page, 'My car isn’t listed').click();
  await page.getByRole('radio', { name: 'Petrol' }).click();
  await page.getByLabel('Registration number').fill(owner.car.regNo);
  await page.getByLabel('Year').fill('1988');
  await page.getByLabel('Odometer').fill('90000');
  await button(page, 'Save car').click();
  await expect(page.getByText('We don’t list this model yet')).toBeVisible();
  await shots(page, 'car-unlisted', { height: 1100 });
  await page.getByRole('radio', { name: 'Hatchback' }).click();
  await button(page, 'Save car').click();
  await expect(page.getByText('is already in your garage')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Keep/ }).click();
  await page.getByLabel('Registration number').fill('22 BH 1234 AA');
  await button(page, 'Save car').click();

  await button(page, 'Sipani Dolphin').click();
  await button(page, 'Edit car').click();
  await page.getByLabel('Year').fill('1989');
  await button(page, 'Save car').click();
  await expect(page.getByText('1989 · Petrol · Hatchback')).toBeVisible();
  await button(page, 'Make this my default car').click();
  await expect(page.getByText('Your default car')).toBeVisible();

  await button(page, 'Delete car').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(button(page, /Swift.*Default/)).toBeVisible();
  await expect(button(page, 'Sipani Dolphin')).toHaveCount(0);
});

test('a saved address is edited and deleted', async ({ world, open }) => {
  const page = await open(await world.make.owner(), 'addresses');
  await button(page, /^Edit 12, 4th Cross/).click();
  await page.getByRole('textbox').first().fill('Tower B, Tech Park');
  await page.getByRole('radio', { name: 'Office' }).click();
  await button(page, 'Save address').click();
  await expect(button(page, 'Delete Tower B')).toBeVisible();
  await shots(page, 'addresses');
  await button(page, 'Delete Tower B').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No saved addresses')).toBeVisible();
});
