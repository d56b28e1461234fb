import { toByteArray } from 'base64-js';

import { FakeFileStore, type FileNode } from '../../fakes/FakeFileStore';

/** Serves files to Image as object URLs, since a page cannot load `file://`. */
export class BrowserFileStore extends FakeFileStore {
  private readonly objectUrls = new WeakMap<FileNode, string>();

  override getFileUri = (path: string) => {
    const node = this.nodes.get(path);
    if (node?.type !== 'file') {
      // Fails to load, like the URI of a missing file.
      return 'data:,';
    }
    const objectUrl =
      this.objectUrls.get(node) ??
      URL.createObjectURL(new Blob([new Uint8Array(toByteArray(node.base64))]));
    this.objectUrls.set(node, objectUrl);
    return objectUrl;
  };
}
