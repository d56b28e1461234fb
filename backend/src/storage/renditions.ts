import {
  FULL_SIZE_MAX_EDGE_PIXELS,
  type MediaPurpose,
} from '@sameroll/contracts/media';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import {
  type DecodedImage,
  decodeImage,
  readPixelCount,
} from './imageDecoding';
import type { RenditionName } from './mediaStore';

interface RenditionSettings {
  name: RenditionName;
  maxWidth?: number;
  quality: number;
}

interface ProcessedImage {
  width: number;
  height: number;
  placeholderColor: string;
  renditions: { name: RenditionName; bytes: Buffer }[];
}

const RENDITION_SETTINGS: Record<MediaPurpose, RenditionSettings[]> = {
  snap: [
    { name: 'full', quality: 86 },
    { name: 'feed', maxWidth: 1080, quality: 82 },
    { name: 'thumbnail', maxWidth: 360, quality: 78 },
  ],
  instant: [{ name: 'instant', quality: 82 }],
};

// The app sends at most 2048x2048 pixels. A larger image can take 400 MB and seconds to decode, so
// those run one at a time, in a queue that the app's uploads never wait in.
const SMALL_IMAGE_MAX_PIXEL_COUNT = FULL_SIZE_MAX_EDGE_PIXELS ** 2;
const limitSmallImages = pLimit(2);
const limitLargeImages = pLimit(1);

function loadPixels({
  data,
  info: { width, height, channels },
}: DecodedImage): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

async function encodeRendition(
  image: DecodedImage,
  { name, maxWidth, quality }: RenditionSettings,
) {
  const bytes = await loadPixels(image)
    .resize({ width: maxWidth, withoutEnlargement: true })
    // Optimized Huffman tables save 4% of the bytes and double the time of encoding.
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer();
  return { name, bytes };
}

async function calculatePlaceholderColor(image: DecodedImage): Promise<string> {
  const pixel = await loadPixels(image)
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex')}`;
}

async function processImage(
  filePath: string,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  const image = await decodeImage(filePath);
  const [renditions, placeholderColor] = await Promise.all([
    Promise.all(
      RENDITION_SETTINGS[purpose].map(settings =>
        encodeRendition(image, settings),
      ),
    ),
    calculatePlaceholderColor(image),
  ]);
  return {
    width: image.info.width,
    height: image.info.height,
    placeholderColor,
    renditions,
  };
}

export async function createRenditions(
  filePath: string,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  const pixelCount = await limitSmallImages(readPixelCount, filePath);
  const limitConcurrency =
    pixelCount > SMALL_IMAGE_MAX_PIXEL_COUNT
      ? limitLargeImages
      : limitSmallImages;
  return limitConcurrency(processImage, filePath, purpose);
}
