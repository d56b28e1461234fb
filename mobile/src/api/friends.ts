import type { Page } from '@sameroll/contracts/common';
import type { ContactMatch } from '@sameroll/contracts/contacts';
import type {
  CreateFriendRequestInput,
  Friend,
  FriendRequest,
  FriendRequestResult,
} from '@sameroll/contracts/friends';
import type { UserSummary } from '@sameroll/contracts/users';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const FRIENDS_QUERY_KEY = ['friends'];
export const FRIEND_REQUESTS_QUERY_KEY = ['friendRequests'];

export function createFriendsQuery(http: HttpClient) {
  return {
    ...createListQuery<Friend>(http, FRIENDS_QUERY_KEY, '/friends'),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export function createFriendRequestsQuery(http: HttpClient) {
  return createListQuery<FriendRequest>(
    http,
    FRIEND_REQUESTS_QUERY_KEY,
    '/friend-requests',
  );
}

export function createUserSearchQuery(http: HttpClient, username: string) {
  return createListQuery<UserSummary>(
    http,
    ['userSearch', username],
    '/users',
    { username },
  );
}

export async function sendFriendRequest(
  http: HttpClient,
  input: CreateFriendRequestInput,
): Promise<FriendRequestResult> {
  return (await http.post<FriendRequestResult>('/friend-requests', input)).data;
}

export async function acceptFriendRequest(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.post(`/friend-requests/${userId}/accept`, {});
}

export async function deleteFriendRequest(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.delete(`/friend-requests/${userId}`);
}

export async function deleteFriend(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.delete(`/friends/${userId}`);
}

export async function setBestFriend(
  http: HttpClient,
  userId: string,
  isBestFriend: boolean,
): Promise<void> {
  const url = `/best-friends/${userId}`;
  await (isBestFriend ? http.put(url, {}) : http.delete(url));
}

export async function matchContacts(
  http: HttpClient,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  return (
    await http.post<Page<ContactMatch>>('/contacts/matches', { phoneHashes })
  ).data.items;
}
