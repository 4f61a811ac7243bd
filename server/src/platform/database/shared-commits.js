import { Mutex } from 'async-mutex';
import { checkpointsFor } from './checkpoints.js';

/**
 * Lets the transactions of one turn of the event loop share one sync to disk.
 * Each runs alone, in a savepoint, and is acknowledged only once the commit that holds it is durable.
 */
export class SharedCommits {
  #writer;
  #checkpointSoon;
  #turn = new Mutex();
  #durable = null;

  constructor(writer) {
    this.#writer = writer;
    this.#checkpointSoon = checkpointsFor(writer.connection);
  }

  async begin() {
    await this.#turn.acquire();
    try {
      this.#durable ??= this.#openBatch();
      this.run('savepoint work');
    } catch (error) {
      this.#turn.release();
      throw error;
    }
  }

  /** Runs a statement of the transaction whose turn it is. */
  run(sql, parameters) {
    // After a full disk SQLite drops the whole batch, and what followed would be committed by itself.
    if (!this.#writer.connection.inTransaction) throw new Error('The database could not write');
    return this.#writer.run(sql, parameters);
  }

  /** Resolves once the work is on disk. */
  keep() {
    return this.#finish(['release work']);
  }

  /** Also waits, because a refusal may rest on another transaction in the batch. */
  undo() {
    return this.#finish(['rollback to work', 'release work']);
  }

  /** Runs one statement that may be lost, at once and with no sync of its own. */
  async runUnsynced(sql, parameters) {
    const { connection } = this.#writer;
    if (connection.inTransaction) {
      const result = this.#writer.run(sql, parameters);
      // A turn is taken only while a bulk write pauses. The statement then shares its fate, without waiting for it.
      if (!this.#turn.isLocked()) await this.#durable;
      return result;
    }
    this.#checkpointSoon();
    connection.exec('pragma synchronous = NORMAL');
    try {
      return this.#writer.run(sql, parameters);
    } finally {
      connection.exec('pragma synchronous = FULL');
    }
  }

  #finish(statements) {
    try {
      if (this.#writer.connection.inTransaction) statements.forEach((sql) => this.#writer.run(sql));
      return this.#durable;
    } finally {
      this.#turn.release();
    }
  }

  #openBatch() {
    this.#writer.run('begin immediate');
    const durable = new Promise(setImmediate).then(() => this.#turn.runExclusive(() => this.#commitBatch()));
    // Each member reports a failure to its own caller.
    durable.catch(() => {});
    return durable;
  }

  #commitBatch() {
    this.#durable = null;
    this.#checkpointSoon();
    try {
      this.#writer.run('commit');
    } finally {
      if (this.#writer.connection.inTransaction) this.#writer.run('rollback');
    }
  }

  async idle() {
    await this.#durable?.catch(() => {});
  }
}
