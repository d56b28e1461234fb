import type { VerifyAddressInput } from '@sameroll/contracts/auth';
import { useMutation } from '@tanstack/react-query';

import { changeAddress } from '../../../api/account';
import { PROFILE_QUERY_KEY } from '../../../api/profile';
import { useAccount } from '../../../context/AccountContext';

export function useChangeAddress(onChanged: () => void) {
  const { http, queryClient } = useAccount();
  return useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: (input: VerifyAddressInput) => changeAddress(http, input),
    onSuccess(profile) {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      onChanged();
    },
  });
}
