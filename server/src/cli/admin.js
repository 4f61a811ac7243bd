import { checkInput, phone as phoneField } from '@doorstep/core/fields';
import { personName } from '@doorstep/core/inputs/accounts';
import { formatPhone } from '@doorstep/core/phones';
import { createUser, findUserByPhone } from '../features/accounts/users.js';
import { systemClock } from '../platform/clock.js';
import { updateRow } from '../platform/database/rows.js';
import { OperatorError } from '../platform/operator-error.js';
import { loadSecret } from '../platform/secrets.js';
import { readSettings } from '../platform/settings.js';
import { claimDatabase, describeDatabase, withDatabase } from './database.js';

function checked(label, schema, typed) {
  const { value, refusals } = checkInput(schema, typed);
  if (refusals) throw new OperatorError(`${label}: ${refusals[0].describe('en').message}`);
  return value;
}

export async function addAdmin(typedPhone, typedName) {
  const phone = checked('PHONE', phoneField, typedPhone);
  const name = checked('NAME', personName, typedName);
  const settings = readSettings(process.env);
  await claimDatabase(settings, ['service', 'demo']);

  await withDatabase(settings, async (db) => {
    const ctx = { db, now: systemClock.now(), language: 'en', secret: await loadSecret(db, 'hashing') };
    const user = await findUserByPhone(ctx, phone);
    if (user) await updateRow(ctx, 'users', user.id, { role: 'admin', name });
    else await createUser(ctx, { phone, name, role: 'admin' });
  });
  console.log(`${name} is an admin in ${describeDatabase(settings)}, and signs in with ${formatPhone(phone)}.`);
}
