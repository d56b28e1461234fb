import { useFocusEffect } from '@react-navigation/native';
import { FEED_PAGE_SIZE } from '@sameroll/contracts/posts';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { flattenPages, keepFirstPages } from '../../../api/pages';
import { patchQueryData } from '../../../api/patchQueryData';
import { createFeedQuery } from '../../../api/posts';
import { shareItemsById } from '../../../api/shareItemsById';
import { useAccount } from '../../../context/AccountContext';
import { useIsForeground } from '../../../context/DeviceContext';
import { useIsOnline } from '../../../context/useIsOnline';
import type { Account } from '../../../context/openAccount';

const PREFETCHED_PHOTO_COUNT = 3;
const OFFSCREEN_PAGE_MAX_COUNT = 4;

/** Replaces all loaded pages with a new first page. A plain refetch would request each of them again. */
function reloadFirstPage(
  { http, queryClient }: Account,
  options?: { staleTime: number },
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...createFeedQuery(http),
    ...options,
    pages: 1,
  });
}

/** Drops the pages far below lastVisibleIndex, since a reload after a reconnect requests every loaded page. */
function dropDistantPages(
  { http, queryClient }: Account,
  lastVisibleIndex: number,
): void {
  const { queryKey } = createFeedQuery(http);
  const data = queryClient.getQueryData(queryKey);
  const pageCount =
    Math.floor(lastVisibleIndex / FEED_PAGE_SIZE) +
    1 +
    OFFSCREEN_PAGE_MAX_COUNT;
  if (data && data.pages.length > pageCount) {
    patchQueryData(queryClient, queryKey, () =>
      keepFirstPages(data, pageCount),
    );
  }
}

export function useFeed() {
  const account = useAccount();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const lastVisibleIndexRef = useRef(0);
  const { data, error, isPaused, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...createFeedQuery(account.http),
      select: flattenPages,
      structuralSharing: shareItemsById,
      refetchOnMount: false,
      refetchOnReconnect: false,
      refetchOnWindowFocus: false,
    });

  useFocusEffect(
    useCallback(() => {
      // Further down, a reload would take away the posts that the user is reading.
      const isOnFirstPage = lastVisibleIndexRef.current < FEED_PAGE_SIZE;
      if (isForeground && isOnline && isOnFirstPage) {
        void reloadFirstPage(account);
      }
    }, [account, isForeground, isOnline]),
  );

  function reportLastVisibleIndex(index: number) {
    lastVisibleIndexRef.current = index;
    dropDistantPages(account, index);
    const nextPosts = data?.slice(
      index + 1,
      index + 1 + PREFETCHED_PHOTO_COUNT,
    );
    for (const { snap } of nextPosts ?? []) {
      if (snap && isOnline) {
        // The card repeats a failed download, and shows that failure.
        account.mediaCache
          .loadMedia(snap.mediaKey, 'feed')
          .catch(() => undefined);
      }
    }
  }

  return {
    data,
    error,
    isPaused,
    hasNextPage,
    fetchNextPage,
    refetch: () => reloadFirstPage(account, { staleTime: 0 }),
    reportLastVisibleIndex,
  };
}
