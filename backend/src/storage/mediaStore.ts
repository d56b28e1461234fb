import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import {
  type MediaPurpose,
  type MediaSize,
  mediaSizeSchema,
} from '@sameroll/contracts/media';

export type RenditionName = MediaSize | 'instant';

export interface MediaStore {
  /** Streams an upload to a file, which exists until processFile ends. After a crash, deleteRenditions removes it. */
  spoolUpload<Result>(
    mediaKey: string,
    chunks: AsyncIterable<Buffer>,
    processFile: (filePath: string) => Promise<Result>,
  ): Promise<Result>;
  /** Resolves once the file would survive a power failure. A failure can leave a partial file. */
  writeRendition(
    mediaKey: string,
    name: RenditionName,
    bytes: Buffer,
  ): Promise<void>;
  readRendition(mediaKey: string, name: RenditionName): Promise<Buffer>;
  /** Resolves when the files are already gone. */
  deleteRenditions(mediaKey: string): Promise<void>;
  /** The number of stored renditions, by mediaKey. Reads every directory. */
  countRenditions(): Promise<Map<string, number>>;
  assertWritable(): Promise<void>;
}

export const RENDITION_NAMES_BY_PURPOSE: Record<MediaPurpose, RenditionName[]> =
  {
    snap: mediaSizeSchema.options,
    instant: ['instant'],
  };

const RENDITION_FILE_NAME = /^(?<mediaKey>[\da-f-]{36})(-[a-z]+)?\.jpg$/;

async function createParentDirectory(filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeProbeFile(directory: string): Promise<void> {
  const filePath = path.join(directory, `.probe-${randomUUID()}`);
  await writeFile(filePath, 'probe').finally(() =>
    rm(filePath, { force: true }),
  );
}

async function listDirectory(directory: string): Promise<string[]> {
  return existsSync(directory) ? readdir(directory) : [];
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  // Instants have their own directory so that backups can exclude them.
  const instantDirectory = path.join(mediaDirectory, 'instants');
  const snapDirectory = path.join(mediaDirectory, 'snaps');
  const spoolDirectory = path.join(mediaDirectory, 'uploads');

  function getRenditionPath(mediaKey: string, name: RenditionName): string {
    return name === 'instant'
      ? path.join(instantDirectory, `${mediaKey}.jpg`)
      : path.join(
          snapDirectory,
          mediaKey.slice(0, 2),
          `${mediaKey}-${name}.jpg`,
        );
  }

  function getSpoolPath(mediaKey: string): string {
    return path.join(spoolDirectory, mediaKey);
  }

  return {
    async spoolUpload(mediaKey, chunks, processFile) {
      const filePath = getSpoolPath(mediaKey);
      await createParentDirectory(filePath);
      try {
        await writeFile(filePath, chunks, { mode: 0o600 });
        return await processFile(filePath);
      } finally {
        await rm(filePath, { force: true });
      }
    },
    async writeRendition(mediaKey, name, bytes) {
      const filePath = getRenditionPath(mediaKey, name);
      await createParentDirectory(filePath);
      // No temporary name: after a crash, deleteRenditions would not find that copy of the photo.
      await writeFile(filePath, bytes, { mode: 0o600, flush: true });
      await flushDirectory(path.dirname(filePath));
    },
    readRendition: (mediaKey, name) =>
      readFile(getRenditionPath(mediaKey, name)),
    async assertWritable() {
      // A subdirectory does not exist before its first file.
      const subdirectories = [snapDirectory, instantDirectory, spoolDirectory];
      await Promise.all(
        [mediaDirectory, ...subdirectories.filter(existsSync)].map(
          writeProbeFile,
        ),
      );
    },
    async deleteRenditions(mediaKey) {
      const renditionPaths = Object.values(RENDITION_NAMES_BY_PURPOSE)
        .flat()
        .map(name => getRenditionPath(mediaKey, name));
      await Promise.all(
        [...renditionPaths, getSpoolPath(mediaKey)].map(filePath =>
          rm(filePath, { force: true }),
        ),
      );
    },
    async countRenditions() {
      const prefixes = await listDirectory(snapDirectory);
      const directories = prefixes
        .filter(prefix => prefix.length === 2)
        .map(prefix => path.join(snapDirectory, prefix));
      const countByMediaKey = new Map<string, number>();
      for (const directory of [instantDirectory, ...directories]) {
        for (const fileName of await listDirectory(directory)) {
          const mediaKey = RENDITION_FILE_NAME.exec(fileName)?.groups?.mediaKey;
          if (mediaKey) {
            countByMediaKey.set(
              mediaKey,
              (countByMediaKey.get(mediaKey) ?? 0) + 1,
            );
          }
        }
      }
      return countByMediaKey;
    },
  };
}
