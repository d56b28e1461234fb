import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contracts}/src/**/*.test.ts', 'e2e/api/**/*.test.ts'],
    // Each file has its own server and database, so a worker loads the modules only once.
    isolate: false,
    // PostgreSQL allows 100 connections by default, and a test file holds up to 24.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
