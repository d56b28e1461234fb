import type { HttpClient } from '../api/httpClient';
import { createSnap, uploadJpeg } from '../api/media';
import { hasErrorCode } from '../api/RequestError';
import type { FileStore } from '../device/storage';
import type { MediaCache } from './MediaCache';
import type { LocalPhoto, PhotoDetails } from './pendingOperation';

interface PendingPhotoStoreOptions {
  fileStore: FileStore;
  directory: string;
  http: HttpClient;
  mediaCache: MediaCache;
}

/** Holds the photos of queued operations and uploads them. */
export class PendingPhotoStore {
  private readonly uploadedSnapIds = new Set<string>();
  private lastCopy: Promise<void> = Promise.resolve();

  constructor(private readonly options: PendingPhotoStoreOptions) {}

  getPath(snapId: string): string {
    return `${this.options.directory}/${snapId}.jpg`;
  }

  /** Copies the file, so the caller still owns photo.path. */
  async addPhoto({
    path: sourcePath,
    ...photo
  }: LocalPhoto): Promise<PhotoDetails> {
    // One copy at a time: after a double press, two would share a temporary file.
    this.lastCopy = this.lastCopy
      .catch(() => undefined)
      .then(() => this.copyIfMissing(sourcePath, this.getPath(photo.snapId)));
    await this.lastCopy;
    return photo;
  }

  deletePhoto(snapId: string): Promise<void> {
    this.uploadedSnapIds.delete(snapId);
    return this.options.fileStore.deletePath(this.getPath(snapId));
  }

  /** Deletes the files that a kill left without an operation. Never rejects: the next start tries again. */
  async deleteOtherPhotos(keptSnapIds: string[]): Promise<void> {
    const { fileStore, directory } = this.options;
    const keptPaths = keptSnapIds.map(snapId => this.getPath(snapId));
    // The directory does not exist before the first photo.
    const files = await fileStore.listFiles(directory).catch(() => []);
    await Promise.allSettled(
      files
        .map(file => `${directory}/${file.name}`)
        .filter(path => !keptPaths.includes(path))
        .map(path => fileStore.deletePath(path)),
    );
  }

  /** Runs sendRequest once the server has the photo's snap, uploading again if it has dropped it. */
  async sendWithSnap(
    photo: PhotoDetails,
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    if (!this.uploadedSnapIds.has(photo.snapId)) {
      await this.uploadSnap(photo);
    }
    try {
      await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'media_not_found')) {
        throw error;
      }
      await this.uploadSnap(photo);
      await sendRequest();
    }
  }

  private async copyIfMissing(sourcePath: string, path: string): Promise<void> {
    const { fileStore, directory } = this.options;
    if (!(await fileStore.hasFile(path))) {
      const temporaryPath = `${path}.partial`;
      await fileStore.createDirectory(directory);
      await fileStore.deletePath(temporaryPath);
      await fileStore.copyFile(sourcePath, temporaryPath);
      await fileStore.moveFile(temporaryPath, path);
    }
  }

  private async uploadSnap({
    snapId,
    takenAt,
    captionSuggestions,
  }: PhotoDetails): Promise<void> {
    const { fileStore, http, mediaCache } = this.options;
    const path = this.getPath(snapId);
    const { mediaKey } = await uploadJpeg(
      http,
      await fileStore.readBase64(path),
      'snap',
    );
    const snap = await createSnap(http, {
      id: snapId,
      mediaKey,
      takenAt,
      captionSuggestions,
    });
    this.uploadedSnapIds.add(snapId);
    // A full disk must not fail the post; the photo can still be downloaded.
    await mediaCache.storeUpload(snap.mediaKey, path).catch(() => undefined);
  }
}
