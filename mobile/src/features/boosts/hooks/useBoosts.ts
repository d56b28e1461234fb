import type { Post } from '@sameroll/contracts/posts';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { storeCachedPost } from '../../../api/postCache';
import { type BoostChange, setBoost } from '../../../api/posts';
import { useAccount } from '../../../context/AccountContext';
import { applyBoostChange, groupBoosts } from '../lib/boostGroups';

/** Shows pending changes over the post's confirmed boosts, so a change that fails simply disappears. */
export function useBoosts(post: Post) {
  const { http, queryClient, userId } = useAccount();
  const mutationKey = ['boost', post.id];
  const { mutate: changeBoost } = useMutation({
    mutationKey,
    // Sends rapid changes in order.
    scope: { id: post.id },
    mutationFn: (change: BoostChange) => setBoost(http, post.id, change),
    onSuccess: updatedPost => storeCachedPost(queryClient, updatedPost),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as BoostChange,
  });

  const boosts = pendingChanges.reduce(
    (result, change) => applyBoostChange(result, userId, change),
    post.boosts,
  );
  return { groups: groupBoosts(boosts, userId), changeBoost };
}
