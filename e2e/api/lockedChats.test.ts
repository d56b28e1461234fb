import {
  fetchMessages,
  sendSnap,
  sendText,
  setUpTeenDm,
} from '@sameroll/dev/testing/testChats';
import {
  requestOpen,
  sendTestInstant,
} from '@sameroll/dev/testing/testInstants';
import { lockTeen } from '@sameroll/dev/testing/testParents';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function setUpLockedChat() {
  const context = await setUpTeenDm(backend);
  await lockTeen(backend, context.family);
  return context;
}

test('lets a locked teen read a new message', async () => {
  const { teen, friend, chat } = await setUpLockedChat();

  await sendText(friend, chat.id, 'Still up?');

  expect(await fetchMessages(teen, chat.id)).toMatchObject([
    { body: { text: 'Hello' } },
    { body: { text: 'Still up?' } },
  ]);
});

test("delivers a message to a locked teen's socket", async () => {
  const { teen, friend, chat } = await setUpLockedChat();
  const socket = await openTestSocket(backend, teen);

  await sendText(friend, chat.id);

  expect(await socket.drainEvents('message.changed')).toHaveLength(1);
});

test('serves a locked teen an image from their chat', async () => {
  const { teen, friend, chat } = await setUpLockedChat();
  const snap = await createTestSnap(friend);
  await sendSnap(friend, chat.id, snap.id);

  expect((await teen.get(`/media/${snap.mediaKey}`)).status).toBe(200);
});

test('refuses a locked teen an image from their feed', async () => {
  const { teen, friend } = await setUpLockedChat();
  const { snap } = await createTestPost(friend);

  expect((await teen.get(`/media/${snap.mediaKey}`)).body).toMatchObject({
    code: 'quiet_hours_active',
    unlockAt: expect.any(String),
  });
});

test('refuses a locked teen an image from their own Journal', async () => {
  const { family, teen } = await setUpTeenDm(backend);
  const { snap } = await createTestPost(teen);

  await lockTeen(backend, family);

  expect((await teen.get(`/media/${snap.mediaKey}`)).status).toBe(403);
});

test('keeps an Instant that a locked teen tried to open', async () => {
  const { teen, friend } = await setUpLockedChat();
  const instant = await sendTestInstant(friend, teen);
  expect((await requestOpen(teen, instant.id)).status).toBe(403);

  backend.clock.advanceTime({ hours: 1 });

  expect((await requestOpen(teen, instant.id)).status).toBe(200);
});

test.each(['acknowledge', 'screenshot'])(
  'accepts %s for an Instant that was opened before the lock',
  async action => {
    const { family, teen, friend } = await setUpTeenDm(backend);
    const instant = await sendTestInstant(friend, teen);
    await requestOpen(teen, instant.id);
    await lockTeen(backend, family);

    const response = await teen.post(`/instants/${instant.id}/${action}`);

    expect(response.status).toBe(204);
  },
);
