import type { MediaPurpose } from '@sameroll/contracts/media';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { type DecodedImage, decodeImage } from './imageDecoding';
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

// Bounds the memory held by decoded pixels.
const limitConcurrency = pLimit(2);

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
    .jpeg({ quality })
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

export function createRenditions(
  bytes: Buffer,
  purpose: MediaPurpose,
): Promise<ProcessedImage> {
  return limitConcurrency(async () => {
    const image = await decodeImage(bytes);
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
  });
}
