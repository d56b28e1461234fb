import { randomUUID } from 'node:crypto';

import type {
  MediaPurpose,
  MediaSize,
  UploadResult,
} from '@sameroll/contracts/media';

import { enqueueJob } from '../repository/jobs';
import {
  deleteMedia,
  filterStoredMediaKeys,
  insertMedia,
  isMediaVisible,
  lockUnreferencedMedia,
} from '../repository/media';
import { createRenditions } from '../storage/renditions';
import { createNotFoundError } from '../utils/serviceError';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';

export const UNREFERENCED_RETENTION_SECONDS = 24 * 60 * 60;

export async function uploadMedia(
  { db, mediaStore, clock }: Dependencies,
  ownerId: string,
  bytes: Buffer,
  purpose: MediaPurpose,
): Promise<UploadResult> {
  const { renditions, ...image } = await createRenditions(bytes, purpose);
  const mediaKey = randomUUID();
  // Files precede the row, so that no row lacks its files. The job removes them if the row never follows.
  await enqueueJob(
    db,
    'deleteMediaFiles',
    { mediaKeys: [mediaKey] },
    UNREFERENCED_RETENTION_SECONDS,
  );
  await Promise.all(
    renditions.map(rendition =>
      mediaStore.writeRendition(mediaKey, rendition.name, rendition.bytes),
    ),
  );
  await insertMedia(db, {
    ...image,
    mediaKey,
    ownerId,
    purpose,
    createdAt: clock.getCurrentTime(),
  });
  return { mediaKey, width: image.width, height: image.height };
}

export async function readMedia(
  { db, mediaStore }: Dependencies,
  viewerId: string,
  mediaKey: string,
  size: MediaSize,
): Promise<Buffer> {
  if (!(await isMediaVisible(db, viewerId, mediaKey))) {
    throw createNotFoundError('media', mediaKey);
  }
  return mediaStore.readRendition(mediaKey, size);
}

/** Deletes the files of those mediaKeys that have no row. */
export async function deleteMediaFiles(
  { db, mediaStore }: Dependencies,
  mediaKeys: string[],
): Promise<void> {
  const storedKeys = new Set(await filterStoredMediaKeys(db, mediaKeys));
  for (const mediaKey of mediaKeys.filter(key => !storedKeys.has(key))) {
    await mediaStore.deleteRenditions(mediaKey);
  }
}

export function deleteUnreferencedMedia({
  db,
  clock,
}: Dependencies): Promise<void> {
  const createdBefore = subtractDuration(clock.getCurrentTime(), {
    seconds: UNREFERENCED_RETENTION_SECONDS,
  });
  return db.transaction(async transaction => {
    await deleteMedia(
      transaction,
      await lockUnreferencedMedia(transaction, createdBefore),
    );
  });
}
