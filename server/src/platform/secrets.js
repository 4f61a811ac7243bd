import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** For values too random to guess, such as tokens. */
export const plainHash = (value) => hash('sha256', value, 'base64url');

/** For values that could be found by trying them all, such as phone numbers and codes. */
export const keyedHash = (ctx, value) => createHmac('sha256', ctx.secret).update(value).digest('base64url');

/** Made on first use and kept in the database, so every process and every backup has the same one. */
export async function loadSecret(db, name) {
  await db
    .insertInto('secrets')
    .values({ name, value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return value;
}
