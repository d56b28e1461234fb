import type { UpdateLimitsInput } from '@sameroll/contracts/limits';
import type { ParentLink } from '@sameroll/contracts/parents';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { invalidateLimits } from '../../../api/limits';
import { createParentLinksQuery, patchParentLink } from '../../../api/parents';
import { useAccount } from '../../../context/AccountContext';

/** link is savedLink with the changes that are still being sent, so a failed change reverts by itself. */
export function useEditableLink(savedLink: ParentLink) {
  const { http, queryClient } = useAccount();
  const teenId = savedLink.teen.id;
  const mutationKey = ['updateLimits', teenId];

  const { mutate: updateLimits } = useMutation({
    mutationKey,
    // Sends rapid changes in order.
    scope: { id: `limits:${teenId}` },
    mutationFn: (changes: UpdateLimitsInput) =>
      patchParentLink(http, teenId, changes),
    onSuccess(_result, changes) {
      queryClient.setQueryData(
        createParentLinksQuery(http).queryKey,
        links =>
          links && {
            ...links,
            items: links.items.map(link =>
              link.teen.id === teenId ? { ...link, ...changes } : link,
            ),
          },
      );
    },
    onSettled: () => void invalidateLimits(queryClient),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as UpdateLimitsInput,
  });

  return {
    link: pendingChanges.reduce<ParentLink>(
      (link, changes) => ({ ...link, ...changes }),
      savedLink,
    ),
    updateLimits,
  };
}
