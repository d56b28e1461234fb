import * as fs from '@dr.pogodin/react-native-fs';

import { generateId } from '../../../utils/generateId';
import type { FileStore } from '../../storage';
import { mapFileEntries } from './fileEntryMapping';
import { convertPathToUri } from './fileUri';

export function generateTemporaryJpegPath(): string {
  return `${fs.CachesDirectoryPath}/${generateId()}.jpg`;
}

export const fileStore: FileStore = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  createDirectory: path =>
    fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listFiles: async directory => mapFileEntries(await fs.readDir(directory)),
  hasFile: fs.exists,
  readBase64: path => fs.readFile(path, 'base64'),
  writeBase64: (path, base64) => fs.writeFile(path, base64, 'base64'),
  copyFile: fs.copyFile,
  moveFile: fs.moveFile,
  getFileUri: convertPathToUri,

  async deletePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      // unlink rejects on a missing path. Checking afterwards also covers a concurrent deletion.
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },

  downloadFile: ({ url, headers, path }) =>
    fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      // A copy in the iOS URL cache would outlive sign-out.
      cacheable: false,
    }).promise,
};
