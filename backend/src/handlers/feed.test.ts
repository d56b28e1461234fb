import { FEED_PAGE_SIZE } from '@sameroll/contracts/posts';
import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import {
  createFriendPair,
  createTestFriend,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

/** Returns the ids, newest first. */
async function createPosts(author, postCount, interval) {
  const postIds = [];
  for (let index = 0; index < postCount; index++) {
    postIds.unshift((await createTestPost(author)).id);
    backend.clock.advanceTime(interval);
  }
  return postIds;
}

test('omits hidden posts from a page that recent posts fill', async () => {
  const [viewer, author] = await createFriendPair(backend);
  const otherFriend = await createTestFriend(backend, author);
  const postIds = await createPosts(author, FEED_PAGE_SIZE + 1, { seconds: 1 });

  await createTestPost(author, { visibility: 'private' });
  await createTestPost(author, { visibility: 'best' });
  await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [otherFriend.id],
  });
  await createTestPost(otherFriend);

  expect(await listIds(viewer, '/feed')).toEqual(
    postIds.slice(0, FEED_PAGE_SIZE),
  );
});

test('continues without a gap from recent posts to old ones', async () => {
  const [viewer, author] = await createFriendPair(backend);
  backend.clock.advanceTime({ days: -10 });
  const oldIds = await createPosts(author, 10, { days: 1 });
  const recentIds = await createPosts(author, FEED_PAGE_SIZE + 5, {
    seconds: 1,
  });
  const { nextCursor } = (await viewer.get('/feed')).body;

  const secondPageIds = await listIds(viewer, `/feed?cursor=${nextCursor}`);

  expect(secondPageIds).toEqual([
    ...recentIds.slice(FEED_PAGE_SIZE),
    ...oldIds,
  ]);
});
