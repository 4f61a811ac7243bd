import { readFileSync } from 'node:fs';
import { HOUR } from '@doorstep/core/city-time';
import { buildDemo } from '../server/src/demo/index.js';
import { exampleOrder, noticeFor, openForBusiness, pdfText, sendNotice, WITH_BANK } from '../server/test/money.js';
import { expect, shots, signIn, test } from './support/index.js';

test.use({ worldOptions: WITH_BANK });
test.beforeEach(({ world }) => openForBusiness(world));

const button = (page, name) => page.getByRole('button', { name });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const line = (page, name) => page.getByRole('group', { name, exact: true });

async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** The worked example, booked for a slot this afternoon. */
async function afternoonBooking(world, details) {
  const { owner, ...order } = await exampleOrder(world);
  const slots = (await owner.get(`/slots?cityId=${owner.cityId}`)).items;
  return { owner, booking: await world.make.booking(owner, { ...order, slotId: slots[3].id, ...details }) };
}

test(
  'check 10: a referred user’s first paid booking gives both users ₹100',
  { tag: '@acceptance' },
  async ({ world, open }) => {
    const referrer = await world.make.owner();
    const owner = await world.make.owner({ referredBy: referrer.id });
    const { mechanic, booking } = await world.make.job({ owner, status: 'completed' });
    await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });
    await world.make.coupon({ code: 'SERVICE10', minOrder: 999_00 });

    const theirs = await open(referrer, 'offers', { permissions: ['clipboard-read', 'clipboard-write'] });
    await expect(text(theirs, 'No rewards yet')).toBeVisible();
    await button(theirs, 'Share your code').click();
    await expect.poll(() => theirs.evaluate(() => navigator.clipboard.readText())).toContain(referrer.referralCode);

    const mine = await open(owner, `bookings/${booking.id}/invoice`);
    await expect(text(mine, 'Did you pay ₹1,500 in cash?')).toBeVisible();
    await shots(mine, 'invoice-cash');
    await button(mine, 'Yes, I paid ₹1,500').click();
    await expect(text(mine, /^Paid in full$/)).toBeVisible();

    for (const page of [mine, theirs]) {
      await page.goto('offers');
      await expect(text(page, /^Referral reward$/)).toBeVisible();
      await expect(text(page, '+₹100')).toBeVisible();
      await expect(text(page, 'SERVICE10 10% off, up to ₹100')).toBeVisible();
    }
    await shots(mine, 'offers', { height: 1000 });
  },
);

test(
  'check 12: cancelling 3 hours before a prepaid slot creates a full refund',
  { tag: '@acceptance' },
  async ({ world, open }) => {
    const { owner, booking } = await afternoonBooking(world, { payMethod: 'online' });
    const page = await open(owner, `bookings/${booking.id}/invoice`);
    const latestOrder = async () => (await owner.get(`/bookings/${booking.id}`)).payments.at(-1);

    await button(page, 'Pay ₹1,279.20 online').click();
    await expect(page.getByRole('img', { name: 'QR code to pay ₹1,279.20 by UPI' })).toBeVisible();
    await shots(page, 'invoice-pending');
    await sendNotice(world, noticeFor(await latestOrder(), { outcome: 'failed' }));
    await button(page, 'Try paying ₹1,279.20 again').click();
    await expect(text(page, 'Payment pending')).toBeVisible();
    await sendNotice(world, noticeFor(await latestOrder()));
    await expect(text(page, 'Paid in advance')).toBeVisible();

    world.clock.set(Date.parse(booking.slotStart) - 3 * HOUR);
    await page.goto('bookings');
    await button(page, /^Cancel$/).click();
    await expect(line(page, 'Your refund ₹1,279.20')).toBeVisible();
    await shots(page, 'cancel');
    await button(page, 'Cancel for free').click();
    await expect(text(page, 'Booking cancelled')).toBeVisible();
    await button(page, 'See the refund').click();
    await expect(text(page, 'To be transferred')).toBeVisible();
    await shots(page, 'invoice-refund');

    const { status, refunds } = await owner.get(`/bookings/${booking.id}`);
    expect([status, refunds.map(({ amount }) => amount)]).toEqual(['cancelled', [127920]]);
  },
);

