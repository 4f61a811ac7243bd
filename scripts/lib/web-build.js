import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isTest, sourceFiles } from './files.js';
import { EXPO_ENV, ROOT, mustRun, quietStep } from './run.js';

const STAMP = join(ROOT, 'mobile/dist/.sources');

function sourcesDigest() {
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...sourceFiles('core'), ...sourceFiles('mobile')]) {
    if (!isTest(path)) hash.update(`${path}\0`).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

/** Writes the web app to mobile/dist, unless what is there came from the same sources. */
export async function buildWebApp() {
  const digest = sourcesDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  await quietStep('Building the web app (up to a minute)', () =>
    mustRun('npm', ['run', '--silent', 'export:web', '-w', 'mobile'], {
      env: EXPO_ENV,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  writeFileSync(STAMP, digest);
}
