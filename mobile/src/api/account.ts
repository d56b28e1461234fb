import type { VerifyAddressInput } from '@sameroll/contracts/auth';
import type { Profile } from '@sameroll/contracts/profile';
import type { UserSummary } from '@sameroll/contracts/users';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';

export function createBlockedUsersQuery(http: HttpClient) {
  return createListQuery<UserSummary>(http, ['blockedUsers'], '/blocks');
}

export async function deleteBlock(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.delete(`/blocks/${userId}`);
}

export async function changeAddress(
  http: HttpClient,
  input: VerifyAddressInput,
): Promise<Profile> {
  return (await http.post<Profile>('/account/addresses', input)).data;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/account');
}
