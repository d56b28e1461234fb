import { randomUUID } from 'node:crypto';

import {
  fetchMessages,
  sendText,
  setUpDm,
} from '@sameroll/dev/testing/testChats';
import { listIds } from '@sameroll/dev/testing/testClient';
import {
  fetchInstant,
  prepareInstantInput,
  requestOpen,
  sendTestInstant,
  setUpInstant,
  viewInstant,
} from '@sameroll/dev/testing/testInstants';
import { uploadTestImage } from '@sameroll/dev/testing/testMedia';
import {
  createFriendPair,
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('creates the DM for the first Instant of a pair', async () => {
  const [sender, recipient] = await createFriendPair(backend);

  const instant = await sendTestInstant(sender, recipient);

  expect(await listIds(recipient, '/chats')).toEqual([instant.chatId]);
});

test('delivers the state of an Instant without its mediaKey', async () => {
  const { recipient, instant } = await setUpInstant(backend);

  expect(await fetchInstant(recipient, instant)).toEqual({
    recipientId: recipient.id,
    state: 'sent',
    openedAt: null,
    screenshotAt: null,
  });
});

test.each(['sender', 'recipient'] as const)(
  'does not serve an Instant to its %s through GET /media',
  async role => {
    const { instant, ...users } = await setUpInstant(backend);

    const response = await users[role].get(`/media/${instant.mediaKey}`);

    expect(response.status).toBe(404);
  },
);

test('refuses an Instant to a non-friend', async () => {
  const sender = await createTestUser(backend);
  const input = await prepareInstantInput(
    sender,
    await createTestUser(backend),
  );

  const response = await sender.post('/instants', input);

  expect(response.body).toMatchObject({ code: 'not_friends' });
});

test("refuses another user's upload", async () => {
  const [sender, recipient] = await createFriendPair(backend);
  const input = await prepareInstantInput(recipient, recipient);

  const response = await sender.post('/instants', input);

  expect(response.body).toMatchObject({ code: 'media_not_found' });
});

test('refuses an upload with purpose snap', async () => {
  const [sender, recipient] = await createFriendPair(backend);
  const { mediaKey } = await uploadTestImage(sender, { purpose: 'snap' });

  const response = await sender.post('/instants', {
    id: randomUUID(),
    recipientId: recipient.id,
    mediaKey,
  });

  expect(response.body).toMatchObject({ code: 'media_not_found' });
});

test('accepts one of two concurrent Instants that share an upload', async () => {
  const [sender, recipient] = await createFriendPair(backend);
  const otherFriend = await createTestFriend(backend, sender);
  const input = await prepareInstantInput(sender, recipient);

  const responses = await Promise.all([
    sender.post('/instants', input),
    sender.post('/instants', {
      ...input,
      id: randomUUID(),
      recipientId: otherFriend.id,
    }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('stores one Instant for concurrent repeats of a send', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const input = await prepareInstantInput(user, friend);

  const responses = await Promise.all([
    user.post('/instants', input),
    user.post('/instants', input),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect(await fetchMessages(friend, chat.id)).toHaveLength(1);
});

test('does not restore a viewed Instant when its send is repeated', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);
  const input = await prepareInstantInput(sender, recipient);

  const response = await sender.post('/instants', { ...input, id: instant.id });

  expect(response.body).toMatchObject({ body: { state: 'opened' } });
  expect((await requestOpen(recipient, instant.id)).status).toBe(410);
});

test('keeps the first recipient when a repeat names another friend', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  const otherFriend = await createTestFriend(backend, sender);
  const input = await prepareInstantInput(sender, otherFriend);

  const response = await sender.post('/instants', { ...input, id: instant.id });

  expect(response.body).toMatchObject({ body: { recipientId: recipient.id } });
  expect(await listIds(otherFriend, '/chats')).toEqual([]);
});

test('refuses the id of a text message', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { id } = await sendText(user, chat.id);
  const input = await prepareInstantInput(user, friend);

  const response = await user.post('/instants', { ...input, id });

  expect(response.body).toMatchObject({ code: 'id_conflict' });
});
