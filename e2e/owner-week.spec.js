import { HOUR } from '@doorstep/core/city-time';
import { openForBusiness, payOnline, WITH_BANK } from '../server/test/money.js';
import { expect, test } from './support/index.js';

test.use({ worldOptions: WITH_BANK, viewport: { width: 360, height: 640 } });

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a request comes into view uncovered, and its options count as one decision', async ({ world, open }) => {
  const { owner, mechanic, booking } = await world.make.job({ status: 'in_progress' });
  const propose = (terms) => mechanic.post(`/bookings/${booking.id}/items`, { kind: 'part', ...terms });
  const page = await open(owner, `bookings/${booking.id}`);
  await button(page, 'Report a problem').scrollIntoViewIfNeeded();

  const hose = await propose({ name: 'Turbocharger hose', price: 1_24_500_50 });
  const name = shown(page, /^Turbocharger hose$/);
  await expect(name).toBeInViewport();
  expect((await name.boundingBox()).width, 'room for the name beside a long price').toBeGreaterThan(140);
  await expect(shown(page, 'Your approval is needed')).toBeHidden();

  await propose({ name: 'Used hose', price: 9000_00, alternativeTo: hose.id });
  await page.goto('');
  await button(page, '1 item needs your approval').click();
  await button(page, 'Decline all').click();
  await expect(shown(page, 'Decline every option?')).toBeVisible();
});

test('a prepaid booking’s card follows its money through a move and a late cancellation', async ({ world, open }) => {
  await openForBusiness(world);
  const owner = await world.make.owner();
  const { items: slots } = await owner.get(`/slots?cityId=${owner.cityId}`);
  const { booking } = await world.make.job({ owner, slotId: slots[3].id, payMethod: 'online' });
  await payOnline(world, owner, booking);

  const page = await open(owner, 'bookings');
  await expect(shown(page, '₹1,500 paid in advance')).toBeVisible();
  await button(page, /^Reschedule$/).click();
  await expect(radio(page, 'Your slot now')).toBeChecked();

  world.clock.set(Date.parse(booking.slotStart) - HOUR);
  await page.goto('bookings');
  await expect(button(page, /^Track$/)).toBeVisible();
  await button(page, /^Cancel$/).click();
  await button(page, 'Cancel for ₹99').click();
  await expect(shown(page, 'you get ₹1,401 back')).toBeVisible();
  await button(page, 'Accept the ₹99 fee').click();
  await button(page, 'Back to bookings').click();
  await radio(page, 'Past').click();
  await expect(shown(page, '₹1,401 refund on its way')).toBeVisible();
});

test('a cancelled pickup’s card leads to the car until it is back', async ({ world, open }) => {
  const { owner, booking } = await world.make.job({ mode: 'pickup', status: 'picked_up' });
  await owner.patch(`/bookings/${booking.id}/status`, { status: 'cancelled', expectedFee: booking.cancellationFee });
  const page = await open(owner, 'bookings');
  await radio(page, 'Past').click();
  await expect(shown(page, 'Your car is coming back')).toBeVisible();
  await button(page, /^Track$/).click();
  await expect(button(page, 'My car is back')).toBeVisible();
});

test('a friend is told of their reward, and sees it arrive', async ({ world, open }) => {
  const friend = await world.make.owner({ referredBy: (await world.make.owner()).id });
  const page = await open(friend);
  await button(page, '₹100 is waiting for you').click();
  await expect(shown(page, 'No rewards yet')).toBeVisible();
  await world.make.job({ owner: friend, status: 'paid' });
  await expect(shown(page, '+₹100')).toBeVisible();
  await expect(shown(page, '₹100 is waiting for you')).toBeHidden();
});

test('booking shows the slots, suggests only usable coupons, and keeps typed text', async ({ world, open }) => {
  await world.make.mechanic();
  await world.make.coupon({ code: 'TEN' });
  await world.make.coupon({ code: 'BIG', minOrder: 2000_00 });
  const { id } = await world.make.defaultService();
  const page = await open(await world.make.owner(), 'checkout');
  await expect(shown(page, 'Choose a service first')).toBeVisible();

  await page.goto(`book/${id}`);
  await radio(page, 'Pick a slot').click();
  await expect(radio(page, '6 pm – 8 pm')).toBeInViewport();
  await button(page, 'Continue').click();
  await expect(button(page, 'Use TEN')).toBeVisible();
  await expect(button(page, 'Use BIG')).toBeHidden();

  await page.goBack();
  await button(page, 'New address').click();
  await page.getByLabel('Full address').fill('7 Lake Road');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(page.getByLabel('Full address')).toHaveValue('7 Lake Road');
});

test('an owner’s older reports are a page away', async ({ world, open }) => {
  const { owner, booking } = await world.make.job();
  for (let count = 1; count <= 31; count += 1) {
    world.clock.advance(3 * HOUR);
    await owner.post(`/bookings/${booking.id}/reports`, { topic: 'other', text: `Report number ${count}` });
  }
  const page = await open(owner, `bookings/${booking.id}`);
  await button(page, 'Report a problem').click();
  await button(page, 'Show more').click();
  await expect(shown(page, /^Report number 1$/)).toBeVisible();
});

test('a booking can be made with the keyboard alone', async ({ world, open }) => {
  await world.make.defaultService();
  const page = await open(await world.make.owner());
  async function tabTo(target) {
    await target.waitFor();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await target.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 15_000 });
    await page.keyboard.press('Enter');
  }
  await tabTo(page.getByRole('tab', { name: 'Book', exact: true }));
  for (const name of [/^General check/, 'Book for']) await tabTo(button(page, name));
  await tabTo(radio(page, 'Tomorrow'));
  for (const name of ['Continue', 'Confirm booking']) await tabTo(button(page, name));
  await expect(page.getByRole('main')).toContainText(/Booking confirmed.*Tomorrow/);
});