test('an owner reschedules, and is never charged a fee that they were not shown', async ({ world, open }) => {
  const { owner, booking } = await afternoonBooking(world);
  const page = await open(owner, `bookings/${booking.id}/cancel`);
  await button(page, 'Reschedule instead').click();
  await page.getByRole('radio', { name: /4 pm – 6 pm/ }).click();
  await shots(page, 'reschedule');
  await button(page, 'Move to Today, 4 pm – 6 pm').click();
  await expect(text(page, 'Moved to Today, 4 pm – 6 pm')).toBeVisible();

  await page.goto(`bookings/${booking.id}/cancel`);
  await expect(text(page, 'Cancelling is free')).toBeVisible();
  // The free period ends while the request is on its way.
  await page.route('**/status', (route) => {
    world.clock.set(Date.parse(booking.slotStart));
    return route.continue();
  });
  await button(page, 'Cancel for free').click();
  await expect(line(page, 'You pay ₹99')).toBeVisible();
  await shots(page, 'cancel-fee');
  await button(page, 'Cancel for ₹99').click();
  await button(page, 'Accept the ₹99 fee').click();
  await expect(text(page, 'The ₹99 fee is due')).toBeVisible();
});

test('a disputed payment goes to an admin, and the owner then rates and downloads the invoice', async ({
  world,
  open,
}) => {
  const { owner, mechanic, admin, booking } = await world.make.job({
    ...(await exampleOrder(world)),
    status: 'completed',
  });
  await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'cash' });

  const page = await open(owner, `bookings/${booking.id}/invoice`);
  await button(page, 'No, that’s not right').click();
  await page.getByLabel('What happened?').fill('I paid by UPI');
  await button(page, 'Send dispute').click();
  await expect(text(page, 'We are checking this payment')).toBeVisible();

  const desk = await open(admin, 'admin/money');
  await desk.getByRole('radio', { name: 'Disputes · 1' }).click();
  await expect(text(desk, 'The customer says: I paid by UPI')).toBeVisible();
  await shots(desk, 'money-disputes');
  await button(desk, 'Decide').click();
  await desk.getByRole('radio', { name: /It was paid/ }).click();
  await desk.getByLabel('Reason').fill('The mechanic showed the UPI receipt');
  await button(desk, 'Save decision').click();
  await expect(text(desk, 'No disputes')).toBeVisible();
  await desk.getByRole('radio', { name: 'Mechanics’ cash' }).click();
  await expect(line(desk, 'Cash ₹1,279.20')).toBeVisible();
  await shots(desk, 'money-cash');

  await page.reload();
  await expect(text(page, /^Paid in full$/)).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await shots(page, 'invoice-paid', { height: 1300 });
  await button(page, 'Send rating').click();
  await expect(page.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  const pdf = await downloadFrom(page, button(page, /^Download PDF/));
  expect(pdf.name).toBe('DCS-29-30-000001.pdf');
  expect(pdfText(pdf.bytes)).toMatch(/Total\s+₹1,279\.20/);
});

test('an admin matches a payment, refunds part of it, records the transfer and exports', async ({ world, open }) => {
  const { owner, admin, booking } = await world.make.job({ status: 'completed' });
  await owner.post('/payments', { bookingId: booking.id });

  const page = await open(admin, 'admin/money');
  await button(page, 'Match').click();
  await page.getByLabel('Bank reference (UTR)').fill('12345');
  await button(page, 'Match payment').click();
  await expect(text(page, 'A bank reference has 12 digits')).toBeVisible();
  await shots(page, 'money-match');
  await page.getByLabel('Bank reference (UTR)').fill('4012 3456 7890');
  await button(page, 'Match payment').click();
  await expect(text(page, 'No payments to match')).toBeVisible();

  await page.goto(`admin/bookings/${booking.id}`);
  await button(page, 'Give a refund').click();
  await page.getByLabel('Amount to refund').fill('2,000');
  await page.getByLabel('Reason').fill('The wash was missed');
  await button(page.getByRole('dialog'), 'Give a refund').click();
  await expect(text(page, 'At most ₹1,500 can be refunded')).toBeVisible();
  await page.getByLabel('Amount to refund').fill('200');
  await button(page.getByRole('dialog'), 'Give a refund').click();
  await expect(button(page, /Download PDF: Credit note/)).toBeVisible();
  await shots(page, 'admin-booking', { height: 1400 });

  await page.goto('admin/money');
  await page.getByRole('radio', { name: 'Refunds owed · 1' }).click();
  await button(page, 'Record transfer').click();
  await page.getByLabel('Transfer reference').fill('409876543210');
  await button(page, 'Mark as transferred').click();
  await expect(text(page, 'No refunds owed')).toBeVisible();

  await button(page, 'Export invoices').click();
  const csv = (await downloadFrom(page, button(page, 'Download CSV'))).bytes.toString();
  expect(csv).toMatch(/Invoice,DCS\/29-30\/000001,.*,1500\r\nCredit note,DCN\/29-30\/000001,.*,-200\r\n$/);
});

