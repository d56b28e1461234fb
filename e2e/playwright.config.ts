import { defineConfig } from '@playwright/test';

import { getLaunchOptions, VIEWPORT } from '../dev/browser/chromiumOptions';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/globalSetup.ts',
  // The tests share one seeded database.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: VIEWPORT,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
