import { checkInput } from '@doorstep/core/fields';
import { newAdmin } from '@doorstep/core/inputs/operations';
import { formatPhone } from '@doorstep/core/phones';
import { makeAdmin } from '../features/accounts/admins.js';
import { systemClock } from '../platform/clock.js';
import { loadSecret } from '../platform/secrets.js';
import { readSettings } from '../platform/settings.js';
import { claimDatabase, describeDatabase, withDatabase } from './database.js';

export async function addAdmin(details) {
  const { value, refusals } = checkInput(newAdmin, details);
  if (refusals) throw refusals[0];
  const settings = readSettings(process.env);
  await claimDatabase(settings, ['service', 'demo']);

  const { name, phone } = await withDatabase(settings, async (db) =>
    makeAdmin({ db, now: systemClock.now(), language: 'en', secret: await loadSecret(db, 'hashing') }, value),
  );
  console.log(`${name} is an admin in ${describeDatabase(settings)}, and signs in with ${formatPhone(phone)}.`);
}
