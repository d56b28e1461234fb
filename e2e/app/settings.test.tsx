import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
} from '../../dev/testing/app/interactions';
import { renderSettings } from '../../dev/testing/app/settingsSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createFriendPair, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function setUpSettings() {
  const user = await createTestUser(backend);
  return { user, device: await renderSettings(backend, user) };
}

function waitForStoredProfile(user, expectedFields) {
  return waitFor(async () =>
    expect((await user.get('/profile')).body).toMatchObject(expectedFields),
  );
}

test('saves a new display name and returns to Settings', async () => {
  const { user } = await setUpSettings();

  await pressButton('Edit display name');
  await fillField('Display name', '  Rosa   Marin ');
  await pressButton('Save');

  expect(await screen.findByText('Rosa Marin')).toBeOnTheScreen();
  await waitForStoredProfile(user, { displayName: 'Rosa Marin' });
});

test('keeps the typed name when saving fails', async () => {
  const { device } = await setUpSettings();
  await pressButton('Edit display name');
  await fillField('Display name', 'Rosa Marin');
  device.setOnline(false);

  await pressButton('Save');

  await screen.findByText('Needs a connection');
  expect(screen.getByDisplayValue('Rosa Marin')).toBeOnTheScreen();
});

test('adds a phone number with its code', async () => {
  await setUpSettings();

  await pressButton(/^Phone/);
  await fillField('Phone number', '+1 (202) 555-0150');
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', backend.smsSender.findLatestCode('+12025550150'));

  expect(
    await screen.findByRole('button', { name: 'Phone, +12025550150' }),
  ).toBeOnTheScreen();
});

test('saves the default visibility', async () => {
  const { user } = await setUpSettings();

  await pressButton(/^Default visibility/);
  await pressByRole('radio', 'Best Friends');

  await waitForStoredProfile(user, { defaultVisibility: 'best' });
});

test('turns off being found by number', async () => {
  const { user } = await setUpSettings();

  await pressByRole('switch', /^Let people find me by number/);

  await waitForStoredProfile(user, { isDiscoverableByPhone: false });
});

test('mutes kinds of notification one by one', async () => {
  const { user } = await setUpSettings();
  await pressButton('Notifications');

  await pressByRole('switch', 'Boosts');
  await pressByRole('switch', 'Comments');

  await waitForStoredProfile(user, {
    mutedNotificationKinds: ['boost', 'comment'],
  });
});

test("offers the system's settings when notifications are denied", async () => {
  const { device } = await setUpSettings();
  device.pushGateway.permission.status = 'denied';

  await pressButton('Notifications');
  await pressButton(/^Notifications are off/);

  expect(device.systemSettings.openSettingsCount).toBe(1);
});

test('unblocks a user', async () => {
  const [user, friend] = await createFriendPair(backend);
  await user.put(`/blocks/${friend.id}`);
  await renderSettings(backend, user);

  await pressButton('Blocked users');
  await pressButton(`Unblock ${friend.profile.displayName}`);
  await pressButton('Unblock');

  expect(
    await screen.findByText("You haven't blocked anyone"),
  ).toBeOnTheScreen();
});
