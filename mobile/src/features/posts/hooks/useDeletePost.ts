import type { Post } from '@sameroll/contracts/posts';
import { useMutation } from '@tanstack/react-query';

import { removeCachedPost } from '../../../api/postCache';
import { deletePost } from '../../../api/posts';
import { reloadServerQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';

export function useDeletePost() {
  const { http, queryClient, queue } = useAccount();
  return useMutation({
    async mutationFn({ id, snapId }: Post) {
      await deletePost(http, id);
      // Otherwise the queue would upload the deleted photo again, for an album or a chat.
      if (snapId) {
        await queue.removeSnapOperations(snapId);
      }
    },
    onSuccess(_result, { id }) {
      removeCachedPost(queryClient, id);
      // The snap has also left every album and chat.
      void reloadServerQueries(queryClient);
    },
  });
}
