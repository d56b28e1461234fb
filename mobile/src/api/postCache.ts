import type { Page } from '@sameroll/contracts/common';
import type { Post } from '@sameroll/contracts/posts';
import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';

import type { ApiClients } from './apiClients';
import { createCommentsQuery } from './comments';
import { flattenPages, updatePages } from './pages';
import { patchQueryData } from './patchQueryData';
import { FEED_QUERY_KEY, fetchPost, POST_LISTS_QUERY_KEY } from './posts';
import { hasErrorCode } from './RequestError';

type PostPages = InfiniteData<Page<Post>>;

function getPostQueryKey(postId: string) {
  return ['post', postId];
}

/** Finds the post in the feed or the journal. No post is in both. */
function findListEntry(queryClient: QueryClient, postId: string) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: POST_LISTS_QUERY_KEY });
  for (const query of queries) {
    const data = queryClient.getQueryData<PostPages>(query.queryKey);
    const post = data && flattenPages(data).find(({ id }) => id === postId);
    if (post) {
      return { query, post };
    }
  }
  return undefined;
}

/** A null replacement removes the post from its list. */
function replaceListedPost(
  queryClient: QueryClient,
  postId: string,
  replacement: Post | null,
): void {
  const query = findListEntry(queryClient, postId)?.query;
  if (!query) {
    return;
  }
  const applyReplacement = () =>
    patchQueryData<PostPages>(queryClient, query.queryKey, data =>
      updatePages(data, posts =>
        posts.flatMap(post =>
          post.id === postId ? (replacement ?? []) : post,
        ),
      ),
    );
  applyReplacement();
  if (query.state.fetchStatus === 'fetching') {
    // The result of that request can hold the earlier copy of the post.
    query.promise?.then(applyReplacement, () => undefined);
  }
}

/** Starts from the copy in the feed or the journal, and keeps that copy up to date. */
export function createPostQuery(
  { http, queryClient }: ApiClients,
  postId: string,
) {
  return queryOptions({
    queryKey: getPostQueryKey(postId),
    async queryFn({ signal }) {
      try {
        const post = await fetchPost(http, postId);
        if (!signal.aborted) {
          replaceListedPost(queryClient, postId, post);
        }
        return post;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          replaceListedPost(queryClient, postId, null);
        }
        throw error;
      }
    },
    initialData: () => findListEntry(queryClient, postId)?.post,
    staleTime: 0,
  });
}

export function storeCachedPost(queryClient: QueryClient, post: Post): void {
  queryClient.setQueryData(getPostQueryKey(post.id), post);
  replaceListedPost(queryClient, post.id, post);
}

export function removeCachedPost(
  queryClient: QueryClient,
  postId: string,
): void {
  queryClient.removeQueries({ queryKey: getPostQueryKey(postId) });
  replaceListedPost(queryClient, postId, null);
}

/** After a block or an unfriending. Off-screen queries do not reload, and would show userId's content again. */
export function removeCachedUserContent(
  queryClient: QueryClient,
  userId: string,
): void {
  queryClient.setQueryData<PostPages>(FEED_QUERY_KEY, data =>
    updatePages(data, posts => posts.filter(post => post.authorId !== userId)),
  );
  queryClient.removeQueries({
    predicate: query =>
      query.getObserversCount() === 0 && !query.meta?.isPersisted,
  });
}

/** Reloads a cached post and its comments, or drops it if it is no longer visible. Never rejects. */
export async function reloadCachedPost(
  clients: ApiClients,
  postId: string,
): Promise<void> {
  const { http, queryClient } = clients;
  const postQuery = createPostQuery(clients, postId);
  const commentsQuery = createCommentsQuery(http, postId);
  const isCached =
    queryClient.getQueryState(postQuery.queryKey) ??
    findListEntry(queryClient, postId);
  if (isCached) {
    // A request that is already running may predate the change.
    await queryClient.cancelQueries(postQuery);
    await queryClient.cancelQueries(commentsQuery);
    await Promise.all([
      queryClient.prefetchQuery(postQuery),
      queryClient.invalidateQueries(commentsQuery),
    ]);
  }
}
