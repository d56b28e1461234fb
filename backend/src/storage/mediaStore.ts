import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type MediaSize, mediaSizeSchema } from '@sameroll/contracts/media';
import writeFileAtomic from 'write-file-atomic';

export type RenditionName = MediaSize | 'instant';

export interface MediaStore {
  writeRendition(
    mediaKey: string,
    name: RenditionName,
    bytes: Buffer,
  ): Promise<void>;
  readRendition(mediaKey: string, name: RenditionName): Promise<Buffer>;
  /** Resolves when the files are already gone. */
  deleteRenditions(mediaKey: string): Promise<void>;
  assertWritable(): Promise<void>;
}

const RENDITION_NAMES: RenditionName[] = [
  ...mediaSizeSchema.options,
  'instant',
];

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  function getRenditionPath(mediaKey: string, name: RenditionName): string {
    // Instants have their own directory so that backups can exclude them.
    return name === 'instant'
      ? path.join(mediaDirectory, 'instants', `${mediaKey}.jpg`)
      : path.join(
          mediaDirectory,
          'snaps',
          mediaKey.slice(0, 2),
          `${mediaKey}-${name}.jpg`,
        );
  }

  return {
    async writeRendition(mediaKey, name, bytes) {
      const filePath = getRenditionPath(mediaKey, name);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFileAtomic(filePath, bytes, { mode: 0o600 });
    },
    readRendition: (mediaKey, name) =>
      readFile(getRenditionPath(mediaKey, name)),
    async assertWritable() {
      const filePath = path.join(mediaDirectory, `.probe-${randomUUID()}`);
      await writeFile(filePath, 'probe').finally(() =>
        rm(filePath, { force: true }),
      );
    },
    async deleteRenditions(mediaKey) {
      await Promise.all(
        RENDITION_NAMES.map(name =>
          rm(getRenditionPath(mediaKey, name), { force: true }),
        ),
      );
    },
  };
}
