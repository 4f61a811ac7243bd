import { test as base, expect } from '@playwright/test';
import { openStandIn } from '../../server/test/stand-in.js';
import { openWorld, testClock } from '../../server/test/world.js';

export { expect };
export { shots } from './shots.js';
export { codeSentTo, signIn } from './sign-in.js';

/** What the app stores after signing in. */
export async function storedSession(origin, user) {
  const value = JSON.stringify({ state: { token: user.token, user: await user.get('/me') }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'doorstep.session', value }] }] };
}

/** A refusal or a cut connection is logged by the browser as a failed load, and tests cause those on purpose. */
function watchForFaults(context, origin, faults) {
  context.on('weberror', (failure) => faults.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      faults.push(message.text());
  });
  context.on('response', (response) => {
    if (response.status() >= 500) faults.push(`${response.status()} from ${response.url()}`);
  });
  context.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(origin)) faults.push(`Called ${request.url()}`);
  });
}

export const test = base.extend({
  /** `test.use({ worldOptions })` passes options to `openWorld`. With `standIn: true`, the world can force faults. */
  worldOptions: [{}, { option: true }],

  /** The real server, listening at `world.url`, on a database of this test's own. */
  async world({ worldOptions: { standIn, ...options } }, use) {
    const world = await (standIn ? openStandIn : openWorld)({ clock: testClock({ ticking: true }), ...options });
    const url = await world.app.listen({ host: '127.0.0.1', port: 0 });
    await use({ ...world, url });
    world.app.server.closeAllConnections();
    await world.close();
  },

  /**
   * `open(user, path, contextOptions)` gives a page in a browser context of its own, signed in unless `user` is null.
   * The test fails on a console error, an uncaught exception, a 5xx or a request to any other host.
   */
  async open({ browser, world }, use) {
    const contexts = [];
    const faults = [];
    await use(async (user, path = '', options) => {
      const storageState = user ? await storedSession(world.url, user) : undefined;
      const context = await browser.newContext({ baseURL: `${world.url}/app/`, storageState, ...options });
      contexts.push(context);
      watchForFaults(context, world.url, faults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'faults in the browser').toEqual([]);
  },
});
