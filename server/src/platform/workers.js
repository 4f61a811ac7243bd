import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const IDLE_MS = 60_000;
const MAX_THREADS = 2;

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
export function runInWorker(moduleUrl, exportName, input) {
  return pool.run(input, { filename: String(moduleUrl), name: exportName });
}
