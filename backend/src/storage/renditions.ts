import {
  FULL_SIZE_MAX_EDGE_PIXELS,
  type MediaPurpose,
} from '@sameroll/contracts/media';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import {
  openNormalizedImage,
  readPixelCount,
  runPipeline,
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

/** Largest first. */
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

function shrinkImage(
  image: Sharp,
  maxWidth = FULL_SIZE_MAX_EDGE_PIXELS,
): Sharp {
  return image.resize(maxWidth, FULL_SIZE_MAX_EDGE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

async function encodeRendition(
  image: Sharp,
  { name, maxWidth, quality }: RenditionSettings,
) {
  const { data, info } = await runPipeline(
    // Optimized Huffman tables save 4% of the bytes and double the time of encoding.
    shrinkImage(image, maxWidth).jpeg({ quality, optimiseCoding: false }),
  );
  return { name, bytes: data, width: info.width, height: info.height };
}

/** Starts when the smallest rendition is ready, while the larger ones are still encoding. */
async function calculatePlaceholderColor(
  smallestRendition: Promise<{ bytes: Buffer }> | undefined,
): Promise<string> {
  const image = sharp((await smallestRendition)?.bytes);
  const pixel = await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return `#${pixel.toString('hex')}`;
}

async function processImage(
  openSource: () => Sharp,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  const encodings = RENDITION_SETTINGS[purpose].map(settings =>
    encodeRendition(openSource(), settings),
  );
  const [renditions, placeholderColor] = await Promise.all([
    Promise.all(encodings),
    calculatePlaceholderColor(encodings.at(-1)),
  ]);
  return {
    width: Math.max(...renditions.map(({ width }) => width)),
    height: Math.max(...renditions.map(({ height }) => height)),
    placeholderColor,
    renditions,
  };
}

/** Streams the file into each rendition. A shared buffer of pixels would stay in memory until garbage collection. */
function processSmallImage(filePath: string, purpose: MediaPurpose) {
  return processImage(() => openNormalizedImage(filePath), purpose);
}

/** Decodes the file once for all renditions. */
async function processLargeImage(filePath: string, purpose: MediaPurpose) {
  const { data, info } = await runPipeline(
    shrinkImage(openNormalizedImage(filePath)).raw(),
  );
  const { width, height, channels } = info;
  return processImage(
    () => sharp(data, { raw: { width, height, channels } }),
    purpose,
  );
}

export async function createRenditions(
  filePath: string,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  const pixelCount = await limitSmallImages(readPixelCount, filePath);
  return pixelCount > SMALL_IMAGE_MAX_PIXEL_COUNT
    ? limitLargeImages(processLargeImage, filePath, purpose)
    : limitSmallImages(processSmallImage, filePath, purpose);
}
