import type { VerifyAddressInput } from '@sameroll/contracts/auth';
import type { Profile } from '@sameroll/contracts/profile';

import type { HttpClient } from './httpClient';

export async function changeAddress(
  http: HttpClient,
  input: VerifyAddressInput,
): Promise<Profile> {
  return (await http.post<Profile>('/account/addresses', input)).data;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/account');
}
