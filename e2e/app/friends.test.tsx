import { screen, waitFor } from '@testing-library/react-native';

import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { listIds } from '../../dev/testing/testClient';
import { createTestFriend, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openFriendsWithBen() {
  const user = await createTestUser(backend);
  const ben = await createTestFriend(backend, user, { displayName: 'Ben' });
  const { device } = await renderApp(backend, user);
  await openFriendsTab('Friends');
  await screen.findByText('Ben');
  return { user, ben, device };
}

async function openFindTab(userOptions) {
  const user = await createTestUser(backend, userOptions);
  const { device } = await renderApp(backend, user);
  await openFriendsTab('Find');
  return { user, device };
}

test('saves a Best Friend when the star is pressed', async () => {
  const { user } = await openFriendsWithBen();

  await pressByRole('checkbox', 'Best Friend: Ben');

  await waitFor(async () =>
    expect((await user.get('/friends')).body.items[0].isBestFriend).toBe(true),
  );
});

test('restores the star when the request fails', async () => {
  const { device } = await openFriendsWithBen();
  device.setOnline(false);

  await pressByRole('checkbox', 'Best Friend: Ben');
  await screen.findByText('Needs a connection');

  expect(
    await screen.findByRole('checkbox', { checked: false }),
  ).toBeOnTheScreen();
});

test('removes a friend after confirmation', async () => {
  await openFriendsWithBen();

  await pressButton('Options for Ben');
  await pressButton('Remove friend');
  await pressButton('Remove');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

test('blocks a friend after confirmation', async () => {
  const { user, ben } = await openFriendsWithBen();

  await pressButton('Options for Ben');
  await pressButton('Block Ben');
  await pressButton('Block');
  await screen.findByText('No friends yet');

  expect(await listIds(user, '/blocks')).toEqual([ben.id]);
});

test('closes a sheet, and not the screen under it, on Back', async () => {
  const { device } = await openFriendsWithBen();
  await pressButton('Options for Ben');
  await screen.findByText('Remove friend');

  device.backButton.pressBack();

  expect(
    await screen.findByRole('heading', { name: 'Friends' }),
  ).toBeOnTheScreen();
});

test('sends a request for an invite code typed in lowercase', async () => {
  const ben = await createTestUser(backend, { displayName: 'Ben' });
  await openFindTab();

  await fillField(
    "A friend's invite code",
    ben.profile.inviteCode.toLowerCase(),
  );
  await pressButton('Send request');

  expect(await screen.findByText('Request sent to Ben')).toBeOnTheScreen();
});

test('accepts the whole shared message as an invite code', async () => {
  const ben = await createTestUser(backend);
  const { user, device } = await openFindTab();
  await pressButton('Share your invite code');
  await waitFor(() => expect(device.shareSheet.shares).toHaveLength(1));

  const { body } = await ben.post('/friend-requests', {
    inviteCode: device.shareSheet.shares[0].text,
  });

  expect(body.user.id).toBe(user.id);
});

test("suggests a contact whose national number is read in the region of the user's own", async () => {
  await createTestUser(backend, { phone: '+447400123456' });
  const { device } = await openFindTab({ phone: '+447400654321' });
  device.systemSettings.region = 'US';
  device.contactStore.contacts = [
    { name: 'Benny', phoneNumbers: ['07400 123456'] },
  ];

  await pressButton('From contacts');

  expect(await screen.findByText('Benny in your contacts')).toBeOnTheScreen();
});

test('removes a contact suggestion when it is blocked', async () => {
  await createTestUser(backend, { displayName: 'Ben', phone: '+447400111222' });
  const { device } = await openFindTab();
  device.contactStore.contacts = [
    { name: 'Benny', phoneNumbers: ['+447400111222'] },
  ];
  await pressButton('From contacts');

  await pressButton('Options for Ben');
  await pressButton('Block Ben');
  await pressButton('Block');

  await screen.findByText('From contacts');
  await waitFor(() => expect(screen.queryByText('Ben')).not.toBeOnTheScreen());
});

test('offers Settings when access to contacts is denied', async () => {
  const { device } = await openFindTab();
  device.contactStore.permission.promptResult = 'denied';

  await pressButton('From contacts');
  await pressButton('Open Settings');

  expect(device.systemSettings.openSettingsCount).toBe(1);
});
