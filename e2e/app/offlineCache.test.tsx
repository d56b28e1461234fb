import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { closeApp, launchApp, renderApp } from '../../dev/testing/renderApp';
import { createTestPost } from '../../dev/testing/testPosts';
import { createFriendPair } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

function listPhotoFiles(device, post) {
  return device.fileStore
    .listFilePaths()
    .filter(path => path.includes(post.snap.mediaKey) && path.endsWith('.jpg'));
}

function isPostStored(device, post) {
  return [...device.keyValueStore.values.values()].some(value =>
    value.includes(post.id),
  );
}

function isPhotoShown(post) {
  return (
    screen.root.findAll(element =>
      element.props.source?.uri?.includes(post.snap.mediaKey),
    ).length > 0
  );
}

/** Opens a tab that shows one post, and waits until the device has stored the post and its photo. */
async function cachePost(tabName) {
  const [author, friend] = await createFriendPair(backend);
  const post = await createTestPost(author, { caption: 'Sunday light' });
  const { device } = await renderApp(
    backend,
    tabName === 'Feed' ? friend : author,
  );
  await pressTab(tabName);
  await waitFor(() => expect(listPhotoFiles(device, post)).not.toEqual([]));
  await waitFor(() => expect(isPostStored(device, post)).toBe(true));
  return { author, friend, post, device };
}

test.each(['Feed', 'Journal'])(
  'shows the %s with its photo after a cold start offline',
  async tabName => {
    const { post, device } = await cachePost(tabName);

    device.setOnline(false);
    launchApp(device);
    await pressTab(tabName);

    await waitFor(() => expect(isPhotoShown(post)).toBe(true));
  },
);

test('shows the Journal offline although it was never opened', async () => {
  const [author] = await createFriendPair(backend);
  const post = await createTestPost(author);
  const { device } = await renderApp(backend, author);
  await waitFor(() => expect(isPostStored(device, post)).toBe(true));

  device.setOnline(false);
  await pressTab('Journal');

  expect(await screen.findByLabelText(/^Snap from/)).toBeOnTheScreen();
});

test('shows the cached feed before any response arrives', async () => {
  const { device } = await cachePost('Feed');

  device.networkProxy.pauseRequests(/./);
  launchApp(device);
  await pressTab('Feed');

  expect(await screen.findByText('Sunday light')).toBeOnTheScreen();
});

test('removes a post that lost its audience, and its photo, at the next refresh', async () => {
  const { author, post, device } = await cachePost('Feed');
  closeApp(device);
  await author.patch(`/posts/${post.id}`, { visibility: 'private' });

  launchApp(device);
  await pressTab('Feed');

  await waitFor(() => expect(listPhotoFiles(device, post)).toEqual([]));
  await waitFor(() => expect(isPostStored(device, post)).toBe(false));
});

test('erases the cached feed and photos when the session is revoked', async () => {
  const { friend, post, device } = await cachePost('Feed');
  closeApp(device);
  await friend.post('/auth/logout');

  launchApp(device);
  await screen.findByText('Continue with e-mail');

  expect(listPhotoFiles(device, post)).toEqual([]);
  expect(isPostStored(device, post)).toBe(false);
});

test('erases the cached feed and photos of a session that cannot be read', async () => {
  const { post, device } = await cachePost('Feed');
  device.secureStore.readSecret = () =>
    Promise.reject(new Error('E_CRYPTO_FAILED'));
  launchApp(device);

  await pressButton('Sign in again');
  await screen.findByText('Continue with e-mail');

  expect(listPhotoFiles(device, post)).toEqual([]);
  expect(isPostStored(device, post)).toBe(false);
});
