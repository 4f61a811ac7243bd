import Database from 'better-sqlite3';

function withFile(file, options, work) {
  const connection = new Database(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** Writes a consistent copy, without holding up a server that is using the file. */
export const snapshotFile = (file, target) =>
  withFile(file, { readonly: true }, (connection) => connection.prepare('vacuum into ?').run(target));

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
