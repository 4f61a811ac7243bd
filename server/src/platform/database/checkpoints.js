const DELAY_MS = 300;
const MOST_LOG_PAGES = 10_000;

/**
 * Moves the write-ahead log into the file a moment after a write. Left alone, SQLite does it within the commit that
 * fills the log, and the two together hold the event loop for twice as long.
 */
export function checkpointsFor(connection) {
  connection.pragma(`wal_autocheckpoint = ${MOST_LOG_PAGES}`);
  let timer = null;

  function checkpoint() {
    timer = null;
    if (!connection.open || connection.inTransaction) return;
    try {
      connection.pragma('wal_checkpoint(passive)');
    } catch {
      // The log keeps everything, and a disk that is full or failing is reported by the next commit.
    }
  }
  return () => (timer ??= setTimeout(checkpoint, DELAY_MS).unref());
}
