import {
  ERROR_STATUS_BY_CODE,
  type ErrorResponse,
} from '@sameroll/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ServiceError } from '../utils/serviceError';

function buildErrorResponse(
  error: FastifyError | ServiceError,
  request: FastifyRequest,
): ErrorResponse {
  if (error instanceof ServiceError) {
    const { unlockAt, retryAfterSeconds } = error.details;
    return {
      code: error.code,
      message: error.message,
      unlockAt,
      retryAfterSeconds,
    };
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return {
      code: 'body_too_large',
      message: `body must be at most ${request.routeOptions.bodyLimit} bytes`,
    };
  }
  if (statusCode === 415) {
    return { code: 'unsupported_media_type', message };
  }
  if (statusCode < 500) {
    return { code: 'validation_failed', message };
  }
  return {
    code: 'internal_error',
    message: `request ${request.id} failed; see the server log`,
  };
}

export function handleError(
  error: FastifyError | ServiceError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = buildErrorResponse(error, request);
  const statusCode = ERROR_STATUS_BY_CODE[response.code];
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (response.retryAfterSeconds !== undefined) {
    reply.header('retry-after', response.retryAfterSeconds);
  }
  reply.code(statusCode).type('application/json').send(response);
}
