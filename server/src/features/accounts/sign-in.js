import { DAY, HOUR, MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import { randomDigits } from '../../platform/ids.js';
import { countTowardsLimit, refuseOverLimit, spendLimit } from '../../platform/rate-limits.js';
import { keyedHash, plainHash, randomToken } from '../../platform/secrets.js';
import { openSession } from '../../platform/sessions.js';
import { queueSms } from '../../platform/sms/outbox.js';
import { createUser, findUserByPhone, hashPhone } from './users.js';

const CODE_LIFE = 5 * MINUTE;
const WRONG_TRIES = { name: 'wrong codes', max: 5, window: 15 * MINUTE };
const SENDS_TO_NUMBER = [
  { name: 'codes to a number', max: 8, window: 15 * MINUTE },
  { name: 'codes to a number in a day', max: 30, window: DAY },
];
// Generous, because a carrier puts thousands of phones behind one address.
const SENDS_FROM_ADDRESS = { name: 'codes from an address', max: 2000, window: HOUR };

const hashCode = (ctx, phone, code) => keyedHash(ctx, `code:${phone}:${code}`);

export async function sendCode(ctx, { phone, address }) {
  const code = randomDigits(6);
  const fresh = { codeHash: hashCode(ctx, phone, code), expiresAt: ctx.now + CODE_LIFE, spentBy: null };
  // Written first: this row is the lock under which the number's limits are counted.
  await ctx.db
    .insertInto('signInCodes')
    .values({ phoneHash: hashPhone(ctx, phone), ...fresh })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet(fresh))
    .execute();
  for (const limit of SENDS_TO_NUMBER) await spendLimit(ctx, limit, phone);
  await spendLimit(ctx, SENDS_FROM_ADDRESS, address);
  await queueSms(ctx, { phone, template: 'sign_in_code', params: { code }, expiresAt: fresh.expiresAt });
  return { expiresAt: fresh.expiresAt };
}

async function findReferrer(ctx, referralCode, phoneHash) {
  const referrer = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('referralCode', '=', referralCode)
    .executeTakeFirst();
  if (referrer?.phoneHash === phoneHash) throw new Refusal('self_referral', { field: 'referralCode' });
  if (!referrer || referrer.deletedAt) throw new Refusal('referral_unknown', { field: 'referralCode' });
  return referrer;
}

/** A thrown refusal rolls back and so leaves the code valid. A wrong code is returned instead, so that it counts. */
export async function signIn(ctx, { phone, code, name, referralCode }, idempotencyKey) {
  const phoneHash = hashPhone(ctx, phone);
  const issued = await ctx.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .forUpdate()
    .executeTakeFirst();
  await refuseOverLimit(ctx, WRONG_TRIES, phone);

  // Only the request that spent a code may repeat it, which it does when its reply was lost.
  const spentBy = plainHash(idempotencyKey ?? randomToken());
  if (!issued || issued.expiresAt <= ctx.now || (issued.spentBy ?? spentBy) !== spentBy) {
    throw new Refusal('code_expired', { field: 'code' });
  }
  if (issued.codeHash !== hashCode(ctx, phone, code)) {
    await countTowardsLimit(ctx, WRONG_TRIES, phone);
    return new Refusal('code_wrong', { field: 'code' });
  }

  const referrer = referralCode ? await findReferrer(ctx, referralCode, phoneHash) : null;
  let user = await findUserByPhone(ctx, phone);
  if (!user && !name) throw new Refusal('name_required', { field: 'name' });
  user ??= await createUser(ctx, { phone, name, referredBy: referrer?.id });

  await ctx.db.updateTable('signInCodes').set({ spentBy }).where('phoneHash', '=', phoneHash).execute();
  return { token: await openSession(ctx, user.id), user };
}
