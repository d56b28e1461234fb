import { useMutation } from '@tanstack/react-query';

import { createProfile } from '../../../api/profile';
import { hasErrorCode } from '../../../api/RequestError';
import { useDevice } from '../../../context/DeviceContext';
import { useSessionManager } from '../../../context/SessionContext';
import type { FirstRunValues } from '../lib/firstRunSchema';

export function useCreateProfile(token: string, isParent: boolean) {
  const sessionManager = useSessionManager();
  const { systemSettings } = useDevice();
  return useMutation({
    meta: { suppressesErrorToast: true },
    async mutationFn(values: FirstRunValues) {
      const http = sessionManager.createHttpClient(token);
      const profile = await createProfile(http, {
        ...values,
        isParent,
        timeZone: systemSettings.getTimeZone(),
      });
      await sessionManager.startSession({ token, profile }, isParent);
    },
    async onError(error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        await sessionManager.discardToken();
      }
    },
  });
}
