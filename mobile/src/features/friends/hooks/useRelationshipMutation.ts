import { type MutationMeta, useMutation } from '@tanstack/react-query';

import type { HttpClient } from '../../../api/httpClient';
import { removeCachedUserContent } from '../../../api/postCache';
import { reloadServerQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';

/** For a request that changes who is a friend or blocked. That can change any list, so every query reloads. */
export function useRelationshipMutation<Input, Result>(
  sendRequest: (http: HttpClient, input: Input) => Promise<Result>,
  meta?: MutationMeta,
) {
  const { http, queryClient } = useAccount();
  return useMutation({
    meta,
    mutationFn: (input: Input) => sendRequest(http, input),
    onSettled() {
      void reloadServerQueries(queryClient);
    },
  });
}

/** For a block or an unfriending, which also hides what the device has cached from that user. */
export function useEndRelationship(
  sendRequest: (http: HttpClient, userId: string) => Promise<void>,
) {
  const { queryClient } = useAccount();
  return useRelationshipMutation(async (http, userId: string) => {
    await sendRequest(http, userId);
    removeCachedUserContent(queryClient, userId);
  });
}
