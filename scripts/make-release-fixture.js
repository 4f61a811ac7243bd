// Saves a database made by this release, which every later release must open whole. Run it once, when releasing.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { snapshotFile } from '../server/src/platform/transfer/sqlite-file.js';
import { setScene } from '../server/test/scene.js';
import { openWorld } from '../server/test/world.js';
import { ROOT } from './lib/run.js';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
const folder = join(ROOT, 'system-tests/operations/releases');
const fixture = join(folder, `${version}.backup.gz`);

const world = await openWorld();
try {
  await setScene(world);
  const backup = join(world.settings.dataFolder, 'backup');
  await snapshotFile(world.settings.databaseFile, backup);
  mkdirSync(folder, { recursive: true });
  writeFileSync(fixture, gzipSync(readFileSync(backup), { level: 9 }));
  console.log(`Wrote ${fixture}`);
} finally {
  await world.close();
}
