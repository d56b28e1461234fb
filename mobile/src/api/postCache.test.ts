import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { flattenPages } from './pages';
import {
  removeCachedPost,
  removeCachedUserContent,
  storeCachedPost,
} from './postCache';
import { createFeedQuery, FEED_QUERY_KEY } from './posts';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

function createClientWithFeed() {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  queryClient.setQueryDefaults(FEED_QUERY_KEY, PERSISTED_QUERY_OPTIONS);
  queryClient.setQueryData(
    FEED_QUERY_KEY,
    {
      pages: [{ items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'next' }],
      pageParams: [null],
    },
    { updatedAt: 1000 },
  );
  return queryClient;
}

function listFeedPosts(queryClient) {
  return flattenPages(queryClient.getQueryData(FEED_QUERY_KEY));
}

test('keeps the identity of the other posts, so that their rows do not render', () => {
  const queryClient = createClientWithFeed();
  const [, otherPost] = listFeedPosts(queryClient);

  storeCachedPost(queryClient, { id: 'a', commentCount: 1 });

  expect(listFeedPosts(queryClient)[1]).toBe(otherPost);
});

test('does not make the feed fresh by updating one post', () => {
  const queryClient = createClientWithFeed();

  storeCachedPost(queryClient, { id: 'a', commentCount: 1 });

  expect(queryClient.getQueryState(FEED_QUERY_KEY).dataUpdatedAt).toBe(1000);
});

test('does not restore a post that was removed while the next page loaded', async () => {
  const queryClient = createClientWithFeed();
  const http = {
    get: async () => ({ data: { items: [{ id: 'c' }], nextCursor: null } }),
  };
  const feed = new InfiniteQueryObserver(queryClient, createFeedQuery(http));
  const nextPageRequest = feed.fetchNextPage();

  removeCachedPost(queryClient, 'a');
  await nextPageRequest;

  expect(listFeedPosts(queryClient)).toEqual([{ id: 'b' }, { id: 'c' }]);
});

test("removes a blocked user's posts from a feed that no screen shows", () => {
  const queryClient = createClientWithFeed();
  storeCachedPost(queryClient, { id: 'a', authorId: 'blocked' });

  removeCachedUserContent(queryClient, 'blocked');

  expect(listFeedPosts(queryClient)).toEqual([{ id: 'b' }]);
});

test("removes the off-screen queries that can hold a blocked user's content", () => {
  const queryClient = createClientWithFeed();
  queryClient.setQueryData(['comments', 'b'], [{ userId: 'blocked' }]);

  removeCachedUserContent(queryClient, 'blocked');

  expect(queryClient.getQueryData(['comments', 'b'])).toBeUndefined();
});
