import { useMutation } from '@tanstack/react-query';

import type { HttpClient } from '../../../api/httpClient';
import { useAccount } from '../../../context/AccountContext';
import { useSessionManager } from '../../../context/SessionContext';

/** For a request that revokes this session. If the request fails, the user stays signed in. */
export function useSignOutAfter(
  sendRequest: (http: HttpClient) => Promise<void>,
) {
  const { http, storage } = useAccount();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn() {
      await sendRequest(http);
      await sessionManager.signOut();
      // A 401 to another request may have ended the session first, and that keeps unsent work.
      await storage.eraseAll();
    },
  });
}
