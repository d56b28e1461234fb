import { createQueryClient } from '../api/queryClient';
import { RequestError } from '../api/RequestError';
import { MEDIA_PATH_QUERY_KEY } from './MediaCache';
import { startMediaEviction } from './mediaEviction';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts with a query 'album' that holds the photos 'cover' and 'other'. */
function startTestEviction() {
  const queryClient = createQueryClient(jest.fn());
  const mediaCache = { evictMedia: jest.fn(), evictOtherMedia: jest.fn() };
  queryClient.setQueryData(
    ['album'],
    [{ mediaKey: 'cover' }, { mediaKey: 'other' }],
  );
  startMediaEviction(queryClient, mediaCache);
  return {
    queryClient,
    mediaCache,
    listEvictedKeys: () => mediaCache.evictMedia.mock.calls.flat(),
  };
}

test('keeps only the photos of the restored queries at the start', () => {
  const { mediaCache } = startTestEviction();

  expect(mediaCache.evictOtherMedia).toHaveBeenCalledWith(['cover', 'other']);
});

test('evicts all photos of an off-screen album when its cover leaves the album list', () => {
  const { queryClient, listEvictedKeys } = startTestEviction();
  queryClient.setQueryData(['albums'], [{ mediaKey: 'cover' }]);

  queryClient.setQueryData(['albums'], []);

  expect(listEvictedKeys()).toEqual(['cover', 'other']);
});

test('keeps a photo of a removed query when another query holds it', () => {
  const { queryClient, listEvictedKeys } = startTestEviction();
  queryClient.setQueryData(['albums'], [{ mediaKey: 'cover' }]);

  queryClient.removeQueries({ queryKey: ['album'] });

  expect(listEvictedKeys()).toEqual(['other']);
});

test('drops the data and the photos of a query that gets not_found', async () => {
  const { queryClient, listEvictedKeys } = startTestEviction();

  await queryClient.prefetchQuery({
    queryKey: ['album'],
    queryFn: () => Promise.reject(new RequestError('not_found', 'missing')),
    staleTime: 0,
  });

  expect(queryClient.getQueryData(['album'])).toBeUndefined();
  expect(listEvictedKeys()).toEqual(['cover', 'other']);
});

test('takes the path of an evicted photo from the views that show it', async () => {
  const { queryClient } = startTestEviction();
  const pathQueryKey = [...MEDIA_PATH_QUERY_KEY, 'cover', 'full'];
  queryClient.setQueryData(pathQueryKey, '/cache/cover-full.jpg');

  queryClient.setQueryData(['album'], []);
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(pathQueryKey)).toBeUndefined();
});
