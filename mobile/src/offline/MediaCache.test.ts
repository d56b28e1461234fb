import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { MediaCache } from './MediaCache';

const THREE_BYTES = 'AAAA';

async function createTestCache({ statusCode = 200, maxByteCount = 1000 } = {}) {
  const fileStore = new FakeFileStore();
  fileStore.downloadFile = jest.fn(async ({ path }) => {
    await fileStore.writeBase64(path, THREE_BYTES);
    return { statusCode };
  });
  const cache = new MediaCache({
    fileStore,
    directory: '/cache/media',
    apiUrl: '',
    headers: {},
    maxByteCount,
  });
  await cache.loadIndex();
  return { cache, fileStore };
}

test('downloads a rendition once for concurrent and later loads', async () => {
  const { cache, fileStore } = await createTestCache();

  await Promise.all([
    cache.loadMedia('a', 'feed'),
    cache.loadMedia('a', 'feed'),
  ]);
  await cache.loadMedia('a', 'feed');

  expect(fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

test('leaves no file after an HTTP error', async () => {
  const { cache, fileStore } = await createTestCache({ statusCode: 404 });

  await expect(cache.loadMedia('a', 'feed')).rejects.toThrow('404');

  expect(fileStore.listFilePaths()).toEqual([]);
});

test('downloads again after the OS has emptied the cache directory', async () => {
  const { cache, fileStore } = await createTestCache();
  await cache.loadMedia('a', 'feed');

  fileStore.evictCache();

  expect(await fileStore.hasFile(await cache.loadMedia('a', 'feed'))).toBe(
    true,
  );
});

test('falls back to another cached size', async () => {
  const { cache } = await createTestCache();

  const thumbnailPath = await cache.loadMedia('a', 'thumbnail');

  expect(cache.findCachedPath('a', 'full')).toBe(thumbnailPath);
});

test('deletes the least recently used files when over maxByteCount', async () => {
  const { cache } = await createTestCache({ maxByteCount: 30 });

  for (let index = 0; index < 30; index++) {
    await cache.loadMedia('frequent', 'feed');
    await cache.loadMedia(`photo${index}`, 'feed');
  }

  expect(cache.findCachedPath('photo0', 'feed')).toBeNull();
  expect(cache.findCachedPath('frequent', 'feed')).not.toBeNull();
});

test('keeps no file from a download that ends after eraseAll', async () => {
  const { cache, fileStore } = await createTestCache();

  await Promise.allSettled([cache.loadMedia('a', 'feed'), cache.eraseAll()]);

  expect(fileStore.listFilePaths()).toEqual([]);
});

test('downloads a file again when it is loaded during its deletion', async () => {
  const { cache, fileStore } = await createTestCache();
  await cache.loadMedia('a', 'feed');
  const deletePath = fileStore.deletePath.bind(fileStore);
  let load;
  jest.spyOn(fileStore, 'deletePath').mockImplementationOnce(async path => {
    await Promise.resolve();
    load = cache.loadMedia('a', 'feed');
    await new Promise(resolve => setTimeout(resolve));
    await deletePath(path);
  });

  await cache.evictMedia('a');

  expect(await fileStore.hasFile(await load)).toBe(true);
});

test('lists each photo once, most recently used first', async () => {
  const { cache } = await createTestCache();

  await cache.loadMedia('first-key', 'feed');
  await cache.loadMedia('second-key', 'feed');
  await cache.loadMedia('first-key', 'full');

  expect(cache.listMediaKeys()).toEqual(['first-key', 'second-key']);
});

test('deletes the temporary file of a killed download at the next start', async () => {
  const { cache, fileStore } = await createTestCache();
  await fileStore.writeBase64('/cache/media/a-feed.jpg.partial', THREE_BYTES);

  await cache.loadIndex();

  expect(fileStore.listFilePaths()).toEqual([]);
});
