import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { MESSAGE_PAGE_SIZE } from '@sameroll/contracts/messages';
import { screen, waitFor } from '@testing-library/react-native';

import { findSentText, openThread } from '../../dev/testing/app/chatSteps';
import { fillField, pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { sendText, setUpDm, setUpGroup } from '../../dev/testing/testChats';
import { setUpInstant, viewInstant } from '../../dev/testing/testInstants';
import { MessageList } from '../../mobile/src/features/messages/components/MessageList';
import * as textBubbleModule from '../../mobile/src/features/messages/components/TextBubble';

const backend = setUpTestBackend();

afterEach(() => jest.restoreAllMocks());

/** A virtualized list mounts its rows in any order, so the order is read from its data. */
function listRowIds() {
  return screen
    .UNSAFE_getByType(MessageList)
    .props.rows.map(row => row.entry.id);
}

/** Returns a function that lists the texts rendered since its last call. */
function trackRenderedTexts() {
  const { mock } = jest.spyOn(textBubbleModule, 'TextBubble');
  return () => mock.calls.splice(0).map(([props]) => props.text);
}

test('catches up on messages and a changed vote when a live message arrives first', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  const poll = {
    id: randomUUID(),
    question: 'Where?',
    options: ['Lake', 'Market'],
  };
  await owner.post(`/chats/${chat.id}/polls`, poll);
  await owner.put(`/polls/${poll.id}/vote`, { optionIndex: 0 });
  const { device } = await renderApp(backend, member);
  await openThread('Lake crew');
  await screen.findByRole('radio', { name: /^Lake.*Rosa/ });

  device.setOnline(false);
  const firstMissed = await sendText(owner, chat.id, 'First');
  const secondMissed = await sendText(owner, chat.id, 'Second');
  await owner.put(`/polls/${poll.id}/vote`, { optionIndex: 1 });
  const resumeCatchUp = device.networkProxy.pauseRequests(/\/changes$/);
  const reconnection = once(backend.server.websocketServer, 'connection');
  device.setOnline(true);
  await reconnection;
  const liveMessage = await sendText(owner, chat.id, 'Live');
  await findSentText('Rosa', 'Live');
  resumeCatchUp();

  await screen.findByRole('radio', { name: /^Market.*Rosa/ });
  expect(listRowIds()).toEqual([
    poll.id,
    firstMissed.id,
    secondMissed.id,
    liveMessage.id,
  ]);
});

test('catches up on a screenshot that was taken while disconnected', async () => {
  const { sender, recipient, instant } = await setUpInstant(backend);
  const { device } = await renderApp(backend, sender);
  await openThread('Maya');
  await screen.findByText('Sent');
  device.setOnline(false);
  await viewInstant(recipient, instant.id);
  await recipient.post(`/instants/${instant.id}/screenshot`);

  device.setOnline(true);

  expect(await screen.findByText('Screenshotted')).toBeOnTheScreen();
});

test('drops the messages of a member who blocked the user while disconnected', async () => {
  const { member, otherMember, chat } = await setUpGroup(backend);
  await sendText(otherMember, chat.id, 'Hello');
  const { device } = await renderApp(backend, member);
  await openThread('Lake crew');
  await findSentText('Theo', 'Hello');
  device.setOnline(false);
  await otherMember.put(`/blocks/${member.id}`);

  device.setOnline(true);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('offers a retry when the catch-up fails', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(friend, chat.id, 'Hello');
  const { device } = await renderApp(backend, user);
  await openThread('Maya');
  await findSentText('Maya', 'Hello');

  device.networkProxy.failRequests(/\/changes$/, 429, 'rate_limited');
  device.networkProxy.resetConnections();

  expect(
    await screen.findByText("Couldn't update – tap to retry"),
  ).toBeOnTheScreen();
});

test('puts the older page before the loaded messages', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const oldestMessage = await sendText(friend, chat.id, 'Oldest');
  for (let number = 1; number <= MESSAGE_PAGE_SIZE; number += 1) {
    await sendText(friend, chat.id, `Text ${number}`);
  }
  await renderApp(backend, user);
  await openThread('Maya');

  await pressButton('Show earlier messages');

  await waitFor(() => expect(listRowIds()[0]).toBe(oldestMessage.id));
});

test('renders only the new row for an incoming message', async () => {
  const takeRenderedTexts = trackRenderedTexts();
  const { owner, member, chat } = await setUpGroup(backend);
  await sendText(member, chat.id, 'Earlier');
  await renderApp(backend, owner);
  await openThread('Lake crew');
  await findSentText('Maya', 'Earlier');
  takeRenderedTexts();

  await sendText(member, chat.id, 'Later');
  await findSentText('Maya', 'Later');

  expect(takeRenderedTexts()).toEqual(['Later']);
});

test('renders no row while typing', async () => {
  const takeRenderedTexts = trackRenderedTexts();
  const { user, friend, chat } = await setUpDm(backend);
  await sendText(friend, chat.id, 'Hello');
  await renderApp(backend, user);
  await openThread('Maya');
  await findSentText('Maya', 'Hello');
  takeRenderedTexts();

  await fillField('Message Maya', 'Typing');
  await screen.findByDisplayValue('Typing');

  expect(takeRenderedTexts()).toEqual([]);
});
