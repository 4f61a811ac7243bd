import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

const DECODERS = { boolean: Boolean, json: JSON.parse };

const encode = (value) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

/** One connection, which caches statements and reads `boolean` and `json` columns as PostgreSQL's driver does. */
export class SqliteHandle {
  #statements = new LRUCache({ max: 500, memoMethod: (sql) => this.#prepare(sql) });

  constructor(file, options) {
    this.connection = new Database(file, options);
  }

  #prepare(sql) {
    const statement = this.connection.prepare(sql);
    const decoders = (statement.reader ? statement.columns() : [])
      .map(({ name, type }) => [name, DECODERS[type]])
      .filter(([, decode]) => decode);
    return { statement, decoders };
  }

  onlyReads(sql) {
    return this.#statements.memo(sql).statement.readonly;
  }

  run(sql, parameters = []) {
    const { statement, decoders } = this.#statements.memo(sql);
    const values = parameters.map(encode);
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };

    const rows = statement.all(values);
    for (const row of rows) {
      for (const [name, decode] of decoders) if (row[name] !== null) row[name] = decode(row[name]);
    }
    return { rows };
  }
}
