import { randomUUID } from 'node:crypto';

import { COMMENT_PAGE_SIZE } from '@sameroll/contracts/comments';
import { listIds } from '@sameroll/dev/testing/testClient';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import {
  createPostWithViewers,
  createTestComment,
} from '@sameroll/dev/testing/testReactions';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

/** A post with one comment, by friend. */
async function createCommentedPost() {
  const { post, ...users } = await createPostWithViewers(backend);
  const comment = await createTestComment(users.friend, post.id);
  const listUrl = `/posts/${post.id}/comments`;
  const commentUrl = `${listUrl}/${comment.id}`;
  return { ...users, post, comment, listUrl, commentUrl };
}

test('shows a comment to everyone who sees the post', async () => {
  const { otherFriend, comment, listUrl } = await createCommentedPost();

  expect((await otherFriend.get(listUrl)).body.items).toEqual([comment]);
});

test.each([
  ['500 family emoji', 201, '👨‍👩‍👧‍👦'.repeat(500)],
  ['501 characters', 400, 'a'.repeat(501)],
  ['a blank body', 400, ' \n\u200B'],
  ['NUL', 400, 'a\0b'],
])('answers %s with %i', async (_description, expectedStatus, body) => {
  const { friend, listUrl } = await createCommentedPost();

  const { status } = await friend.post(listUrl, { id: randomUUID(), body });

  expect(status).toBe(expectedStatus);
});

test('pages comments that share a timestamp without repeats', async () => {
  backend.clock.setTime(new Date());
  const { friend, post, listUrl } = await createCommentedPost();
  for (let index = 0; index < COMMENT_PAGE_SIZE; index += 1) {
    await createTestComment(friend, post.id);
  }

  const firstPage = (await friend.get(listUrl)).body;
  const lastIds = await listIds(
    friend,
    `${listUrl}?cursor=${firstPage.nextCursor}`,
  );

  expect(lastIds).toHaveLength(1);
  expect(firstPage.items.map(({ id }) => id)).not.toContain(lastIds[0]);
});

test('lists the newest comment first', async () => {
  const { friend, post, comment, listUrl } = await createCommentedPost();
  backend.clock.advanceTime({ minutes: 1 });

  const newComment = await createTestComment(friend, post.id);

  expect(await listIds(friend, listUrl)).toEqual([newComment.id, comment.id]);
});

test('returns the stored comment when its creation is repeated', async () => {
  const { friend, comment, listUrl } = await createCommentedPost();

  const { body } = await friend.post(listUrl, { id: comment.id, body: 'New' });

  expect(body).toEqual(comment);
});

test('notifies the author once when a comment is repeated', async () => {
  const { author, friend, comment, listUrl } = await createCommentedPost();

  await friend.post(listUrl, comment);

  expect(
    await backend.db('notifications').where({ comment_id: comment.id }),
  ).toMatchObject([{ kind: 'comment', recipient_id: author.id }]);
});

test("returns 409 for the id of another user's comment", async () => {
  const { otherFriend, comment, listUrl } = await createCommentedPost();

  expect((await otherFriend.post(listUrl, comment)).status).toBe(409);
});

test('returns 410 when the creation of a deleted comment is repeated', async () => {
  const { friend, comment, listUrl, commentUrl } = await createCommentedPost();
  await friend.delete(commentUrl);

  expect((await friend.post(listUrl, comment)).status).toBe(410);
});

test.each(['friend', 'author'])(
  'lets the %s delete the comment',
  async role => {
    const { listUrl, commentUrl, ...users } = await createCommentedPost();

    await users[role].delete(commentUrl);

    expect(await listIds(users.otherFriend, listUrl)).toEqual([]);
  },
);

test('erases the text of a deleted comment', async () => {
  const { friend, comment, commentUrl } = await createCommentedPost();

  await friend.delete(commentUrl);

  expect(await backend.db('comments').where({ id: comment.id })).toMatchObject([
    { body: '' },
  ]);
});

test('returns 404 when another viewer deletes the comment', async () => {
  const { otherFriend, commentUrl } = await createCommentedPost();

  expect((await otherFriend.delete(commentUrl)).status).toBe(404);
});

test("returns 404 when a comment is deleted through the caller's own post", async () => {
  const { otherFriend, comment } = await createCommentedPost();
  const ownPost = await createTestPost(otherFriend);

  const { status } = await otherFriend.delete(
    `/posts/${ownPost.id}/comments/${comment.id}`,
  );

  expect(status).toBe(404);
});

test('returns 404 for reads and writes after unfriending', async () => {
  const { author, friend, listUrl } = await createCommentedPost();
  await author.delete(`/friends/${friend.id}`);

  const read = await friend.get(listUrl);
  const write = await friend.post(listUrl, { id: randomUUID(), body: 'Hi' });

  expect([read.status, write.status]).toEqual([404, 404]);
});

test.each([
  ['friend', 'otherFriend'],
  ['otherFriend', 'friend'],
])(
  'hides the comment and its count when %s blocks %s',
  async (blocker, blocked) => {
    const { listUrl, ...users } = await createCommentedPost();

    await users[blocker].put(`/blocks/${users[blocked].id}`);

    expect(await listIds(users.otherFriend, listUrl)).toEqual([]);
    expect((await users.otherFriend.get('/feed')).body.items).toMatchObject([
      { commentCount: 0 },
    ]);
  },
);

test('sends no event to a viewer who has blocked the author of a deleted comment', async () => {
  const { author, friend, otherFriend, commentUrl } =
    await createCommentedPost();
  await otherFriend.put(`/blocks/${friend.id}`);
  const socket = await openTestSocket(backend, otherFriend);

  await author.delete(commentUrl);

  expect(await socket.drainEvents('post.changed')).toEqual([]);
});

test('leaves no comment on a post that is deleted at the same time', async () => {
  const { author, friend, post, listUrl } = await createCommentedPost();
  const sendComment = () =>
    friend.post(listUrl, { id: randomUUID(), body: 'Hi' });

  await Promise.all([
    ...[1, 2, 3].map(sendComment),
    author.delete(`/posts/${post.id}`),
    ...[1, 2, 3].map(sendComment),
  ]);

  expect(await backend.db('comments').where({ post_id: post.id })).toEqual([]);
});
