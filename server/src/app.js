import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { MINUTE } from '@doorstep/core/city-time';
import { Refusal } from '@doorstep/core/refusal';
import Fastify, { LogController } from 'fastify';
import { featureRoutes, featureTasks } from './features/index.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/open.js';
import { sendError } from './platform/http/errors.js';
import { addGuards } from './platform/http/guards.js';
import { idempotencySweep } from './platform/http/idempotency.js';
import { addRoute } from './platform/http/routes.js';
import systemRoutes from './platform/http/system-routes.js';
import { serveWebApp } from './platform/http/web-app.js';
import { loggerOptions, logRequests } from './platform/logging.js';
import { migrate } from './platform/migrations/index.js';
import { rateLimitSweep } from './platform/rate-limits.js';
import { loadSecret } from './platform/secrets.js';
import { smsTasks } from './platform/sms/delivery.js';
import { startTasks } from './platform/tasks.js';

const BODY_LIMIT = 100_000;
const UPLOAD_TIME_LIMIT = 2 * MINUTE;

/** Scripts often label an empty body as JSON, which Fastify would refuse. */
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}

/** The whole server on a migrated database, not yet listening. Its timed tasks wait for `app.startTasks()`. */
export async function buildApp({ settings, clock = systemClock, extraRoutes = [] }) {
  const db = openDatabase(settings);
  await migrate(db);
  const secret = await loadSecret(db, 'hashing');

  const app = Fastify({
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: UPLOAD_TIME_LIMIT,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  const newContext = (extras) => ({
    db,
    settings,
    secret,
    now: clock.now(),
    log: app.log,
    user: null,
    language: 'en',
    ...extras,
  });
  let stopTasks;

  app.decorate('clock', clock);
  app.decorate('newContext', newContext);
  app.decorate('routeList', [...systemRoutes, ...featureRoutes, ...extraRoutes]);
  app.decorate('tasks', [idempotencySweep, rateLimitSweep, ...smsTasks, ...featureTasks]);
  app.decorate('startTasks', () => (stopTasks = startTasks(app.tasks, newContext)));
  app.decorateRequest('ctx', null);
  app.addHook('onClose', async () => {
    await stopTasks?.();
    await db.destroy();
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  acceptEmptyJson(app);
  logRequests(app);
  addGuards(app, settings);
  await app.register(multipart);
  if (settings.webOrigin) {
    await app.register(cors, {
      origin: settings.webOrigin,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['x-server-time'],
    });
  }
  await app.register(serveWebApp, { prefix: '/app', settings });
  app.get('/', (request, reply) => reply.redirect('/app/'));
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  for (const route of app.routeList) addRoute(app, route);
  return app;
}
