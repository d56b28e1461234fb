import { BOOST_MAX_COUNT } from '@sameroll/contracts/boosts';
import {
  buildBoostUrl,
  createPostWithViewers,
  createTestBoost,
} from '@sameroll/dev/testing/testReactions';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function listBoosts(viewer, post) {
  return (await viewer.get(`/posts/${post.id}`)).body.boosts;
}

test('shows a boost and its name to everyone who sees the post', async () => {
  const { friend, otherFriend, post } = await createPostWithViewers(backend);

  await createTestBoost(friend, post.id, '🔥');

  expect(await listBoosts(otherFriend, post)).toEqual([
    { emoji: '🔥', userId: friend.id, displayName: friend.profile.displayName },
  ]);
});

test('stores U+2764 and U+2764 U+FE0F as one boost', async () => {
  const { friend, post } = await createPostWithViewers(backend);

  await createTestBoost(friend, post.id, '\u2764');
  const { boosts } = await createTestBoost(friend, post.id, '\u2764\uFE0F');

  expect(boosts).toMatchObject([{ emoji: '\u2764\uFE0F' }]);
});

test('removes a boost by another spelling of its emoji', async () => {
  const { friend, post } = await createPostWithViewers(backend);
  await createTestBoost(friend, post.id, '\u2764\uFE0F');

  const { body } = await friend.delete(buildBoostUrl(post.id, '\u2764'));

  expect(body.boosts).toEqual([]);
});

test("does not remove another user's boost", async () => {
  const { author, friend, post } = await createPostWithViewers(backend);
  await createTestBoost(friend, post.id, '🔥');

  const { body } = await author.delete(buildBoostUrl(post.id, '🔥'));

  expect(body.boosts).toHaveLength(1);
});

test('accepts the longest emoji sequence', async () => {
  const { friend, post } = await createPostWithViewers(backend);

  const { boosts } = await createTestBoost(friend, post.id, '👩🏽‍❤️‍💋‍👨🏿');

  expect(boosts).toMatchObject([{ emoji: '👩🏽‍❤️‍💋‍👨🏿' }]);
});

test.each(['abc', '🔥🔥', '\0'])('returns 400 for the boost %j', async text => {
  const { friend, post } = await createPostWithViewers(backend);

  const { status } = await friend.put(buildBoostUrl(post.id, text));

  expect(status).toBe(400);
});

test('stops at the limit when more boosts arrive at once', async () => {
  const { friend, post } = await createPostWithViewers(backend);
  const emojis = [...'🍏🍎🍐🍊🍋🍌🍉🍇🍓🍒🍑🍍'];

  const responses = await Promise.all(
    emojis.map(emoji => friend.put(buildBoostUrl(post.id, emoji))),
  );

  expect(await listBoosts(friend, post)).toHaveLength(BOOST_MAX_COUNT);
  expect(responses.map(({ body }) => body.code)).toContain('too_many_boosts');
});

test.each(['put', 'delete'])(
  'returns 404 to %s from a friend outside the audience',
  async method => {
    const { author, friend, post } = await createPostWithViewers(backend);
    await author.patch(`/posts/${post.id}`, { visibility: 'best' });

    const { status } = await friend[method](buildBoostUrl(post.id, '🔥'));

    expect(status).toBe(404);
  },
);

test('hides boosts in both directions of a block', async () => {
  const { friend, otherFriend, post } = await createPostWithViewers(backend);
  await createTestBoost(friend, post.id, '🔥');
  await createTestBoost(otherFriend, post.id, '🌊');

  await friend.put(`/blocks/${otherFriend.id}`);

  expect(await listBoosts(friend, post)).toMatchObject([{ emoji: '🔥' }]);
  expect(await listBoosts(otherFriend, post)).toMatchObject([{ emoji: '🌊' }]);
});

test('leaves no boost on a post that is deleted at the same time', async () => {
  const { author, friend, post } = await createPostWithViewers(backend);

  await Promise.all([
    ...[...'🍏🍎🍐🍊🍋🍌'].map(emoji =>
      friend.put(buildBoostUrl(post.id, emoji)),
    ),
    author.delete(`/posts/${post.id}`),
  ]);

  expect(await backend.db('boosts').where({ post_id: post.id })).toEqual([]);
});

test('notifies the author once when a boost is repeated', async () => {
  const { author, friend, post } = await createPostWithViewers(backend);

  await Promise.all([1, 2, 3].map(() => createTestBoost(friend, post.id)));

  expect(
    await backend.db('notifications').where({ post_id: post.id }),
  ).toMatchObject([{ kind: 'boost', recipient_id: author.id }]);
});

test('deletes the notification with its boost', async () => {
  const { friend, post } = await createPostWithViewers(backend);
  await createTestBoost(friend, post.id, '🔥');

  await friend.delete(buildBoostUrl(post.id, '🔥'));

  expect(await backend.db('notifications').where({ post_id: post.id })).toEqual(
    [],
  );
});

test('sends post.changed to another viewer', async () => {
  const { friend, otherFriend, post } = await createPostWithViewers(backend);
  const socket = await openTestSocket(backend, otherFriend);

  await createTestBoost(friend, post.id);

  expect(await socket.drainEvents('post.changed')).toHaveLength(1);
});

test('sends no event to a viewer whom the booster has blocked', async () => {
  const { friend, otherFriend, post } = await createPostWithViewers(backend);
  await friend.put(`/blocks/${otherFriend.id}`);
  const socket = await openTestSocket(backend, otherFriend);

  await createTestBoost(friend, post.id);

  expect(await socket.drainEvents('post.changed')).toEqual([]);
});
