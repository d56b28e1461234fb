import type { ErrorCode, ErrorResponse } from '@sameroll/contracts/errors';

/** An expected failure. The error handler sends it with the status of its code. */
export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> &
      ErrorOptions = {},
  ) {
    super(message, details);
  }
}

/** Missing and forbidden resources share this error, so that a response never confirms an id. */
export function createNotFoundError(
  resourceName: string,
  id: string,
): ServiceError {
  return new ServiceError('not_found', `${resourceName} ${id} was not found`);
}

export function createIdConflictError(id: string): ServiceError {
  return new ServiceError(
    'id_conflict',
    `id ${id} or a resource that it refers to is already in use`,
  );
}
