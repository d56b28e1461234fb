import {
  MESSAGE_CHANGES_PAGE_SIZE,
  MESSAGE_PAGE_SIZE,
} from '@sameroll/contracts/messages';
import { sendText, setUpDm, setUpGroup } from '@sameroll/dev/testing/testChats';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test, vi } from 'vitest';

import { loadMessageByViewer } from '../services/messageReads';

const backend = await setUpTestBackend();

function sendTexts(sender, chatId, messageCount) {
  return Promise.all(
    Array.from({ length: messageCount }, () => sendText(sender, chatId)),
  );
}

async function fetchChanges(viewer, chatId, afterRevision) {
  const url = `/chats/${chatId}/changes?afterRevision=${afterRevision}`;
  return (await viewer.get(url)).body;
}

test('pages back without repeats when a message arrives between pages', async () => {
  const { user, chat } = await setUpDm(backend);
  const url = `/chats/${chat.id}/messages`;
  await sendTexts(user, chat.id, MESSAGE_PAGE_SIZE + 2);
  const { body: firstPage } = await user.get(url);
  await sendText(user, chat.id);

  const { body: secondPage } = await user.get(
    `${url}?cursor=${firstPage.nextCursor}`,
  );

  expect(secondPage).toMatchObject({
    items: [{ sequenceNumber: 2 }, { sequenceNumber: 1 }],
    nextCursor: null,
  });
});

test.each(['abc', '-1', '1.5', '99999999999'])(
  'returns 400 to the cursor %s',
  async cursor => {
    const { user, chat } = await setUpDm(backend);

    const response = await user.get(
      `/chats/${chat.id}/messages?cursor=${cursor}`,
    );

    expect(response.status).toBe(400);
  },
);

test('returns the new and the changed messages after a revision', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const deletedMessage = await sendText(user, chat.id);
  const { revision } = await sendText(user, chat.id);
  const newMessage = await sendText(user, chat.id);
  await user.delete(`/messages/${deletedMessage.id}`);

  expect(await fetchChanges(friend, chat.id, revision)).toMatchObject({
    items: [newMessage, { id: deletedMessage.id, kind: 'deleted' }],
    revision: 4,
    hasMore: false,
  });
});

test('continues a long catch-up from the returned revision', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendTexts(user, chat.id, MESSAGE_CHANGES_PAGE_SIZE);
  const lastMessage = await sendText(user, chat.id);

  const firstPage = await fetchChanges(friend, chat.id, 0);
  const secondPage = await fetchChanges(friend, chat.id, firstPage.revision);

  expect(firstPage.hasMore).toBe(true);
  expect(secondPage).toMatchObject({ items: [lastMessage], hasMore: false });
});

test('omits a change to a message from before the member joined', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const invitee = await createTestFriend(backend, owner);
  const { id } = await sendText(owner, chat.id);
  await owner.post(`/chats/${chat.id}/members`, { memberIds: [invitee.id] });

  await owner.delete(`/messages/${id}`);

  expect((await fetchChanges(invitee, chat.id, 0)).items).toEqual([]);
});

test("does not count a blocked member's messages", async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await sendText(owner, chat.id);
  const { revision } = await sendText(member, chat.id);

  await owner.put(`/blocks/${member.id}`);

  expect((await fetchChanges(owner, chat.id, revision)).messageCount).toBe(1);
});

test('loads a text for every member with one query', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const { id } = await sendText(owner, chat.id);
  const handleQuery = vi.fn();
  backend.db.on('query', handleQuery);

  const messageByViewer = await loadMessageByViewer(
    backend,
    id,
    chat.memberIds,
  );

  expect([...messageByViewer.keys()]).toEqual(chat.memberIds);
  expect(handleQuery).toHaveBeenCalledOnce();
});
