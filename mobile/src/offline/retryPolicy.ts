import {
  isTransientError,
  RequestError,
  type RequestErrorCode,
} from '../api/RequestError';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
// Also guards against a device clock that is ahead of unlockAt.
const MIN_PAUSE_MS = 15_000;
// Guards against a device clock that is far behind unlockAt.
const MAX_PAUSE_MS = 60 * 60 * 1000;

type FailureOutcome =
  | { action: 'drop' }
  | { action: 'pause'; delayMs: number }
  | { action: 'retry'; delayMs: number }
  | { action: 'fail'; errorCode: RequestErrorCode };

interface FailureContext {
  retryCount: number;
  isOnline: boolean;
  isUnattended: boolean;
}

/** Decides what happens to an operation after error. Only 'retry' spends one of its retries. */
export function classifyFailure(
  error: unknown,
  { retryCount, isOnline, isUnattended }: FailureContext,
): FailureOutcome {
  const requestError =
    error instanceof RequestError
      ? error
      : new RequestError('internal_error', String(error));
  const { code, details } = requestError;
  if (code === 'content_deleted') {
    return { action: 'drop' };
  }
  if (details.unlockAt) {
    const remainingMs = Date.parse(details.unlockAt) - Date.now();
    return {
      action: 'pause',
      delayMs: Math.min(Math.max(remainingMs, MIN_PAUSE_MS), MAX_PAUSE_MS),
    };
  }
  if (details.retryAfterSeconds !== undefined) {
    return { action: 'pause', delayMs: details.retryAfterSeconds * 1000 };
  }
  if (code === 'unauthenticated' || !isOnline) {
    return { action: 'pause', delayMs: MIN_PAUSE_MS };
  }
  if (isUnattended) {
    return isTransientError(requestError)
      ? { action: 'pause', delayMs: MIN_PAUSE_MS }
      : { action: 'drop' };
  }
  const delayMs = RETRY_DELAYS_MS[retryCount];
  return isTransientError(requestError) && delayMs !== undefined
    ? { action: 'retry', delayMs }
    : { action: 'fail', errorCode: code };
}
