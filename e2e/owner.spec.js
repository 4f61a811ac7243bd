import { openForBusiness, WITH_BANK } from '../server/test/money.js';
import { expectAccessible } from './support/accessibility.js';
import { codeSentTo, expect, test } from './support/index.js';

test.use({ worldOptions: WITH_BANK, viewport: { width: 360, height: 740 } });

// Each test runs axe on about ten screens.
test.slow();

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const heading = (page, name) => page.getByRole('heading', { name });

/** Taps `target`, waits for `landmark`, and checks the screen that it belongs to. */
async function visit(target, landmark) {
  await target.click();
  await landmark.waitFor();
  await expectAccessible(landmark.page(), String(landmark));
}

test('a friend’s link, sign-up and the first car are accessible, and nothing is asked twice', async ({
  world,
  open,
}) => {
  const friend = await world.make.owner();
  await world.make.defaultService();
  const page = await open(null, `?referral=${friend.referralCode}`);
  await page.getByLabel('Mobile number').fill('9845012345');
  await expectAccessible(page, 'sign-in');
  await visit(button(page, 'Send code'), page.getByLabel('6-digit code'));
  await page.getByLabel('6-digit code').fill(await codeSentTo(world, '9845012345'));
  await expect(page.getByLabel('Referral code')).toHaveValue(friend.referralCode);
  await page.getByLabel('Your name').fill('Nisha Menon');
  await visit(button(page, 'Create account'), button(page, 'Bengaluru'));
  await visit(button(page, 'Bengaluru'), button(page, /^Periodic service/));
  await button(page, 'Add your car').click();
  await page.getByLabel('Search make or model').fill('xuv 700 diesel');
  await visit(button(page, /^Mahindra XUV700/), button(page, 'Save car'));
  await expect(radio(page, 'Diesel')).toBeChecked();
});

test('booking and prepaying are accessible, and Back loses nothing', async ({ world, open }) => {
  await openForBusiness(world);
  await world.make.defaultService();
  const page = await open(await world.make.owner());
  await visit(page.getByRole('tab', { name: 'Book', exact: true }), button(page, /^General check/));
  await visit(button(page, /^General check/), button(page, 'Book for'));
  await visit(button(page, 'Book for'), radio(page, 'Tomorrow'));

  await visit(button(page, 'New address'), button(page, 'Zoom in'));
  await page.getByLabel('Full address').fill('7 Lake Road');
  await page.goBack();
  await button(page, 'Keep editing').waitFor();
  await expectAccessible(page, 'a question over a sheet');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Full address')).toHaveValue('7 Lake Road');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();

  await radio(page, 'Tomorrow').click();
  await expect(radio(page, '10 am – 12 pm')).toBeChecked();
  await visit(button(page, 'Continue'), radio(page, 'Pay online'));
  await radio(page, 'Pay online').click();
  await visit(button(page, 'Confirm booking'), page.getByText('What happens next'));
  await visit(button(page, 'Pay ₹1,500 now'), page.getByText('Payment pending'));
  await visit(button(page, 'Track booking'), heading(page, 'Tomorrow, 10 am – 12 pm'));
  await visit(button(page, 'Reschedule'), radio(page, 'Tomorrow'));
  await page.goBack();
  await visit(button(page, 'Cancel booking'), button(page, 'Cancel for free'));
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/bookings\/[^/]+$/);
  await page.goBack();
  await expect(heading(page, 'Hi, Asha')).toBeVisible();
});

test('a job and the account are accessible, and news that was seen leaves the bell', async ({ world, open }) => {
  const { owner, mechanic, booking: paid } = await world.make.job({ status: 'paid' });
  const { booking } = await world.make.job({ owner, mechanic, status: 'in_progress' });
  await mechanic.post(`/bookings/${booking.id}/items`, { kind: 'part', name: 'Brake pads', price: 800_00 });
  const unread = async () => (await owner.get('/notices')).items.filter(({ readAt }) => !readAt);
  const page = await open(owner);
  const tab = (name) => page.getByRole('tab', { name });

  await visit(button(page, '1 item needs your approval'), button(page, 'Approve ₹800'));
  await expect.poll(async () => [...new Set((await unread()).map(({ bookingId }) => bookingId))]).toEqual([paid.id]);
  await visit(button(page, 'Report a problem'), button(page, 'Send report'));
  await page.goBack();
  await button(page, 'Approve ₹800').waitFor();
  await page.goBack();

  await tab('Bookings').click();
  await visit(radio(page, 'Past'), button(page, 'Book again'));
  await visit(button(page, 'Invoice'), heading(page, 'How was the service?'));
  await page.goBack();
  await visit(tab('Garage'), button(page, 'Add car'));
  await visit(button(page, /Swift/), heading(page, 'Service history'));
  await visit(button(page, 'Log a reading'), button(page, 'Save reading'));
  await button(page, 'Close').click();
  await page.goBack();

  await visit(tab('Account'), button(page, 'Sign out'));
  for (const name of ['Offers and referrals', 'Saved addresses', 'Notices', 'Help', 'Privacy and my data']) {
    await visit(button(page, name), page.getByRole('heading', { name, level: 1 }));
    await page.goBack();
  }
});
