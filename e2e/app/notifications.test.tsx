import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { closeApp, launchApp, renderApp } from '../../dev/testing/renderApp';
import { createTestAlbum, setUpAlbum } from '../../dev/testing/testAlbums';
import { sendText, setUpDm } from '../../dev/testing/testChats';
import {
  createTestFamily,
  lockTeen,
  unlockTeen,
} from '../../dev/testing/testParents';
import {
  createAdditionalSession,
  createTestUser,
} from '../../dev/testing/testUser';

const backend = setUpTestBackend();

const INVITE_BODY = 'Added you to Road trip';

function waitForPushBodies({ pushGateway }, expectedBodies) {
  return waitFor(() =>
    expect(pushGateway.events.map(event => event.body)).toEqual(expectedBodies),
  );
}

/** Maya's app, which has shown the invitation to Rosa's album. */
async function renderInvitedMember() {
  const context = await setUpAlbum(backend);
  const { device } = await renderApp(backend, context.member);
  await waitForPushBodies(device, [INVITE_BODY]);
  return { ...context, device };
}

async function sendFriendRequest(recipient) {
  const sender = await createTestUser(backend, { displayName: 'Noor' });
  await sender.post('/friend-requests', { userId: recipient.id });
}

/** Maya's app, showing her DM with Rosa. */
async function renderOpenChat() {
  const { user: sender, friend: recipient, chat } = await setUpDm(backend);
  await sendText(sender, chat.id, 'First');
  const { device } = await renderApp(backend, recipient);
  await waitForPushBodies(device, ['First']);
  device.pushGateway.pressNotification(device.pushGateway.events[0]);
  await screen.findByText(/First/);
  return { sender, recipient, chat, device };
}

test('leads from the unread dot to a new friend request', async () => {
  const user = await createTestUser(backend);
  await renderApp(backend, user);
  await pressTab('Feed');
  await screen.findByRole('button', { name: 'Activity' });

  await sendFriendRequest(user);
  await pressButton('Activity, unread');
  await pressButton(/^Noor wants to be friends/);

  expect(
    await screen.findByRole('button', { name: /^Accept/ }),
  ).toBeOnTheScreen();
});

test('marks Activity as read when the user leaves it', async () => {
  const { member } = await renderInvitedMember();
  await pressTab('Feed');
  await pressButton('Activity, unread');

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Activity' });
  await waitFor(async () =>
    expect((await member.get('/notifications')).body.items).toMatchObject([
      { isRead: true },
    ]),
  );
});

test('opens the subject of the notification that launched the app', async () => {
  const { device } = await renderInvitedMember();
  closeApp(device);

  device.pushGateway.pressNotification(device.pushGateway.events[0]);
  launchApp(device);

  expect(await screen.findByText('2 of 7 seats taken')).toBeOnTheScreen();
});

test('shows no notification for the open chat', async () => {
  const { sender, recipient, chat, device } = await renderOpenChat();

  await sendText(sender, chat.id, 'Second');
  await screen.findByText(/Second/);
  await createTestAlbum(sender, [recipient]);

  await waitForPushBodies(device, ['First', INVITE_BODY]);
});

test('shows a notification for the open chat while the app is in the background', async () => {
  const { sender, chat, device } = await renderOpenChat();
  device.appLifecycle.setForeground(false);

  await sendText(sender, chat.id, 'Second');

  await waitForPushBodies(device, ['First', 'Second']);
});

test('shows a missed notification after a reconnect', async () => {
  const { member, device } = await renderInvitedMember();
  device.networkProxy.setConnected(false);
  await sendFriendRequest(member);

  device.networkProxy.setConnected(true);

  await waitForPushBodies(device, [INVITE_BODY, 'Wants to be friends']);
});

test('does not repeat a notification after a restart', async () => {
  const { member, device } = await renderInvitedMember();

  launchApp(device);
  await sendFriendRequest(member);

  await waitForPushBodies(device, [INVITE_BODY, 'Wants to be friends']);
});

test('shows one summary for many missed notifications', async () => {
  const { owner, member, device } = await renderInvitedMember();
  device.setOnline(false);
  for (const name of ['Spring', 'Summer', 'Autumn', 'Winter']) {
    await createTestAlbum(owner, [member], name);
  }

  device.setOnline(true);

  await waitForPushBodies(device, [INVITE_BODY, 'New activity from Rosa']);
});

test("delays a teen's notifications until the lock ends", async () => {
  const family = await createTestFamily(backend);
  await lockTeen(backend, family);
  await sendFriendRequest(family.teen);
  const { device } = await renderApp(backend, family.teen);
  await screen.findAllByText(/quiet hours/i);
  expect(device.pushGateway.events).toEqual([]);

  await unlockTeen(family);

  await waitForPushBodies(device, ['Wants to be friends']);
});

test('returns to sign-in when another device revokes the session', async () => {
  const { member } = await renderInvitedMember();
  const secondSession = await createAdditionalSession(backend, member);

  await secondSession.post('/auth/logout-all');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});
