import { afterAll, afterEach } from 'vitest';

import { startTestBackend, type TestBackend } from './testBackend';

/** One backend for the calling test file. Tests stay independent by creating their own users. */
export async function setUpTestBackend(): Promise<TestBackend> {
  const backend = await startTestBackend();
  afterEach(() => backend.clock.resetTime());
  afterAll(() => backend.stopBackend());
  return backend;
}
