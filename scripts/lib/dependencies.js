import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, SetupError, mustRun, quietStep, run } from './run.js';

const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new SetupError(`Doorstep needs Node ${oldest} or later, and this is ${process.versions.node}.`);
  }
}

function matchesLockfile() {
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([path, locked]) => path.includes('node_modules/') && !locked.optional && !locked.devOptional)
    .every(
      ([path, locked]) =>
        existsSync(join(ROOT, path, 'package.json')) &&
        (locked.link || readJson(path, 'package.json').version === locked.version),
    );
}

// The driver is compiled for one major version of Node, so it stops loading when Node changes.
async function sqliteLoads() {
  const probe = 'new (require("better-sqlite3"))(":memory:")';
  return (await run(process.execPath, ['--input-type=commonjs', '-e', probe], { stdio: 'ignore' })) === 0;
}

async function prepareSqlite() {
  if (await sqliteLoads()) return;
  await quietStep('Preparing SQLite (once; two minutes if it has to be compiled)', () =>
    run('npm', ['rebuild', 'better-sqlite3', '--ignore-scripts=false', '--loglevel=error'], { env: { JOBS: 'max' } }),
  );
  if (!(await sqliteLoads())) {
    throw new SetupError('SQLite could not be compiled. Install python3, make and a C++ compiler, then try again.');
  }
}

/** Brings node_modules in line with the lockfile, if it isn't. `meanwhile` runs while SQLite compiles on one core. */
export async function installDependencies(meanwhile) {
  checkNodeVersion();
  if (!matchesLockfile()) {
    await quietStep('Installing packages (once; about a minute)', () =>
      mustRun('npm', ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error']),
    );
  }
  await Promise.all([prepareSqlite(), meanwhile?.()]);
}
