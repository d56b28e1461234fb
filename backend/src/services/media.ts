import { randomUUID } from 'node:crypto';

import type {
  MediaAccess,
  MediaPurpose,
  MediaSize,
  UploadResult,
} from '@sameroll/contracts/media';

import type { Database } from '../db/database';
import { runTransaction } from '../db/transaction';
import { enqueueJob } from '../repository/jobs';
import {
  deleteMedia,
  filterStoredMediaKeys,
  filterVisibleMediaKeys,
  insertMedia,
  lockUnreferencedMedia,
} from '../repository/media';
import { createRenditions } from '../storage/renditions';
import { KeyedLimiter } from '../utils/KeyedLimiter';
import { createNotFoundError } from '../utils/serviceError';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { assertConcurrency, consumeSharedLimit } from './rateLimits';

export const UNREFERENCED_RETENTION_SECONDS = 24 * 60 * 60;
// Far longer than an upload takes, including its wait for a decoder.
const UPLOAD_CLEANUP_DELAY_SECONDS = 60 * 60;

// Only two of a user's uploads enter the shared decoding queues at a time, so users take turns.
const uploadLimiter = new KeyedLimiter(2);

function scheduleRenditions(
  ownerId: string,
  filePath: string,
  purpose: MediaPurpose,
) {
  // Unlike the limit on large requests, this counts uploads whose client has disconnected.
  assertConcurrency('uploads', uploadLimiter.countTasks(ownerId));
  return uploadLimiter.runTask(ownerId, () =>
    createRenditions(filePath, purpose),
  );
}

export async function uploadMedia(
  { db, mediaStore, clock }: Dependencies,
  ownerId: string,
  chunks: AsyncIterable<Buffer>,
  purpose: MediaPurpose,
): Promise<UploadResult> {
  await consumeSharedLimit(db, 'uploads', ownerId);
  const mediaKey = randomUUID();
  // Files precede the row, so that no row lacks its files. The job removes them if the row never follows.
  await enqueueJob(
    db,
    'deleteMediaFiles',
    { mediaKeys: [mediaKey] },
    UPLOAD_CLEANUP_DELAY_SECONDS,
  );
  const { renditions, ...image } = await mediaStore.spoolUpload(
    mediaKey,
    chunks,
    filePath => scheduleRenditions(ownerId, filePath, purpose),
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

async function assertMediaVisible(
  db: Database,
  viewerId: string,
  mediaKey: string,
): Promise<void> {
  const visibleKeys = await filterVisibleMediaKeys(db, viewerId, [mediaKey]);
  if (visibleKeys.length === 0) {
    throw createNotFoundError('media', mediaKey);
  }
}

export async function readMedia(
  { db, mediaStore }: Dependencies,
  viewerId: string,
  mediaKey: string,
  size: MediaSize,
): Promise<Buffer> {
  await assertMediaVisible(db, viewerId, mediaKey);
  try {
    return await mediaStore.readRendition(mediaKey, size);
  } catch (error) {
    // A photo that was deleted since the first check is not a server error.
    await assertMediaVisible(db, viewerId, mediaKey);
    throw error;
  }
}

export async function checkMediaAccess(
  { db }: Dependencies,
  viewerId: string,
  mediaKeys: string[],
): Promise<MediaAccess> {
  return {
    visibleMediaKeys: await filterVisibleMediaKeys(db, viewerId, mediaKeys),
  };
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
  return runTransaction(db, async transaction => {
    await deleteMedia(
      transaction,
      await lockUnreferencedMedia(transaction, createdBefore),
    );
  });
}
