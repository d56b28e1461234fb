import { randomUUID } from 'node:crypto';

import { listIds } from '@sameroll/dev/testing/testClient';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { listMediaFiles } from '@sameroll/dev/testing/testMedia';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import {
  createFriendPair,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('stores one post when the same request arrives three times at once', async () => {
  const author = await createTestUser(backend);
  const input = {
    id: randomUUID(),
    snapId: (await createTestSnap(author)).id,
    visibility: 'all',
  };

  const responses = await Promise.all(
    [1, 2, 3].map(() => author.post('/posts', input)),
  );

  expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
  expect(await listIds(author, '/journal')).toEqual([input.id]);
});

test('does not widen a narrowed post when its creation is repeated', async () => {
  const author = await createTestUser(backend);
  const { id, snapId } = await createTestPost(author);
  await author.patch(`/posts/${id}`, { visibility: 'private' });

  const { body } = await author.post('/posts', {
    id,
    snapId,
    visibility: 'all',
  });

  expect(body.visibility).toBe('private');
});

test('returns 410 when the creation of a deleted post is repeated', async () => {
  const author = await createTestUser(backend);
  const { id, snapId } = await createTestPost(author);
  await author.delete(`/posts/${id}`);

  expect(
    (await author.post('/posts', { id, snapId, visibility: 'all' })).status,
  ).toBe(410);
});

test("returns 409 for the id of another user's post", async () => {
  const [author, friend] = await createFriendPair(backend);
  const { id } = await createTestPost(author);

  await expect(createTestPost(friend, { id })).rejects.toThrow('id_conflict');
});

test("returns 404 for another user's snap", async () => {
  const [author, friend] = await createFriendPair(backend);
  const snap = await createTestSnap(author);

  expect(
    (
      await friend.post('/posts', {
        id: randomUUID(),
        snapId: snap.id,
        visibility: 'all',
      })
    ).status,
  ).toBe(404);
});

test('returns 404 when a friend edits or deletes a post', async () => {
  const [author, friend] = await createFriendPair(backend);
  const { id } = await createTestPost(author);

  expect(
    (await friend.patch(`/posts/${id}`, { caption: 'Edited' })).status,
  ).toBe(404);
  expect((await friend.delete(`/posts/${id}`)).status).toBe(404);
});

test('deletes the files of a deleted post', async () => {
  const author = await createTestUser(backend);
  const post = await createTestPost(author);

  await author.delete(`/posts/${post.id}`);
  await runQueuedJobs(backend);

  expect(await listMediaFiles(backend, post.snap.mediaKey)).toEqual([]);
});

test('keeps the UTC offset of the capture time', async () => {
  const author = await createTestUser(backend, { timeZone: 'Asia/Tokyo' });

  const { snap } = await createTestPost(author, {
    takenAt: '2027-01-31T21:08:00-08:00',
  });

  expect(snap.takenAt).toBe('2027-01-31T21:08:00.000-08:00');
});

test('orders the journal by local capture time', async () => {
  const author = await createTestUser(backend);
  const tokyoPost = await createTestPost(author, {
    takenAt: '2027-02-01T08:00:00+09:00',
  });
  const losAngelesPost = await createTestPost(author, {
    takenAt: '2027-01-31T21:08:00-08:00',
  });

  expect(await listIds(author, '/journal')).toEqual([
    tokyoPost.id,
    losAngelesPost.id,
  ]);
});
