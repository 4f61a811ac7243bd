import { MINUTE } from '@doorstep/core/city-time';
import { codeSentTo, expect, shots, signIn, test } from './support/index.js';

const PHONE = '098765-43210';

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

test('a session survives a reload, and each pane has its own', async ({ world, open }) => {
  const page = await open(await world.make.owner());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
  await page.goto('?pane=other');
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
