import { rename } from 'node:fs/promises';

import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, onTestFinished, test } from 'vitest';

const backend = await setUpTestBackend();

test('returns 200 when the database and the disk work', async () => {
  expect((await backend.anonymous.get('/health')).status).toBe(200);
});

test('returns 503 when the media directory is missing', async () => {
  const directory = backend.config.MEDIA_DIRECTORY;
  await rename(directory, `${directory}-unmounted`);
  onTestFinished(() => rename(`${directory}-unmounted`, directory));

  expect(await backend.anonymous.get('/health')).toMatchObject({
    status: 503,
    body: { message: 'the media directory is not writable' },
  });
});

test('returns 503 when there is no database connection', async () => {
  await backend.db.destroy();
  onTestFinished(() => backend.db.initialize());

  expect(await backend.anonymous.get('/health')).toMatchObject({
    status: 503,
    body: { message: 'the database is unreachable' },
  });
});
