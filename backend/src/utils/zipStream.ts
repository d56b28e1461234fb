import { PassThrough, Readable } from 'node:stream';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** False for content that is already compressed. */
  isCompressible: boolean;
  loadContent: () => Promise<Buffer>;
}

/** Holds one entry in memory at a time. If an entry fails to load, the stream fails instead of ending. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  zipFile.on('error', (error: Error) => output.destroy(error));
  for (const { path, isCompressible, loadContent } of entries) {
    zipFile.addReadStreamLazy(path, { compress: isCompressible }, callback => {
      loadContent().then(
        content => callback(null, Readable.from(content)),
        (error: unknown) => zipFile.emit('error', error),
      );
    });
  }
  zipFile.end();
  return output;
}
