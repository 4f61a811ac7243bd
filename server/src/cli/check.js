import { audit } from '../features/integrity/audit.js';
import { LATEST_MIGRATION } from '../platform/migrations/index.js';
import { systemClock } from '../platform/clock.js';
import { OperatorError } from '../platform/operator-error.js';
import { readSettings } from '../platform/settings.js';
import { damageInFile } from '../platform/transfer/sqlite-file.js';
import { describeDatabase, withExistingDatabase } from './database.js';

export async function check() {
  const settings = readSettings(process.env);
  const broken = await withExistingDatabase(settings, (db, migration) => {
    if (migration !== LATEST_MIGRATION) {
      throw new OperatorError('This database is from an older release. Back it up and start `doorstep serve` first.');
    }
    const damage = !settings.databaseUrl && damageInFile(settings.databaseFile);
    if (damage) throw new OperatorError(`${settings.databaseFile} is damaged: ${damage}`);
    return audit({ db, now: systemClock.now() });
  });

  for (const { rule, table, ids } of broken) console.log(`Broken: ${rule}\n  ${table}: ${ids.join(', ')}`);
  if (broken.length === 0) console.log(`Every rule holds in ${describeDatabase(settings)}.`);
  return broken.length === 0 ? 0 : 1;
}
