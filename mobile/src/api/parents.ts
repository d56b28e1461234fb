import type { UpdateLimitsInput } from '@sameroll/contracts/limits';
import type {
  CreateLinkRequestInput,
  LinkCode,
  ParentLinkList,
} from '@sameroll/contracts/parents';
import { queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { LIMITS_QUERY_KEY } from './limits';
import { createListQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export function createParentLinksQuery(http: HttpClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...LIMITS_QUERY_KEY, 'parentLinks'],
    queryFn: async () => (await http.get<ParentLinkList>('/parent-links')).data,
  });
}

export function createTimeZonesQuery(http: HttpClient) {
  return createListQuery<string>(http, ['timeZones'], '/time-zones');
}

export async function createLinkCode(http: HttpClient): Promise<LinkCode> {
  return (await http.post<LinkCode>('/link-codes', {})).data;
}

export async function createLinkRequest(
  http: HttpClient,
  input: CreateLinkRequestInput,
): Promise<void> {
  await http.post('/link-requests', input);
}

export async function confirmLinkRequest(
  http: HttpClient,
  parentId: string,
): Promise<void> {
  await http.post(`/link-requests/${parentId}/confirm`, {});
}

export async function deleteLinkRequest(
  http: HttpClient,
  otherUserId: string,
): Promise<void> {
  await http.delete(`/link-requests/${otherUserId}`);
}

export async function patchParentLink(
  http: HttpClient,
  teenId: string,
  changes: UpdateLimitsInput,
): Promise<void> {
  await http.patch(`/parent-links/${teenId}`, changes);
}

export async function deleteParentLink(
  http: HttpClient,
  teenId: string,
): Promise<void> {
  await http.delete(`/parent-links/${teenId}`);
}
