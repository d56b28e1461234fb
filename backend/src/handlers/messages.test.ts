import { MESSAGE_MAX_LENGTH } from '@sameroll/contracts/messages';
import {
  buildTextInput,
  createTestGroup,
  fetchChat,
  fetchMessages,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('delivers a text as the sender received it', async () => {
  const { user, friend, chat } = await setUpDm(backend);

  const message = await sendText(user, chat.id, " It's :chatId?\r\n<b>$1 ");

  expect(message.body).toEqual({ text: "It's :chatId?\n<b>$1" });
  expect(await fetchMessages(friend, chat.id)).toEqual([message]);
});

test.each([
  ['blank text', ' \n ', 400],
  ['NUL', 'a\0b', 400],
  ['2,000 family emoji', '👨‍👩‍👧‍👦'.repeat(MESSAGE_MAX_LENGTH), 201],
  ['2,001 characters', 'a'.repeat(MESSAGE_MAX_LENGTH + 1), 400],
])('validates %s', async (_name, text, expectedStatus) => {
  const { user, chat } = await setUpDm(backend);

  const response = await user.post(
    `/chats/${chat.id}/messages`,
    buildTextInput(text),
  );

  expect(response.status).toBe(expectedStatus);
});

test('returns 404 when a non-member sends', async () => {
  const { chat } = await setUpGroup(backend);
  const nonMember = await createTestUser(backend);

  const response = await nonMember.post(
    `/chats/${chat.id}/messages`,
    buildTextInput(),
  );

  expect(response.status).toBe(404);
});

test('stores one message when the same request arrives three times at once', async () => {
  const { user, chat } = await setUpDm(backend);
  const input = buildTextInput();

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.post(`/chats/${chat.id}/messages`, input)),
  );

  expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
  expect(await fetchMessages(user, chat.id)).toHaveLength(1);
});

test('answers a repeat with the stored message after the DM became read-only', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(user, chat.id);
  await friend.delete(`/friends/${user.id}`);

  const response = await user.post(`/chats/${chat.id}/messages`, message);

  expect(response.body).toEqual(message);
});

test("returns id_conflict for the id of another sender's message", async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const message = await sendText(user, chat.id);

  const response = await friend.post(`/chats/${chat.id}/messages`, message);

  expect(response.body).toMatchObject({ code: 'id_conflict' });
});

test('returns id_conflict for the id of a message in another chat', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const group = await createTestGroup(user, [friend]);
  const message = await sendText(user, chat.id);

  const response = await user.post(`/chats/${group.id}/messages`, message);

  expect(response.body).toMatchObject({ code: 'id_conflict' });
});

test('gives concurrent messages distinct sequence numbers', async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);

  await Promise.all(
    [owner, member, otherMember, owner].map(sender =>
      sendText(sender, chat.id),
    ),
  );

  const messages = await fetchMessages(owner, chat.id);
  expect(messages.map(message => message.sequenceNumber)).toEqual([1, 2, 3, 4]);
});

test('keeps the id and no content of a deleted message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { id } = await sendText(user, chat.id);

  await user.delete(`/messages/${id}`);

  expect(await fetchMessages(friend, chat.id)).toMatchObject([
    { id, kind: 'deleted', body: null, sequenceNumber: 1, revision: 2 },
  ]);
});

test('returns 410 when a deleted message is sent again', async () => {
  const { user, chat } = await setUpDm(backend);
  const message = await sendText(user, chat.id);
  await user.delete(`/messages/${message.id}`);

  const response = await user.post(`/chats/${chat.id}/messages`, message);

  expect(response.status).toBe(410);
});

test("does not let a group's owner delete a member's message", async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const { id } = await sendText(member, chat.id);

  const response = await owner.delete(`/messages/${id}`);

  expect(response.status).toBe(403);
});

test('previews the previous message after the last one is deleted', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const firstMessage = await sendText(user, chat.id);
  const lastMessage = await sendText(user, chat.id);

  await user.delete(`/messages/${lastMessage.id}`);

  expect((await fetchChat(friend, chat.id)).lastMessage).toEqual(firstMessage);
});
