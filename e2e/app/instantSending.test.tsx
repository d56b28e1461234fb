import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import {
  findInstantBubble,
  sendFirstInstantTo,
  sendInstantTo,
} from '../../dev/testing/app/instantSteps';
import { fillField, pressButton } from '../../dev/testing/app/interactions';
import { openNewNotification } from '../../dev/testing/app/notificationSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { fetchMessages, setUpDm } from '../../dev/testing/testChats';
import { listIds } from '../../dev/testing/testClient';
import { runScheduledTask } from '../../dev/testing/testJobs';
import { createTestFamily } from '../../dev/testing/testParents';
import { createFriendship, createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openSendInstant(user) {
  const { device } = await renderApp(backend, user);
  await takePhoto();
  await pressButton('Send as Instant');
  return device;
}

async function sendAndDropResponse(device) {
  device.networkProxy.dropNextResponse('POST /instants');
  await sendFirstInstantTo('Maya');
  await screen.findByText('Needs a connection');
}

test("leaves no file on the sender's device", async () => {
  const { user } = await setUpDm(backend);
  const device = await openSendInstant(user);

  await sendFirstInstantTo('Maya');

  await findInstantBubble('Sent');
  await waitFor(() => expect(device.fileStore.listFilePaths()).toEqual([]));
});

test('shows the best-effort notice before the first upload', async () => {
  const { user } = await setUpDm(backend);
  const device = await openSendInstant(user);

  await sendInstantTo('Maya');

  expect(await screen.findByText(/best effort/)).toBeOnTheScreen();
  expect(device.networkProxy.requests).not.toContain('PUT /media');
});

test('keeps the photo offline, and sends it without a second notice once online', async () => {
  const { user } = await setUpDm(backend);
  const device = await openSendInstant(user);
  await screen.findByText('Maya');
  device.setOnline(false);
  await sendFirstInstantTo('Maya');
  await screen.findByText('Needs a connection');

  device.setOnline(true);
  await pressButton('Send to Maya');

  expect(await findInstantBubble('Sent')).toBeOnTheScreen();
});

test('sends one Instant when the user retries after a lost response', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendAndDropResponse(await openSendInstant(user));

  await pressButton('Send to Maya');

  await findInstantBubble('Sent');
  expect(await fetchMessages(friend, chat.id)).toHaveLength(1);
});

test('does not send to a second friend after a lost response and a restart', async () => {
  const { user } = await setUpDm(backend);
  const otherFriend = await createTestFriend(backend, user, {
    displayName: 'Theo',
  });
  const device = await openSendInstant(user);
  await sendAndDropResponse(device);

  launchApp(device);
  await pressButton('Send as Instant');
  await sendInstantTo('Theo');

  expect(await screen.findByText(/had already gone/)).toBeOnTheScreen();
  expect(await listIds(otherFriend, '/chats')).toEqual([]);
});

test('does not send a photo that is discarded during its upload', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const device = await openSendInstant(user);
  const resumeRequests = device.networkProxy.pauseRequests(/^PUT \/media/);
  await sendFirstInstantTo('Maya');

  await pressButton('Back');
  await pressButton('Discard snap');
  await pressButton('Discard');
  resumeRequests();

  await screen.findByText("Your Instant wasn't sent");
  expect(await fetchMessages(friend, chat.id)).toEqual([]);
});

test('closes the capture flow below a screen that a notification opened during the upload', async () => {
  const { user } = await setUpDm(backend);
  const device = await openSendInstant(user);
  const resumeRequests = device.networkProxy.pauseRequests(/^PUT \/media/);
  await sendFirstInstantTo('Maya');
  await openNewNotification(backend, device, user);
  resumeRequests();
  await screen.findByText('Instant sent');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});

test('uploads again when the server has deleted the unsent upload', async () => {
  const { user } = await setUpDm(backend);
  const device = await openSendInstant(user);
  const stopFailing = device.networkProxy.failRequests('POST /instants');
  await sendFirstInstantTo('Maya');
  await screen.findByText('Something went wrong. Try again.');
  stopFailing();
  backend.clock.advanceTime({ hours: 1 });
  await runScheduledTask(backend, 'deleteUnsentInstantUploads');

  await pressButton('Send to Maya');

  expect(await findInstantBubble('Sent')).toBeOnTheScreen();
});

test('shows a neutral error when the recipient has Instants turned off', async () => {
  const { user } = await setUpDm(backend);
  const { teen } = await createTestFamily(backend, { disabled: ['instants'] });
  await createFriendship(user, teen);
  await openSendInstant(user);

  await sendFirstInstantTo('Sam');

  expect(
    await screen.findByText("Can't send this right now"),
  ).toBeOnTheScreen();
});

test('filters a long list of friends by name', async () => {
  const { user } = await setUpDm(backend);
  await Promise.all(
    Array.from({ length: 8 }, () => createTestFriend(backend, user)),
  );
  await openSendInstant(user);

  await fillField('Search friends', 'may');

  await waitFor(() =>
    expect(screen.getByRole('radio')).toHaveTextContent(/Maya/),
  );
});
