import type { ChatKind } from '@sameroll/contracts/chats';
import type { Audience } from '@sameroll/contracts/visibility';

import type { DeviceWorkout } from '../device/health';
import type { FileStore } from '../device/storage';
import { generateId } from '../utils/generateId';
import { ObservableValue } from '../utils/ObservableValue';
import type { AccountStorage } from './AccountStorage';
import type { LocalPhoto } from './pendingOperation';

const KEY_PREFIX = 'drafts/';

/** Where a photo goes when the camera was opened from another screen. name is shown to the user. */
export type CaptureDestination =
  | { kind: 'album'; albumId: string; name: string }
  | {
      kind: 'chat';
      chatId: string;
      chatKind: ChatKind;
      name: string;
      instantRecipientId?: string;
    }
  | { kind: 'workout'; sourceId: string; workoutType: DeviceWorkout['type'] };

/** Stored on the device: see FORMAT_VERSION in AccountStorage before changing it. */
export interface Draft {
  snapId: string;
  /** The id of the photo's post or chat message. Fixed at capture, so that a repeat cannot make a second one. */
  postId: string;
  /** With the UTC offset of the capture. */
  takenAt: string;
  captionSuggestions: string[];
  caption: string;
  audience?: Audience;
  albumId?: string | null;
  destination?: CaptureDestination;
  /** Set once the filtered photo is stored. */
  photoSize?: { width: number; height: number };
}

/**
 * Keeps each captured photo, across restarts, until it is posted, sent or discarded.
 * A record is written before its files and deleted after them, so no file outlives its record.
 */
export class DraftStore {
  readonly drafts = new ObservableValue<Draft[]>([]);

  constructor(
    private readonly storage: AccountStorage,
    private readonly fileStore: FileStore,
  ) {}

  async loadDrafts(): Promise<void> {
    for (const key of await this.storage.listKeys(KEY_PREFIX)) {
      const draft = await this.storage.readValue<Draft>(key);
      if (draft && (await this.hasImageFile(draft))) {
        this.drafts.setValue([...this.drafts.getValue(), draft]);
      } else {
        await this.deleteDraft(key.slice(KEY_PREFIX.length));
      }
    }
  }

  findDraft(snapId: string): Draft | undefined {
    return this.drafts.getValue().find(draft => draft.snapId === snapId);
  }

  /** Takes over the file at capturePath, also when it rejects. */
  async createDraft(
    capturePath: string,
    details: Pick<Draft, 'takenAt' | 'captionSuggestions' | 'destination'>,
  ): Promise<Draft> {
    const snapId = generateId();
    const draft = { ...details, snapId, postId: generateId(), caption: '' };
    try {
      await this.storage.writeValue(KEY_PREFIX + snapId, draft);
      await this.fileStore.createDirectory(this.getDirectory(snapId));
      await this.fileStore.moveFile(capturePath, this.getCapturePath(snapId));
    } catch (error) {
      await Promise.allSettled([
        this.fileStore.deletePath(capturePath),
        this.deleteDraft(snapId),
      ]);
      throw error;
    }
    this.drafts.setValue([...this.drafts.getValue(), draft]);
    return draft;
  }

  /** If the write fails, the values still last until the app closes. */
  storePostForm(
    snapId: string,
    values: Partial<Pick<Draft, 'caption' | 'audience' | 'albumId'>>,
  ): void {
    this.updateDraft(snapId, values).catch(() => undefined);
  }

  /** Replaces the unfiltered capture with the filtered JPEG. */
  async storeFilteredPhoto(
    snapId: string,
    { base64, ...photoSize }: { base64: string; width: number; height: number },
  ): Promise<void> {
    await this.fileStore.writeBase64(this.getPhotoPath(snapId), base64);
    await this.updateDraft(snapId, { photoSize });
    await this.fileStore.deletePath(this.getCapturePath(snapId));
  }

  /** Never rejects: a draft that could not be deleted is offered again at the next start. */
  async deleteDraft(snapId: string): Promise<void> {
    this.drafts.setValue(
      this.drafts.getValue().filter(draft => draft.snapId !== snapId),
    );
    await this.fileStore
      .deletePath(this.getDirectory(snapId))
      .then(() => this.storage.deleteValue(KEY_PREFIX + snapId))
      .catch(() => undefined);
  }

  /** Null until the filtered photo is stored. */
  getLocalPhoto({
    snapId,
    takenAt,
    captionSuggestions,
    photoSize,
  }: Draft): LocalPhoto | null {
    return photoSize
      ? {
          ...photoSize,
          snapId,
          takenAt,
          captionSuggestions,
          path: this.getPhotoPath(snapId),
        }
      : null;
  }

  getCapturePath(snapId: string): string {
    return `${this.getDirectory(snapId)}/capture.jpg`;
  }

  /** Does nothing when the draft has been deleted. */
  private async updateDraft(
    snapId: string,
    changes: Partial<Draft>,
  ): Promise<void> {
    const draft = this.findDraft(snapId);
    if (draft) {
      const updatedDraft = { ...draft, ...changes };
      this.drafts.setValue(
        this.drafts
          .getValue()
          .map(other => (other === draft ? updatedDraft : other)),
      );
      await this.storage.writeValue(KEY_PREFIX + snapId, updatedDraft);
    }
  }

  private getPhotoPath(snapId: string): string {
    return `${this.getDirectory(snapId)}/photo.jpg`;
  }

  private getDirectory(snapId: string): string {
    return `${this.storage.documentDirectory}/drafts/${snapId}`;
  }

  private hasImageFile({ snapId, photoSize }: Draft): Promise<boolean> {
    return this.fileStore.hasFile(
      photoSize ? this.getPhotoPath(snapId) : this.getCapturePath(snapId),
    );
  }
}
