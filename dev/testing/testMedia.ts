import { readdir } from 'node:fs/promises';

import type { Dependencies } from '@sameroll/backend/services/dependencies';
import type { MediaPurpose, UploadResult } from '@sameroll/contracts/media';
import sharp, { type Sharp } from 'sharp';

import { requireSuccess, type TestClient } from './testClient';

/** A flat image, to be encoded by the caller. */
export function createTestImage(
  width = 48,
  height = 64,
  background = '#336699',
): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** The first three hexadecimal digits of a UUID. */
export function getImageLabel(id: string): string {
  return id.slice(0, 3);
}

/** A JPEG with one digit of id's label in the high bits of each channel, where re-encoding keeps it. */
export function createLabelledJpeg(id: string): Promise<Buffer> {
  const channels = [...getImageLabel(id)].map(digit => `${digit}8`);
  return createTestImage(48, 64, `#${channels.join('')}`)
    .jpeg()
    .toBuffer();
}

export async function readImageLabel(image: Buffer): Promise<string> {
  const pixels = await sharp(image).raw().toBuffer();
  return [...pixels.subarray(0, 3)]
    .map(channel => Math.floor(channel / 16).toString(16))
    .join('');
}

export async function uploadTestImage(
  user: TestClient,
  options: { image?: Buffer; purpose?: MediaPurpose } = {},
): Promise<UploadResult> {
  const bytes = options.image ?? (await createTestImage().jpeg().toBuffer());
  return requireSuccess(
    user.put<UploadResult>(
      `/media?purpose=${options.purpose ?? 'snap'}`,
      bytes,
    ),
  );
}

/** The paths of the stored files of mediaKey, relative to the media directory. */
export async function listMediaFiles(
  { config }: Dependencies,
  mediaKey: string,
): Promise<string[]> {
  const paths = await readdir(config.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter(filePath => filePath.includes(mediaKey));
}
