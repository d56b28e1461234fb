import { byteLength, fromByteArray } from 'base64-js';

import type { FileStore } from '../../mobile/src/device/storage';

export type FileNode =
  { type: 'directory' } | { type: 'file'; base64: string; modifiedAt: number };

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** An in-memory file system. Downloads are real HTTP requests. */
export class FakeFileStore implements FileStore {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  /** While set, writes, copies and downloads reject with it, as on a full disk. */
  writeError: Error | null = null;

  constructor(protected readonly nodes = new Map<string, FileNode>()) {
    nodes.set(this.documentDirectory, { type: 'directory' });
    nodes.set(this.cacheDirectory, { type: 'directory' });
  }

  createDirectory = async (path: string) => {
    for (let current = path; current; current = getParentPath(current)) {
      if (!this.nodes.has(current)) {
        this.nodes.set(current, { type: 'directory' });
      }
    }
  };

  listFiles = async (directory: string) => {
    this.assertDirectory(directory);
    return [...this.nodes].flatMap(([path, node]) =>
      node.type === 'file' && getParentPath(path) === directory
        ? {
            name: path.slice(directory.length + 1),
            byteCount: byteLength(node.base64),
            modifiedAt: node.modifiedAt,
          }
        : [],
    );
  };

  hasFile = async (path: string) => this.nodes.has(path);

  readBase64 = async (path: string) => this.getFile(path).base64;

  writeBase64 = async (path: string, base64: string) => {
    if (this.writeError) {
      throw this.writeError;
    }
    this.assertDirectory(getParentPath(path));
    this.nodes.set(path, { type: 'file', base64, modifiedAt: Date.now() });
  };

  copyFile = async (sourcePath: string, destinationPath: string) => {
    this.assertCreatable(destinationPath);
    await this.writeBase64(destinationPath, this.getFile(sourcePath).base64);
  };

  moveFile = async (sourcePath: string, destinationPath: string) => {
    this.assertCreatable(destinationPath);
    this.nodes.set(destinationPath, this.getFile(sourcePath));
    this.nodes.delete(sourcePath);
  };

  deletePath = async (path: string) => {
    this.deleteDescendants(path);
    this.nodes.delete(path);
  };

  downloadFile: FileStore['downloadFile'] = async ({ url, headers, path }) => {
    // A failed download leaves this partial file behind.
    await this.writeBase64(path, '');
    const response = await fetch(url, { headers, cache: 'no-store' });
    const bytes = new Uint8Array(await response.arrayBuffer());
    await this.writeBase64(path, fromByteArray(bytes));
    return { statusCode: response.status };
  };

  getFileUri = (path: string) => `file://${path}`;

  /** Returns the content of a `file://` or base64 `data:` URI, such as the source of an Image. */
  readUriAsBase64(uri: string): string {
    return uri.startsWith('data:')
      ? uri.slice(uri.indexOf(',') + 1)
      : this.getFile(uri.replace('file://', '')).base64;
  }

  /** Returns the path of every file, in all directories. */
  listFilePaths(): string[] {
    return [...this.nodes]
      .filter(([, node]) => node.type === 'file')
      .map(([path]) => path);
  }

  /** Empties cacheDirectory, as the OS does when storage is low. */
  evictCache(): void {
    this.deleteDescendants(this.cacheDirectory);
  }

  private deleteDescendants(directory: string): void {
    [...this.nodes.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .forEach(path => this.nodes.delete(path));
  }

  private getFile(path: string) {
    const node = this.nodes.get(path);
    if (node?.type !== 'file') {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return node;
  }

  private assertDirectory(path: string): void {
    if (this.nodes.get(path)?.type !== 'directory') {
      throw new Error(`ENOENT: no such directory: ${path}`);
    }
  }

  private assertCreatable(path: string): void {
    this.assertDirectory(getParentPath(path));
    if (this.nodes.has(path)) {
      throw new Error(`EEXIST: path already exists: ${path}`);
    }
  }
}
