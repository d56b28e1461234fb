import { defineConfig } from '@playwright/test';

import { getLaunchOptions, VIEWPORT } from '../dev/browser/chromiumOptions';

export default defineConfig({
  testDir: 'browser',
  webServer: {
    command: 'node --import tsx browser/servePreview.ts',
    // On a CPU, the film filter needs 3 s for each photo at the default width.
    env: { SEED_PHOTO_WIDTH: '240' },
    // Playwright stores the named group in PREVIEW_URL.
    wait: { stdout: /Preview: (?<preview_url>\S+)/ },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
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
