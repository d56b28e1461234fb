import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Invalidates each matching query once its running request, which may predate the change, has ended.
 * Unlike invalidateQueries, this covers a query's first request, and a burst of calls shares one new request.
 */
export async function reloadQueries(
  queryClient: QueryClient,
  filters?: QueryFilters,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll(filters);
  await Promise.all(
    queries.map(async ({ promise, queryKey }) => {
      await promise?.catch(() => undefined);
      await queryClient.invalidateQueries(
        { queryKey, exact: true },
        { cancelRefetch: false },
      );
    }),
  );
}

/** For a gap in the socket events, or a change of access that can affect any list. */
export function reloadServerQueries(queryClient: QueryClient): Promise<void> {
  return reloadQueries(queryClient, {
    // A query that runs without a network reads the device, such as its health store.
    predicate: query => query.options.networkMode !== 'always',
  });
}
