import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { openThread } from '../../dev/testing/app/chatSteps';
import {
  fillField,
  pressButton,
  pressTab,
} from '../../dev/testing/app/interactions';
import { waitForStoredText } from '../../dev/testing/app/storedText';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { fetchMessages, openDm, sendText } from '../../dev/testing/testChats';
import {
  createTestFamily,
  lockTeen,
  reportUsage,
  unlockTeen,
} from '../../dev/testing/testParents';
import { createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

const REPLY_NOTICE = 'You can reply when Sameroll unlocks.';

// The app follows the server's clock, so no minute or day ends during a test.
beforeEach(() => backend.clock.setTime('2027-05-10T12:00:00Z'));

/** Starts the app of a teen who has a message from Maya, and waits until it has reported its first minute. */
async function startTeenApp(limits = {}) {
  const family = await createTestFamily(backend, limits);
  const { teen } = family;
  const friend = await createTestFriend(backend, teen, { displayName: 'Maya' });
  const chat = await openDm(friend, teen);
  await sendText(friend, chat.id, 'Still up?');
  const { device } = await renderApp(backend, teen);
  await waitForStoredText(device, /minutesToday\W+1/);
  return { family, friend, chat, device };
}

async function lockApp(family) {
  await lockTeen(backend, family);
  await screen.findByRole('heading', { name: "It's quiet hours" });
}

test("reports the foreground minute to the teen's parent", async () => {
  const { family } = await startTeenApp();

  const { items } = (await family.parent.get('/parent-links')).body;

  expect(items[0].minutesToday).toBe(1);
});

test('warns 5 minutes before the daily limit', async () => {
  const { teen } = await createTestFamily(backend, { dailyLimitMin: 15 });
  await reportUsage(backend, teen, 10);

  await renderApp(backend, teen);

  expect(
    await screen.findByText('5 minutes of Sameroll left today'),
  ).toBeOnTheScreen();
});

test('covers the tabs when the daily limit is reached', async () => {
  const { teen } = await createTestFamily(backend, { dailyLimitMin: 15 });
  await reportUsage(backend, teen, 15);

  await renderApp(backend, teen);

  expect(await screen.findByText("That's all for today")).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('stays locked after a restart without a connection', async () => {
  const { family, device } = await startTeenApp();
  await lockApp(family);
  await waitForStoredText(device, /quiet_hours_active/);

  device.setOnline(false);
  launchApp(device);

  expect(await screen.findByText("It's quiet hours")).toBeOnTheScreen();
});

test('locks on a 403 before new limits arrive', async () => {
  const { device } = await startTeenApp({
    quietStart: '13:00',
    quietEnd: '14:00',
  });
  device.networkProxy.pauseRequests('GET /limits');
  backend.clock.setTime('2027-05-10T13:30:00Z');

  await pressTab('Journal');

  expect(await screen.findByText("It's quiet hours")).toBeOnTheScreen();
});

test('opens a chat for reading only', async () => {
  const { family } = await startTeenApp();
  await lockApp(family);

  await pressButton('Read chats');
  await pressButton(/^Maya/);

  expect(await screen.findByText(REPLY_NOTICE)).toBeOnTheScreen();
  expect(await screen.findByText(/Still up\?/)).toBeOnTheScreen();
});

test('opens Settings and Restrictions while locked', async () => {
  const { family } = await startTeenApp();
  await lockApp(family);

  await pressButton('Settings');
  await pressButton(/^Restrictions/);

  expect(
    await screen.findByLabelText('Quiet hours: 11:00 to 13:00'),
  ).toBeOnTheScreen();
});

test('hides a photo and its typed caption during a lock, and keeps them', async () => {
  const { family } = await startTeenApp();
  await takePhoto();
  await pressButton('Post');
  await fillField('Caption', 'Half a thought');

  await lockApp(family);
  expect(screen.queryByLabelText('Caption')).toBeNull();
  await unlockTeen(family);

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('hides an open sheet during a lock, and keeps it despite Android Back', async () => {
  const { family, device } = await startTeenApp();
  await pressTab(/^Chats/);
  await pressButton('New chat');
  await screen.findByText('New group');

  await lockApp(family);
  expect(screen.queryByText('New group')).toBeNull();
  device.backButton.pressBack();
  await unlockTeen(family);

  expect(await screen.findByText('New group')).toBeOnTheScreen();
});

test('leaves Android Back to the navigator in Settings while a sheet is hidden', async () => {
  const { family, device } = await startTeenApp();
  await pressTab(/^Chats/);
  await pressButton('New chat');
  await lockApp(family);
  await pressButton('Settings');
  await screen.findByRole('heading', { name: 'Settings' });

  const isConsumed = device.backButton.pressBack();

  expect(isConsumed).toBe(false);
});

test("closes a thread's snap menu when a lock starts", async () => {
  const { family } = await startTeenApp();
  await openThread('Maya');
  await pressButton('Send a snap');
  await screen.findByText('From your Journal');

  await lockTeen(backend, family);

  await screen.findByText(REPLY_NOTICE);
  await waitFor(() =>
    expect(screen.queryByText('From your Journal')).not.toBeOnTheScreen(),
  );
});

test('keeps a half-typed message through a lock', async () => {
  const { family } = await startTeenApp();
  await openThread('Maya');
  await fillField('Message Maya', 'Half a reply');

  await lockTeen(backend, family);
  await screen.findByText(REPLY_NOTICE);
  await unlockTeen(family);

  expect(await screen.findByDisplayValue('Half a reply')).toBeOnTheScreen();
});

test('sends a message that a lock held back when the parent lifts it', async () => {
  const { family, friend, chat, device } = await startTeenApp();
  await openThread('Maya');
  await fillField('Message Maya', 'Good night');
  device.setOnline(false);
  await pressButton('Send');
  await lockTeen(backend, family);
  device.setOnline(true);
  await screen.findByText(REPLY_NOTICE);
  expect(await fetchMessages(friend, chat.id)).toHaveLength(1);

  await unlockTeen(family);

  await waitFor(async () =>
    expect(await fetchMessages(friend, chat.id)).toHaveLength(2),
  );
});
