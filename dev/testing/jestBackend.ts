import { startTestBackend, type TestBackend } from './testBackend';

/** One backend for the calling test file. The result is empty until beforeAll has run. */
export function setUpTestBackend(): TestBackend {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend());
  });
  afterEach(() => backend.clock.resetTime());
  afterAll(() => backend.stopBackend());
  return backend;
}
