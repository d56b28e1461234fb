import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import {
  createFriendPair,
  createFriendship,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

const VISIBLE = { isInFeed: true, postStatus: 200, mediaStatus: 200 };
const HIDDEN = { isInFeed: false, postStatus: 404, mediaStatus: 404 };

async function getAccess(viewer, post) {
  return {
    isInFeed: (await listIds(viewer, '/feed')).includes(post.id),
    postStatus: (await viewer.get(`/posts/${post.id}`)).status,
    mediaStatus: (await viewer.get(`/media/${post.snap.mediaKey}`)).status,
  };
}

test.each([
  ['all', VISIBLE],
  ['best', HIDDEN],
  ['custom', HIDDEN],
  ['private', HIDDEN],
])(
  'with visibility %s, gives an unlisted friend %j',
  async (visibility, expectedAccess) => {
    const [author, friend] = await createFriendPair(backend);

    const post = await createTestPost(author, { visibility });

    expect(await getAccess(friend, post)).toEqual(expectedAccess);
  },
);

test('hides a post from a user whose friend request is pending', async () => {
  const [author, requester] = [
    await createTestUser(backend),
    await createTestUser(backend),
  ];
  await requester.post('/friend-requests', { userId: author.id });

  expect(await getAccess(requester, await createTestPost(author))).toEqual(
    HIDDEN,
  );
});

test('evaluates Best Friends at read time', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, { visibility: 'best' });

  await author.put(`/best-friends/${friend.id}`);

  expect(await getAccess(friend, post)).toEqual(VISIBLE);
});

test("ignores the viewer's own Best Friends list", async () => {
  const [author, friend] = await createFriendPair(backend);
  await friend.put(`/best-friends/${author.id}`);

  expect(
    await getAccess(
      friend,
      await createTestPost(author, { visibility: 'best' }),
    ),
  ).toEqual(HIDDEN);
});

test('shows a custom post only to its audience', async () => {
  const [author, listedFriend] = await createFriendPair(backend);
  const unlistedFriend = await createTestFriend(backend, author);

  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [listedFriend.id],
  });

  expect(await getAccess(listedFriend, post)).toEqual(VISIBLE);
  expect(await getAccess(unlistedFriend, post)).toEqual(HIDDEN);
});

test('hides a custom post from its audience after unfriending', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [friend.id],
  });

  await author.delete(`/friends/${friend.id}`);

  expect(await getAccess(friend, post)).toEqual(HIDDEN);
});

test('drops an audience id that is not a friend at publish time', async () => {
  const [author, otherUser] = [
    await createTestUser(backend),
    await createTestUser(backend),
  ];
  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [otherUser.id],
  });

  await createFriendship(author, otherUser);

  expect(await getAccess(otherUser, post)).toEqual(HIDDEN);
});

test('hides a post from a viewer who has blocked its author', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author);

  await friend.put(`/blocks/${author.id}`);

  expect(await getAccess(friend, post)).toEqual(HIDDEN);
});

test('replaces the audience when the visibility is edited', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [friend.id],
  });
  const otherFriend = await createTestFriend(backend, author);

  await author.patch(`/posts/${post.id}`, {
    visibility: 'custom',
    audienceIds: [otherFriend.id],
  });

  expect(await getAccess(friend, post)).toEqual(HIDDEN);
  expect(await getAccess(otherFriend, post)).toEqual(VISIBLE);
});

test('sends visibility and audienceIds to the author only', async () => {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, {
    visibility: 'custom',
    audienceIds: [friend.id],
  });

  const { body } = await friend.get(`/posts/${post.id}`);

  expect(post).toMatchObject({
    visibility: 'custom',
    audienceIds: [friend.id],
  });
  expect(body).toEqual({
    ...post,
    visibility: undefined,
    audienceIds: undefined,
  });
});

test('returns 401 for media without a token', async () => {
  const post = await createTestPost(await createTestUser(backend));

  expect(
    (await backend.anonymous.get(`/media/${post.snap.mediaKey}`)).status,
  ).toBe(401);
});
