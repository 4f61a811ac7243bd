import { readdirSync, readFileSync } from 'node:fs';

const SRC = `${__dirname}/../src`;

/** The first group of every match in the app's source, tests aside. */
export function findInSources(pattern) {
  return readdirSync(SRC, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .flatMap((path) => [...readFileSync(`${SRC}/${path}`, 'utf8').matchAll(pattern)].map((match) => match[1]));
}
