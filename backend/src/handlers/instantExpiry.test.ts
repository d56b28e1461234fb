import {
  fetchInstant,
  prepareInstantInput,
  requestOpen,
  sendTestInstant,
  setUpInstant,
  viewInstant,
} from '@sameroll/dev/testing/testInstants';
import {
  runQueuedJobs,
  runScheduledTask,
} from '@sameroll/dev/testing/testJobs';
import { listMediaFiles } from '@sameroll/dev/testing/testMedia';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createFriendship,
  createTestFriend,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

test('opens an Instant a minute before it is 7 days old', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  backend.clock.advanceTime({ days: 7, minutes: -1 });

  await runScheduledTask(backend, 'expireOverdueInstants');

  expect((await requestOpen(recipient, instant.id)).status).toBe(200);
});

test('treats a 7-day-old Instant as expired before the job has run', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);

  backend.clock.advanceTime({ days: 7 });

  expect((await requestOpen(recipient, instant.id)).status).toBe(410);
  expect(await fetchInstant(sender, instant)).toMatchObject({
    state: 'expired',
  });
});

test('deletes the file of an expired Instant', async () => {
  const { instant } = await setUpInstant(backend);
  backend.clock.advanceTime({ days: 7 });

  await runScheduledTask(backend, 'expireOverdueInstants');
  await runQueuedJobs(backend);

  expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]);
});

test('publishes the expiry once when the job runs twice', async () => {
  const { sender } = await setUpInstant(backend);
  const socket = await openTestSocket(backend, sender);
  backend.clock.advanceTime({ days: 7 });

  await runScheduledTask(backend, 'expireOverdueInstants');
  await runScheduledTask(backend, 'expireOverdueInstants');

  expect(await socket.drainEvents('message.changed')).toHaveLength(1);
});

test('keeps the state opened after 7 days', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);
  backend.clock.advanceTime({ days: 7 });

  await runScheduledTask(backend, 'expireOverdueInstants');

  expect(await fetchInstant(sender, instant)).toMatchObject({
    state: 'opened',
  });
});

test('deletes an unsent upload after 10 minutes and keeps a sent one', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  const unsentInput = await prepareInstantInput(sender, recipient);
  backend.clock.advanceTime({ minutes: 11 });

  await runScheduledTask(backend, 'deleteUnsentInstantUploads');
  await runQueuedJobs(backend);

  expect(await listMediaFiles(backend, unsentInput.mediaKey)).toEqual([]);
  expect(await listMediaFiles(backend, instant.mediaKey)).toHaveLength(1);
});

test.each([
  ['sender', 'recipient'],
  ['recipient', 'sender'],
] as const)(
  'expires an unopened Instant when the %s unfriends the %s',
  async (actorRole, otherRole) => {
    const { instant, ...users } = await setUpInstant(backend);

    await users[actorRole].delete(`/friends/${users[otherRole].id}`);
    await runQueuedJobs(backend);

    expect(await fetchInstant(users.recipient, instant)).toMatchObject({
      state: 'expired',
    });
    expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]);
  },
);

test("keeps the Instants of the sender's other friends on unfriending", async () => {
  const { sender, recipient } = await setUpInstant(backend);
  const otherFriend = await createTestFriend(backend, sender);
  const otherInstant = await sendTestInstant(sender, otherFriend);

  await sender.delete(`/friends/${recipient.id}`);

  expect((await requestOpen(otherFriend, otherInstant.id)).status).toBe(200);
});

test('does not restore an Instant when a block is undone', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await sender.put(`/blocks/${recipient.id}`);

  await sender.delete(`/blocks/${recipient.id}`);
  await createFriendship(sender, recipient);

  expect((await requestOpen(recipient, instant.id)).status).toBe(410);
});

test('returns 404 to a screenshot report after a block', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);
  await sender.put(`/blocks/${recipient.id}`);

  const response = await recipient.post(`/instants/${instant.id}/screenshot`);

  expect(response.status).toBe(404);
});

test('deletes the Instant and its file with the message', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);

  await sender.delete(`/messages/${instant.id}`);
  await runQueuedJobs(backend);

  expect((await requestOpen(recipient, instant.id)).status).toBe(404);
  expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]);
});
