import { useInfiniteQuery } from '@tanstack/react-query';

import { flattenPages } from '../../../api/pages';
import { createFeedQuery, FEED_QUERY_KEY } from '../../../api/posts';
import { useAccount } from '../../../context/AccountContext';
import { useRefetchOnFocus } from '../../../utils/useRefetchOnFocus';

export function useFeed() {
  const { http } = useAccount();
  useRefetchOnFocus(FEED_QUERY_KEY);
  return useInfiniteQuery({ ...createFeedQuery(http), select: flattenPages });
}
