export interface FileEntry {
  name: string;
  byteCount: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** Paths are absolute and have no `file://` scheme. Writes reject when the parent directory is missing. */
export interface FileStore {
  /** Durable. Its path can change between launches, so persist relative names only. */
  documentDirectory: string;
  /** The OS may delete files here at any time. */
  cacheDirectory: string;
  /** Creates missing parents too, and excludes the directory from device backups. */
  createDirectory(path: string): Promise<void>;
  listFiles(directory: string): Promise<FileEntry[]>;
  hasFile(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** destinationPath must not exist: iOS rejects, and Android overwrites it. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** destinationPath must not exist: iOS rejects, and Android overwrites it. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Resolves when the path does not exist. */
  deletePath(path: string): Promise<void>;
  /** Resolves on HTTP errors too, and can leave a partial file when it rejects. */
  downloadFile(request: {
    url: string;
    headers: Record<string, string>;
    path: string;
  }): Promise<{ statusCode: number }>;
  /** Returns a URI that an Image can display. */
  getFileUri(path: string): string;
}

/** Values must stay well under 2 MB. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret in the keychain, until the app is uninstalled. */
export interface SecureStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
