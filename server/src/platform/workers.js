import { availableParallelism } from 'node:os';
import { Refusal } from '@doorstep/core/refusal';
import { Piscina } from 'piscina';

const IDLE_MS = 60_000;
const MAX_THREADS = 2;
const MAX_WAITING = 100;

// Threads start on first use and end when idle, so a quiet server pays no memory for them and can exit.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: Math.min(MAX_THREADS, availableParallelism()),
  idleTimeout: IDLE_MS,
});

/**
 * Calls an export of the module at `moduleUrl` on a worker thread, so heavy work never stalls other requests.
 * The input and the result are copied between threads: a Buffer arrives as a Uint8Array, and an error loses its class.
 */
export async function runInWorker(moduleUrl, exportName, input) {
  if (pool.queueSize >= MAX_WAITING) throw new Refusal('too_many_requests', { params: { minutes: 1 } });
  return pool.run(input, { filename: String(moduleUrl), name: exportName });
}
