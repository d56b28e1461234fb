import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { UPLOAD_MAX_BYTE_COUNT } from '@sameroll/contracts/media';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import {
  createTestImage,
  listMediaFiles,
} from '@sameroll/dev/testing/testMedia';
import { createTestPost } from '@sameroll/dev/testing/testPosts';
import { createTestUser } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import {
  CALLER_MAX_CONCURRENCY,
  consumeSharedLimit,
  SHARED_RATE_LIMITS,
} from '../services/rateLimits';

const backend = await setUpTestBackend();
const jpeg = await createTestImage().jpeg().toBuffer();
const POLL_OPTIONS = { timeout: 20_000 };

afterEach(() => vi.restoreAllMocks());

/** Sends the first bytes of a chunked upload, and leaves it open. */
function startUpload(user, bytes = jpeg) {
  const request = createRequest(`${backend.url}/media`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}` },
  });
  request.on('error', () => {}).write(bytes);
  onTestFinished(() => void request.destroy());
  return request;
}

async function startStalledUploads(user, uploadCount) {
  const spoolUpload = vi.spyOn(backend.mediaStore, 'spoolUpload');
  const requests = Array.from({ length: uploadCount }, () => startUpload(user));
  await expect
    .poll(() => spoolUpload.mock.calls.length, POLL_OPTIONS)
    .toBe(uploadCount);
  return requests;
}

test('accepts a file of exactly 10 MB', async () => {
  const user = await createTestUser(backend);

  const response = await user.put(
    '/media',
    Buffer.concat([jpeg], UPLOAD_MAX_BYTE_COUNT),
  );

  expect(response.status).toBe(201);
});

test('lets an oversized body without Content-Length finish, and returns body_too_large', async () => {
  const user = await createTestUser(backend);
  const request = startUpload(
    user,
    Buffer.alloc(3 * UPLOAD_MAX_BYTE_COUNT),
  ).end();

  const [[response]] = await Promise.all([
    once(request, 'response'),
    once(request, 'finish'),
  ]);

  expect(await json(response)).toMatchObject({ code: 'body_too_large' });
});

test('rejects an image with an edge over 32,768 pixels', async () => {
  const user = await createTestUser(backend);

  const response = await user.put(
    '/media',
    await createTestImage(32_769, 1).png().toBuffer(),
  );

  expect(response.body.code).toBe('image_too_large');
});

test('accepts fifty simultaneous uploads of one user', async () => {
  const user = await createTestUser(backend);
  const image = Buffer.concat([jpeg], 100_000);

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => user.put('/media', image)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(50).fill(201));
});

test('tells a user with too many uploads in progress when to retry', async () => {
  const user = await createTestUser(backend);
  await startStalledUploads(user, CALLER_MAX_CONCURRENCY);

  const [response] = await once(startUpload(user).end(), 'response');

  expect(await json(response)).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 5,
  });
});

test("accepts an upload while another user's uploads are stalled", async () => {
  await startStalledUploads(
    await createTestUser(backend),
    CALLER_MAX_CONCURRENCY,
  );
  const user = await createTestUser(backend);

  const [response] = await once(startUpload(user).end(), 'response');

  expect(response.statusCode).toBe(201);
});

test('stops counting the uploads of a client that has disconnected', async () => {
  const user = await createTestUser(backend);
  const requests = await startStalledUploads(user, CALLER_MAX_CONCURRENCY);

  requests.forEach(request => request.destroy());

  await expect
    .poll(
      () => user.put('/media', Buffer.concat([jpeg], 100_000)),
      POLL_OPTIONS,
    )
    .toMatchObject({ status: 201 });
});

test.each([
  ['valid', jpeg],
  ['corrupt', jpeg.subarray(0, 100)],
])('keeps no original of a %s upload', async (_name, image) => {
  const user = await createTestUser(backend);

  await user.put('/media', image);

  await expect
    .poll(
      () => readdir(`${backend.config.MEDIA_DIRECTORY}/uploads`),
      POLL_OPTIONS,
    )
    .toEqual([]);
});

test('refuses an upload above the daily limit', async () => {
  const user = await createTestUser(backend);
  await consumeSharedLimit(
    backend.db,
    'uploads',
    user.id,
    SHARED_RATE_LIMITS.uploads.points,
  );

  expect((await user.put('/media', jpeg)).body.code).toBe('rate_limited');
});

test('removes the other renditions when one write fails', async () => {
  const user = await createTestUser(backend);
  const writeRendition = vi
    .spyOn(backend.mediaStore, 'writeRendition')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await user.put('/media', jpeg);
  await Promise.allSettled(
    writeRendition.mock.results.map(({ value }) => value),
  );

  await runQueuedJobs(backend, 24 * 60 * 60);

  const [mediaKey] = writeRendition.mock.lastCall;
  expect(await listMediaFiles(backend, mediaKey)).toEqual([]);
});

test('returns 404 when a photo is deleted during its download', async () => {
  const user = await createTestUser(backend);
  const post = await createTestPost(user);
  vi.spyOn(backend.mediaStore, 'readRendition').mockImplementationOnce(
    async () => {
      await user.delete(`/posts/${post.id}`);
      throw new Error('ENOENT');
    },
  );

  expect((await user.get(`/media/${post.snap.mediaKey}`)).status).toBe(404);
});
