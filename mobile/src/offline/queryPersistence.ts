import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { keepFirstPages } from '../api/pages';
import { type AccountStorage, QUERY_CACHE_KEY } from './AccountStorage';

const PERSISTED_PAGE_COUNT = 5;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  return isInfiniteData(data)
    ? keepFirstPages(data, PERSISTED_PAGE_COUNT)
    : data;
}

/** Restores the queries marked isPersisted, then stores each change to them. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: AccountStorage,
) {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    storage: {
      getItem: key => storage.readValue<string>(key),
      setItem: (key, value) => storage.writeValue(key, value),
      removeItem: key => storage.deleteValue(key),
    },
  });
  // The library deletes a cache that it cannot read, and the server has all of it.
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
  }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return {
    stopPersisting: persistQueryClientSubscribe({
      queryClient,
      persister,
      dehydrateOptions: {
        // Not the default status check, which would drop the data when a refetch fails.
        shouldDehydrateQuery: query =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
        serializeData: truncatePages,
      },
    }),
    erasePersistedQueries: async () => persister.removeClient(),
  };
}
