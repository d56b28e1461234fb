import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { renderFeed, setUpPost } from '../../dev/testing/app/postDetailSteps';
import { waitForIdleQueries } from '../../dev/testing/app/queryCache';
import { waitForStoredText } from '../../dev/testing/app/storedText';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { addTestSnap, setUpAlbum } from '../../dev/testing/testAlbums';
import { createTestFamily, setLimits } from '../../dev/testing/testParents';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

/** Waits until a download has started and all have ended. */
async function listDownloads({ networkProxy }) {
  const listUrls = () =>
    networkProxy.requestUrls.filter(url => url.includes('?size='));
  await waitFor(() => expect(listUrls()).not.toEqual([]));
  await waitForIdleQueries();
  return listUrls();
}

async function openAlbum() {
  await pressTab('Albums');
  await pressButton(/^Road trip/);
  await screen.findByText('2 of 7 seats taken');
}

function buildMediaUrl(snap, size) {
  return `/media/${snap.mediaKey}?size=${size}`;
}

/** Opens the user's feed, and lists the routes that the app reads because of applyChange. */
async function listReloads(user, applyChange) {
  const { device } = await renderApp(backend, user);
  const { requests } = device.networkProxy;
  await pressTab('Feed');
  // The second request follows the opening of the socket.
  await waitFor(() =>
    expect(
      requests.filter(route => route === 'GET /chats').length,
    ).toBeGreaterThan(1),
  );
  await waitForIdleQueries();
  requests.length = 0;
  const listReads = () => requests.filter(route => route.startsWith('GET'));

  await applyChange();
  await waitFor(() => expect(listReads()).not.toEqual([]));
  await waitForIdleQueries();
  return [...new Set(listReads())].sort();
}

test('downloads the feed rendition for the feed', async () => {
  const { friend, post } = await setUpPost(backend);

  const device = await renderFeed(backend, friend);

  expect(await listDownloads(device)).toEqual([
    buildMediaUrl(post.snap, 'feed'),
  ]);
});

test("downloads one thumbnail for the Journal's strip and grid", async () => {
  const user = await createTestUser(backend);
  const { snap } = await createTestPost(user);
  const { device } = await renderApp(backend, user);

  await pressTab('Journal');

  expect(await listDownloads(device)).toEqual([
    buildMediaUrl(snap, 'thumbnail'),
  ]);
});

test("downloads one thumbnail for an album's cover and grid", async () => {
  const { owner, album } = await setUpAlbum(backend);
  const snap = await addTestSnap(owner, album.id);
  const { device } = await renderApp(backend, owner);

  await openAlbum();

  expect(await listDownloads(device)).toEqual([
    buildMediaUrl(snap, 'thumbnail'),
  ]);
});

test('does not download a photo again after a restart', async () => {
  const { friend } = await setUpPost(backend);
  const device = await renderFeed(backend, friend);
  await listDownloads(device);
  await waitForStoredText(device, 'Sunday light');

  launchApp(device);
  await pressTab('Feed');
  await pressButton(/^Photo by/);
  await screen.findByLabelText('Add a comment');

  expect(await listDownloads(device)).toHaveLength(1);
});

test("does not download an album's grid again after a restart", async () => {
  const { owner, album } = await setUpAlbum(backend);
  // More than the stored album list holds as covers.
  const snapCount = 6;
  for (let index = 0; index < snapCount; index++) {
    await addTestSnap(owner, album.id);
  }
  const { device } = await renderApp(backend, owner);
  await openAlbum();
  await waitFor(async () =>
    expect(await listDownloads(device)).toHaveLength(snapCount),
  );

  launchApp(device);
  await waitFor(() =>
    expect(device.networkProxy.requests).toContain('POST /media/access-checks'),
  );
  await waitForIdleQueries();
  await openAlbum();

  expect(await listDownloads(device)).toHaveLength(snapCount);
});

test('reloads only the friend list for a Best Friend star', async () => {
  const { author, friend } = await setUpPost(backend);

  const routes = await listReloads(author, () =>
    author.put(`/best-friends/${friend.id}`),
  );

  expect(routes).toEqual(['GET /friends']);
});

test('reloads only the requests and Activity for a friend request', async () => {
  const user = await createTestUser(backend);
  const sender = await createTestUser(backend);

  const routes = await listReloads(user, () =>
    sender.post('/friend-requests', { userId: user.id }),
  );

  expect(routes).toEqual(['GET /friend-requests', 'GET /notifications']);
});

test('reloads only the limits and the profile for a new daily limit', async () => {
  const family = await createTestFamily(backend);

  const routes = await listReloads(family.teen, () =>
    setLimits(family, { dailyLimitMin: 90 }),
  );

  expect(routes).toEqual(['GET /limits', 'GET /profile']);
});
