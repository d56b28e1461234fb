import { useMutation } from '@tanstack/react-query';

import { PROFILE_QUERY_KEY, regenerateInviteCode } from '../../../api/profile';
import { useAccount } from '../../../context/AccountContext';

export function useRegenerateInviteCode() {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => regenerateInviteCode(http),
    onSuccess: profile => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
