import { randomUUID } from 'node:crypto';

import {
  createTestGroup,
  fetchChat,
  openDm,
  sendText,
  setUpDm,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendPair,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('gives a pair one DM when both open it at once', async () => {
  const [user, friend] = await createFriendPair(backend);

  const [chat, friendChat] = await Promise.all([
    openDm(user, friend),
    openDm(friend, user),
  ]);

  expect(friendChat.id).toBe(chat.id);
  expect(await listIds(user, '/chats')).toEqual([chat.id]);
});

test.each(['dm', 'group'])('refuses a %s with a non-friend', async kind => {
  const user = await createTestUser(backend);
  const nonFriend = await createTestUser(backend);

  const response = await user.post('/chats', {
    id: randomUUID(),
    kind,
    memberIds: [nonFriend.id],
  });

  expect(response.body).toMatchObject({ code: 'not_friends' });
  expect(await listIds(user, '/chats')).toEqual([]);
});

test.each(['dm', 'group'])(
  "returns id_conflict for a %s with the id of other people's chat",
  async kind => {
    const { chat } = await setUpDm(backend);
    const [user, friend] = await createFriendPair(backend);

    const response = await user.post('/chats', {
      id: chat.id,
      kind,
      memberIds: [friend.id],
    });

    expect(response.body).toMatchObject({ code: 'id_conflict' });
  },
);

test.each([
  ['get', '', undefined],
  ['get', '/messages', undefined],
  ['get', '/changes?afterRevision=0', undefined],
  ['patch', '', { name: 'Renamed' }],
  ['post', '/members', { memberIds: [randomUUID()] }],
  ['delete', `/members/${randomUUID()}`, undefined],
  ['put', '/mute', undefined],
  ['put', '/read-marker', { sequenceNumber: 1 }],
] as const)(
  'answers a non-member with 404 on route %#',
  async (method, path, body) => {
    const { chat } = await setUpDm(backend);
    const nonMember = await createTestUser(backend);

    const response = await nonMember[method](`/chats/${chat.id}${path}`, body);

    expect(response.body).toMatchObject({ code: 'not_found' });
  },
);

test('lists the chat with the newest message first', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const group = await createTestGroup(user, [friend]);
  backend.clock.advanceTime({ minutes: 1 });

  await sendText(friend, chat.id);

  expect(await listIds(user, '/chats')).toEqual([chat.id, group.id]);
});

test('marks a chat unread for the recipient only', async () => {
  const { user, friend, chat } = await setUpDm(backend);

  await sendText(user, chat.id);

  expect((await fetchChat(friend, chat.id)).isUnread).toBe(true);
  expect((await fetchChat(user, chat.id)).isUnread).toBe(false);
});

test('clears the unread state when the marker reaches the last message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { sequenceNumber } = await sendText(user, chat.id);

  await friend.put(`/chats/${chat.id}/read-marker`, { sequenceNumber });

  expect((await fetchChat(friend, chat.id)).isUnread).toBe(false);
});

test('clears the unread state when the unread message is deleted', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { id } = await sendText(user, chat.id);

  await user.delete(`/messages/${id}`);

  expect((await fetchChat(friend, chat.id)).isUnread).toBe(false);
});

test('does not move the read marker back', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(user, chat.id);
  await friend.put(`/chats/${chat.id}/read-marker`, { sequenceNumber: 1 });

  await friend.put(`/chats/${chat.id}/read-marker`, { sequenceNumber: 0 });

  expect((await fetchChat(friend, chat.id)).readSequenceNumber).toBe(1);
});

test('does not let the read marker cover future messages', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await friend.put(`/chats/${chat.id}/read-marker`, { sequenceNumber: 99 });

  await sendText(user, chat.id);

  expect((await fetchChat(friend, chat.id)).isUnread).toBe(true);
});

test('tells the sender nothing when a message is read', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const socket = await openTestSocket(backend, user);
  const { sequenceNumber } = await sendText(user, chat.id);
  await socket.drainEvents();

  await friend.put(`/chats/${chat.id}/read-marker`, { sequenceNumber });

  expect(await socket.drainEvents()).toEqual([]);
});

test('stores no notification for a member who has muted the chat', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await friend.put(`/chats/${chat.id}/mute`);

  const { id } = await sendText(user, chat.id);

  expect(await backend.db('notifications').where({ message_id: id })).toEqual(
    [],
  );
});

test('notifies a member again after unmuting', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await friend.put(`/chats/${chat.id}/mute`);
  await friend.delete(`/chats/${chat.id}/mute`);

  const { id } = await sendText(user, chat.id);

  expect(
    await backend.db('notifications').where({ message_id: id }),
  ).toMatchObject([{ recipient_id: friend.id, kind: 'message' }]);
});
