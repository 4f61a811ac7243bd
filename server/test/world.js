import { after, before, beforeEach, describe } from 'node:test';
import { toMillis } from '@doorstep/core/city-time';
import { buildApp } from '../src/app.js';
import { readSettings } from '../src/platform/settings.js';
import { callerFor } from './caller.js';
import { createTestDatabase, DATABASES } from './databases.js';
import { factoriesFor } from './factories.js';

/** A Wednesday, 08:30 in the city. The first open slot starts at 10:00. */
export const START_TIME = '2030-01-09T03:00:00Z';

/** Stands still unless `ticking`, which browser tests need for their countdowns. */
export function testClock({ ticking = false } = {}) {
  const elapsed = () => (ticking ? Math.round(performance.now()) : 0);
  let origin = toMillis(START_TIME) - elapsed();
  return {
    now: () => origin + elapsed(),
    set: (time) => void (origin = toMillis(time) - elapsed()),
    advance: (millis) => void (origin += millis),
  };
}

/** The real app on a database of its own, with a clock that the test sets and factories under `make`. */
export async function openWorld({
  database = 'sqlite',
  env,
  settings: overrides,
  clock = testClock(),
  build = buildApp,
  ...options
} = {}) {
  const store = await createTestDatabase(database);
  const settings = {
    ...readSettings({ LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '0', ...store.env, ...env }),
    ...overrides,
  };
  const app = await build({ settings, clock, ...options });
  return {
    app,
    clock,
    settings,
    database,
    db: app.newContext().db,
    ctx: (extras) => app.newContext(extras),
    stranger: callerFor(app),
    make: factoriesFor(app),
    /** Runs every timed task once, at the clock's time. */
    async runTasks() {
      for (const task of app.tasks) await task.run(app.newContext());
    },
    async close() {
      await app.close();
      await store.remove();
    },
  };
}

/** Runs a suite on each database. Its tests share one world, and each starts at START_TIME. */
export function describeOnBoth(title, suite, options) {
  for (const database of DATABASES) {
    describe(`${title} (${database})`, () => {
      const world = { database };
      before(async () => Object.assign(world, await openWorld({ ...options, database })));
      beforeEach(() => world.clock.set(START_TIME));
      after(() => world.close());
      suite(world);
    });
  }
}
