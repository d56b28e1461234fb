import type { CreatePostInput, Post } from '@sameroll/contracts/posts';

import type { HttpClient } from './httpClient';
import { createPagedQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const FEED_QUERY_KEY = ['postLists', 'feed'];
export const JOURNAL_QUERY_KEY = ['postLists', 'journal'];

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

export async function publishPost(
  http: HttpClient,
  input: CreatePostInput,
): Promise<Post> {
  return (await http.post<Post>('/posts', input)).data;
}
