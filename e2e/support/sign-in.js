import { parsePhone } from '@doorstep/core/phones';
import { queuedSms } from '../../server/src/platform/sms/outbox.js';

export async function codeSentTo(world, phone) {
  const [sms] = await queuedSms(world.ctx(), parsePhone(phone));
  return sms.params.code;
}

/** Signs in through the screen. A new number needs `name`. */
export async function signIn(page, world, { phone, name, referralCode = '' }) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await codeSentTo(world, phone));
  if (!name) return;
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Referral code').fill(referralCode);
  await page.getByRole('button', { name: 'Create account' }).click();
}
