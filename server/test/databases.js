import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readableCode } from '../src/platform/ids.js';

export const DATABASES = ['sqlite', 'postgres'];

async function onServer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the given kind: the environment that points a server at it, and `remove()`. */
export async function createTestDatabase(kind) {
  const folder = await mkdtemp(join(tmpdir(), 'doorstep-test-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  if (kind === 'sqlite') return { env: { DOORSTEP_DATA: folder }, remove: removeFolder };

  if (!process.env.TEST_DATABASE_URL) throw new Error('No TEST_DATABASE_URL. Use `npm run test:server`.');
  const name = `test_${readableCode(12).toLowerCase()}`;
  await onServer(`create database ${name}`);
  return {
    env: { DOORSTEP_DATA: folder, DATABASE_URL: new URL(`/${name}`, process.env.TEST_DATABASE_URL).href },
    remove: () => Promise.all([removeFolder(), onServer(`drop database ${name} with (force)`)]),
  };
}
