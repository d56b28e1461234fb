/** Reconciles the database with the media directory, as after a restore. These functions check no access. */
import { runTransaction } from '../db/transaction';
import { findInstantIdsOfMedia } from '../repository/instants';
import { deleteMedia, findAllMedia } from '../repository/media';
import { RENDITION_NAMES_BY_PURPOSE } from '../storage/mediaStore';
import type { Dependencies } from './dependencies';
import { expireInstants } from './instantExpiry';
import { deleteMediaFiles } from './media';
import { removePhoto } from './moderation';

export type MediaMismatches = Awaited<ReturnType<typeof findMediaMismatches>>;

export async function findMediaMismatches({ db, mediaStore }: Dependencies) {
  // Rows first: files precede their row, so a concurrent upload never counts as missing.
  const rows = await findAllMedia(db);
  const renditionCounts = await mediaStore.countRenditions();
  const rowsWithoutFiles = rows.filter(
    ({ mediaKey, purpose }) =>
      renditionCounts.get(mediaKey) !==
      RENDITION_NAMES_BY_PURPOSE[purpose].length,
  );
  const storedKeys = new Set(rows.map(row => row.mediaKey));
  return {
    photosWithoutFiles: rowsWithoutFiles.filter(row => row.purpose === 'snap'),
    instantsWithoutFiles: rowsWithoutFiles.filter(
      row => row.purpose === 'instant',
    ),
    keysWithoutRows: [...renditionCounts.keys()].filter(
      key => !storedKeys.has(key),
    ),
  };
}

export function countPhotosToDelete({
  photosWithoutFiles,
  keysWithoutRows,
}: MediaMismatches): number {
  return photosWithoutFiles.length + keysWithoutRows.length;
}

/**
 * Expires the Instants that have no file, and deletes the photos that lack a file or a row.
 * expectedPhotoCount prevents a wrong MEDIA_DIRECTORY or DATABASE_URL from deleting every photo.
 */
export async function repairMedia(
  dependencies: Dependencies,
  expectedPhotoCount: number,
): Promise<MediaMismatches> {
  const mismatches = await findMediaMismatches(dependencies);
  const photoCount = countPhotosToDelete(mismatches);
  if (photoCount !== expectedPhotoCount) {
    throw new Error(
      `the repair would delete ${photoCount} photos, but PHOTO_COUNT is ${expectedPhotoCount}; nothing was changed`,
    );
  }
  for (const { mediaKey } of mismatches.instantsWithoutFiles) {
    await runTransaction(dependencies.db, async transaction => {
      await expireInstants(
        transaction,
        await findInstantIdsOfMedia(transaction, mediaKey),
      );
      await deleteMedia(transaction, [mediaKey]);
    });
  }
  for (const { ownerId, mediaKey } of mismatches.photosWithoutFiles) {
    await removePhoto(dependencies, ownerId, mediaKey);
    // removePhoto skips an upload that has no snap.
    await runTransaction(dependencies.db, transaction =>
      deleteMedia(transaction, [mediaKey]),
    );
  }
  await deleteMediaFiles(dependencies, mismatches.keysWithoutRows);
  return mismatches;
}
