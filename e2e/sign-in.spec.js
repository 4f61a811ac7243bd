import { MINUTE } from '@doorstep/core/city-time';
import { loadSampleCatalogue } from '../server/src/features/catalogue/sample-catalogue.js';
import { CENTER } from '../server/test/factories.js';
import { codeSentTo, expect, shots, signIn, test } from './support/index.js';

const PHONE = '098765-43210';
const JAIPUR = { lat: 26.9124, lng: 75.7873 };

const at = ({ lat, lng }) => ({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });

async function askForCode(page, phone = PHONE) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('a bad number, code or referral is explained in place, and nothing typed is lost', async ({ world, open }) => {
  const friend = await world.make.user();
  const page = await open(null);
  await askForCode(page, '12345');
  await expect(page.getByRole('alert')).toContainText('10-digit Indian mobile number');
  await expect(page.getByLabel('Mobile number')).toHaveValue('12345');
  await shots(page, 'sign-in');

  await askForCode(page);
  await expect(page.getByText('Sent to +91 98765 43210')).toBeVisible();
  const code = await codeSentTo(world, PHONE);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await shots(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Your name').fill('Nisha Menon');
  await page.getByLabel('Referral code').fill('NOSUCH');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toContainText('We don’t know that referral code');
  await shots(page, 'sign-in-name');

  await page.getByLabel('Referral code').fill(` ${friend.referralCode.toLowerCase()} `);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const joined = await world.db.selectFrom('users').selectAll().where('name', '=', 'Nisha Menon').executeTakeFirst();
  expect(joined.referredBy).toBe(friend.id);
});

test('a code that expires while the name is typed can be sent again', async ({ world, open }) => {
  const page = await open(null);
  await signIn(page, world, { phone: PHONE });
  await page.getByLabel('Your name').fill('Nisha Menon');
  world.clock.advance(6 * MINUTE);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect(page.getByText(/new code in \d+ s/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(await codeSentTo(world, PHONE));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('signed out, Back works, Privacy has an address, and a link waits for its owner', async ({ world, open }) => {
  const owner = await world.make.owner();
  const page = await open(null, 'privacy');
  const heading = (name) => page.getByRole('heading', { name });
  await expect(heading('What we hold, and why')).toBeVisible();

  await page.goto('addresses');
  await page.getByRole('button', { name: 'Help' }).click();
  await expect(page).toHaveURL(/\/help$/);
  await page.goBack();
  await askForCode(page, owner.phone);
  await expect(heading('Enter your code')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toHaveValue(owner.phone);

  await page.goForward();
  await page.getByLabel('6-digit code').fill(await codeSentTo(world, owner.phone));
  await expect(heading('Saved addresses')).toBeVisible();
});

test('a session survives a reload, and each pane has its own', async ({ world, open }) => {
  const page = await open(await world.make.owner());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
  await page.goto('?pane=other');
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test(
  'check 1: a new user lands on Home with the "Add your car" prompt',
  { tag: '@acceptance' },
  async ({ world, open }) => {
    await world.make.defaultCity();
    await loadSampleCatalogue(world.ctx(), { active: true });
    const page = await open(null, '', at(CENTER));
    await signIn(page, world, { phone: PHONE, name: 'Nisha Menon' });
    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(page.getByRole('heading', { name: 'Hi, Nisha' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Bengaluru. Change city' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add your car' })).toBeVisible();
    await shots(page, 'home-new');
  },
);

test(
  'check 2: an unsupported city shows "Not yet in your city", and nothing can be booked',
  { tag: '@acceptance' },
  async ({ world, open }) => {
    await world.make.city({ name: 'Jaipur', active: false, center: JAIPUR });
    const user = await world.make.user({ cityId: null });
    const page = await open(user, '', at(JAIPUR));
    await expect(page.getByRole('button', { name: 'Bengaluru' })).toBeVisible();
    await shots(page, 'city-check');
    await page.getByRole('button', { name: 'Jaipur' }).click();
    await expect(page.getByRole('heading', { name: 'Not yet in your city' })).toBeVisible();
    await shots(page, 'city-not-served');
    await page.getByRole('button', { name: 'Notify me' }).click();
    await expect(page.getByText("We'll tell you when we open in Jaipur.")).toBeVisible();
    expect(await world.db.selectFrom('cityWaitlist').select('userId').execute()).toEqual([{ userId: user.id }]);

    await page.getByRole('tab', { name: 'Book', exact: true }).click();
    await expect(page).toHaveURL(/\/city$/);
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByRole('textbox', { name: 'City name' })).toHaveValue('Jaipur');
    expect((await user.get('/me')).cityId).toBeNull();
  },
);
