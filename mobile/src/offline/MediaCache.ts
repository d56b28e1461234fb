import type { MediaSize } from '@sameroll/contracts/media';

import type { FileStore } from '../device/storage';

const MEDIA_CACHE_MAX_BYTE_COUNT = 300 * 1024 * 1024;
// Listing the directory is slow, so the size is checked once per this many added files.
const TRIM_INTERVAL_FILE_COUNT = 25;
const TEMPORARY_SUFFIX = '.partial';
const SIZES_LARGEST_FIRST: MediaSize[] = ['full', 'feed', 'thumbnail'];

/** Followed by a mediaKey, it is the prefix of the queries for that photo's file paths. */
export const MEDIA_PATH_QUERY_KEY = ['mediaPath'];

interface MediaCacheOptions {
  fileStore: FileStore;
  directory: string;
  apiUrl: string;
  headers: Record<string, string>;
  maxByteCount?: number;
}

function getFileName(mediaKey: string, size: MediaSize): string {
  return `${mediaKey}-${size}.jpg`;
}

function parseMediaKey(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('-'));
}

function listFileNames(mediaKey: string): string[] {
  return SIZES_LARGEST_FIRST.map(size => getFileName(mediaKey, size));
}

/** One account's downloaded photos. Image cannot send the bearer header on Android, so it shows these files. */
export class MediaCache {
  /** Least recently used first. */
  private fileNames = new Set<string>();
  private readonly pendingWrites = new Map<string, Promise<string>>();
  private readonly pendingDeletions = new Map<string, Promise<void>>();
  private addedFileCount = 0;
  private isErased = false;

  constructor(private readonly options: MediaCacheOptions) {}

  async loadIndex(): Promise<void> {
    const { fileStore, directory } = this.options;
    await fileStore.createDirectory(directory);
    const files = await fileStore.listFiles(directory);
    files.sort((first, second) => first.modifiedAt - second.modifiedAt);
    this.fileNames = new Set(files.map(file => file.name));
    // A kill during a download leaves its temporary file.
    await Promise.allSettled(
      [...this.fileNames]
        .filter(name => name.endsWith(TEMPORARY_SUFFIX))
        .map(name => this.deleteFile(name)),
    );
  }

  /** The keys of the cached and the downloading photos, most recently used first. */
  listMediaKeys(): string[] {
    const fileNames = [...this.fileNames, ...this.pendingWrites.keys()];
    return [...new Set(fileNames.reverse().map(parseMediaKey))];
  }

  hasMedia(mediaKey: string): boolean {
    return listFileNames(mediaKey).some(
      name => this.fileNames.has(name) || this.pendingWrites.has(name),
    );
  }

  /** The path of the cached file of that size, else of the largest cached size. */
  findCachedPath(mediaKey: string, preferredSize: MediaSize): string | null {
    const fileName = [preferredSize, ...SIZES_LARGEST_FIRST]
      .map(size => getFileName(mediaKey, size))
      .find(name => this.fileNames.has(name));
    return fileName ? this.getPath(fileName) : null;
  }

  /** Resolves the path of the file, downloading it from urlPath unless it is cached. */
  loadMedia(
    mediaKey: string,
    size: MediaSize,
    urlPath = `/media/${mediaKey}?size=${size}`,
  ): Promise<string> {
    const { fileStore, apiUrl, headers } = this.options;
    return this.ensureFile(getFileName(mediaKey, size), async path => {
      const { statusCode } = await fileStore.downloadFile({
        url: `${apiUrl}${urlPath}`,
        headers,
        path,
      });
      if (statusCode !== 200) {
        throw new Error(
          `Download of media ${mediaKey} failed with status ${statusCode}`,
        );
      }
    });
  }

  /** Caches a photo that this device uploaded, so that it shows without a download. */
  async storeUpload(mediaKey: string, sourcePath: string): Promise<void> {
    await this.ensureFile(getFileName(mediaKey, 'full'), path =>
      this.options.fileStore.copyFile(sourcePath, path),
    );
  }

  async evictMedia(mediaKey: string): Promise<void> {
    const fileNames = listFileNames(mediaKey);
    await Promise.allSettled(
      fileNames.flatMap(name => this.pendingWrites.get(name) ?? []),
    );
    await Promise.all(fileNames.map(name => this.deleteFile(name)));
  }

  async eraseAll(): Promise<void> {
    this.isErased = true;
    this.fileNames.clear();
    await this.options.fileStore.deletePath(this.options.directory);
  }

  private getPath(fileName: string): string {
    return `${this.options.directory}/${fileName}`;
  }

  private ensureFile(
    fileName: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const write =
      this.pendingWrites.get(fileName) ??
      this.writeIfMissing(fileName, writeFile).finally(() =>
        this.pendingWrites.delete(fileName),
      );
    this.pendingWrites.set(fileName, write);
    return write;
  }

  private async writeIfMissing(
    fileName: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const path = this.getPath(fileName);
    await this.pendingDeletions.get(fileName);
    // The OS can delete cached files at any time, so the index alone is not proof.
    if (!(await this.options.fileStore.hasFile(path))) {
      await this.writeAtomically(path, writeFile);
      if (this.addedFileCount % TRIM_INTERVAL_FILE_COUNT === 0) {
        await this.trimToMaxSize();
      }
      this.addedFileCount += 1;
    }
    this.fileNames.delete(fileName);
    this.fileNames.add(fileName);
    return path;
  }

  private async writeAtomically(
    path: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { fileStore, directory } = this.options;
    const temporaryPath = path + TEMPORARY_SUFFIX;
    await fileStore.createDirectory(directory);
    try {
      await writeFile(temporaryPath);
      await fileStore.moveFile(temporaryPath, path);
    } finally {
      await fileStore.deletePath(this.isErased ? directory : temporaryPath);
    }
  }

  private async trimToMaxSize(): Promise<void> {
    const {
      fileStore,
      directory,
      maxByteCount = MEDIA_CACHE_MAX_BYTE_COUNT,
    } = this.options;
    const files = await fileStore.listFiles(directory);
    const byteCounts = new Map(files.map(file => [file.name, file.byteCount]));
    let totalByteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
    for (const fileName of [...this.fileNames]) {
      if (totalByteCount > maxByteCount && !this.pendingWrites.has(fileName)) {
        totalByteCount -= byteCounts.get(fileName) ?? 0;
        await this.deleteFile(fileName);
      }
    }
  }

  private async deleteFile(fileName: string): Promise<void> {
    if (this.fileNames.delete(fileName)) {
      const deletion = this.options.fileStore.deletePath(
        this.getPath(fileName),
      );
      this.pendingDeletions.set(fileName, deletion);
      await deletion.finally(() => this.pendingDeletions.delete(fileName));
    }
  }
}
