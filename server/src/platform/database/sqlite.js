import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { UNSYNCED_MARK } from './dialects.js';
import { SharedCommits } from './shared-commits.js';
import { SqliteHandle } from './sqlite-handle.js';

export const IN_MEMORY = ':memory:';

/** A transaction already has the whole database to itself, so row locks compile to nothing. */
class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (!/^(For|SkipLocked)/.test(node.modifier)) super.visitSelectModifier(node);
  }
}

/** Makes a failed migration roll back whole. */
class AdapterWithTransactionalDdl extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Connection {
  #inTransaction = false;

  constructor({ writer, reader, commits }) {
    Object.assign(this, { writer, reader, commits });
  }

  async begin() {
    await this.commits.begin();
    this.#inTransaction = true;
  }

  /** Kysely rolls back after a failed commit too, when there is nothing left to end. */
  async end(outcome) {
    if (!this.#inTransaction) return;
    this.#inTransaction = false;
    await this.commits[outcome]();
  }

  async executeQuery({ sql, parameters }) {
    if (this.#inTransaction) return this.commits.run(sql, parameters);
    // The second connection sees committed rows only, and never waits. But every write empties its cache.
    const reader = this.writer.connection.inTransaction ? this.reader : this.writer;
    if (reader?.onlyReads(sql)) return reader.run(sql, parameters);
    if (sql.includes(UNSYNCED_MARK)) return this.commits.runUnsynced(sql, parameters);

    await this.begin();
    try {
      return this.writer.run(sql, parameters);
    } finally {
      // A failed statement undoes itself.
      await this.end('keep');
    }
  }
}

export function sqliteDialect(file) {
  const writer = new SqliteHandle(file);
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'temp_store = MEMORY']) {
    writer.connection.pragma(pragma);
  }
  const reader = file === IN_MEMORY ? null : new SqliteHandle(file, { readonly: true });
  const commits = new SharedCommits(writer);

  return {
    createAdapter: () => new AdapterWithTransactionalDdl(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
    createDriver: () => ({
      init: async () => {},
      acquireConnection: async () => new Connection({ writer, reader, commits }),
      releaseConnection: async () => {},
      beginTransaction: (connection) => connection.begin(),
      commitTransaction: (connection) => connection.end('keep'),
      rollbackTransaction: (connection) => connection.end('undo'),
      async destroy() {
        await commits.idle();
        reader?.connection.close();
        writer.connection.close();
      },
    }),
  };
}
