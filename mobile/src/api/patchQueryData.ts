import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Changes part of a query's data. Unlike setQueryData, it does not mark the rest as fresh. */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data | undefined,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined) {
    queryClient.setQueryData(queryKey, updateData(state.data), {
      updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt,
    });
  }
}
