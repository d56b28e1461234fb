import { type MutationMeta, useMutation } from '@tanstack/react-query';

import type { HttpClient } from '../../../api/httpClient';
import { invalidateLimits } from '../../../api/limits';
import { useAccount } from '../../../context/AccountContext';

/** A request that starts or ends a link. A success stays pending until the links have reloaded. */
export function useLinkMutation<Input>(
  sendRequest: (http: HttpClient, input: Input) => Promise<void>,
  meta?: MutationMeta,
) {
  const { http, queryClient } = useAccount();
  return useMutation({
    meta,
    mutationFn: (input: Input) => sendRequest(http, input),
    onSuccess: () => invalidateLimits(queryClient),
    // The other person may have changed the link.
    onError: () => void invalidateLimits(queryClient),
  });
}
