import { useInfiniteQuery } from '@tanstack/react-query';

import { createCommentsQuery } from '../../../api/comments';
import { flattenPages } from '../../../api/pages';
import { useAccount } from '../../../context/AccountContext';

export type CommentsQuery = ReturnType<typeof useComments>;

/** Newest first. */
export function useComments(postId: string) {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...createCommentsQuery(http, postId),
    select: flattenPages,
    staleTime: 0,
  });
}
