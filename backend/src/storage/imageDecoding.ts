import {
  FULL_SIZE_MAX_EDGE_PIXELS,
  UPLOAD_MAX_PIXEL_COUNT,
} from '@sameroll/contracts/media';
import sharp, { type OutputInfo } from 'sharp';

import { ServiceError } from '../utils/serviceError';

export interface DecodedImage {
  data: Buffer;
  info: OutputInfo;
}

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

function throwDecodingError(error: Error): never {
  if (error.message.includes('unsupported image format')) {
    throw new ServiceError(
      'unsupported_media_type',
      'image format must be JPEG, PNG or WebP',
    );
  }
  throw new ServiceError(
    'image_corrupt',
    `image is truncated or corrupt: ${error.message}`,
  );
}

/** Returns upright, opaque sRGB pixels that fit FULL_SIZE_MAX_EDGE_PIXELS, without metadata. */
export async function decodeImage(bytes: Buffer): Promise<DecodedImage> {
  if (bytes.length === 0) {
    throw new ServiceError('image_corrupt', 'image is empty');
  }
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > UPLOAD_MAX_PIXEL_COUNT) {
    throw new ServiceError(
      'image_too_large',
      `image must have at most ${UPLOAD_MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  return image
    .autoOrient()
    .resize(FULL_SIZE_MAX_EDGE_PIXELS, FULL_SIZE_MAX_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingError);
}
