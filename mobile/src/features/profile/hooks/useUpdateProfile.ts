import type { Profile, UpdateProfileInput } from '@sameroll/contracts/profile';
import { useMutation } from '@tanstack/react-query';

import { patchProfile, PROFILE_QUERY_KEY } from '../../../api/profile';
import { reloadQueries } from '../../../api/reloadQueries';
import { useAccount } from '../../../context/AccountContext';
import { useProfile } from './useProfile';

const MUTATION_KEY = ['profileUpdate'];

/** Applies the changes at once, and restores the changed fields if the request fails. */
export function useUpdateProfile() {
  const { http, queryClient } = useAccount();
  const profile = useProfile();

  function mergeIntoProfile(fields: Partial<Profile>) {
    queryClient.setQueryData<Profile>(
      PROFILE_QUERY_KEY,
      (current = profile) => ({ ...current, ...fields }),
    );
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Sends rapid changes in order.
    scope: { id: 'profile' },
    mutationFn: (changes: UpdateProfileInput) => patchProfile(http, changes),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      mergeIntoProfile(changes);
      return Object.fromEntries(
        Object.entries(profile).filter(([name]) => name in changes),
      );
    },
    onError: (_error, _changes, previousFields = {}) =>
      mergeIntoProfile(previousFields),
    onSettled() {
      // A reload during the request has restored the earlier values, so the last change reloads again.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        void reloadQueries(queryClient, { queryKey: PROFILE_QUERY_KEY });
      }
    },
  });
}
