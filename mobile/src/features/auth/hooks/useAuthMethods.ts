import type { AuthMethods } from '@sameroll/contracts/auth';
import { useQuery } from '@tanstack/react-query';

import { createAuthMethodsQuery } from '../../../api/auth';
import { useSessionManager } from '../../../context/SessionContext';

// Until the server answers. Offered e-mail only, a member with a phone number would make a second account.
const DEFAULT_METHODS = { email: true, phone: true };

export function useAuthMethods(): AuthMethods {
  const sessionManager = useSessionManager();
  return (
    useQuery(createAuthMethodsQuery(sessionManager.createHttpClient())).data ??
    DEFAULT_METHODS
  );
}
