import { type MutationMeta, useMutation } from '@tanstack/react-query';

import {
  FRIEND_REQUESTS_QUERY_KEY,
  FRIENDS_QUERY_KEY,
} from '../../../api/friends';
import type { HttpClient } from '../../../api/httpClient';
import { reloadQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';

/** For sending, cancelling or declining a friend request. */
export function useFriendRequestMutation<Input, Result>(
  sendRequest: (http: HttpClient, input: Input) => Promise<Result>,
  meta?: MutationMeta,
) {
  const { http, queryClient } = useAccount();
  return useMutation({
    meta,
    mutationFn: (input: Input) => sendRequest(http, input),
    onSettled() {
      void reloadQueries(queryClient, { queryKey: FRIEND_REQUESTS_QUERY_KEY });
      // Crossed requests accept each other.
      void reloadQueries(queryClient, { queryKey: FRIENDS_QUERY_KEY });
    },
  });
}
