import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@doorstep/core/city-time';

const STEP = 5 * SECOND;

/** `GET /bookings/:id/track`, whatever the id. */
const routeOf = (request) => `${request.method()} ${new URL(request.url()).pathname.replace(/[0-9a-f-]{32,}/g, ':id')}`;

/** Call it before the page loads. `during(ms)` runs that much of the page's time, and counts its requests by route. */
export async function watchTraffic(page) {
  const open = new Set();
  let counts = {};
  page.on('request', (request) => {
    open.add(request);
    counts[routeOf(request)] = (counts[routeOf(request)] ?? 0) + 1;
  });
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  page.on('framenavigated', () => open.clear());
  await page.clock.install();

  /** Until every answer is in, and has been drawn without asking for more. */
  async function settle() {
    do {
      while (open.size > 0) await pause(2);
      await page.clock.runFor(1);
    } while (open.size > 0);
  }

  return {
    async during(millis, eachStep) {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + SECOND);
      await settle();
      counts = {};
      for (let passed = 0; passed < millis; passed += STEP) {
        await eachStep?.(passed);
        await page.clock.runFor(STEP);
        await settle();
      }
      const counted = { ...counts };
      await page.clock.resume();
      return counted;
    },
  };
}

/** What a browser tells a page when its tab is hidden or shown, and so what React Native's AppState follows. */
export const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(globalThis.document, 'visibilityState', { value, configurable: true });
    globalThis.document.dispatchEvent(new Event('visibilitychange'));
  }, value);
