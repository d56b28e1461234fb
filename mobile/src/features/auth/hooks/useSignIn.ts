import type { VerifyAddressInput } from '@sameroll/contracts/auth';
import { useMutation } from '@tanstack/react-query';

import { verifyCode } from '../../../api/auth';
import { useSessionManager } from '../../../context/SessionContext';

export function useSignIn(isParent: boolean) {
  const sessionManager = useSessionManager();
  return useMutation({
    meta: { suppressesErrorToast: true },
    async mutationFn(input: VerifyAddressInput) {
      await sessionManager.startSession(
        await verifyCode(sessionManager.createHttpClient(), input),
        isParent,
      );
    },
  });
}
