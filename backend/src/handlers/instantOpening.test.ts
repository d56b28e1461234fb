import { randomUUID } from 'node:crypto';

import {
  fetchInstant,
  requestOpen,
  setUpInstant,
  viewInstant,
} from '@sameroll/dev/testing/testInstants';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { listMediaFiles } from '@sameroll/dev/testing/testMedia';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createAdditionalSession,
  createTestFriend,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

const backend = await setUpTestBackend();
const ATTEMPT_ID = randomUUID();

test('returns the photo as a JPEG that must not be cached', async () => {
  const { recipient, instant } = await setUpInstant(backend);

  const { headers, body } = await requestOpen(recipient, instant.id);

  expect(headers['cache-control']).toBe('no-store');
  expect(await sharp(body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 48,
    height: 64,
  });
});

test('shows the sender the state opened after the first open', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);

  await requestOpen(recipient, instant.id);

  expect(await fetchInstant(sender, instant)).toMatchObject({
    state: 'opened',
  });
});

test('returns 404 when anyone but the recipient opens', async () => {
  const { sender, instant } = await setUpInstant(backend);
  const otherFriend = await createTestFriend(backend, sender);

  expect((await requestOpen(sender, instant.id)).status).toBe(404);
  expect((await requestOpen(otherFriend, instant.id)).status).toBe(404);
});

test('opens once when two devices open concurrently', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  const secondDevice = await createAdditionalSession(backend, recipient);
  const socket = await openTestSocket(backend, sender);

  const responses = await Promise.all([
    requestOpen(recipient, instant.id),
    requestOpen(secondDevice, instant.id),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  expect(await socket.drainEvents('instant.opened')).toEqual([
    { type: 'instant.opened', payload: { instantId: instant.id } },
  ]);
});

test('repeats the bytes, and not the event, for the same session and attemptId', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  const socket = await openTestSocket(backend, sender);
  const first = await requestOpen(recipient, instant.id, ATTEMPT_ID);

  const repeat = await requestOpen(recipient, instant.id, ATTEMPT_ID);

  expect(repeat).toMatchObject({ status: 200, body: first.body });
  expect(await socket.drainEvents('instant.opened')).toHaveLength(1);
});

test('returns 410 to the same session with another attemptId', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await requestOpen(recipient, instant.id);

  expect((await requestOpen(recipient, instant.id)).status).toBe(410);
});

test('returns 410 to another session with the same attemptId', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  const secondDevice = await createAdditionalSession(backend, recipient);
  await requestOpen(recipient, instant.id, ATTEMPT_ID);

  const response = await requestOpen(secondDevice, instant.id, ATTEMPT_ID);

  expect(response.status).toBe(410);
});

test('returns 410 to a repeat after the acknowledgement', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await requestOpen(recipient, instant.id, ATTEMPT_ID);
  await recipient.post(`/instants/${instant.id}/acknowledge`);

  const response = await requestOpen(recipient, instant.id, ATTEMPT_ID);

  expect(response.status).toBe(410);
});

test.each([
  [59, 200],
  [60, 410],
])('answers a repeat after %i s with %i', async (seconds, expectedStatus) => {
  backend.clock.setTime(new Date());
  const { recipient, instant } = await setUpInstant(backend);
  await requestOpen(recipient, instant.id, ATTEMPT_ID);
  backend.clock.advanceTime({ seconds });

  const response = await requestOpen(recipient, instant.id, ATTEMPT_ID);

  expect(response.status).toBe(expectedStatus);
});

test('leaves the Instant unopened when its file cannot be read', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  vi.spyOn(backend.mediaStore, 'readRendition').mockRejectedValueOnce(
    new Error('EIO'),
  );

  expect((await requestOpen(recipient, instant.id)).status).toBe(500);
  expect((await requestOpen(recipient, instant.id)).status).toBe(200);
});

test('deletes the file on acknowledgement, without a job', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await requestOpen(recipient, instant.id);
  expect(await listMediaFiles(backend, instant.mediaKey)).toHaveLength(1);

  await recipient.post(`/instants/${instant.id}/acknowledge`);

  expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]);
});

test('deletes the file within 60 s when no acknowledgement arrives', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await requestOpen(recipient, instant.id);

  await runQueuedJobs(backend, 60);

  expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]);
});

test('accepts a repeated acknowledgement', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);

  const response = await recipient.post(`/instants/${instant.id}/acknowledge`);

  expect(response.status).toBe(204);
});

test('keeps the file when an unopened Instant is acknowledged', async () => {
  const { recipient, instant } = await setUpInstant(backend);

  await recipient.post(`/instants/${instant.id}/acknowledge`);

  expect((await requestOpen(recipient, instant.id)).status).toBe(200);
});

test('keeps the file when another session acknowledges', async () => {
  const { recipient, instant } = await setUpInstant(backend);
  const secondDevice = await createAdditionalSession(backend, recipient);
  await requestOpen(recipient, instant.id);

  await secondDevice.post(`/instants/${instant.id}/acknowledge`);

  expect(await listMediaFiles(backend, instant.mediaKey)).toHaveLength(1);
});

test('notifies the sender once of concurrent screenshot reports', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);
  const socket = await openTestSocket(backend, sender);
  const url = `/instants/${instant.id}/screenshot`;

  await Promise.all([recipient.post(url), recipient.post(url)]);

  const events = await socket.drainEvents();
  expect(events.map(event => event.type).sort()).toEqual([
    'instant.screenshot',
    'message.changed',
    'notification.created',
  ]);
});

test('refuses a screenshot report for an unopened Instant', async () => {
  const { recipient, instant } = await setUpInstant(backend);

  const response = await recipient.post(`/instants/${instant.id}/screenshot`);

  expect(response.body).toMatchObject({ code: 'instant_unavailable' });
});

test('returns 404 to a screenshot report from the sender', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);

  const response = await sender.post(`/instants/${instant.id}/screenshot`);

  expect(response.status).toBe(404);
});

test('records a screenshot report that arrives after unfriending', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  await viewInstant(recipient, instant.id);
  await recipient.delete(`/friends/${sender.id}`);

  await recipient.post(`/instants/${instant.id}/screenshot`);

  expect(await fetchInstant(sender, instant)).toMatchObject({
    screenshotAt: expect.any(String),
  });
});
