import { randomBytes, randomUUID } from 'node:crypto';

import {
  runQueuedJobs,
  runScheduledTask,
} from '@sameroll/dev/testing/testJobs';
import {
  createTestImage,
  listMediaFiles,
  uploadTestImage,
} from '@sameroll/dev/testing/testMedia';
import {
  createTestPost,
  createTestSnap,
} from '@sameroll/dev/testing/testPosts';
import {
  createTestFriend,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();
const user = await createTestUser(backend);

async function uploadAndReadRenditions(image) {
  const { mediaKey } = await uploadTestImage(user, { image });
  const responses = await Promise.all(
    ['thumbnail', 'feed', 'full'].map(size =>
      user.get(`/media/${mediaKey}?size=${size}`),
    ),
  );
  return responses.map(response => sharp(response.body));
}

/** A 60x40 image whose top-left quadrant, as stored, is white. */
function createMarkedImage(orientation) {
  const marker = {
    create: { width: 30, height: 20, channels: 3, background: 'white' },
  };
  return createTestImage(60, 40)
    .composite([{ input: marker, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function findBrightestQuadrant(image) {
  const pixels = [
    ...(await image.resize(2, 2, { fit: 'fill' }).grayscale().raw().toBuffer()),
  ];
  return ['top left', 'top right', 'bottom left', 'bottom right'][
    pixels.indexOf(Math.max(...pixels))
  ];
}

async function runMediaCleanup({ hours }) {
  backend.clock.advanceTime({ hours });
  await runScheduledTask(backend, 'deleteUnreferencedMedia');
  await runQueuedJobs(backend, hours * 3600);
}

test('stores three renditions at their maximum sizes', async () => {
  const renditions = await uploadAndReadRenditions(
    await createTestImage(3000, 4000).jpeg().toBuffer(),
  );

  expect(
    await Promise.all(renditions.map(image => image.metadata())),
  ).toMatchObject([
    { width: 360, height: 480 },
    { width: 1080, height: 1440 },
    { width: 1536, height: 2048 },
  ]);
});

test.each([
  [1, 'top left', 60],
  [2, 'top right', 60],
  [3, 'bottom right', 60],
  [4, 'bottom left', 60],
  [5, 'top left', 40],
  [6, 'top right', 40],
  [7, 'bottom right', 40],
  [8, 'bottom left', 40],
])(
  'stores EXIF orientation %i upright',
  async (orientation, expectedQuadrant, expectedWidth) => {
    const renditions = await uploadAndReadRenditions(
      await createMarkedImage(orientation),
    );

    for (const image of renditions) {
      expect((await image.metadata()).width).toBe(expectedWidth);
      expect(await findBrightestQuadrant(image)).toBe(expectedQuadrant);
    }
  },
);

test('strips EXIF and XMP from every rendition', async () => {
  const image = await createTestImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .jpeg()
    .toBuffer();

  for (const rendition of await uploadAndReadRenditions(image)) {
    const { exif, xmp } = await rendition.metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  }
});

test.each([
  ['PNG with alpha', createTestImage().ensureAlpha(0.5).png()],
  ['16-bit PNG', createTestImage().toColourspace('rgb16').png()],
  ['grayscale JPEG', createTestImage().toColourspace('b-w').jpeg()],
  ['CMYK JPEG', createTestImage().toColourspace('cmyk').jpeg()],
  ['WebP', createTestImage().webp()],
  ['one pixel high PNG', createTestImage(9000, 1).png()],
])('accepts a %s', async (_name, image) => {
  const snap = await createTestSnap(user, { image: await image.toBuffer() });

  expect(snap.placeholderColor).toMatch(/^#[0-9a-f]{6}$/);
});

test.each([
  ['GIF', () => createTestImage().gif().toBuffer(), 'unsupported_media_type'],
  [
    'SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    'unsupported_media_type',
  ],
  [
    'file over 10 MB',
    () => Buffer.alloc(10 * 1024 * 1024 + 1),
    'body_too_large',
  ],
  [
    'file over 50 megapixels',
    () => createTestImage(8000, 6400).jpeg().toBuffer(),
    'image_too_large',
  ],
  ['request without a body', () => undefined, 'validation_failed'],
])('rejects a %s', async (_name, createBytes, expectedCode) => {
  expect((await user.put('/media', await createBytes())).body.code).toBe(
    expectedCode,
  );
});

test.each(['jpeg', 'png', 'webp'])('rejects a truncated %s', async format => {
  const bytes = await sharp(randomBytes(120_000), {
    raw: { width: 200, height: 200, channels: 3 },
  })
    .toFormat(format)
    .toBuffer();

  expect(
    (await user.put('/media', bytes.subarray(0, bytes.length / 2))).body.code,
  ).toBe('image_corrupt');
});

test('returns 404 for Instant media, even to its uploader', async () => {
  const { mediaKey } = await uploadTestImage(user, { purpose: 'instant' });

  expect((await user.get(`/media/${mediaKey}`)).status).toBe(404);
});

test('lists only the visible photos in an access check', async () => {
  const friend = await createTestFriend(backend, user);
  const { snap: sharedSnap } = await createTestPost(user);
  const { snap: privateSnap } = await createTestPost(user, {
    visibility: 'private',
  });

  const { body } = await friend.post('/media/access-checks', {
    mediaKeys: [sharedSnap.mediaKey, privateSnap.mediaKey, randomUUID()],
  });

  expect(body.visibleMediaKeys).toEqual([sharedSnap.mediaKey]);
});

test.each([
  [23, 3],
  [25, 0],
])(
  'after %i hours, keeps %i files of an unreferenced snap',
  async (hours, expectedFileCount) => {
    const { mediaKey } = await createTestSnap(user);

    await runMediaCleanup({ hours });

    expect(await listMediaFiles(backend, mediaKey)).toHaveLength(
      expectedFileCount,
    );
  },
);

test('keeps the files of a posted snap after 24 hours', async () => {
  const { snap } = await createTestPost(user);

  await runMediaCleanup({ hours: 25 });

  expect(await listMediaFiles(backend, snap.mediaKey)).toHaveLength(3);
});

test('deletes the file of an Instant upload without a row after an hour', async () => {
  const { mediaKey } = await uploadTestImage(user, { purpose: 'instant' });
  await backend.db('media').where({ key: mediaKey }).delete();

  await runQueuedJobs(backend, 60 * 60);

  expect(await listMediaFiles(backend, mediaKey)).toEqual([]);
});
