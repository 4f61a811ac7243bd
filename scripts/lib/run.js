import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { constants, setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

/** A failure whose message says all that the reader needs, so no stack trace is printed. */
export class SetupError extends Error {}

/** Runs a program with its output on the terminal, on `spareTime` only if asked. Resolves to its exit code. */
export async function run(command, args, { env, spareTime, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (spareTime) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const [code] = await once(child, 'close');
  return code ?? 1;
}

export async function mustRun(command, args, options) {
  if ((await run(command, args, options)) !== 0) throw new SetupError(`"${command} ${args.join(' ')}" failed.`);
}

/** Announces a step, and how long it took. Progress goes to stderr, so `npm pack` keeps its stdout. */
export async function step(title, work) {
  const startedAt = Date.now();
  console.error(`\n▶ ${title}`);
  const result = await work();
  console.error(`  ${title}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
  return result;
}

/** For a step that prints nothing for minutes. */
export const quietStep = (title, work) =>
  step(title, () => {
    let seconds = 0;
    const ticker = setInterval(() => console.error(`  still working (${(seconds += 15)} s)`), 15_000);
    return work().finally(() => clearInterval(ticker));
  });

/** Runs a script's body, which may return an exit code. */
export async function main(body) {
  try {
    process.exitCode = (await body()) ?? 0;
  } catch (error) {
    console.error(error instanceof SetupError ? `\n${error.message}` : error);
    process.exitCode = 1;
  }
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
