// The doorstep command as an operator runs it: its own process, its own folder, and only the settings given.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../../scripts/lib/run.js';
import { scratchFolder } from './scratch.js';

function launch(args, { env, cwd = scratchFolder(), bin = join(ROOT, 'server/bin/doorstep.js') }) {
  const child = spawn(process.execPath, [bin, ...args], { cwd, env: { PATH: process.env.PATH, ...env } });
  const lines = [];
  for (const stream of [child.stdout, child.stderr]) createInterface(stream).on('line', (line) => lines.push(line));
  const ended = once(child, 'close').then(([code]) => ({ code, output: lines.join('\n') }));
  return { child, lines, ended };
}

export async function succeeds(args, env) {
  const { code, output } = await launch(args, { env }).ended;
  assert.equal(code, 0, output);
}

/** The command must fail with `reason`, and with no stack trace. */
export async function isRefused(args, env, reason, options) {
  const { code, output } = await launch(args, { env, ...options }).ended;
  assert.equal(code, 1);
  assert.match(output, reason);
  assert.doesNotMatch(output, /^\s+at /m);
}

/** Starts `serve` or `demo`, and resolves once it has printed its address. */
export async function startServer(t, env, { args = ['serve'], ...options } = {}) {
  const { child, lines, ended } = launch(args, { env: { PORT: '0', ...env }, ...options });
  const end = (signal) => {
    child.kill(signal);
    return ended;
  };
  t.after(() => end('SIGKILL'));
  const url = await new Promise((resolve, reject) => {
    const watch = () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(lines.join('\n')) ?? [];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    };
    child.stdout.on('data', watch);
    ended.then(({ output }) => reject(new Error(`doorstep ${args[0]} ended:\n${output}`)));
  });
  return { url, lines, pid: child.pid, ended, kill: () => end('SIGKILL'), stop: () => end('SIGTERM') };
}

/** One HTTP call. Gives `{ status, body }`, and throws if no whole answer comes. */
export async function call(url, method, path, { token, body, key } = {}) {
  const isForm = body instanceof FormData;
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(body && !isForm && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
    },
    body: isForm ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(30_000),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()) };
}
