import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageCompressor {
  /** Writes a JPEG of at most maxEdgePixels a side to a new temporary file. The caller deletes it. */
  compressImage(path: string, maxEdgePixels: number): Promise<string>;
}

export interface ViewCapture {
  /** Writes a mounted view to a JPEG of exactly this pixel size in the cache directory. */
  captureView(
    viewRef: RefObject<View | null>,
    size: { width: number; height: number },
  ): Promise<string>;
}

/** Every method also resolves when the user cancels. Files must be in the cache directory. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
  canShareToInstagramStory(): Promise<boolean>;
  shareToInstagramStory(imagePath: string): Promise<void>;
}

export interface PhotoLibrary {
  requestSavePermission(): Promise<boolean>;
  /** May reject after the photo was saved, so callers must not retry automatically. */
  savePhoto(path: string): Promise<void>;
}
