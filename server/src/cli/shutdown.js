import { setTimeout } from 'node:timers/promises';

const GRACE_MS = 20_000;

/** Waits for a signal, then lets requests and tasks under way finish. Resolves to the exit code. */
export async function closeOnSignal(app) {
  // The listeners stay: npm passes on the Ctrl-C that the terminal has already sent.
  const signal = await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  app.log.info({ signal }, 'stopping');
  // A connection that was busy when we stopped listening would otherwise stay open for its next request.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const closed = await Promise.race([app.close().then(() => true), setTimeout(GRACE_MS, false, { ref: false })]);
  clearInterval(sweep);
  if (closed) app.log.info('stopped');
  else app.log.error('gave up waiting for work under way');
  return closed ? 0 : 1;
}
