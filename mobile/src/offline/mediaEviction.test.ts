import { ACCESS_CHECK_MAX_KEY_COUNT } from '@sameroll/contracts/media';

import { createQueryClient } from '../api/queryClient';
import { reloadServerQueries } from '../api/reloadQueries';
import { RequestError } from '../api/RequestError';
import { MEDIA_PATH_QUERY_KEY } from './MediaCache';
import { startMediaEviction } from './mediaEviction';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts with a query 'album' that holds the photos 'cover' and 'other'. */
function startTestEviction({
  cachedKeys = ['cover', 'other'],
  visibleKeys = [],
} = {}) {
  const queryClient = createQueryClient(jest.fn());
  const remainingKeys = new Set(cachedKeys);
  const mediaCache = {
    listMediaKeys: () => [...remainingKeys],
    hasMedia: mediaKey => remainingKeys.has(mediaKey),
    evictMedia: async mediaKey => remainingKeys.delete(mediaKey),
  };
  const http = {
    post: jest.fn(async (_url, { mediaKeys }) => ({
      data: {
        visibleMediaKeys: mediaKeys.filter(key => visibleKeys.includes(key)),
      },
    })),
  };
  queryClient.setQueryData(
    ['album'],
    [{ mediaKey: 'cover' }, { mediaKey: 'other' }],
  );
  startMediaEviction({ http, queryClient }, mediaCache);
  return {
    queryClient,
    http,
    async listRemainingKeys() {
      await jest.advanceTimersByTimeAsync(0);
      return [...remainingKeys];
    },
  };
}

test('evicts a photo that leaves its query and is no longer visible', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction();

  queryClient.setQueryData(['album'], [{ mediaKey: 'cover' }]);

  expect(await listRemainingKeys()).toEqual(['cover']);
});

test('keeps a photo that leaves its query and is still visible', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction({
    visibleKeys: ['other'],
  });

  queryClient.setQueryData(['album'], []);

  expect(await listRemainingKeys()).toEqual(['other']);
});

test('checks the photos of an earlier start when the server queries reload', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction({
    cachedKeys: ['cover', 'visible', 'revoked'],
    visibleKeys: ['visible'],
  });

  void reloadServerQueries(queryClient);

  expect(await listRemainingKeys()).toEqual(['cover', 'visible']);
});

test('sends no request while every photo is in a query', async () => {
  const { queryClient, http } = startTestEviction();

  await reloadServerQueries(queryClient);

  expect(http.post).not.toHaveBeenCalled();
});

test('evicts the least recently used photos that exceed one request', async () => {
  const mediaKeys = Array.from(
    { length: ACCESS_CHECK_MAX_KEY_COUNT + 1 },
    (_, index) => `photo${index}`,
  );
  const { queryClient, listRemainingKeys } = startTestEviction({
    cachedKeys: mediaKeys,
    visibleKeys: mediaKeys,
  });

  void reloadServerQueries(queryClient);

  expect(await listRemainingKeys()).toEqual(mediaKeys.slice(0, -1));
});

test("keeps a game's photo while a thread holds the game", async () => {
  const { queryClient, listRemainingKeys } = startTestEviction({
    cachedKeys: ['gameId'],
  });
  queryClient.setQueryData(['thread'], [{ id: 'gameId', kind: 'game' }]);

  void reloadServerQueries(queryClient);

  expect(await listRemainingKeys()).toEqual(['gameId']);
});

test('evicts all photos of an off-screen album when its cover leaves the album list', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction();
  queryClient.setQueryData(['albums'], [{ mediaKey: 'cover' }]);

  queryClient.setQueryData(['albums'], []);

  expect(await listRemainingKeys()).toEqual([]);
});

test('keeps a photo of a removed query when another query holds it', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction();
  queryClient.setQueryData(['albums'], [{ mediaKey: 'cover' }]);

  queryClient.removeQueries({ queryKey: ['album'] });

  expect(await listRemainingKeys()).toEqual(['cover']);
});

test('drops the data and the photos of a query that gets not_found', async () => {
  const { queryClient, listRemainingKeys } = startTestEviction();

  await queryClient.prefetchQuery({
    queryKey: ['album'],
    queryFn: () => Promise.reject(new RequestError('not_found', 'missing')),
    staleTime: 0,
  });

  expect(queryClient.getQueryData(['album'])).toBeUndefined();
  expect(await listRemainingKeys()).toEqual([]);
});

test('takes the path of an evicted photo from the views that show it', async () => {
  const { queryClient } = startTestEviction();
  const pathQueryKey = [...MEDIA_PATH_QUERY_KEY, 'cover', 'full'];
  queryClient.setQueryData(pathQueryKey, '/cache/cover-full.jpg');

  queryClient.setQueryData(['album'], []);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(pathQueryKey)).toBeUndefined();
});
