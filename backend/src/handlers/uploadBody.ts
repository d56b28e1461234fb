import type { Readable } from 'node:stream';

import { UPLOAD_MAX_BYTE_COUNT } from '@sameroll/contracts/media';

import { ServiceError } from '../utils/serviceError';

export function assertUploadSize(byteCount: number): void {
  if (byteCount > UPLOAD_MAX_BYTE_COUNT) {
    throw new ServiceError(
      'body_too_large',
      `body must be at most ${UPLOAD_MAX_BYTE_COUNT} bytes`,
    );
  }
}

/** Fastify's bodyLimit does not cover a streamed body. A failure leaves the connection open for the response. */
export async function* readUploadChunks(
  body: Readable,
): AsyncGenerator<Buffer> {
  const chunks: AsyncIterable<Buffer> = body.iterator({
    destroyOnReturn: false,
  });
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      assertUploadSize(byteCount);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : new ServiceError(
          'validation_failed',
          `the connection closed after ${byteCount} bytes of the body`,
        );
  }
}
