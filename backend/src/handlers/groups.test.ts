import { randomUUID } from 'node:crypto';

import { GROUP_MAX_MEMBER_COUNT } from '@sameroll/contracts/chats';
import {
  createTestGroup,
  fetchChat,
  fetchMessages,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendPair,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('does not restore a member who left when the creation is repeated', async () => {
  const [owner, member] = await createFriendPair(backend);
  const input = { id: randomUUID(), kind: 'group', memberIds: [member.id] };
  await owner.post('/chats', input);
  await member.delete(`/chats/${input.id}/members/${member.id}`);

  const response = await owner.post('/chats', input);

  expect(response.body).toMatchObject({ id: input.id, memberIds: [owner.id] });
});

test('ignores repeated member ids', async () => {
  const [owner, member] = await createFriendPair(backend);

  const chat = await createTestGroup(owner, [member, member, owner]);

  expect(chat.memberIds).toHaveLength(2);
});

test('lets any member add their own friend', async () => {
  const { member, chat } = await setUpGroup(backend);
  const invitee = await createTestFriend(backend, member);

  await member.post(`/chats/${chat.id}/members`, { memberIds: [invitee.id] });

  expect(await listIds(invitee, '/chats')).toEqual([chat.id]);
});

test("does not let a member add another member's friend", async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const invitee = await createTestFriend(backend, member);

  const response = await owner.post(`/chats/${chat.id}/members`, {
    memberIds: [invitee.id],
  });

  expect(response.body).toMatchObject({ code: 'not_friends' });
});

test('does not add a third member to a DM', async () => {
  const { user, chat } = await setUpDm(backend);
  const invitee = await createTestFriend(backend, user);

  const response = await user.post(`/chats/${chat.id}/members`, {
    memberIds: [invitee.id],
  });

  expect(response.status).toBe(400);
});

test('admits one of three concurrent invitees to a group of 31', async () => {
  const owner = await createTestUser(backend);
  const friends = await Promise.all(
    Array.from({ length: GROUP_MAX_MEMBER_COUNT + 1 }, () =>
      createTestFriend(backend, owner),
    ),
  );
  const chat = await createTestGroup(owner, friends.slice(3));

  const responses = await Promise.all(
    friends
      .slice(0, 3)
      .map(({ id }) =>
        owner.post(`/chats/${chat.id}/members`, { memberIds: [id] }),
      ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await fetchChat(owner, chat.id)).memberIds).toHaveLength(
    GROUP_MAX_MEMBER_COUNT,
  );
});

test('shows a new member the messages from joining on', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const invitee = await createTestFriend(backend, owner);
  await sendText(owner, chat.id, 'Before');

  await owner.post(`/chats/${chat.id}/members`, { memberIds: [invitee.id] });
  const laterMessage = await sendText(owner, chat.id, 'After');

  expect(await fetchMessages(invitee, chat.id)).toEqual([laterMessage]);
});

test('gives a new member no preview of an earlier message', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const invitee = await createTestFriend(backend, owner);
  await sendText(owner, chat.id);

  await owner.post(`/chats/${chat.id}/members`, { memberIds: [invitee.id] });

  expect(await fetchChat(invitee, chat.id)).toMatchObject({
    lastMessage: null,
    isUnread: false,
  });
});

test("keeps a member's history when that member is added again", async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const message = await sendText(owner, chat.id);

  await owner.post(`/chats/${chat.id}/members`, { memberIds: [member.id] });

  expect(await fetchMessages(member, chat.id)).toEqual([message]);
});

test('hides the group from a removed member', async () => {
  const { owner, member, chat } = await setUpGroup(backend);

  await owner.delete(`/chats/${chat.id}/members/${member.id}`);

  expect(await listIds(member, '/chats')).toEqual([]);
  expect((await member.get(`/chats/${chat.id}/messages`)).status).toBe(404);
});

test('sends a removed member chat.changed and no later message', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const socket = await openTestSocket(backend, member);
  await socket.drainEvents();

  await owner.delete(`/chats/${chat.id}/members/${member.id}`);
  await sendText(owner, chat.id);

  expect(await socket.drainEvents()).toEqual([
    { type: 'chat.changed', payload: { chatId: chat.id } },
  ]);
});

test('does not let a member remove another member', async () => {
  const { member, otherMember, chat } = await setUpGroup(backend);

  const response = await member.delete(
    `/chats/${chat.id}/members/${otherMember.id}`,
  );

  expect(response.body).toMatchObject({ code: 'owner_required' });
});

test('lets the owner rename the group', async () => {
  const { owner, member, chat } = await setUpGroup(backend);

  await owner.patch(`/chats/${chat.id}`, { name: ' Film\nclub ' });

  expect((await fetchChat(member, chat.id)).name).toBe('Film club');
});

test('does not let a member rename the group', async () => {
  const { member, chat } = await setUpGroup(backend);

  const response = await member.patch(`/chats/${chat.id}`, { name: 'Mine' });

  expect(response.body).toMatchObject({ code: 'owner_required' });
});

test('passes the group to the longest-standing member when the owner leaves', async () => {
  const [owner, firstMember] = await createFriendPair(backend);
  const chat = await createTestGroup(owner, [firstMember]);
  backend.clock.advanceTime({ minutes: 1 });
  const laterMember = await createTestFriend(backend, owner);
  await owner.post(`/chats/${chat.id}/members`, {
    memberIds: [laterMember.id],
  });

  await owner.delete(`/chats/${chat.id}/members/${owner.id}`);

  expect((await fetchChat(laterMember, chat.id)).ownerId).toBe(firstMember.id);
});

test('deletes the messages when the last member leaves', async () => {
  const [owner, member] = await createFriendPair(backend);
  const chat = await createTestGroup(owner, [member]);
  await sendText(owner, chat.id);

  await owner.delete(`/chats/${chat.id}/members/${owner.id}`);
  await member.delete(`/chats/${chat.id}/members/${member.id}`);

  expect(await backend.db('messages').where({ chat_id: chat.id })).toEqual([]);
});
