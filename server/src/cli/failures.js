import { Refusal } from '@doorstep/core/refusal';
import { OperatorError } from '../platform/operator-error.js';

const POSTGRES_FAULTS = {
  ECONNREFUSED: 'nothing answers there',
  ENOTFOUND: 'its host name is unknown',
  ERR_INVALID_URL: 'the address can’t be read. Percent-encode any @, # or / in the password',
  '28P01': 'the user or password is wrong',
  28000: 'that user may not connect from here',
  '3D000': 'that database does not exist. Create it first',
  42501: 'that user must own the database',
};

/** A sentence for a failure that the operator can put right, or undefined for a fault of ours. */
export function explainFailure(error) {
  const { code, syscall, message } = error;
  if (error instanceof OperatorError) return message;
  if (error instanceof Refusal) return `${error.field.toUpperCase()}: ${error.describe('en').message}`;
  if (code === 'EADDRINUSE') return `Port ${error.port} is in use. Set PORT or METRICS_PORT to a free one.`;
  if (syscall === 'listen') return `Can’t listen there. Check HOST and PORT. (${message})`;
  if (POSTGRES_FAULTS[code]) return `Can’t use the database at DATABASE_URL: ${POSTGRES_FAULTS[code]}. (${message})`;
  if (syscall) return message;
  if (String(code).startsWith('SQLITE_')) return `Can’t use the database file: ${message}.`;
  return undefined;
}
