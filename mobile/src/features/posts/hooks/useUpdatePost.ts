import type { UpdatePostInput } from '@sameroll/contracts/posts';
import { useMutation } from '@tanstack/react-query';

import { storeCachedPost } from '../../../api/postCache';
import { patchPost } from '../../../api/posts';
import { useAccount } from '../../../context/AccountContext';

export function useUpdatePost(postId: string) {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: (changes: UpdatePostInput) => patchPost(http, postId, changes),
    onSuccess: post => storeCachedPost(queryClient, post),
  });
}
