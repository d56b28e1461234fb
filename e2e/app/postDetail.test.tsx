import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import {
  renderFriendPost,
  renderOwnPost,
  setUpPost,
} from '../../dev/testing/app/postDetailSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestAlbum } from '../../dev/testing/testAlbums';
import { listIds } from '../../dev/testing/testClient';
import { createTestFamily, lockTeen } from '../../dev/testing/testParents';
import { createTestPost } from '../../dev/testing/testPosts';
import { createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function selectMenuAction(title) {
  await pressButton('Post options');
  await pressButton(title);
}

test('opens the photo full screen', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);

  await pressButton('Photo by Maya');

  expect(
    await screen.findByRole('img', { name: /^Photo taken on/ }),
  ).toBeOnTheScreen();
});

test("covers a full-screen photo when a teen's quiet hours start", async () => {
  const family = await createTestFamily(backend);
  await createTestPost(await createTestFriend(backend, family.teen));
  await renderFriendPost(backend, family.teen);
  await pressButton(/^Photo by/);
  await screen.findByLabelText(/^Photo taken on/);

  await lockTeen(backend, family);

  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Photo taken on/).length).toBe(0),
  );
});

test('narrows a post to one named friend', async () => {
  const { author, friend, post } = await setUpPost(backend);
  const theo = await createTestFriend(backend, author, { displayName: 'Theo' });
  await renderOwnPost(backend, author);

  await selectMenuAction('Edit visibility');
  await pressByRole('radio', /^Only these friends/);
  await pressByRole('checkbox', /^Theo/);
  await pressButton('Done');
  await pressButton('Save');

  await screen.findByText(/^Only these friends ·/);
  expect(await listIds(theo, '/feed')).toEqual([post.id]);
  expect(await listIds(friend, '/feed')).toEqual([]);
});

test('hides a sheet from screen readers while another covers it', async () => {
  const { author } = await setUpPost(backend);
  await renderOwnPost(backend, author);
  await selectMenuAction('Edit visibility');

  await pressByRole('radio', /^Only these friends/);
  await screen.findByRole('checkbox', { name: /^Rosa/ });

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('deletes a post from the Journal, and its photo from the device', async () => {
  const { author, post } = await setUpPost(backend);
  const device = await renderOwnPost(backend, author);

  await selectMenuAction('Delete post');
  await screen.findByText(/The snap is deleted everywhere/);
  await pressButton('Delete');

  await screen.findByText('Your Journal starts with one snap');
  await waitFor(() =>
    expect(device.fileStore.listFilePaths().join()).not.toContain(
      post.snap.mediaKey,
    ),
  );
});

test("removes a deleted post's snap from the queue", async () => {
  const { author, post } = await setUpPost(backend);
  await createTestAlbum(author, [], 'Road trip');
  const { device } = await renderApp(backend, author);
  const listStoredKeys = () => [...device.keyValueStore.values.keys()].join();
  device.networkProxy.failRequests(/^PUT \/albums/);
  await pressTab('Albums');
  await pressButton(/^Road trip/);
  await pressButton('Add snaps');
  await pressButton('From your Journal');
  await pressByRole('checkbox', /Sunday light/);
  await pressButton('Add to album');
  await waitFor(() => expect(listStoredKeys()).toContain(post.snapId));
  await pressButton('Back');
  await pressTab('Journal');
  await pressButton(/^Snap from/);

  await selectMenuAction('Delete post');
  await pressButton('Delete');

  await waitFor(() => expect(listStoredKeys()).not.toContain(post.snapId));
});

test('keeps the post and shows the cause when its deletion fails', async () => {
  const device = await renderOwnPost(
    backend,
    (await setUpPost(backend)).author,
  );
  device.setOnline(false);

  await selectMenuAction('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Sunday light')).toBeOnTheScreen();
});

test('hides an open post, and drops it from the feed, when its author narrows it', async () => {
  const { author, friend, post } = await setUpPost(backend);
  await renderFriendPost(backend, friend);

  await author.patch(`/posts/${post.id}`, { visibility: 'private' });

  await pressButton('Go back');
  expect(await screen.findByText('Nothing on the roll yet')).toBeOnTheScreen();
});

test('hides the post after its author is blocked from its menu', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);

  await selectMenuAction('Block Maya');
  await pressButton('Block');

  expect(
    await screen.findByText("This post isn't available"),
  ).toBeOnTheScreen();
});

test('reports a post with a reason and details', async () => {
  const { friend, post } = await setUpPost(backend);
  await renderFriendPost(backend, friend);

  await selectMenuAction('Report post');
  await pressByRole('radio', 'Spam or a fake account');
  await fillField('Anything to add?', 'Not her photo');
  await pressButton('Send report');

  await screen.findByText(/^Report sent/);
  expect(
    await backend.db('reports').where({ target_id: post.id }),
  ).toMatchObject([{ reason: 'spam', details: 'Not her photo' }]);
});

test('asks before discarding the typed details of a report', async () => {
  await renderFriendPost(backend, (await setUpPost(backend)).friend);
  await selectMenuAction('Report post');
  await fillField('Anything to add?', 'Not her photo');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Not her photo')).toBeOnTheScreen();
});
