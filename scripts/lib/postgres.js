import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requireProgram } from './programs.js';
import { SetupError, freePort, mustRun } from './run.js';

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

function untilReady(server) {
  return new Promise((resolve, reject) => {
    let log = '';
    const read = (chunk) => {
      log += chunk;
      if (!log.includes('ready to accept connections')) return;
      server.stderr.off('data', read).resume();
      resolve();
    };
    server.stderr.on('data', read);
    server.once('exit', () => reject(new SetupError(`PostgreSQL did not start:\n${log}`)));
  });
}

/** Starts a throw-away PostgreSQL on loopback. `crash` and `restart` keep its data; `remove` does not. */
export async function startPostgres({ fsync = false } = {}) {
  const bin = await requireProgram('postgresql');
  const user = unprivilegedUser();
  // Root's own temporary folder may be closed to that user.
  const folder = mkdtempSync(join(user.uid ? '/tmp' : tmpdir(), 'doorstep-postgres-'));
  const password = randomBytes(12).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  if (user.uid) for (const path of [folder, join(folder, 'password')]) chownSync(path, user.uid, user.gid);
  const options = { cwd: folder, ...user };

  await mustRun(
    join(bin, 'initdb'),
    ['-D', 'data', '-U', 'doorstep', '--auth=md5', '--pwfile=password', '--encoding=UTF8', '--no-locale', '--no-sync'],
    { ...options, stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const port = await freePort();
  const settings = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: 300, fsync };
  const args = ['-D', 'data', ...Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`])];
  let server;

  async function restart() {
    server = spawn(join(bin, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    await untilReady(server);
  }

  // SIGQUIT is PostgreSQL's immediate shutdown: no checkpoint, so the next start replays its log.
  async function crash() {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  async function remove() {
    await crash();
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  await restart();
  return { url: `postgres://doorstep:${password}@127.0.0.1:${port}/postgres`, crash, restart, remove };
}

/** Calls `work` with the address in TEST_DATABASE_URL, or with that of a throw-away server. */
export async function withTestDatabase(work) {
  if (process.env.TEST_DATABASE_URL) return work(process.env.TEST_DATABASE_URL);
  const postgres = await startPostgres();
  const interrupted = () => postgres.remove().then(() => process.exit(130));
  process.once('SIGINT', interrupted).once('SIGTERM', interrupted);
  try {
    return await work(postgres.url);
  } finally {
    process.off('SIGINT', interrupted).off('SIGTERM', interrupted);
    await postgres.remove();
  }
}
