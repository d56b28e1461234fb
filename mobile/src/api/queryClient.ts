import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from './RequestError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { suppressesErrorToast?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const QUERY_MAX_RETRY_COUNT = 2;

/** Spread into a query's options to make its data available after a cold start. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

/** onMutationError receives the failure of each mutation that does not set meta.suppressesErrorToast. */
export function createQueryClient(
  onMutationError: (error: Error) => void,
): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) =>
          retryCount < QUERY_MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once. Writes that can wait go through PendingOperationQueue.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // A failed query keeps its data by default, which would outlive the user's access to it.
        if (hasErrorCode(error, 'not_found')) {
          query.setState({ data: undefined });
        }
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.suppressesErrorToast) {
          onMutationError(error);
        }
      },
    }),
  });
}
