import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../../mobile/src/device/storage';

/** Writes base64 to a new file in the cache directory and resolves its path. */
export async function writeTemporaryJpeg(
  fileStore: FileStore,
  base64: string,
): Promise<string> {
  const path = `${fileStore.cacheDirectory}/${createUuid()}.jpg`;
  await fileStore.writeBase64(path, base64);
  return path;
}
