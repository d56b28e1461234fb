import type { AuthMethods } from '@sameroll/contracts/auth';
import { useQuery } from '@tanstack/react-query';

import { createAuthMethodsQuery } from '../../../api/auth';
import { useSessionManager } from '../../../context/SessionContext';

const DEFAULT_METHODS = { email: true, phone: false };

export function useAuthMethods(): AuthMethods {
  const sessionManager = useSessionManager();
  return (
    useQuery(createAuthMethodsQuery(sessionManager.createHttpClient())).data ??
    DEFAULT_METHODS
  );
}
