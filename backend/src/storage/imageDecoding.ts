import { stat } from 'node:fs/promises';

import { UPLOAD_MAX_PIXEL_COUNT } from '@sameroll/contracts/media';
import sharp, { type OutputInfo, type Sharp } from 'sharp';

import { ServiceError } from '../utils/serviceError';

// Resizing buffers whole rows, so its memory grows with the width whatever the pixel count.
const UPLOAD_MAX_EDGE_PIXELS = 32_768;

// Untrusted bytes reach only these three decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});
// No upload is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// Each thread has buffers of its own, so the default would make memory depend on the core count.
sharp.concurrency(2);

function throwDecodingError(error: Error): never {
  if (error.message.includes('unsupported image format')) {
    throw new ServiceError(
      'unsupported_media_type',
      'image format must be JPEG, PNG or WebP',
    );
  }
  throw new ServiceError('image_corrupt', 'image is truncated or corrupt', {
    cause: error,
  });
}

function openImage(filePath: string): Sharp {
  return sharp(filePath, { failOn: 'truncated', limitInputPixels: false });
}

/** Reads the header only, and throws unless the dimensions are within the limits. */
export async function readPixelCount(filePath: string): Promise<number> {
  if ((await stat(filePath)).size === 0) {
    throw new ServiceError('image_corrupt', 'image is empty');
  }
  const { width, height } = await openImage(filePath)
    .metadata()
    .catch(throwDecodingError);
  if (
    width * height > UPLOAD_MAX_PIXEL_COUNT ||
    Math.max(width, height) > UPLOAD_MAX_EDGE_PIXELS
  ) {
    throw new ServiceError(
      'image_too_large',
      `image must have at most ${UPLOAD_MAX_PIXEL_COUNT} pixels and ${UPLOAD_MAX_EDGE_PIXELS} per edge, received ${width}x${height}`,
    );
  }
  return width * height;
}

/** The upright, opaque sRGB image, without metadata. Call readPixelCount first. */
export function openNormalizedImage(filePath: string): Sharp {
  return openImage(filePath)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb');
}

/** sharp decodes nothing before this call, so a corrupt upload fails here. */
export function runPipeline(
  image: Sharp,
): Promise<{ data: Buffer; info: OutputInfo }> {
  return image.toBuffer({ resolveWithObject: true }).catch(throwDecodingError);
}
