import { useEffect } from 'react';

import { createAlbumsQuery } from '../api/albums';
import { createFriendsQuery } from '../api/friends';
import { createFeedQuery, createJournalQuery } from '../api/posts';
import { useAccount } from '../context/AccountContext';
import { useIsLocked } from '../features/limits/hooks/useIsLocked';

const ONLY_IF_ABSENT = { staleTime: 'static' } as const;

/** Loads the lists that work offline, so that they do before their screens have ever been opened. */
export function usePrefetchStoredLists(): void {
  const { http, queryClient } = useAccount();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!isLocked) {
      void Promise.all([
        queryClient.prefetchInfiniteQuery({
          ...createFeedQuery(http),
          ...ONLY_IF_ABSENT,
        }),
        queryClient.prefetchInfiniteQuery({
          ...createJournalQuery(http),
          ...ONLY_IF_ABSENT,
        }),
        queryClient.prefetchQuery({
          ...createFriendsQuery(http),
          ...ONLY_IF_ABSENT,
        }),
        queryClient.prefetchQuery({
          ...createAlbumsQuery(http),
          ...ONLY_IF_ABSENT,
        }),
      ]);
    }
  }, [http, isLocked, queryClient]);
}
