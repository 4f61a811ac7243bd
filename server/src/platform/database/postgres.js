import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { encodeJson } from './parameters.js';

// Each connection keeps what it prepares, so long `in` lists and rare queries go unprepared.
const MAX_PREPARED = 600;
const MAX_PREPARED_PARAMETERS = 250;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map();

function statementName(text, values) {
  const isWorthPreparing = values.length > 0 && values.length <= MAX_PREPARED_PARAMETERS;
  if (isWorthPreparing && !statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `q${statementNames.size}`);
  }
  return statementNames.get(text);
}

class PreparingClient extends pg.Client {
  query(text, values = []) {
    return super.query({ name: statementName(text, values), text, values: values.map(encodeJson) });
  }
}

export function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, types, Client: PreparingClient, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query, and the pool replaces it. Unheard, the same event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
