import { loadSampleCatalogue } from '../server/src/features/catalogue/sample-catalogue.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const line = (page, name) => page.getByRole('group', { name, exact: true });

async function sampleService(world, name = 'Periodic service') {
  const { services } = await loadSampleCatalogue(world.ctx(), { active: true });
  return services.find((service) => service.name === name);
}

/** Checkout for the sample periodic service, which is ₹1,500 for the owner's hatchback. */
async function openCheckout({ world, open }, owner, details) {
  const service = await sampleService(world);
  const { serviceId, carId, mode, addressId, timing, slotId } = await world.make.order(owner, {
    serviceId: service.id,
    ...details,
  });
  const page = await open(
    owner,
    `checkout?${new URLSearchParams({ serviceId, carId, mode, addressId, timing, slotId })}`,
  );
  await expect(button(page, 'Confirm booking')).toBeEnabled();
  return { page, service };
}

async function applyCoupon(page, code) {
  await page.getByLabel('Coupon code').fill(code);
  await button(page, 'Apply').click();
}

test('check 3: an SUV is shown the SUV price', { tag: '@acceptance' }, async ({ world, open }) => {
  const service = await sampleService(world);
  const page = await open(await world.make.user(), 'garage');
  await button(page, 'Add your car').click();
  await shots(page, 'car-start');
  await page.getByLabel('Search make or model').fill('xuv 700 ax7');
  await expect(button(page, 'Mahindra XUV700')).toBeVisible();
  await shots(page, 'car-search');
  await button(page, 'Mahindra XUV700').click();
  await page.getByRole('radio', { name: 'Diesel' }).click();
  await page.getByLabel('Registration number').fill('ka 01 ek 171');
  await page.getByLabel('Year').fill('2022');
  await page.getByLabel('Odometer').fill('45,000 kms');
  await shots(page, 'car-form');
  await button(page, 'Save car').click();
  await expect(button(page, /XUV700.*45,000 km.*KA01EK171/)).toBeVisible();

  await page.getByRole('tab', { name: 'Book', exact: true }).click();
  await expect(button(page, /Periodic service.*₹2,200/)).toBeVisible();
  await shots(page, 'services');
  await button(page, /Periodic service.*₹2,200/).click();
  expect(service.prices.suv).toBe(2200_00);
  await expect(button(page, 'Book for ₹2,200')).toBeVisible();
  await expect(line(page, 'Diesel engine oil 5W-40 ₹3,600')).toBeVisible();
  await expect(line(page, 'Likely total with parts ₹6,950')).toBeVisible();
  await shots(page, 'service-detail', { height: 1350 });
});

