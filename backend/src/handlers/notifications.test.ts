import { randomUUID } from 'node:crypto';

import { addTestSnap, setUpAlbum } from '@sameroll/dev/testing/testAlbums';
import {
  openDm,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import {
  sendTestInstant,
  setUpInstant,
} from '@sameroll/dev/testing/testInstants';
import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import {
  createTestFamily,
  lockTeen,
  setLimits,
} from '@sameroll/dev/testing/testParents';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendPair,
  createTestFriend,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { NOTIFICATION_RETENTION_DAYS } from '../services/notifications';

const backend = await setUpTestBackend();

async function listNotifications(user, kind) {
  const { items } = await requireSuccess(user.get('/notifications'));
  return items.filter(item => !kind || item.kind === kind);
}

async function setUpComment() {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author);
  const commentsUrl = `/posts/${post.id}/comments`;
  const id = randomUUID();
  await requireSuccess(friend.post(commentsUrl, { id, body: 'Lovely' }));
  return { author, friend, post, commentUrl: `${commentsUrl}/${id}` };
}

test('lists a comment with its actor, text and photo', async () => {
  const { author, friend, post } = await setUpComment();

  expect(await listNotifications(author, 'comment')).toMatchObject([
    {
      actor: { id: friend.id },
      postId: post.id,
      text: 'Lovely',
      snap: post.snap,
      isRead: false,
    },
  ]);
});

test('does not notify the actor', async () => {
  const { user, chat } = await setUpDm(backend);

  await sendText(user, chat.id);

  expect(await listNotifications(user, 'message')).toEqual([]);
});

test('sends a message before its notification', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const socket = await openTestSocket(backend, friend);

  const { id } = await sendText(user, chat.id);

  const events = await socket.drainEvents();
  expect(events.filter(({ type }) => type !== 'streaks.changed')).toMatchObject(
    [
      { type: 'message.changed', payload: { message: { id } } },
      { type: 'notification.created' },
    ],
  );
});

test('omits a deleted comment', async () => {
  const { author, friend, commentUrl } = await setUpComment();

  await friend.delete(commentUrl);

  expect(await listNotifications(author, 'comment')).toEqual([]);
});

test('omits everything from an actor who has blocked the recipient', async () => {
  const { author, friend } = await setUpComment();

  await friend.put(`/blocks/${author.id}`);

  expect(await listNotifications(author)).toEqual([]);
});

test('omits a muted kind', async () => {
  const { author } = await setUpComment();

  await author.patch('/profile', { mutedNotificationKinds: ['comment'] });

  expect(await listNotifications(author)).toMatchObject([
    { kind: 'friend_accepted' },
  ]);
});

test('does not deliver later what happened while a kind was muted', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await user.patch('/profile', { mutedNotificationKinds: ['message'] });
  await sendText(friend, chat.id);

  await user.patch('/profile', { mutedNotificationKinds: [] });

  expect(await listNotifications(user, 'message')).toEqual([]);
});

test("lists only a chat's newest message", async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);

  await sendText(member, chat.id, 'First');
  await sendText(otherMember, chat.id, 'Second');

  expect(await listNotifications(owner, 'message')).toMatchObject([
    {
      chatId: chat.id,
      subjectName: 'Lake crew',
      text: 'Second',
      actor: { id: otherMember.id },
    },
  ]);
});

test("lists one notification for a friend's Instants", async () => {
  const { sender, recipient } = await setUpInstant(backend);

  await sendTestInstant(sender, recipient);

  expect(await listNotifications(recipient, 'instant')).toHaveLength(1);
});

test("keeps a group's notification when a blocked member writes", async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);
  await owner.put(`/blocks/${otherMember.id}`);

  await sendText(member, chat.id, 'Visible');
  await sendText(otherMember, chat.id, 'Hidden');

  expect(await listNotifications(owner, 'message')).toMatchObject([
    { text: 'Visible' },
  ]);
});

test('omits a deleted message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(friend, chat.id);

  await friend.delete(`/messages/${message.id}`);

  expect(await listNotifications(user, 'message')).toEqual([]);
});

test('omits a muted chat', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(friend, chat.id);

  await user.put(`/chats/${chat.id}/mute`);

  expect(await listNotifications(user, 'message')).toEqual([]);
});

test('omits a group that the recipient has left', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await sendText(owner, chat.id);

  await member.delete(`/chats/${chat.id}/members/${member.id}`);

  expect(await listNotifications(member, 'message')).toEqual([]);
});

test('counts a message as read once it is read in its chat', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { sequenceNumber } = await sendText(friend, chat.id);

  await requireSuccess(
    user.put(`/chats/${chat.id}/read-marker`, { sequenceNumber }),
  );

  expect(await listNotifications(user, 'message')).toMatchObject([
    { isRead: true },
  ]);
});

test("lists one notification for a member's snaps in an album", async () => {
  const { owner, member, album } = await setUpAlbum(backend);

  await addTestSnap(member, album.id);
  await addTestSnap(member, album.id);

  expect(await listNotifications(owner, 'album_snap')).toMatchObject([
    { albumId: album.id, subjectName: 'Road trip' },
  ]);
});

test('omits an album snap that was removed', async () => {
  const { owner, member, album, albumUrl } = await setUpAlbum(backend);
  const snap = await addTestSnap(member, album.id);

  await member.delete(`${albumUrl}/snaps/${snap.id}`);

  expect(await listNotifications(owner, 'album_snap')).toEqual([]);
});

test('omits an album that the recipient was removed from', async () => {
  const { owner, member, albumUrl } = await setUpAlbum(backend);

  await owner.delete(`${albumUrl}/members/${member.id}`);

  expect(await listNotifications(member, 'album_invite')).toEqual([]);
});

test('omits a feature that a parent has disabled', async () => {
  const family = await createTestFamily(backend);
  const friend = await createTestFriend(backend, family.teen);
  await sendText(friend, (await openDm(friend, family.teen)).id);

  await setLimits(family, { disabled: ['dms'] });

  expect(await listNotifications(family.teen, 'message')).toEqual([]);
});

test('refuses the list to a locked teen', async () => {
  const family = await createTestFamily(backend);

  await lockTeen(backend, family);

  expect((await family.teen.get('/notifications')).status).toBe(403);
});

test('leaves notifications newer than the read marker unread', async () => {
  const { author } = await setUpComment();
  const [{ createdAt }] = await listNotifications(author, 'friend_accepted');

  await author.put('/notifications/read-marker', { createdAt });

  expect(await listNotifications(author)).toMatchObject([
    { kind: 'comment', isRead: false },
    { kind: 'friend_accepted', isRead: true },
  ]);
});

test('deletes only the notifications past the retention period', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  backend.clock.advanceTime({ days: 2 });
  await sendText(friend, chat.id);
  backend.clock.advanceTime({ days: NOTIFICATION_RETENTION_DAYS - 1 });

  await runScheduledTask(backend, 'deleteOldNotifications');

  expect(await listNotifications(user)).toMatchObject([{ kind: 'message' }]);
});
