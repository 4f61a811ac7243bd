import { open } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { runInWorker } from '../workers.js';

const SYNC_EVERY_MS = 10;

function withFile(file, options, work) {
  const connection = new Database(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export const vacuumInto = ({ file, target }) =>
  withFile(file, { readonly: true }, (connection) => connection.prepare('vacuum into ?').run(target));

/** Writes a consistent copy, without holding up a server that is using the file. */
export async function snapshotFile(file, target) {
  const copy = await open(target, 'wx');
  let isCopying = true;
  // Left to the end, the whole copy would reach the disk at once, and the server's commits would queue behind it.
  async function keepSyncing() {
    while (isCopying) await copy.datasync().then(() => pause(SYNC_EVERY_MS));
  }
  const copying = runInWorker(import.meta.url, 'vacuumInto', { file, target }).finally(() => (isCopying = false));
  await Promise.all([copying, keepSyncing()]).finally(() => copy.close());
}

/** SQLite's account of the first damage that it finds, or undefined. */
export function damageInFile(file) {
  try {
    return withFile(file, { readonly: true }, (connection) => {
      const verdict = connection.pragma('integrity_check(1)', { simple: true });
      if (verdict !== 'ok') return verdict;
      const [orphan] = connection.pragma('foreign_key_check');
      return orphan && `a row of ${orphan.table} refers to a missing row of ${orphan.parent}`;
    });
  } catch (error) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) return error.message;
    throw error;
  }
}

/** Folds the write-ahead log into the file. SQLite refuses, and this gives false, while anyone else has it open. */
export function foldLog(file) {
  try {
    return withFile(file, { timeout: 0 }, (connection) => Boolean(connection.pragma('journal_mode = delete')));
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}
