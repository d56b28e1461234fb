import type {
  CreateProfileInput,
  Profile,
  UpdateProfileInput,
} from '@sameroll/contracts/profile';
import { queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const PROFILE_QUERY_KEY = ['profile'];

export function createProfileQuery(http: HttpClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await http.get<Profile>('/profile')).data,
  });
}

export async function createProfile(
  http: HttpClient,
  input: CreateProfileInput,
): Promise<Profile> {
  return (await http.post<Profile>('/profile', input)).data;
}

export async function patchProfile(
  http: HttpClient,
  changes: UpdateProfileInput,
): Promise<Profile> {
  return (await http.patch<Profile>('/profile', changes)).data;
}

export async function regenerateInviteCode(http: HttpClient): Promise<Profile> {
  return (await http.post<Profile>('/profile/invite-code', {})).data;
}
