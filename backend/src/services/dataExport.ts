import type { Readable } from 'node:stream';

import {
  EXPORT_SECTIONS,
  findOwnPhotos,
  findOwnWorkoutIds,
  findSectionRows,
  findWorkoutWithRoute,
} from '../repository/dataExport';
import { findFriends } from '../repository/friendships';
import { createZipStream, type ZipEntry } from '../utils/zipStream';
import type { Dependencies } from './dependencies';
import { getProfile } from './profiles';
import { consumeSharedLimit } from './rateLimits';

function createJsonEntry(
  name: string,
  loadValue: () => Promise<unknown>,
): ZipEntry {
  return {
    path: `${name}.json`,
    isCompressible: true,
    loadContent: async () =>
      Buffer.from(JSON.stringify(await loadValue(), null, 2)),
  };
}

/** A ZIP archive of everything that userId has put on Sameroll. */
export async function createDataExport(
  dependencies: Dependencies,
  userId: string,
): Promise<Readable> {
  const { db, mediaStore } = dependencies;
  await consumeSharedLimit(db, 'dataExports', userId);
  // With routePrivacySeed, a reader of the archive could locate the hidden ends of the routes.
  const { routePrivacySeed, ...profile } = await getProfile(
    dependencies,
    userId,
  );
  const workoutIds = await findOwnWorkoutIds(db, userId);
  const photos = await findOwnPhotos(db, userId);

  return createZipStream([
    createJsonEntry('profile', async () => profile),
    createJsonEntry('friends', () => findFriends(db, userId)),
    ...EXPORT_SECTIONS.map(section =>
      createJsonEntry(section, () => findSectionRows(db, userId, section)),
    ),
    ...workoutIds.map(id =>
      createJsonEntry(`workouts/${id}`, () => findWorkoutWithRoute(db, id)),
    ),
    ...photos.map(({ path, mediaKey }) => ({
      path,
      isCompressible: false,
      loadContent: () => mediaStore.readRendition(mediaKey, 'full'),
    })),
  ]);
}
