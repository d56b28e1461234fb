import { ACCESS_CHECK_MAX_KEY_COUNT } from '@sameroll/contracts/media';
import { type Query, QueryObserver } from '@tanstack/react-query';

import type { ApiClients } from '../api/apiClients';
import { filterVisibleMediaKeys } from '../api/media';
import { reloadQueries } from '../api/reloadQueries';
import type { Unsubscribe } from '../device/subscription';
import { MEDIA_PATH_QUERY_KEY, type MediaCache } from './MediaCache';

const ACCESS_CHECK_QUERY_KEY = ['mediaAccessCheck'];

function collectMediaKeys(
  value: unknown,
  mediaKeys = new Set<string>(),
): Set<string> {
  if (typeof value === 'object' && value !== null) {
    const fields = value as Record<string, unknown>;
    // A game's photo is cached under the id of its message.
    const mediaKey = fields.kind === 'game' ? fields.id : fields.mediaKey;
    if (typeof mediaKey === 'string') {
      mediaKeys.add(mediaKey);
    }
    Object.values(fields).forEach(child => collectMediaKeys(child, mediaKeys));
  }
  return mediaKeys;
}

/**
 * Deletes the photos that the user can no longer see. A reload removes such a photo from its query,
 * but so does paging, so the server is asked about the photos that no cached query refers to.
 */
export function startMediaEviction(
  { http, queryClient }: ApiClients,
  mediaCache: MediaCache,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  const mediaKeysByQuery = new Map(
    queryCache
      .getAll()
      .map(query => [query, collectMediaKeys(query.state.data)]),
  );

  function listQueries(mediaKey: string): Query[] {
    return [...mediaKeysByQuery]
      .filter(([, mediaKeys]) => mediaKeys.has(mediaKey))
      .map(([query]) => query);
  }

  function isUnreferenced(mediaKey: string): boolean {
    return listQueries(mediaKey).length === 0;
  }

  async function evictMedia(mediaKey: string): Promise<void> {
    await mediaCache.evictMedia(mediaKey);
    // A view that still shows the photo, such as the full-screen viewer, has to download it again.
    void queryClient.resetQueries({
      queryKey: [...MEDIA_PATH_QUERY_KEY, mediaKey],
    });
  }

  /** Also evicts the least recently used photos that exceed one request. Resolves the number evicted. */
  async function evictInaccessibleMedia(): Promise<number> {
    const mediaKeys = mediaCache.listMediaKeys().filter(isUnreferenced);
    if (mediaKeys.length === 0) {
      return 0;
    }
    const visibleKeys = new Set(
      await filterVisibleMediaKeys(
        http,
        mediaKeys.slice(0, ACCESS_CHECK_MAX_KEY_COUNT),
      ),
    );
    const evictedKeys = mediaKeys.filter(key => !visibleKeys.has(key));
    await Promise.all(evictedKeys.map(evictMedia));
    return evictedKeys.length;
  }

  /** An off-screen query does not reload, so it would show the photo again when its screen opens. */
  function removeOffScreenQueries(mediaKey: string): void {
    const queries = listQueries(mediaKey);
    if (!queries.some(query => query.isActive() || query.meta?.isPersisted)) {
      queries.forEach(query => queryCache.remove(query));
    }
  }

  /** Returns the keys that query no longer refers to. */
  function updateReferences(query: Query, data: unknown): string[] {
    const mediaKeys = collectMediaKeys(data);
    const removedKeys = [...(mediaKeysByQuery.get(query) ?? [])].filter(
      key => !mediaKeys.has(key),
    );
    if (mediaKeys.size > 0) {
      mediaKeysByQuery.set(query, mediaKeys);
    } else {
      mediaKeysByQuery.delete(query);
    }
    if (
      removedKeys.some(key => mediaCache.hasMedia(key) && isUnreferenced(key))
    ) {
      void reloadQueries(queryClient, { queryKey: ACCESS_CHECK_QUERY_KEY });
    }
    return removedKeys;
  }

  // As an active query, the check also runs with reloadServerQueries, first when the socket opens.
  const stopChecking = new QueryObserver(queryClient, {
    queryKey: ACCESS_CHECK_QUERY_KEY,
    queryFn: evictInaccessibleMedia,
    initialData: 0,
    staleTime: Infinity,
  }).subscribe(() => undefined);

  const stopTracking = queryCache.subscribe(event => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      updateReferences(query, undefined);
    } else if (
      event.type === 'updated' &&
      ['success', 'setState'].includes(event.action.type)
    ) {
      updateReferences(query, query.state.data).forEach(removeOffScreenQueries);
    }
  });

  return () => {
    stopTracking();
    stopChecking();
  };
}
