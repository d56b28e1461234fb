import type { Query, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../device/subscription';
import { MEDIA_PATH_QUERY_KEY, type MediaCache } from './MediaCache';

function collectMediaKeys(
  value: unknown,
  mediaKeys = new Set<string>(),
): Set<string> {
  if (typeof value === 'object' && value !== null) {
    if ('mediaKey' in value && typeof value.mediaKey === 'string') {
      mediaKeys.add(value.mediaKey);
    }
    Object.values(value).forEach(child => collectMediaKeys(child, mediaKeys));
  }
  return mediaKeys;
}

/**
 * Keeps a photo's files only while a cached query holds its mediaKey, since only that query's
 * reload can tell that the user has lost access to it.
 */
export function startMediaEviction(
  queryClient: QueryClient,
  mediaCache: MediaCache,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  const mediaKeysByQuery = new Map(
    queryCache
      .getAll()
      .map(query => [query, collectMediaKeys(query.state.data)]),
  );

  function listQueries(mediaKey: string): Query[] {
    return queryCache
      .getAll()
      .filter(query => mediaKeysByQuery.get(query)?.has(mediaKey));
  }

  async function evictIfUnused(mediaKey: string): Promise<void> {
    if (listQueries(mediaKey).length === 0) {
      await mediaCache.evictMedia(mediaKey);
      // A view that still shows the photo, such as the full-screen viewer, has to download it again.
      await queryClient.resetQueries({
        queryKey: [...MEDIA_PATH_QUERY_KEY, mediaKey],
      });
    }
  }

  /** An off-screen query does not reload, so it would show the photo again when its screen opens. */
  function removeOffScreenQueries(mediaKey: string): void {
    const queries = listQueries(mediaKey);
    if (!queries.some(query => query.isActive() || query.meta?.isPersisted)) {
      queries.forEach(query => queryCache.remove(query));
    }
  }

  function handleDataChange(query: Query): void {
    const mediaKeys = collectMediaKeys(query.state.data);
    const previousKeys = [...(mediaKeysByQuery.get(query) ?? [])];
    mediaKeysByQuery.set(query, mediaKeys);
    for (const mediaKey of previousKeys.filter(key => !mediaKeys.has(key))) {
      void evictIfUnused(mediaKey);
      removeOffScreenQueries(mediaKey);
    }
  }

  function handleRemoval(query: Query): void {
    mediaKeysByQuery
      .get(query)
      ?.forEach(mediaKey => void evictIfUnused(mediaKey));
    mediaKeysByQuery.delete(query);
  }

  void mediaCache.evictOtherMedia(
    [...mediaKeysByQuery.values()].flatMap(mediaKeys => [...mediaKeys]),
  );

  return queryCache.subscribe(event => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      handleRemoval(query);
    } else if (
      event.type === 'updated' &&
      ['success', 'setState'].includes(event.action.type)
    ) {
      handleDataChange(query);
    }
  });
}
