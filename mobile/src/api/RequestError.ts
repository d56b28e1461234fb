import type { ErrorCode, ErrorResponse } from '@sameroll/contracts/errors';

/** 'network_unavailable' means that no response from the backend arrived. */
export type RequestErrorCode = ErrorCode | 'network_unavailable';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether the same request could succeed a moment later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_unavailable',
    'internal_error',
    'service_unavailable',
  );
}
