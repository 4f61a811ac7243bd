import { Refusal } from '@doorstep/core/refusal';

export const languageOf = (request) => (request.headers['accept-language']?.startsWith('hi') ? 'hi' : 'en');

// The database is full, locked, restarting or out of reach. The pg driver gives a lost connection no code.
const OUTAGE_CODE = /^(SQLITE_(FULL|IOERR|BUSY)|ECONN|EPIPE$|ETIMEDOUT$|08|53|57P)/;
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded|database could not write|no transaction is active/;

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('unreadable_request');
  request.log.error({ err: error }, 'request failed');
  const isOutage = OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
  return new Refusal(isOutage ? 'unavailable' : 'server_error');
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request);
  return reply.code(refusal.status).send({ error: refusal.describe(languageOf(request)) });
}
