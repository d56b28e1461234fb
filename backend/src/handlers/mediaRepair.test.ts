import { randomUUID } from 'node:crypto';

import { listIds } from '@sameroll/dev/testing/testClient';
import {
  fetchInstant,
  requestOpen,
  setUpInstant,
} from '@sameroll/dev/testing/testInstants';
import {
  listMediaFiles,
  uploadTestImage,
} from '@sameroll/dev/testing/testMedia';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, onTestFinished, test } from 'vitest';

import { runOperatorCommand } from './operatorCommands';

const backend = await setUpTestBackend();
const { mediaStore } = backend;

async function runRepair(photoCount) {
  await runOperatorCommand(backend, ['repair-media', String(photoCount)]);
}

async function createPostWithoutFiles() {
  const user = await createTestUser(backend);
  const post = await createTestPost(user);
  await mediaStore.deleteRenditions(post.snap.mediaKey);
  return { user, post };
}

test('expires an unopened Instant whose file was not restored', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await mediaStore.deleteRenditions(instant.mediaKey);

  await runRepair(0);

  expect((await fetchInstant(recipient, instant)).state).toBe('expired');
  expect((await requestOpen(recipient, instant.id)).status).toBe(410);
});

test('keeps an Instant that has its file', async () => {
  const { recipient, instant } = await setUpInstant(backend);

  await runRepair(0);

  expect((await requestOpen(recipient, instant.id)).status).toBe(200);
});

test('deletes only the post whose files are missing', async () => {
  const { user } = await createPostWithoutFiles();
  const intactPost = await createTestPost(user);

  await runRepair(1);

  expect(await listIds(user, '/journal')).toEqual([intactPost.id]);
});

test('deletes the row of an unused upload whose files are missing', async () => {
  const user = await createTestUser(backend);
  const { mediaKey } = await uploadTestImage(user);
  await mediaStore.deleteRenditions(mediaKey);

  await runRepair(1);

  expect((await user.get(`/media/${mediaKey}`)).status).toBe(404);
});

test('deletes files that have no row', async () => {
  const mediaKey = randomUUID();
  await mediaStore.writeRendition(mediaKey, 'full', Buffer.from('jpeg'));

  await runRepair(1);

  expect(await listMediaFiles(backend, mediaKey)).toEqual([]);
});

test('prints the repair command with the number of photos to delete', async () => {
  await createPostWithoutFiles();
  onTestFinished(() => runRepair(1));

  expect(await runOperatorCommand(backend, ['check-media'])).toContain(
    'repair-media 1',
  );
});

test('changes nothing when PHOTO_COUNT differs from the number of photos to delete', async () => {
  const { user, post } = await createPostWithoutFiles();
  onTestFinished(() => runRepair(1));

  await expect(runRepair(0)).rejects.toThrow('would delete 1 photos');

  expect(await listIds(user, '/journal')).toEqual([post.id]);
});
