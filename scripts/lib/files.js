import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const GENERATED = /^(\..*|node_modules|dist.*|android|ios)$/;

/** The source files under a folder of the project, as sorted paths from its root. */
export function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      if (!entry.isDirectory()) return [path];
      return GENERATED.test(entry.name) ? [] : sourceFiles(path);
    })
    .sort();
}

export const isTest = (path) => path.endsWith('.test.js');
export const testFiles = (folder) => sourceFiles(folder).filter(isTest);
