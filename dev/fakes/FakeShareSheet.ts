import type { ShareSheet } from '../../mobile/src/device/images';
import type { FileStore } from '../../mobile/src/device/storage';
import { ListenerSet } from './ListenerSet';

export type RecordedShare =
  | { kind: 'text'; text: string }
  | {
      kind: 'file' | 'instagramStory';
      path: string;
      mimeType: string;
      /** The content when it was shared; the app may have deleted the file since. */
      base64: string;
    };

export class FakeShareSheet implements ShareSheet {
  shares: RecordedShare[] = [];
  readonly changes = new ListenerSet();
  isInstagramInstalled = true;
  /** While set, every share rejects with it. */
  shareError: Error | null = null;

  constructor(private readonly fileStore: FileStore) {}

  shareText = async (text: string) => this.recordShare({ kind: 'text', text });

  shareFile = (path: string, mimeType: string) =>
    this.recordFile('file', path, mimeType);

  canShareToInstagramStory = async () => this.isInstagramInstalled;

  shareToInstagramStory = async (imagePath: string) => {
    // react-native-share resolves without an effect when Instagram is missing.
    if (this.isInstagramInstalled) {
      await this.recordFile('instagramStory', imagePath, 'image/jpeg');
    }
  };

  private async recordFile(
    kind: 'file' | 'instagramStory',
    path: string,
    mimeType: string,
  ): Promise<void> {
    if (!path.startsWith(`${this.fileStore.cacheDirectory}/`)) {
      throw new Error(`path must be in cacheDirectory, received ${path}`);
    }
    const base64 = await this.fileStore.readBase64(path);
    this.recordShare({ kind, path, mimeType, base64 });
  }

  private recordShare(share: RecordedShare): void {
    if (this.shareError) {
      throw this.shareError;
    }
    this.shares = [...this.shares, share];
    this.changes.notifyListeners();
  }
}
