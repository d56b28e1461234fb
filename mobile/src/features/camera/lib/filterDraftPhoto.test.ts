import { fromByteArray, toByteArray } from 'base64-js';

import { createSolidJpeg } from '../../../../../dev/fakes/jpegImages';
import { writeTemporaryJpeg } from '../../../../../dev/fakes/writeTemporaryJpeg';
import { createDraftFixture } from '../../../../../dev/testing/app/draftFixture';
import { recordSkiaAllocations } from '../../../../../dev/testing/skiaAllocations';
import { filterDraftPhoto } from './filterDraftPhoto';

// A JPEG start marker, then an APP1 segment whose only tag is Orientation 6 (rotate 90 degrees).
const ROTATED_JPEG_HEADER = toByteArray(
  '/9j/4QAiRXhpZgAATU0AKgAAAAgAAQESAAMAAAABAAYAAAAAAAA=',
);

/** The real compressor can return the capture unchanged, metadata included. */
async function createPassThroughFixture() {
  const fixture = await createDraftFixture();
  const { fileStore, imageCompressor } = fixture.device;
  imageCompressor.compressImage = async path =>
    writeTemporaryJpeg(fileStore, await fileStore.readBase64(path));
  return fixture;
}

async function filterRotatedCapture() {
  const { device, draftStore, captureDraft } = await createPassThroughFixture();
  const jpeg = toByteArray(createSolidJpeg('gray', { width: 32, height: 24 }));
  const draft = await captureDraft(
    fromByteArray(Uint8Array.of(...ROTATED_JPEG_HEADER, ...jpeg.slice(2))),
  );
  await filterDraftPhoto(device, draftStore, draft);
  const photo = draftStore.getLocalPhoto(draftStore.findDraft(draft.snapId));
  return {
    photo,
    bytes: toByteArray(await device.fileStore.readBase64(photo.path)),
  };
}

test('applies the EXIF orientation', async () => {
  const { photo } = await filterRotatedCapture();

  expect(photo).toMatchObject({ width: 24, height: 32 });
});

test('writes no EXIF data', async () => {
  const { bytes } = await filterRotatedCapture();

  expect(String.fromCharCode(...bytes)).not.toContain('Exif');
});

test('leaves only the filtered photos after fifty captures', async () => {
  const { device, draftStore, captureDraft } = await createDraftFixture();

  for (let index = 0; index < 50; index++) {
    await filterDraftPhoto(device, draftStore, await captureDraft());
  }

  const photoPaths = draftStore.drafts
    .getValue()
    .map(draft => draftStore.getLocalPhoto(draft).path);
  expect(photoPaths).toHaveLength(50);
  expect(device.fileStore.listFilePaths()).toEqual(photoPaths);
});

test('disposes of every Skia object of fifty captures', async () => {
  const { device, draftStore, captureDraft } = await createPassThroughFixture();
  const jpeg = createSolidJpeg('gray', { width: 24, height: 32 });
  const allocations = recordSkiaAllocations();

  for (let index = 0; index < 50; index++) {
    await filterDraftPhoto(device, draftStore, await captureDraft(jpeg));
  }

  expect(allocations.totalCount).toBeGreaterThan(500);
  expect([...allocations.liveObjects.values()]).toEqual([]);
});

test('keeps only the capture when it cannot be decoded', async () => {
  const { device, draftStore, captureDraft } = await createPassThroughFixture();
  const draft = await captureDraft('AAAA');

  await expect(filterDraftPhoto(device, draftStore, draft)).rejects.toThrow(
    'not a decodable',
  );

  expect(device.fileStore.listFilePaths()).toEqual([
    draftStore.getCapturePath(draft.snapId),
  ]);
});

test('leaves no file when the draft is discarded during the filter', async () => {
  const { device, draftStore, captureDraft } = await createDraftFixture();
  const draft = await captureDraft();

  await Promise.allSettled([
    filterDraftPhoto(device, draftStore, draft),
    draftStore.deleteDraft(draft.snapId),
  ]);

  expect(device.fileStore.listFilePaths()).toEqual([]);
});
