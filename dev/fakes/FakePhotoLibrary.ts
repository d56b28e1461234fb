import type { PhotoLibrary } from '../../mobile/src/device/images';
import type { FileStore } from '../../mobile/src/device/storage';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';

export class FakePhotoLibrary implements PhotoLibrary {
  readonly permission = new FakePermission();
  /** Base64 JPEGs, oldest first. */
  savedPhotos: string[] = [];
  readonly changes = new ListenerSet();
  /** While set, savePhoto saves and then rejects with it, as iOS can with add-only access. */
  errorAfterSave: Error | null = null;

  constructor(private readonly fileStore: FileStore) {}

  requestSavePermission = async () => this.permission.requestAccess();

  savePhoto = async (path: string) => {
    this.permission.assertGranted('savePhoto');
    const base64 = await this.fileStore.readBase64(path);
    this.savedPhotos = [...this.savedPhotos, base64];
    this.changes.notifyListeners();
    if (this.errorAfterSave) {
      throw this.errorAfterSave;
    }
  };
}
