import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@doorstep/core/refusal';
import { guardPages } from './guards.js';

const WEB_BUILD = fileURLToPath(new URL('../../../../mobile/dist', import.meta.url));
const FINGERPRINTED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build under /app/. Any path there that is not a file is one of its screens. */
export async function serveWebApp(app, { settings }) {
  await guardPages(app, settings);
  await app.register(fastifyStatic, { root: WEB_BUILD, preCompressed: true, cacheControl: false });
  app.addHook('onSend', async (request, reply) => {
    const isImmutable = reply.statusCode === 200 && FINGERPRINTED.test(request.url);
    reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && /^[^.?]+(\?|$)/.test(request.url);
    if (!isScreen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
