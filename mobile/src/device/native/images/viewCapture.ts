import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../../images';
import { fileStore, generateTemporaryJpegPath } from '../storage/fileStore';
import { convertUriToPath } from '../storage/fileUri';

const JPEG_QUALITY = 0.92;

export const viewCapture: ViewCapture = {
  async captureView(viewRef, size) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const capturedUri = await captureRef(viewRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    // On Android it may write to the external cache, which react-native-share cannot serve.
    const path = generateTemporaryJpegPath();
    await fileStore.moveFile(convertUriToPath(capturedUri), path);
    return path;
  },
};
