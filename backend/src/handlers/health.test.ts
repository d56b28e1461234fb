import { rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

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

test.each(['snaps', 'instants', 'uploads'])(
  'returns 503 when the subdirectory %s is not writable',
  async name => {
    // A file in its place, since permissions do not stop a process that runs as root.
    const filePath = path.join(backend.config.MEDIA_DIRECTORY, name);
    await writeFile(filePath, '');
    onTestFinished(() => rm(filePath));

    expect((await backend.anonymous.get('/health')).status).toBe(503);
  },
);

test('returns 503 when there is no database connection', async () => {
  await backend.db.destroy();
  onTestFinished(() => backend.db.initialize());

  expect(await backend.anonymous.get('/health')).toMatchObject({
    status: 503,
    body: { message: 'the database is unreachable' },
  });
});
