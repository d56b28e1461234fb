import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface SpoolFile {
  readBytes: () => Promise<Buffer>;
  closeFile: () => Promise<void>;
}

/** The file is unlinked before it is written, so the original and its metadata vanish on close or on a crash. */
export async function createSpoolFile(
  directory: string,
  chunks: AsyncIterable<Buffer>,
): Promise<SpoolFile> {
  const filePath = path.join(directory, `.upload-${randomUUID()}`);
  const handle = await open(filePath, 'wx+', 0o600);
  try {
    await unlink(filePath);
    await writeFile(handle, chunks);
  } catch (error) {
    await handle.close();
    throw error;
  }
  return {
    async readBytes() {
      const { size } = await handle.stat();
      const { buffer, bytesRead } = await handle.read({
        buffer: Buffer.alloc(size),
        position: 0,
      });
      return buffer.subarray(0, bytesRead);
    },
    closeFile: () => handle.close(),
  };
}
