import { useInfiniteQuery } from '@tanstack/react-query';

import { createCommentsQuery } from '../../../api/comments';
import { flattenPages } from '../../../api/pages';
import { shareItemsById } from '../../../api/shareItemsById';
import { useAccount } from '../../../context/AccountContext';

export type CommentsQuery = ReturnType<typeof useComments>;

/** Newest first. */
export function useComments(postId: string) {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...createCommentsQuery(http, postId),
    select: flattenPages,
    structuralSharing: shareItemsById,
    staleTime: 0,
  });
}
