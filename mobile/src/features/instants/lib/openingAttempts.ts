/** This device's attempts to open Instants. They are held in the account's query cache, in memory only. */
import {
  type QueryClient,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';

import { generateId } from '../../../utils/generateId';

/** A finished attempt has no id, so the photo cannot be downloaded a second time. */
export type OpeningAttempt =
  { isFinished: false; attemptId: string } | { isFinished: true };

export function createAttemptQuery(instantId: string) {
  return queryOptions<OpeningAttempt>({
    queryKey: ['openingAttempt', instantId],
    queryFn: skipToken,
  });
}

/** Returns the id of the unfinished attempt, and starts one when there is none. */
export function startOrResumeAttempt(
  queryClient: QueryClient,
  instantId: string,
): string {
  const { queryKey } = createAttemptQuery(instantId);
  const attempt = queryClient.getQueryData(queryKey);
  if (attempt && !attempt.isFinished) {
    return attempt.attemptId;
  }
  const attemptId = generateId();
  queryClient.setQueryData(queryKey, { isFinished: false, attemptId });
  return attemptId;
}

export function finishAttempt(
  queryClient: QueryClient,
  instantId: string,
): void {
  queryClient.setQueryData(createAttemptQuery(instantId).queryKey, {
    isFinished: true,
  });
}
