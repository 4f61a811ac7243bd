import { checkInput, id } from '@doorstep/core/fields';
import { Refusal } from '@doorstep/core/refusal';
import { isAudited, recordAdminAction } from '../admin-actions.js';
import { transact } from '../database/transact.js';
import { admit } from './access.js';
import { languageOf } from './errors.js';
import { onceOnly } from './idempotency.js';

function checked(schema, input) {
  if (!schema) return undefined;
  const { value, refusals } = checkInput(schema, input ?? {});
  if (refusals) throw refusals[0];
  return value;
}

async function readFile(request, { maxBytes }) {
  try {
    const part = request.isMultipart() && (await request.file({ limits: { fileSize: maxBytes } }));
    if (part?.fieldname === 'file') return { name: part.filename, bytes: await part.toBuffer() };
  } catch (error) {
    if (error.statusCode !== 413) throw new Refusal('unreadable_request', { field: 'file' });
    throw new Refusal('file_too_large', { field: 'file', params: { megabytes: Math.floor(maxBytes / 1e6) } });
  }
  throw new Refusal('required', { field: 'file' });
}

async function readInput(route, request, reply) {
  const { params } = request;
  if (Object.values(params).some((value) => !id.safeParse(value).success)) throw new Refusal('not_found');
  return {
    params,
    query: checked(route.query, request.query),
    body: checked(route.body, request.body),
    file: route.file && (await readFile(request, route.file)),
    request,
    reply,
  };
}

/** The reply as plain data, which is the form in which a repeated request finds it. */
async function outcomeOf(ctx, route, input) {
  const result = await route.handle(ctx, input);
  if (result instanceof Refusal) return { status: result.status, body: { error: result.describe(ctx.language) } };

  if (ctx.db.isTransaction && ctx.user?.role === 'admin' && isAudited(route)) {
    await recordAdminAction(ctx, route, input, result);
  }
  return { status: 200, body: route.answer ? route.answer.parse(result) : result };
}

function run(ctx, route, input) {
  const { request } = input;
  const isTransactional = route.transaction ?? route.method !== 'GET';

  async function attempt(keepAnswer) {
    input.prepared = await route.prepare?.(ctx, input);
    // Deadlines are judged once the request is whole, however slowly it was sent.
    ctx.now = request.server.clock.now();
    if (!isTransactional) return outcomeOf(ctx, route, input);
    return transact(ctx, async (ctx) => {
      const outcome = await outcomeOf(ctx, route, input);
      await keepAnswer?.(ctx, outcome);
      return outcome;
    });
  }
  const isRepeatable = isTransactional && route.storesAnswer !== false && request.headers['idempotency-key'];
  return isRepeatable ? onceOnly(ctx, input, attempt) : attempt();
}

/** Serves a route object, whose fields docs/architecture.md lists. */
export function addRoute(app, route) {
  if (!route.access || !(route.answer || route.produces)) {
    throw new Error(`${route.method} ${route.url} must declare its access and its answer`);
  }
  app.route({
    method: route.method,
    url: route.url,
    bodyLimit: route.bodyLimit,
    // Reads are what repeats and what is large.
    compress: route.method === 'GET' ? route.compress : false,
    config: { route },
    // Before the body is read, so that a stranger can't make us parse anything.
    async onRequest(request, reply) {
      const ctx = app.newContext({ language: languageOf(request), log: request.log });
      reply.header('x-server-time', ctx.now).header('cache-control', 'no-store');
      ctx.user = await admit(ctx, request, route.access);
      request.ctx = ctx;
    },
    async handler(request, reply) {
      const { ctx } = request;
      const input = await readInput(route, request, reply);
      const { status, body } = await run(ctx, route, input);
      if (route.produces && !reply.hasHeader('content-type')) reply.type(route.produces);
      reply.code(status);
      return body;
    },
  });
}
