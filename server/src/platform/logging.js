// Logs hold no token, code, phone number or coordinates. So a request is logged by its route's pattern, never by its
// address, headers or body, and an error loses the parts in which a database quotes a row.

const maskNumbers = (text) => text.replace(/\d+\.\d{2,}|\d{4,}/g, '[number]');

const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  message: maskNumbers(String(error?.message ?? error)),
  stack: error?.stack?.match(/^ {4}at .*/gm)?.join('\n'),
});

export const routeOf = (request) => request.routeOptions.url ?? 'unknown';

export const loggerOptions = ({ logLevel, logStream }) => ({
  level: logLevel,
  stream: logStream,
  formatters: { level: (level) => ({ level }) },
  serializers: { err: describeError, req: (request) => ({ method: request.method, route: routeOf(request) }) },
});

/** Polls and positions would drown the rest, so a read or a `routine` write that succeeds is logged at `debug`. */
export function logRequests(app) {
  app.addHook('onResponse', (request, reply, done) => {
    const { method } = request;
    const status = reply.statusCode;
    const isRoutine = method === 'GET' || request.routeOptions.config.route?.routine;
    const level = isRoutine && status < 400 ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime);
    request.log[level]({ method, route: routeOf(request), status, ms, userId: request.ctx?.user?.id }, 'request');
    done();
  });
}
