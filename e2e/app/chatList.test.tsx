import { screen, waitFor } from '@testing-library/react-native';

import {
  findSentText,
  openThread,
  sendTypedText,
} from '../../dev/testing/app/chatSteps';
import {
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createTestGroup,
  fetchChat,
  sendText,
  setUpDm,
  setUpGroup,
} from '../../dev/testing/testChats';
import { createTestFamily } from '../../dev/testing/testParents';
import { createTestFriend, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('does not list a DM without messages', async () => {
  const { friend } = await setUpDm(backend);
  await renderApp(backend, friend);

  await pressTab('Chats');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('previews an incoming message as unread', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await renderApp(backend, owner);
  await pressTab('Chats');
  await screen.findByText('No messages yet');

  await sendText(member, chat.id, 'Who has the pan');

  expect(
    await screen.findByRole('button', {
      name: /^Lake crew, unread, Maya: Who has the pan/,
    }),
  ).toBeOnTheScreen();
});

test('marks a chat read when its thread opens', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(friend, chat.id, 'Hello');
  await renderApp(backend, user);

  await openThread('Maya');
  await waitFor(async () =>
    expect((await fetchChat(user, chat.id)).isUnread).toBe(false),
  );
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Maya, Hello/ }),
  ).toBeOnTheScreen();
});

test('clears the unread state when another device reads the chat', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const { sequenceNumber } = await sendText(friend, chat.id, 'Hello');
  await renderApp(backend, user);
  await pressTab(/^Chats/);
  await screen.findByRole('button', { name: /^Maya, unread/ });

  await user.put(`/chats/${chat.id}/read-marker`, { sequenceNumber });

  expect(
    await screen.findByRole('button', { name: /^Maya, Hello/ }),
  ).toBeOnTheScreen();
});

test('lists only groups under the Groups filter', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(user, chat.id);
  await createTestGroup(user, [friend]);
  await renderApp(backend, user);
  await pressTab('Chats');
  await screen.findByText('Maya');

  await pressTab('Groups');

  await waitFor(() => expect(screen.queryByText('Maya')).not.toBeOnTheScreen());
  expect(screen.getByText('Lake crew')).toBeOnTheScreen();
});

test('starts a DM from the New chat menu', async () => {
  const user = await createTestUser(backend);
  await createTestFriend(backend, user, { displayName: 'Maya' });
  await renderApp(backend, user);
  await pressTab('Chats');

  await pressButton('New chat');
  await pressButton('Message a friend');
  await pressByRole('radio', /^Maya/);
  await pressButton('Open chat');
  await sendTypedText('Message Maya', 'Coffee soon');

  expect(await findSentText('You', 'Coffee soon')).toBeOnTheScreen();
});

test('offers no new group to a teen whose groups are turned off', async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['groups'] });
  await renderApp(backend, teen);
  await pressTab('Chats');

  await pressButton('New chat');

  expect(await screen.findByText('Message a friend')).toBeOnTheScreen();
  expect(screen.queryByText('New group')).not.toBeOnTheScreen();
});

test('keeps an unsent message visible when its group is gone', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const { device } = await renderApp(backend, member);
  await openThread('Lake crew');
  device.setOnline(false);
  await sendTypedText('Message', 'Count me in');
  await pressButton('Back');

  await owner.delete(`/chats/${chat.id}/members/${member.id}`);
  device.setOnline(true);

  await screen.findByText('Not sent, because the chat is gone');
  expect(screen.getByText('Count me in')).toBeOnTheScreen();
});
