import type {
  CreatePostInput,
  Post,
  UpdatePostInput,
} from '@sameroll/contracts/posts';

import type { HttpClient } from './httpClient';
import { createPagedQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const POST_LISTS_QUERY_KEY = ['postLists'];
export const FEED_QUERY_KEY = [...POST_LISTS_QUERY_KEY, 'feed'];
export const JOURNAL_QUERY_KEY = [...POST_LISTS_QUERY_KEY, 'journal'];

export interface BoostChange {
  emoji: string;
  isBoosted: boolean;
}

export function createFeedQuery(http: HttpClient) {
  return {
    ...createPagedQuery<Post>(http, FEED_QUERY_KEY, '/feed'),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export function createJournalQuery(http: HttpClient) {
  return {
    ...createPagedQuery<Post>(http, JOURNAL_QUERY_KEY, '/journal'),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export async function fetchPost(
  http: HttpClient,
  postId: string,
): Promise<Post> {
  return (await http.get<Post>(`/posts/${postId}`)).data;
}

export async function publishPost(
  http: HttpClient,
  input: CreatePostInput,
): Promise<Post> {
  return (await http.post<Post>('/posts', input)).data;
}

export async function patchPost(
  http: HttpClient,
  postId: string,
  changes: UpdatePostInput,
): Promise<Post> {
  return (await http.patch<Post>(`/posts/${postId}`, changes)).data;
}

export async function deletePost(
  http: HttpClient,
  postId: string,
): Promise<void> {
  await http.delete(`/posts/${postId}`);
}

export async function setBoost(
  http: HttpClient,
  postId: string,
  { emoji, isBoosted }: BoostChange,
): Promise<Post> {
  const url = `/posts/${postId}/boosts/${encodeURIComponent(emoji)}`;
  const request = isBoosted ? http.put<Post>(url, {}) : http.delete<Post>(url);
  return (await request).data;
}
