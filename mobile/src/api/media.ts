import type {
  MediaAccess,
  MediaPurpose,
  UploadResult,
} from '@sameroll/contracts/media';
import type { CreateSnapInput, Snap } from '@sameroll/contracts/snaps';
import { toByteArray } from 'base64-js';

import type { HttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 120_000;

export async function uploadJpeg(
  http: HttpClient,
  base64: string,
  purpose: MediaPurpose,
): Promise<UploadResult> {
  // axios sends a view's whole buffer; toByteArray allocates one of the exact size.
  const response = await http.put<UploadResult>(
    '/media',
    toByteArray(base64).buffer,
    {
      params: { purpose },
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
  );
  return response.data;
}

export async function createSnap(
  http: HttpClient,
  input: CreateSnapInput,
): Promise<Snap> {
  return (await http.post<Snap>('/snaps', input)).data;
}

export async function filterVisibleMediaKeys(
  http: HttpClient,
  mediaKeys: string[],
): Promise<string[]> {
  const response = await http.post<MediaAccess>('/media/access-checks', {
    mediaKeys,
  });
  return response.data.visibleMediaKeys;
}
