import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/programs.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  // The app polls every 5 s, so another role's change can take that long to show.
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  build: { external: ['**/core/**', '**/server/**'] },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    // Far from India, so that a time shown in the device's zone is caught.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
