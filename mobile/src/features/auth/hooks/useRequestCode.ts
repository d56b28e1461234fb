import type { AddressInput } from '@sameroll/contracts/auth';
import { useMutation } from '@tanstack/react-query';

import { requestCode } from '../../../api/auth';
import { useSessionManager } from '../../../context/SessionContext';

export function useRequestCode() {
  const sessionManager = useSessionManager();
  return useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: (address: AddressInput) =>
      requestCode(sessionManager.createHttpClient(), address),
  });
}
