import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import {
  findSentText,
  openThread,
  sendTypedText,
} from '../../dev/testing/app/chatSteps';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import {
  fetchMessages,
  sendSnap,
  sendText,
  setUpDm,
  setUpTeenDm,
} from '../../dev/testing/testChats';
import { lockTeen, setLimits } from '../../dev/testing/testParents';
import { createTestPost, createTestSnap } from '../../dev/testing/testPosts';

const backend = setUpTestBackend();

/** Rosa has the DM open, in which Maya has said hello. */
async function setUpOpenThread() {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(friend, chat.id, 'Hello');
  const { device } = await renderApp(backend, user);
  await openThread('Maya');
  await findSentText('Maya', 'Hello');
  return { user, friend, chat, device };
}

test('shows a message as waiting offline, and sends it online', async () => {
  const { device } = await setUpOpenThread();
  device.setOnline(false);
  await sendTypedText('Message Maya', 'In the tunnel');
  await screen.findByText('Waiting');

  device.setOnline(true);

  expect(await findSentText('You', 'In the tunnel')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting')).not.toBeOnTheScreen();
});

test('sends one message when the first response is lost', async () => {
  const { friend, chat, device } = await setUpOpenThread();
  const route = `POST /chats/${chat.id}/messages`;
  device.networkProxy.dropNextResponse(route);

  await sendTypedText('Message Maya', 'Once');
  await waitFor(() =>
    expect(
      device.networkProxy.requests.filter(request => request === route),
    ).toHaveLength(2),
  );

  expect(screen.getAllByText('Once')).toHaveLength(1);
  expect(await fetchMessages(friend, chat.id)).toHaveLength(2);
});

test('keeps an unsent draft across a restart', async () => {
  const { device } = await setUpOpenThread();
  await fillField('Message Maya', 'Half a thought');

  launchApp(device);
  await openThread('Maya');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('restores the text when the device cannot store the message', async () => {
  const { device } = await setUpOpenThread();
  device.keyValueStore.writeError = new Error('disk full');

  await sendTypedText('Message Maya', 'Do not lose this');

  await screen.findByText('Something went wrong. Try again.');
  expect(await screen.findByDisplayValue('Do not lose this')).toBeOnTheScreen();
});

test('explains why an overlong message cannot be sent', async () => {
  await setUpOpenThread();

  await fillField('Message Maya', 'a'.repeat(2001));

  expect(
    await screen.findByText('Messages hold up to 2000 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('sends a snap from the Journal', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { snap } = await createTestPost(user);
  await sendText(friend, chat.id);
  await renderApp(backend, user);
  await openThread('Maya');

  await pressButton('Send a snap');
  await pressButton('From your Journal');
  await pressByRole('checkbox', /./);
  await pressButton('Send to chat');

  await screen.findByRole('button', { name: /^You sent a snap/ });
  expect((await fetchMessages(friend, chat.id)).at(-1).body).toEqual({ snap });
});

test('sends a snap from the camera', async () => {
  await setUpOpenThread();

  await pressButton('Send a snap');
  await pressButton(/^Take a snap/);
  await takePhoto();
  await pressButton('Send');

  expect(
    await screen.findByRole('button', { name: /^You sent a snap/ }),
  ).toBeOnTheScreen();
});

test('deletes an own message from its menu', async () => {
  await setUpOpenThread();
  await sendTypedText('Message Maya', 'Wrong chat');

  await pressButton(/^You: Wrong chat/);
  await pressButton('Delete message');
  await pressButton('Delete');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Wrong chat')).not.toBeOnTheScreen();
});

test("gives a screen reader a button for a snap's menu", async () => {
  const { friend, chat, device } = await setUpOpenThread();
  device.systemSettings.setDisplayPreferences({ isScreenReaderEnabled: true });
  await sendSnap(friend, chat.id, (await createTestSnap(friend)).id);

  await pressButton('Message options');

  expect(await screen.findByText('Report message')).toBeOnTheScreen();
});

test('announces an incoming message', async () => {
  const { friend, chat, device } = await setUpOpenThread();

  await sendText(friend, chat.id, 'On my way');

  await waitFor(() =>
    expect(device.systemSettings.announcements).toEqual(['On my way']),
  );
});

test('replaces the composer when the friendship ends', async () => {
  const { user, friend } = await setUpOpenThread();

  await friend.delete(`/friends/${user.id}`);

  expect(await screen.findByText(/this chat is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Maya')).not.toBeOnTheScreen();
});

test('hides the open DM when the friend blocks the user', async () => {
  const { user, friend } = await setUpOpenThread();

  await friend.put(`/blocks/${user.id}`);

  expect(
    await screen.findByText("This chat isn't available"),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
});

test('lets a locked teen read but not reply', async () => {
  const { family } = await setUpTeenDm(backend);
  await renderApp(backend, family.teen);
  await openThread('Maya');

  await lockTeen(backend, family);

  await screen.findByText('You can reply when Sameroll unlocks.');
  expect(await findSentText('Maya', 'Hello')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Maya')).not.toBeOnTheScreen();
});

test("shows a refusal when the recipient's DMs are turned off", async () => {
  const { family, friend } = await setUpTeenDm(backend);
  await setLimits(family, { disabled: ['dms'] });
  await renderApp(backend, friend);
  await openThread('Sam');

  await sendTypedText('Message Sam', 'Are you there');

  expect(
    await screen.findByText("Can't send this right now"),
  ).toBeOnTheScreen();
});
