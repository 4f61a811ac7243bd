import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { isTest, sourceFiles } from './files.js';
import { EXPO_ENV, ROOT, mustRun, quietStep } from './run.js';

const DIST = join(ROOT, 'mobile/dist');
const STAMP = join(DIST, '.sources');
// One below the highest, which would slow every build.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

function sourcesDigest() {
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...sourceFiles('core'), ...sourceFiles('mobile')]) {
    if (!isTest(path)) hash.update(`${path}\0`).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

const builtFiles = (pattern) => readdirSync(DIST, { recursive: true }).filter((path) => pattern.test(path));

/** Nothing is drawn until the fonts are there, and a browser would ask for them only after running the script. */
function preloadFonts() {
  const page = join(DIST, 'index.html');
  const links = builtFiles(/\.woff2$/).map(
    (path) => `<link rel="preload" href="/app/${path.replaceAll(sep, '/')}" as="font" crossorigin>`,
  );
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

/** The server sends whichever of these twins the browser accepts. */
function precompress() {
  for (const path of builtFiles(/\.(js|css|html|ico)$/)) {
    const bytes = readFileSync(join(DIST, path));
    writeFileSync(join(DIST, `${path}.gz`), gzipSync(bytes, { level: 9 }));
    writeFileSync(join(DIST, `${path}.br`), brotliCompressSync(bytes, BROTLI));
  }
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
  preloadFonts();
  precompress();
  writeFileSync(STAMP, digest);
}
