import { readdir } from 'node:fs/promises';

import type { Dependencies } from '@sameroll/backend/services/dependencies';
import type { MediaPurpose, UploadResult } from '@sameroll/contracts/media';
import sharp, { type Sharp } from 'sharp';

import { requireSuccess, type TestClient } from './testClient';

/** A flat blue image, to be encoded by the caller. */
export function createTestImage(width = 48, height = 64): Sharp {
  return sharp({
    create: { width, height, channels: 3, background: '#336699' },
  });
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
