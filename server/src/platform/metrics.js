import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { routeOf } from './logging.js';
import { gatewayState } from './sms/delivery.js';

const countUnassigned = (ctx) =>
  ctx.db
    .selectFrom('bookings')
    .select(({ fn }) => fn.countAll().as('unassigned'))
    .where('status', '=', 'requested')
    .executeTakeFirst();

/** Serves Prometheus metrics on a port of their own, so that no proxy rule for the app can make them public. */
export async function serveMetrics(app, { port, host }) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const gauge = (name, help) => new Gauge({ name: `doorstep_${name}`, help, registers: [register] });
  const databaseUp = gauge('database_up', '1 while the database answers');
  const smsWaiting = gauge('sms_waiting', 'Messages in the outbox');
  const smsFailing = gauge('sms_gateway_failing', '1 if the last send failed');
  const bookingsUnassigned = gauge('bookings_unassigned', 'Bookings that no mechanic has accepted');

  const requests = new Histogram({
    name: 'doorstep_request_seconds',
    help: 'Time taken to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2],
    registers: [register],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  async function readDatabase() {
    const ctx = app.newContext();
    const [sms, { unassigned }] = await Promise.all([gatewayState(ctx), countUnassigned(ctx)]);
    smsWaiting.set(sms.waiting);
    smsFailing.set(sms.problem ? 1 : 0);
    bookingsUnassigned.set(unassigned);
  }

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return response.writeHead(404).end();
    await readDatabase().then(
      () => databaseUp.set(1),
      () => databaseUp.set(0),
    );
    return response.writeHead(200, { 'content-type': register.contentType }).end(await register.metrics());
  });
  await once(server.listen(port, host), 'listening');
  app.addHook('onClose', async () => server.close().closeAllConnections());
}
