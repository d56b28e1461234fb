import { screen, waitFor } from '@testing-library/react-native';

import { findSentText, openThread } from '../../dev/testing/app/chatSteps';
import {
  fillField,
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import {
  fetchChat,
  sendText,
  setUpDm,
  setUpGroup,
} from '../../dev/testing/testChats';
import { createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openGroupDetails(user) {
  await renderApp(backend, user);
  await openThread('Lake crew');
  await pressButton('Group details');
}

async function fillNewGroup(name) {
  await pressTab('Chats');
  await pressButton('New chat');
  await pressButton('New group');
  await pressByRole('checkbox', /^Maya/);
  await pressButton('Next');
  await fillField('Group name', name);
}

test('creates a group and opens its thread', async () => {
  const { user } = await setUpDm(backend);
  await renderApp(backend, user);
  await fillNewGroup('Film club');

  await pressButton('Create group');

  expect(
    await screen.findByRole('heading', { name: 'Film club' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Maya, you')).toBeOnTheScreen();
});

test('keeps the name when a group cannot be created offline', async () => {
  const { user } = await setUpDm(backend);
  const { device } = await renderApp(backend, user);
  await fillNewGroup('Film club');
  device.setOnline(false);

  await pressButton('Create group');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Film club')).toBeOnTheScreen();
});

test('renames a group', async () => {
  const { owner } = await setUpGroup(backend);
  await openGroupDetails(owner);

  await pressButton('Rename group');
  await fillField('Group name', 'Sea crew');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Sea crew' }),
  ).toBeOnTheScreen();
});

test('adds a friend', async () => {
  const { member } = await setUpGroup(backend);
  await createTestFriend(backend, member, { displayName: 'Kenji' });
  await openGroupDetails(member);

  await pressButton(/^Add friends/);
  await pressByRole('checkbox', /^Kenji/);
  await pressButton('Add to group');

  expect(await screen.findByText('Members · 4 of 32')).toBeOnTheScreen();
});

test('removes a member', async () => {
  const { owner } = await setUpGroup(backend);
  await openGroupDetails(owner);

  await pressButton('Options for Theo');
  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(await screen.findByText('Members · 2 of 32')).toBeOnTheScreen();
});

test('offers renaming to the owner only', async () => {
  const { member } = await setUpGroup(backend);

  await openGroupDetails(member);

  await screen.findByText('Add friends');
  expect(screen.queryByText('Rename group')).not.toBeOnTheScreen();
});

test('mutes a group', async () => {
  const { member, chat } = await setUpGroup(backend);
  await openGroupDetails(member);

  await pressByRole('switch', /^Mute/);

  await screen.findByRole('switch', { checked: true });
  expect((await fetchChat(member, chat.id)).isMuted).toBe(true);
});

test('leaves a group', async () => {
  const { member } = await setUpGroup(backend);
  await openGroupDetails(member);

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test("removes a sender's messages after blocking them from the message menu", async () => {
  const { owner, member, otherMember, chat } = await setUpGroup(backend);
  await sendText(owner, chat.id, 'Welcome');
  await sendText(otherMember, chat.id, 'Buy my course');
  await renderApp(backend, member);
  await openThread('Lake crew');

  await pressButton(/^Theo: Buy my course/);
  await pressButton('Block Theo');
  await pressButton('Block');

  await findSentText('Rosa', 'Welcome');
  await waitFor(() =>
    expect(screen.queryByText('Buy my course')).not.toBeOnTheScreen(),
  );
});