test('switching car reprices in place, and an EV is refused an oil change', async ({ world, open }) => {
  const oilChange = await sampleService(world, 'Oil change');
  const owner = await world.make.owner();
  await world.make.car(owner, { make: 'Honda', model: 'City', carClass: 'sedan' });
  await world.make.car(owner, { make: 'Tata', model: 'Nexon EV', carClass: 'suv', fuel: 'ev' });
  const page = await open(owner, `services/${oilChange.id}`);
  await expect(line(page, 'Likely total with parts ₹2,119')).toBeVisible();

  await page.getByRole('radio', { name: 'City' }).click();
  await expect(button(page, 'Book for ₹599')).toBeVisible();
  await expect(line(page, 'Likely total with parts ₹2,699')).toBeVisible();

  await page.getByRole('radio', { name: 'Nexon EV' }).click();
  await expect(page.getByText('Not offered for your Nexon EV')).toBeVisible();
  await expect(button(page, 'Book for')).toHaveCount(0);
  await button(page, 'See services for this car').click();
  await expect(button(page, 'EV periodic service')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search a service' }).fill('oil change');
  await expect(button(page, 'EV periodic service')).toHaveCount(0);
  await expect(button(page, 'Oil change')).toHaveCount(0);
  await page.getByRole('searchbox', { name: 'Search a service' }).fill('wont start');
  await expect(button(page, 'Jump start')).toBeVisible();
});

test('check 5: 10% off ₹1,500, capped at ₹100, is ₹100', { tag: '@acceptance' }, async ({ world, open }) => {
  await world.make.coupon({ code: 'TEN', value: 10, maxDiscount: 100_00 });
  const owner = await world.make.owner();
  const { page } = await openCheckout({ world, open }, owner);
  await applyCoupon(page, ' ten ');
  await expect(line(page, 'Coupon discount −₹100')).toBeVisible();
  await expect(line(page, 'Total ₹1,400')).toBeVisible();
  await expect(page.getByText('Only if you approve', { exact: true })).toHaveCount(3);

  await button(page, 'Confirm booking · ₹1,400').click();
  await expect(button(page, 'Track')).toBeVisible();
  const { items } = await owner.get('/bookings');
  expect(items).toMatchObject([{ discount: 100_00, total: 1400_00 }]);
});

test('check 6: a coupon for ₹2,000 or more is refused on ₹1,500', { tag: '@acceptance' }, async ({ world, open }) => {
  await world.make.coupon({ code: 'BIG', minOrder: 2000_00 });
  const { page } = await openCheckout({ world, open }, await world.make.owner());
  await applyCoupon(page, 'BIG');
  await expect(page.getByText('Add ₹500 more to use this coupon')).toBeVisible();
  await expect(line(page, 'Total ₹1,500')).toBeVisible();
});

test('a changed price is shown, old and new, and needs a second confirmation', async ({ world, open }) => {
  await world.make.coupon({ code: 'TEN' });
  const owner = await world.make.owner({ rewardBalance: 400_00 });
  const { page, service } = await openCheckout({ world, open }, owner, { mode: 'pickup' });
  await shots(page, 'checkout-fresh');
  await applyCoupon(page, 'TEN');
  await page.getByRole('switch', { name: 'Use my rewards' }).click();
  await expect(line(page, 'Total ₹1,279.20')).toBeVisible();
  await shots(page, 'checkout', { height: 1600 });

  const admin = await world.make.admin();
  await admin.patch(`/admin/services/${service.id}`, { prices: { hatch: 1601_00 } });
  await button(page, 'Confirm booking · ₹1,279.20').click();
  await expect(page.getByText('The total has changed from ₹1,279.20 to ₹1,360')).toBeVisible();
  expect((await owner.get('/bookings')).items).toEqual([]);

  await button(page, 'Confirm booking · ₹1,360').click();
  await expect(button(page, 'Track')).toBeVisible();
  expect((await owner.get('/bookings')).items).toMatchObject([{ total: 1360_00, rewardUsed: 340_00 }]);
});

test('a coupon that lapses before Confirm comes off with its reason', async ({ world, open }) => {
  const coupon = await world.make.coupon({ code: 'TEN' });
  const owner = await world.make.owner();
  const { page, service } = await openCheckout({ world, open }, owner);
  await applyCoupon(page, 'TEN');
  await expect(line(page, 'Total ₹1,400')).toBeVisible();
  await world.make.booking(owner, { serviceId: service.id, couponCode: coupon.code });

  await button(page, 'Confirm booking · ₹1,400').click();
  await expect(button(page, 'Confirm booking · ₹1,500')).toBeEnabled();
  await expect(page.getByRole('alert').last()).toContainText(/used/);
  expect((await owner.get('/bookings')).items).toHaveLength(1);
});

test('offline, Confirm says so and keeps the order for a retry', async ({ world, open }) => {
  const owner = await world.make.owner();
  const { page } = await openCheckout({ world, open }, owner);
  await page.getByLabel('Note for the mechanic').fill('Basement 2');
  await page.context().setOffline(true);
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Check your connection' })).toBeVisible();
  await shots(page, 'checkout-offline');

  await page.context().setOffline(false);
  await button(page, 'Confirm booking').click();
  await expect(button(page, 'Track')).toBeVisible();
  expect((await owner.get('/bookings')).items).toMatchObject([{ notes: 'Basement 2' }]);
});
