/** This device's attempts to open Instants. An unfinished one is stored, so that it survives a kill. */
import { queryOptions } from '@tanstack/react-query';

import type { Account } from '../../../context/openAccount';
import { generateId } from '../../../utils/generateId';

/** A finished attempt has no id, so the photo cannot be downloaded a second time. */
export type OpeningAttempt =
  { isFinished: false; attemptId: string } | { isFinished: true };

type AttemptOwner = Pick<Account, 'queryClient' | 'storage'>;

function getStorageKey(instantId: string): string {
  return `openingAttempts/${instantId}`;
}

/** Its data is null before the first attempt. */
export function createAttemptQuery(
  { storage }: AttemptOwner,
  instantId: string,
) {
  return queryOptions({
    queryKey: ['openingAttempt', instantId],
    queryFn: () => storage.readValue<OpeningAttempt>(getStorageKey(instantId)),
    networkMode: 'always',
    staleTime: 'static',
  });
}

/** Resolves the id of the unfinished attempt, and starts one when there is none. */
export async function startOrResumeAttempt(
  owner: AttemptOwner,
  instantId: string,
): Promise<string> {
  const query = createAttemptQuery(owner, instantId);
  const lastAttempt = await owner.queryClient.ensureQueryData(query);
  if (lastAttempt && !lastAttempt.isFinished) {
    return lastAttempt.attemptId;
  }
  const attempt = { isFinished: false, attemptId: generateId() } as const;
  owner.queryClient.setQueryData(query.queryKey, attempt);
  // On a full disk the attempt still lasts until the app closes.
  await owner.storage
    .writeValue(getStorageKey(instantId), attempt)
    .catch(() => undefined);
  return attempt.attemptId;
}

export function finishAttempt(owner: AttemptOwner, instantId: string): void {
  owner.queryClient.setQueryData(
    createAttemptQuery(owner, instantId).queryKey,
    {
      isFinished: true,
    },
  );
  // If the record remains, the acknowledgement or the server's timeout makes its attemptId useless.
  owner.storage.deleteValue(getStorageKey(instantId)).catch(() => undefined);
}
