import type { SendInstantInput } from '@sameroll/contracts/instants';
import type { MessageOfKind } from '@sameroll/contracts/messages';
import type { AxiosResponseHeaders } from 'axios';

import type { HttpClient } from './httpClient';
import { hasErrorCode } from './RequestError';

export type InstantMessage = MessageOfKind<'instant'>;

// Leaves time to repeat a stalled download within INSTANT_OPENING_TIMEOUT_SECONDS.
const DOWNLOAD_TIMEOUT_MS = 40_000;

/** With responseType 'arraybuffer', an error's JSON also arrives as bytes. Its text is ASCII. */
function parseErrorBody(
  body: ArrayBuffer,
  headers: AxiosResponseHeaders,
): unknown {
  return headers.hasContentType('application/json')
    ? JSON.parse(String.fromCharCode(...new Uint8Array(body)))
    : body;
}

/** Whether the Instant is opened, expired, deleted or hidden, so that no retry can succeed. */
export function isInstantUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'instant_unavailable', 'not_found');
}

export async function sendInstant(
  http: HttpClient,
  input: SendInstantInput,
): Promise<InstantMessage> {
  return (await http.post<InstantMessage>('/instants', input)).data;
}

/** Resolves the JPEG bytes. */
export async function openInstant(
  http: HttpClient,
  instantId: string,
  attemptId: string,
): Promise<Uint8Array> {
  const response = await http.post<ArrayBuffer>(
    `/instants/${instantId}/open`,
    { attemptId },
    {
      responseType: 'arraybuffer',
      transformResponse: parseErrorBody,
      timeout: DOWNLOAD_TIMEOUT_MS,
    },
  );
  return new Uint8Array(response.data);
}

export async function acknowledgeInstant(
  http: HttpClient,
  instantId: string,
): Promise<void> {
  await http.post(`/instants/${instantId}/acknowledge`, {});
}

export async function reportScreenshot(
  http: HttpClient,
  instantId: string,
): Promise<void> {
  await http.post(`/instants/${instantId}/screenshot`, {});
}
