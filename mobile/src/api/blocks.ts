import type { UserSummary } from '@sameroll/contracts/users';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';

export function createBlockedUsersQuery(http: HttpClient) {
  return createListQuery<UserSummary>(http, ['blockedUsers'], '/blocks');
}

export async function blockUser(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.put(`/blocks/${userId}`, {});
}

export async function unblockUser(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.delete(`/blocks/${userId}`);
}
