import { sql } from 'kysely';

// Column types that mean the same on both databases. Times are epoch milliseconds, and money is paise.
export const ID = 'text primary key';
export const TEXT = 'text not null';
export const INTEGER = 'integer not null';
export const MONEY = 'bigint not null';
export const TIME = 'bigint not null';
export const DECIMAL = 'double precision not null';
export const JSON_VALUE = 'json not null';
export const BYTES = 'bytea not null';
export const FLAG = 'boolean not null default false';

export const reference = (table) => `text not null references "${table}"`;
export const optional = (type) => type.replace(' not null', '');
export const withDefault = (type, literal) => `${type} default ${literal}`;

const quoted = (columns) => columns.map((column) => `"${column}"`).join(', ');

/** Creates tables given as `{ name: { columns, primaryKey?, checks?, indexes?: [{ on, unique?, where? }] } }`. */
export async function createTables(db, tables) {
  for (const [name, { columns, primaryKey, checks = [], indexes = [] }] of Object.entries(tables)) {
    const parts = [
      ...Object.entries(columns).map(([column, type]) => `"${column}" ${type}`),
      ...(primaryKey ? [`primary key (${quoted(primaryKey)})`] : []),
      ...checks.map((check) => `check (${check})`),
    ];
    await sql.raw(`create table "${name}" (${parts.join(', ')})`).execute(db);

    for (const { on, unique, where } of indexes) {
      const index = `${unique ? 'unique index' : 'index'} "${name}_${on.join('_')}"`;
      await sql.raw(`create ${index} on "${name}" (${quoted(on)}) ${where ? `where ${where}` : ''}`).execute(db);
    }
  }
}
