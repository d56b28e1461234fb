import type { Query, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/RequestError';
import type { Unsubscribe } from '../device/subscription';
import type { MediaCache } from './MediaCache';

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
 * Deletes a photo's files, and the off-screen queries that hold it, when it disappears from a
 * query's data and no visible or persisted query still has it.
 */
export function startMediaEviction(
  queryClient: QueryClient,
  mediaCache: MediaCache,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  const mediaKeysByQuery = new WeakMap(
    queryCache
      .getAll()
      .map(query => [query, collectMediaKeys(query.state.data)]),
  );

  function evictIfUnused(mediaKey: string): void {
    const queries = queryCache
      .getAll()
      .filter(query => mediaKeysByQuery.get(query)?.has(mediaKey));
    if (!queries.some(query => query.isActive() || query.meta?.isPersisted)) {
      queries.forEach(query => queryCache.remove(query));
      void mediaCache.evictMedia(mediaKey);
    }
  }

  function replaceMediaKeys(query: Query, mediaKeys: Set<string>): void {
    const previousKeys = [...(mediaKeysByQuery.get(query) ?? [])];
    mediaKeysByQuery.set(query, mediaKeys);
    previousKeys.filter(key => !mediaKeys.has(key)).forEach(evictIfUnused);
  }

  return queryCache.subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }
    const query = event.query as Query;
    if (event.action.type === 'success') {
      replaceMediaKeys(query, collectMediaKeys(query.state.data));
    } else if (
      event.action.type === 'error' &&
      hasErrorCode(event.action.error, 'not_found')
    ) {
      replaceMediaKeys(query, new Set());
    }
  });
}
