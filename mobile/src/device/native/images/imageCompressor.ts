import { Image } from 'react-native-compressor';

import type { ImageCompressor } from '../../images';
import { fileStore, generateTemporaryJpegPath } from '../storage/fileStore';
import { convertPathToUri, convertUriToPath } from '../storage/fileUri';

// High, because the film filter decodes this file and encodes it again.
const JPEG_QUALITY = 0.95;

export const imageCompressor: ImageCompressor = {
  async compressImage(path, maxEdgePixels) {
    const outputUri = await Image.compress(convertPathToUri(path), {
      compressionMethod: 'manual',
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
      quality: JPEG_QUALITY,
      output: 'jpg',
    });
    const outputPath = convertUriToPath(outputUri);
    if (outputPath !== path) {
      return outputPath;
    }
    // The library returns its input when the output would be larger, and the caller deletes both files.
    const copyPath = generateTemporaryJpegPath();
    await fileStore.copyFile(path, copyPath);
    return copyPath;
  },
};