test('an admin closes a stalled job with a credit and a waiver, and the mechanic collects the rest', async ({
  world,
  open,
}) => {
  const { mechanic, admin, booking } = await world.make.job({ status: 'in_progress' });
  const desk = await open(admin, `admin/bookings/${booking.id}`);
  await button(desk, 'Close as completed').click();
  await desk.getByLabel('Credit for work not done').fill('500');
  await desk.getByLabel('Reason').fill('The part was out of stock');
  await shots(desk, 'close-job');
  await button(desk.getByRole('dialog'), 'Close as completed').click();
  await expect(line(desk, 'Due ₹1,000')).toBeVisible();
  await button(desk, 'Waive part of the bill').click();
  await desk.getByLabel('Amount to waive').fill('100');
  await desk.getByLabel('Reason').fill('We were late');
  await button(desk.getByRole('dialog'), 'Waive part of the bill').click();
  await expect(line(desk, 'Due ₹900')).toBeVisible();

  const page = await open(mechanic, `jobs/${booking.id}`);
  await button(page, 'Cash received').click();
  await expect(text(page, 'Did you receive ₹900 in cash?')).toBeVisible();
  await button(page, 'Record payment').click();
  await expect(text(page, '₹900 recorded')).toBeVisible();
  await shots(page, 'cash-recorded');
});

test('with no UPI account Online is not offered, and offline a confirmation waits', async ({ world, open }) => {
  await openForBusiness(world, { upiId: null });
  const { owner, mechanic, booking } = await world.make.job({ status: 'completed' });
  const page = await open(owner, `bookings/${booking.id}/invoice`);
  await expect(text(page, 'Pay your mechanic in cash or by UPI, then confirm it here.')).toBeVisible();
  await expect(button(page, /online/)).toHaveCount(0);

  await mechanic.post('/payments/cash', { bookingId: booking.id, method: 'upi_to_mechanic' });
  await page.reload();
  await expect(button(page, 'Yes, I paid')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Yes, I paid').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  expect((await owner.get(`/bookings/${booking.id}`)).status).toBe('completed');
});

test('an admin creates a coupon, sees its use and expires it', async ({ world, open }) => {
  const page = await open(await world.make.admin(), 'admin/coupons');
  await button(page, 'New coupon').click();
  await page.getByLabel('Code').fill('monsoon15');
  await page.getByLabel('Percent off').fill('150');
  await page.getByLabel('Largest discount').fill('Rs. 1,000/-');
  await page.getByLabel('Last day').fill('2030-01-31');
  await button(page, 'Create coupon').click();
  await expect(text(page, 'Enter a whole percentage from 1 to 100.')).toBeVisible();
  await shots(page, 'coupon-form');
  await page.getByLabel('Percent off').fill('15%');
  await button(page, 'Create coupon').click();
  await expect(text(page, 'MONSOON15 15% off, up to ₹1,000')).toBeVisible();
  await expect(text(page, 'Until 31 Jan 2030')).toBeVisible();

  const booking = await world.make.booking(await world.make.owner(), { couponCode: 'MONSOON15' });
  expect(booking.discount).toBe(225_00);
  await page.reload();
  await expect(text(page, 'Used 1 time')).toBeVisible();
  await shots(page, 'coupons');
  await button(page, 'Expire MONSOON15').click();
  await page.getByLabel('Reason').fill('The budget is spent');
  await button(page, 'Expire now').click();
  await expect(text(page, /^Expired$/)).toBeVisible();
});

test('someone who signs up again is refused their old referral code, with the reason', async ({ world, open }) => {
  const user = await world.make.user();
  await user.delete('/me');
  const page = await open(null);
  await signIn(page, world, { phone: user.phone.slice(3), name: user.name, referralCode: user.referralCode });
  await expect(page.getByRole('alert')).toContainText('You can’t use your own referral code.');
});

test.describe('in the demo', () => {
  test.use({ worldOptions: { build: (options) => buildDemo({ ...options, simulation: false }) } });

  test('the simulated bank fails a payment, then settles its retry', async ({ world, open }) => {
    const { id: cityId } = (await world.stranger.get('/cities')).items.find(({ name }) => name === 'Bengaluru');
    const owner = await world.make.owner({ cityId });
    const booking = await world.make.booking(owner, { payMethod: 'online' });
    const page = await open(owner, `bookings/${booking.id}/invoice`);
    await button(page, 'Pay ₹1,500 online').click();
    await button(page, 'Payment fails').click();
    await expect(text(page, 'The payment did not go through')).toBeVisible();
    await button(page, 'Try paying ₹1,500 again').click();
    await shots(page, 'invoice-demo');
    await button(page, 'Payment succeeds').click();
    await expect(text(page, 'Paid in advance')).toBeVisible();
  });
});
