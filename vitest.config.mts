import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contracts}/src/**/*.test.ts', 'e2e/api/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
