import { act, screen, waitFor } from '@testing-library/react-native';

import { openThread } from '../../dev/testing/app/chatSteps';
import {
  findInstantBubble,
  findInstantPhoto,
  openInstantViewer,
} from '../../dev/testing/app/instantSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { openNewNotification } from '../../dev/testing/app/notificationSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import {
  fetchInstant,
  sendTestInstant,
  setUpInstant,
  viewInstant,
} from '../../dev/testing/testInstants';
import { runScheduledTask } from '../../dev/testing/testJobs';
import { listMediaFiles } from '../../dev/testing/testMedia';
import { createTestFamily, lockTeen } from '../../dev/testing/testParents';
import { createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();
const OPEN_ROUTE = /^POST \/instants\/.+\/open/;

async function openRecipientThread() {
  const context = await setUpInstant(backend);
  const { device } = await renderApp(backend, context.recipient);
  await openThread('Rosa');
  await findInstantBubble('Tap to view');
  return { ...context, device };
}

async function openTeenThread() {
  const family = await createTestFamily(backend);
  const friend = await createTestFriend(backend, family.teen, {
    displayName: 'Rosa',
  });
  await sendTestInstant(friend, family.teen);
  await renderApp(backend, family.teen);
  await openThread('Rosa');
  return family;
}

async function openAndDropResponse(device) {
  device.networkProxy.dropNextResponse(OPEN_ROUTE);
  await pressButton(/^Tap to view/);
  await screen.findByText("Couldn't load this Instant");
}

test('holds no file on the device or the server while the photo shows', async () => {
  const { device, instant } = await openRecipientThread();

  await openInstantViewer();

  expect(device.fileStore.listFilePaths()).toEqual([]);
  await waitFor(async () =>
    expect(await listMediaFiles(backend, instant.mediaKey)).toEqual([]),
  );
});

test('starts the countdown only when the photo shows', async () => {
  const { device } = await openRecipientThread();
  const resumeRequests = device.networkProxy.pauseRequests(OPEN_ROUTE);
  await pressButton(/^Tap to view/);
  await screen.findByLabelText('Opening the Instant');
  expect(screen.queryByRole('timer')).toBeNull();

  resumeRequests();

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('keeps the Instant when a notification covers the viewer during the download', async () => {
  const { device, recipient } = await openRecipientThread();
  const resumeRequests = device.networkProxy.pauseRequests(OPEN_ROUTE);
  await pressButton(/^Tap to view/);
  await openNewNotification(backend, device, recipient);
  resumeRequests();

  await pressButton('Back');
  await pressButton(/^Tap to try again/);

  expect(await findInstantPhoto()).toBeOnTheScreen();
});

test('closes when the countdown ends', async () => {
  await openRecipientThread();

  await openInstantViewer();

  expect(await findInstantBubble('Opened')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('closes when the app leaves the foreground', async () => {
  const { device } = await openRecipientThread();
  await openInstantViewer();

  act(() => device.appLifecycle.setForeground(false));

  expect(screen.queryByRole('timer')).toBeNull();
});

test('leaves the Instant unopened while the screen is recorded', async () => {
  const { device, sender, instant } = await openRecipientThread();
  device.screenshotDetector.startRecording();

  await pressButton(/^Tap to view/);

  await screen.findByText(/while your screen is recorded/);
  expect(await fetchInstant(sender, instant)).toMatchObject({ state: 'sent' });
});

test('closes when a screen recording starts', async () => {
  const { device } = await openRecipientThread();
  await openInstantViewer();

  act(() => device.screenshotDetector.startRecording());

  expect(screen.queryByRole('timer')).toBeNull();
  expect(await findInstantBubble('Opened')).toBeOnTheScreen();
});

test('repeats a broken download in the viewer', async () => {
  const { device } = await openRecipientThread();
  await openAndDropResponse(device);

  await pressButton('Try again');

  expect(await findInstantPhoto()).toBeOnTheScreen();
});

test('repeats a broken download from the thread', async () => {
  const { device } = await openRecipientThread();
  await openAndDropResponse(device);
  await pressButton('Close');

  await pressButton(/^Tap to try again/);

  expect(await findInstantPhoto()).toBeOnTheScreen();
});

test('keeps a photo that arrives after the viewer has closed', async () => {
  const { device } = await openRecipientThread();
  const resumeRequests = device.networkProxy.pauseRequests(OPEN_ROUTE);
  await pressButton(/^Tap to view/);
  await pressButton('Close');
  resumeRequests();

  await pressButton(/^Tap to try again/);

  expect(await findInstantPhoto()).toBeOnTheScreen();
});

test('says that the Instant is gone when another device opened it first', async () => {
  const { device, recipient, instant } = await openRecipientThread();
  const resumeRequests = device.networkProxy.pauseRequests(OPEN_ROUTE);
  await pressButton(/^Tap to view/);

  await viewInstant(recipient, instant.id);
  resumeRequests();

  expect(await screen.findByText('This Instant is gone')).toBeOnTheScreen();
});

test('reports an offline screenshot after a restart', async () => {
  const { device, sender, instant } = await openRecipientThread();
  await openInstantViewer();
  device.setOnline(false);
  device.screenshotDetector.takeScreenshot();
  await screen.findByText('Rosa will see that you took a screenshot.');

  launchApp(device);
  device.setOnline(true);

  await waitFor(async () =>
    expect(await fetchInstant(sender, instant)).toMatchObject({
      screenshotAt: expect.any(String),
    }),
  );
});

test('does not report a screenshot taken before the photo shows', async () => {
  const { device } = await openRecipientThread();
  await openAndDropResponse(device);

  device.screenshotDetector.takeScreenshot();
  await pressButton('Try again');

  await findInstantPhoto();
  expect(screen.queryByText(/took a screenshot/)).toBeNull();
});

test('shows "Expired" in an open thread when the job runs', async () => {
  await openRecipientThread();
  backend.clock.advanceTime({ days: 7 });

  await runScheduledTask(backend, 'expireOverdueInstants');

  expect(await findInstantBubble('Expired')).toBeOnTheScreen();
});

test('does not offer an Instant to a locked teen', async () => {
  const family = await openTeenThread();

  await lockTeen(backend, family);

  expect(await findInstantBubble('View it later')).toBeOnTheScreen();
});
