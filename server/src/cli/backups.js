// A backup is one SQLite file, whichever database it came from, so it restores into either.
import {
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  chmodSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { constants, setPriority } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { readFact, writeFact } from '../platform/facts.js';
import { currentMigration, migrate } from '../platform/migrations/index.js';
import { OperatorError } from '../platform/operator-error.js';
import { readSettings } from '../platform/settings.js';
import { copyRows } from '../platform/transfer/copy-rows.js';
import { damageInFile, foldLog, snapshotFile } from '../platform/transfer/sqlite-file.js';
import { describeDatabase, withDatabase, withExistingDatabase } from './database.js';

/** Beside the data rather than in the system's temporary folder, which may be small or on another disk. */
async function withWorkingFile(parent, work) {
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(join(parent, '.doorstep-partial-'));
  try {
    return await work(join(folder, 'copy.sqlite'));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

function syncToDisk(path) {
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

async function refuseMoved(db, settings) {
  if ((await readFact(db, 'database'))?.purpose === 'moved') {
    throw new OperatorError(`${settings.databaseFile} was moved to PostgreSQL, and has been out of date since.`);
  }
}

export async function backup(name) {
  const settings = readSettings(process.env);
  const file = resolve(name);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  // On a small machine, the server comes first.
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

  await withExistingDatabase(settings, (db, migration) =>
    withWorkingFile(dirname(file), async (databaseFile) => {
      await refuseMoved(db, settings);
      if (settings.databaseUrl) {
        await withDatabase({ databaseFile }, (copy) => migrate(copy, migration).then(() => copyRows(db, copy)));
        foldLog(databaseFile);
      } else {
        await snapshotFile(settings.databaseFile, databaseFile);
      }
      const damage = damageInFile(databaseFile);
      if (damage) throw new OperatorError(`The copy came out damaged, so it was not kept: ${damage}`);
      // The name appears only once the backup is whole and on disk.
      syncToDisk(databaseFile);
      renameSync(databaseFile, file);
      syncToDisk(dirname(file));
    }),
  );
  console.log(`Backed up ${describeDatabase(settings)} to ${file} (${(statSync(file).size / 1e6).toFixed(1)} MB).`);
}

/** Every other row hangs on an account, so a database with none has nothing to lose. */
function loadInto(settings, source) {
  return withDatabase(settings, async (target) => {
    const hasAccounts = () => target.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if ((await currentMigration(target)) && (await hasAccounts())) {
      throw new OperatorError(
        `There are accounts in ${describeDatabase(settings)} already, and nothing was changed. ` +
          'Point DOORSTEP_DATA or DATABASE_URL at an empty database.',
      );
    }
    await migrate(source);
    await migrate(target);
    return copyRows(source, target);
  });
}

export async function restore(file) {
  const settings = readSettings(process.env);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file ${file}.`);
  if (!settings.databaseUrl && existsSync(settings.databaseFile) && !foldLog(settings.databaseFile)) {
    throw new OperatorError(`${settings.databaseFile} is in use. Stop the server first.`);
  }

  // An older backup is migrated on a copy, so that the backup itself never changes.
  const rows = await withWorkingFile(settings.dataFolder, (databaseFile) => {
    copyFileSync(file, databaseFile);
    chmodSync(databaseFile, 0o600);
    const damage = damageInFile(databaseFile);
    if (damage) throw new OperatorError(`${file} is damaged, or is not a backup: ${damage}.`);
    return withDatabase({ databaseFile }, async (source) => {
      if (!(await currentMigration(source))) throw new OperatorError(`${file} is not a Doorstep backup.`);
      return loadInto(settings, source);
    });
  });
  console.log(`Restored ${rows} rows into ${describeDatabase(settings)}.`);
}

export async function moveToPostgres() {
  const settings = readSettings(process.env, { needed: ['DATABASE_URL'] });
  const embedded = { databaseFile: settings.databaseFile };
  if (existsSync(embedded.databaseFile) && !foldLog(embedded.databaseFile)) {
    throw new OperatorError(
      `${embedded.databaseFile} is in use. Stop the server first, so that no write is left behind.`,
    );
  }

  const rows = await withExistingDatabase(embedded, async (source) => {
    await refuseMoved(source, embedded);
    const copied = await loadInto(settings, source);
    // A server started without DATABASE_URL would otherwise take bookings into the old copy.
    await writeFact(source, 'database', { purpose: 'moved' });
    return copied;
  });
  console.log(`Moved ${rows} rows to PostgreSQL. Keep DATABASE_URL set; ${embedded.databaseFile} is no longer used.`);
}
