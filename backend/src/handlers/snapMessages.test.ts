import { randomUUID } from 'node:crypto';

import {
  fetchMessages,
  sendSnap,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function setUpGroupSnap() {
  const group = await setUpGroup(backend);
  const snap = await createTestSnap(group.owner);
  const message = await sendSnap(group.owner, group.chat.id, snap.id);
  return { ...group, snap, message, mediaUrl: `/media/${snap.mediaKey}` };
}

test("serves a snap's image to a member", async () => {
  const { member, mediaUrl } = await setUpGroupSnap();

  expect((await member.get(mediaUrl)).status).toBe(200);
});

test('does not serve the image to a friend outside the chat', async () => {
  const { owner, mediaUrl } = await setUpGroupSnap();
  const friend = await createTestFriend(backend, owner);

  expect((await friend.get(mediaUrl)).status).toBe(404);
});

test('does not serve the image to a member who joined later', async () => {
  const { owner, chat, mediaUrl } = await setUpGroupSnap();
  const invitee = await createTestFriend(backend, owner);

  await owner.post(`/chats/${chat.id}/members`, { memberIds: [invitee.id] });

  expect((await invitee.get(mediaUrl)).status).toBe(404);
});

test('stops serving the image to a member who left', async () => {
  const { member, chat, mediaUrl } = await setUpGroupSnap();

  await member.delete(`/chats/${chat.id}/members/${member.id}`);

  expect((await member.get(mediaUrl)).status).toBe(404);
});

test('stops serving the image to a blocked member', async () => {
  const { owner, member, mediaUrl } = await setUpGroupSnap();

  await owner.put(`/blocks/${member.id}`);

  expect((await member.get(mediaUrl)).status).toBe(404);
});

test('stops serving the image when its message is deleted', async () => {
  const { owner, member, message, mediaUrl } = await setUpGroupSnap();

  await owner.delete(`/messages/${message.id}`);

  expect((await member.get(mediaUrl)).status).toBe(404);
});

test("refuses to forward someone else's snap", async () => {
  const { member, chat, snap } = await setUpGroupSnap();

  const response = await member.post(`/chats/${chat.id}/messages`, {
    id: randomUUID(),
    kind: 'snap',
    body: { snapId: snap.id },
  });

  expect(response.body).toMatchObject({ code: 'media_not_found' });
});

test("deletes and revises the message when the snap's post is deleted", async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const post = await createTestPost(user);
  await sendSnap(user, chat.id, post.snapId);

  await user.delete(`/posts/${post.id}`);

  expect(await fetchMessages(friend, chat.id)).toMatchObject([
    { kind: 'deleted', revision: 2 },
  ]);
});

test('does not grant the private post of a sent snap', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const post = await createTestPost(user, { visibility: 'private' });

  await sendSnap(user, chat.id, post.snapId);

  expect((await friend.get(`/posts/${post.id}`)).status).toBe(404);
});
