import { fetchMessages, setUpGroup } from '@sameroll/dev/testing/testChats';
import {
  requestGuessGame,
  setUpGroupOfFriends,
  setUpGuessGame,
} from '@sameroll/dev/testing/testGames';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

// With two authors, the probability that one is never drawn is 2^-29.
const DRAW_COUNT = 30;

test('starts no game when only one member has posts', async () => {
  const { owner, member, chat } = await setUpGroupOfFriends(backend);
  await createTestPost(member);
  await createTestPost(member);

  expect((await requestGuessGame(owner, chat.id)).body.code).toBe(
    'not_enough_snaps',
  );
  expect(await fetchMessages(member, chat.id)).toEqual([]);
});

test.each(['best', 'custom'])(
  'does not draw a post with visibility %s that every member can see',
  async visibility => {
    const { owner, member, otherMember, chat } =
      await setUpGroupOfFriends(backend);
    await createTestPost(owner);
    await member.put(`/best-friends/${owner.id}`);
    await member.put(`/best-friends/${otherMember.id}`);
    await createTestPost(member, {
      visibility,
      audienceIds: [owner.id, otherMember.id],
    });

    expect((await requestGuessGame(owner, chat.id)).status).toBe(409);
  },
);

test('does not draw a deleted post', async () => {
  const { starter, author, chat, post } = await setUpGuessGame(backend);
  await author.delete(`/posts/${post.id}`);

  expect((await requestGuessGame(starter, chat.id)).status).toBe(409);
});

test('does not draw a post whose author is not a friend of every member', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await createTestPost(owner);
  await createTestPost(member);

  expect((await requestGuessGame(owner, chat.id)).status).toBe(409);
});

test('does not draw a post that a new member cannot see', async () => {
  const { starter, chat } = await setUpGuessGame(backend);
  const { id } = await createTestFriend(backend, starter);
  await starter.post(`/chats/${chat.id}/members`, { memberIds: [id] });

  expect((await requestGuessGame(starter, chat.id)).status).toBe(409);
});

test('does not draw the post of a member who has left', async () => {
  const { starter, author, chat } = await setUpGuessGame(backend);
  await author.delete(`/chats/${chat.id}/members/${author.id}`);

  expect((await requestGuessGame(starter, chat.id)).status).toBe(409);
});

test('draws every eligible post and no other', async () => {
  const { starter, author, chat, post, otherPost } =
    await setUpGuessGame(backend);
  await createTestPost(author, { visibility: 'private' });

  const responses = await Promise.all(
    Array.from({ length: DRAW_COUNT }, () =>
      requestGuessGame(starter, chat.id),
    ),
  );

  const gameIds = responses.map(({ body }) => body.id);
  const postIds = await backend
    .db('guess_games')
    .whereIn('id', gameIds)
    .pluck('post_id');
  expect(new Set(postIds)).toEqual(new Set([post.id, otherPost.id]));
});

test('starts one game when the request is repeated', async () => {
  const { starter, chat, game } = await setUpGuessGame(backend);

  const repeat = await requestGuessGame(starter, chat.id, game.id);

  expect(await fetchMessages(starter, chat.id)).toEqual([repeat.body]);
});
