import type {
  AddressInput,
  AuthMethods,
  SignInResult,
  VerifyAddressInput,
} from '@sameroll/contracts/auth';
import { queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';

export function createAuthMethodsQuery(http: HttpClient) {
  return queryOptions({
    queryKey: ['authMethods'],
    queryFn: async () => (await http.get<AuthMethods>('/auth/methods')).data,
  });
}

export async function requestCode(
  http: HttpClient,
  address: AddressInput,
): Promise<void> {
  await http.post('/auth/start', address);
}

export async function verifyCode(
  http: HttpClient,
  input: VerifyAddressInput,
): Promise<SignInResult> {
  return (await http.post<SignInResult>('/auth/verify', input)).data;
}

export async function revokeSession(http: HttpClient): Promise<void> {
  await http.post('/auth/logout', {});
}

export async function revokeAllSessions(http: HttpClient): Promise<void> {
  await http.post('/auth/logout-all', {});
}
