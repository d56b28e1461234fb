import { screen, waitFor } from '@testing-library/react-native';

import { openThread } from '../../dev/testing/app/chatSteps';
import { fillField, pressButton } from '../../dev/testing/app/interactions';
import {
  renderFriendPost,
  setUpPost,
} from '../../dev/testing/app/postDetailSteps';
import {
  openSettings,
  renderSettings,
} from '../../dev/testing/app/settingsSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpGroup } from '../../dev/testing/testChats';
import { listIds } from '../../dev/testing/testClient';
import {
  createAdditionalSession,
  createTestUser,
} from '../../dev/testing/testUser';

const backend = setUpTestBackend();

function findWelcomeScreen() {
  return screen.findByRole('button', { name: 'Continue with e-mail' });
}

function waitUntilErased({ fileStore, keyValueStore }, user) {
  return waitFor(() =>
    expect(
      [...fileStore.listFilePaths(), ...keyValueStore.values.keys()].join(),
    ).not.toContain(user.id),
  );
}

test('passes an archive with the photos to the share sheet', async () => {
  const { author, post } = await setUpPost(backend);
  const { shareSheet } = await renderSettings(backend, author);

  await pressButton(/^Download my data/);

  await waitFor(() => expect(shareSheet.shares).toHaveLength(1));
  const [{ mimeType, base64 }] = shareSheet.shares;
  expect(mimeType).toBe('application/zip');
  expect(atob(base64)).toContain(`${post.snapId}.jpg`);
});

test('shares nothing and names the cause when the download is refused', async () => {
  const device = await renderSettings(backend, await createTestUser(backend));
  device.networkProxy.failRequests('GET /account/export', 429, 'rate_limited');

  await pressButton(/^Download my data/);

  await screen.findByText(/^Too many tries/);
  expect(device.shareSheet.shares).toEqual([]);
});

test("erases the account's data from the device at sign-out", async () => {
  const { author } = await setUpPost(backend);
  const device = await renderSettings(backend, author);

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await findWelcomeScreen();
  await waitUntilErased(device, author);
});

test('warns at sign-out when something is unsent', async () => {
  const device = await renderFriendPost(
    backend,
    (await setUpPost(backend)).friend,
  );
  device.setOnline(false);
  await fillField('Add a comment', 'So warm');
  await pressButton('Send comment');
  await pressButton('Back');
  await openSettings();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 photo or message hasn't been sent/),
  ).toBeOnTheScreen();
});

test('warns at sign-out about a message that is typed but not sent', async () => {
  await renderApp(backend, (await setUpGroup(backend)).owner);
  await openThread('Lake crew');
  await fillField('Message', 'Half a thought');
  await pressButton('Back');
  await openSettings();

  await pressButton('Sign out');

  expect(
    await screen.findByText(/^1 photo or message hasn't been sent/),
  ).toBeOnTheScreen();
});

test('signs out on other devices too', async () => {
  const user = await createTestUser(backend);
  const otherDevice = await createAdditionalSession(backend, user);
  await renderSettings(backend, user);

  await pressButton(/^Sign out everywhere/);
  await screen.findByText('Sign out everywhere?');
  await pressButton('Sign out');

  await findWelcomeScreen();
  expect((await otherDevice.get('/profile')).status).toBe(401);
});

test('deletes the account from the server and from the device', async () => {
  const { author, friend } = await setUpPost(backend);
  const device = await renderSettings(backend, author);

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await findWelcomeScreen();
  expect(await listIds(friend, '/feed')).toEqual([]);
  await waitUntilErased(device, author);
});

test('stays signed in when the deletion cannot be sent', async () => {
  const device = await renderSettings(backend, await createTestUser(backend));
  await pressButton('Delete account');
  device.setOnline(false);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Needs a connection');
  expect(await device.secureStore.readSecret()).not.toBeNull();
});
