import {
  buildTextInput,
  fetchChat,
  fetchMessages,
  openDm,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createFriendship } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { describe, expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('keeps a DM readable after unfriending', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(user, chat.id);

  await user.delete(`/friends/${friend.id}`);

  expect(await fetchMessages(friend, chat.id)).toEqual([message]);
  expect((await fetchChat(friend, chat.id)).isReadOnly).toBe(true);
});

test('refuses a message to a DM after unfriending', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await user.delete(`/friends/${friend.id}`);

  const response = await friend.post(
    `/chats/${chat.id}/messages`,
    buildTextInput(),
  );

  expect(response.body).toMatchObject({ code: 'chat_read_only' });
});

test('reopens the same DM when the pair become friends again', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await user.delete(`/friends/${friend.id}`);

  await createFriendship(user, friend);

  expect(await openDm(user, friend)).toMatchObject({
    id: chat.id,
    isReadOnly: false,
  });
});

test('leaves a DM read-only after unblocking', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await user.put(`/blocks/${friend.id}`);

  await user.delete(`/blocks/${friend.id}`);

  expect((await fetchChat(user, chat.id)).isReadOnly).toBe(true);
});

test('still delivers group messages between former friends', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await owner.delete(`/friends/${member.id}`);

  const message = await sendText(member, chat.id);

  expect(await fetchMessages(owner, chat.id)).toEqual([message]);
});

describe.each(['blocker', 'blocked user'])('for the %s', viewerRole => {
  function createBlock(viewer, hiddenUser) {
    return viewerRole === 'blocker'
      ? viewer.put(`/blocks/${hiddenUser.id}`)
      : hiddenUser.put(`/blocks/${viewer.id}`);
  }

  test('hides the DM', async () => {
    const { user, friend, chat } = await setUpDm(backend);
    await sendText(user, chat.id);

    await createBlock(user, friend);

    expect(await listIds(user, '/chats')).toEqual([]);
    expect((await user.get(`/chats/${chat.id}/messages`)).status).toBe(404);
  });

  test('returns 404 to a message for the DM', async () => {
    const { user, friend, chat } = await setUpDm(backend);
    await createBlock(user, friend);

    const response = await user.post(
      `/chats/${chat.id}/messages`,
      buildTextInput(),
    );

    expect(response.status).toBe(404);
  });

  test("hides the other's group messages from nobody else", async () => {
    const { owner, member, otherMember, chat } = await setUpGroup(backend);
    const message = await sendText(otherMember, chat.id);

    await createBlock(member, otherMember);

    expect(await fetchMessages(member, chat.id)).toEqual([]);
    expect(await fetchMessages(owner, chat.id)).toEqual([message]);
  });

  test("leaves the other's message out of the preview and the unread state", async () => {
    const { member, otherMember, chat } = await setUpGroup(backend);
    await createBlock(member, otherMember);
    const ownMessage = await sendText(member, chat.id);

    await sendText(otherMember, chat.id);

    expect(await fetchChat(member, chat.id)).toMatchObject({
      lastMessage: ownMessage,
      isUnread: false,
    });
  });

  test('names the other nowhere in the group, even as its owner', async () => {
    const { owner, member, chat } = await setUpGroup(backend);

    await createBlock(member, owner);

    expect(JSON.stringify(await fetchChat(member, chat.id))).not.toContain(
      owner.id,
    );
  });

  test("sends no event or notification for the other's group message", async () => {
    const { member, otherMember, chat } = await setUpGroup(backend);
    await createBlock(member, otherMember);
    const socket = await openTestSocket(backend, member);
    await socket.drainEvents();

    await sendText(otherMember, chat.id);

    expect(await socket.drainEvents()).toEqual([]);
  });
});
