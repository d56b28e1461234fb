import sharp from 'sharp';

const SQUARE_SIDE_PIXELS = 810;

/** The centre of an image, as a JPEG whose dimensions and bytes match none of its renditions. */
export function createSquareCrop(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes)
    .resize(SQUARE_SIDE_PIXELS, SQUARE_SIDE_PIXELS)
    .jpeg()
    .toBuffer();
}
