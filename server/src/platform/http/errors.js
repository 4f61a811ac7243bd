import { Refusal } from '@doorstep/core/refusal';

export const languageOf = (request) => (request.headers['accept-language']?.startsWith('hi') ? 'hi' : 'en');

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('unreadable_request');
  request.log.error({ err: error }, 'request failed');
  return new Refusal('server_error');
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request);
  return reply.code(refusal.status).send({ error: refusal.describe(languageOf(request)) });
}
