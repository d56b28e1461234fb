import type { ImageCompressor } from '../../mobile/src/device/images';
import type { FileStore } from '../../mobile/src/device/storage';
import { decodeImage } from '../../mobile/src/features/film/lib/skiaImage';
import { resizeToJpeg } from './jpegImages';
import { writeTemporaryJpeg } from './writeTemporaryJpeg';

/** Decodes, shrinks and encodes with Skia. */
export class FakeImageCompressor implements ImageCompressor {
  constructor(private readonly fileStore: FileStore) {}

  compressImage = async (path: string, maxEdgePixels: number) => {
    const image = decodeImage(await this.fileStore.readBase64(path));
    const longEdgePixels = Math.max(image.width(), image.height());
    const scale = Math.min(1, maxEdgePixels / longEdgePixels);
    const base64 = resizeToJpeg(image, {
      width: Math.max(1, Math.round(image.width() * scale)),
      height: Math.max(1, Math.round(image.height() * scale)),
    });
    image.dispose();
    return writeTemporaryJpeg(this.fileStore, base64);
  };
}
