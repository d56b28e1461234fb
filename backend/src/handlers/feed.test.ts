import { FEED_PAGE_SIZE } from '@sameroll/contracts/posts';
import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import {
  createFriendPair,
  createTestFriend,
  createTestUser,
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

test("omits the viewer's own posts from the feed", async () => {
  const [author] = await createFriendPair(backend);

  await createTestPost(author);

  expect(await listIds(author, '/feed')).toEqual([]);
});

test.each([0, 7])(
  'orders %i-day-old posts by publish time across more authors than one page holds',
  async days => {
    backend.clock.advanceTime({ days: -days });
    const viewer = await createTestUser(backend);
    const expectedIds = [];
    for (let index = 0; index < 25; index++) {
      backend.clock.advanceTime({ minutes: 1 });
      expectedIds.unshift(
        (await createTestPost(await createTestFriend(backend, viewer))).id,
      );
    }

    const { body } = await viewer.get('/feed');
    const secondPageIds = await listIds(
      viewer,
      `/feed?cursor=${body.nextCursor}`,
    );

    expect([...body.items.map(post => post.id), ...secondPageIds]).toEqual(
      expectedIds,
    );
  },
);

test("pages 45 posts with one timestamp without repeats when each cursor's post is deleted", async () => {
  const [author, viewer] = await createFriendPair(backend);
  backend.clock.setTime(new Date());
  await Promise.all(Array.from({ length: 45 }, () => createTestPost(author)));
  const pages = [];

  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.get(`/feed?cursor=${cursor}`);
    pages.push(body.items.map(post => post.id));
    await author.delete(`/posts/${body.items.at(-1).id}`);
    cursor = body.nextCursor;
  }

  expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flat()).size).toBe(45);
});

test('returns 400 for a malformed cursor', async () => {
  const viewer = await createTestUser(backend);

  expect((await viewer.get('/feed?cursor=abc')).body.code).toBe(
    'validation_failed',
  );
});
