import { screen, waitFor } from '@testing-library/react-native';

import {
  findCheckedRadio,
  renderGroupThread,
} from '../../dev/testing/app/gameSteps';
import {
  fillField,
  pressButton,
  pressByRole,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { fetchMessages, setUpGroup } from '../../dev/testing/testChats';
import { reloadMessage } from '../../dev/testing/testGames';
import { requestVote, setUpPoll } from '../../dev/testing/testPolls';

const backend = setUpTestBackend();

async function renderFilledForm() {
  const group = await setUpGroup(backend);
  const { device } = await renderGroupThread(backend, group.owner);
  await pressButton('New poll');
  await fillField('Question', 'Dinner?');
  await fillField('Option 1', 'Pizza');
  await fillField('Option 2', 'Noodles');
  return { ...group, device };
}

/** Maya's app, showing Rosa's poll. */
async function renderPoll() {
  const context = await setUpPoll(backend);
  const { device } = await renderGroupThread(backend, context.member);
  await screen.findByText('Pick one');
  return { ...context, device };
}

test('creates a poll with an added option and a time limit', async () => {
  await renderFilledForm();

  await pressButton('Add an option');
  await fillField('Option 3', 'Tacos');
  await pressButton('1 day');
  await pressButton('Send poll');

  expect(
    await screen.findByRole('radio', { name: 'Tacos, No votes' }),
  ).toBeEnabled();
  expect(screen.getByText(/^Vote until /)).toBeOnTheScreen();
});

test('keeps the later options when one is removed', async () => {
  await renderFilledForm();
  await pressButton('Add an option');
  await fillField('Option 3', 'Tacos');

  await pressButton('Remove option 1');

  expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Noodles');
  expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Tacos');
});

test('shows the error of a repeated option', async () => {
  await renderFilledForm();

  await fillField('Option 2', ' pizza');
  await pressButton('Send poll');

  expect(
    await screen.findByText('This is already an option.'),
  ).toBeOnTheScreen();
});

test('asks before discarding a typed poll', async () => {
  await renderFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard this poll?')).toBeOnTheScreen();
});

test('creates one poll when it is sent again after a lost response', async () => {
  const { device, owner, chat } = await renderFilledForm();
  device.networkProxy.dropNextResponse(`POST /chats/${chat.id}/polls`);
  await pressButton('Send poll');
  await screen.findByText('Needs a connection');

  await pressButton('Send poll');

  await screen.findByRole('radio', { name: 'Pizza, No votes' });
  expect(await fetchMessages(owner, chat.id)).toHaveLength(1);
});

test('shows a vote before the server confirms it', async () => {
  const { device } = await renderPoll();
  device.networkProxy.pauseRequests(/^PUT \/polls/);

  await pressByRole('radio', /^Lake/);

  expect(await findCheckedRadio('Lake, 1 vote: You')).toBeOnTheScreen();
});

test('restores the earlier vote when a change fails', async () => {
  const { device, member, poll } = await renderPoll();
  await requestVote(member, poll.id, 0);
  await findCheckedRadio(/^Lake/);
  device.networkProxy.setConnected(false);

  await pressByRole('radio', /^Market/);

  await screen.findByText('Needs a connection');
  expect(await findCheckedRadio('Lake, 1 vote: You')).toBeOnTheScreen();
});

test('stores the last of two quick votes', async () => {
  const { device, member, poll } = await renderPoll();
  const resumeRequests = device.networkProxy.pauseRequests(/^PUT \/polls/);
  await pressByRole('radio', /^Lake/);
  await pressByRole('radio', /^Market/);

  resumeRequests();

  await waitFor(async () =>
    expect(await reloadMessage(member, poll)).toMatchObject({
      revision: poll.revision + 2,
      body: { votes: { [member.id]: 1 } },
    }),
  );
});

test('catches up on a vote that changed while offline', async () => {
  const { device, otherMember, poll } = await renderPoll();
  await requestVote(otherMember, poll.id, 0);
  await screen.findByLabelText('Lake, 1 vote: Theo');
  device.setOnline(false);
  await requestVote(otherMember, poll.id, 1);

  device.setOnline(true);

  expect(
    await screen.findByLabelText('Market, 1 vote: Theo'),
  ).toBeOnTheScreen();
});

test('removes a vote from the screen when its voter is blocked', async () => {
  const { member, otherMember, poll } = await renderPoll();
  await requestVote(otherMember, poll.id, 0);
  await screen.findByLabelText('Lake, 1 vote: Theo');

  await member.put(`/blocks/${otherMember.id}`);

  expect(await screen.findByLabelText('Lake, No votes')).toBeOnTheScreen();
});

test('lists the voters of an option', async () => {
  const { otherMember, poll } = await renderPoll();
  await requestVote(otherMember, poll.id, 0);

  await pressButton('See who voted for Lake');

  expect(
    await screen.findByText(`@${otherMember.profile.username}`),
  ).toBeOnTheScreen();
});

test('lets the creator close the poll', async () => {
  const { owner } = await setUpPoll(backend);
  await renderGroupThread(backend, owner);

  await pressButton('Close poll');
  await pressButton('Close for everyone');

  await screen.findByText('Poll closed · No votes');
  expect(screen.getByRole('radio', { name: /^Lake/ })).toBeDisabled();
});

test("closes the poll by the device's clock, without a new revision", async () => {
  const closesAt = new Date().toISOString();
  backend.clock.advanceTime({ minutes: -1 });
  const { member } = await setUpPoll(backend, { closesAt });

  await renderGroupThread(backend, member);

  expect(await screen.findByRole('radio', { name: /^Lake/ })).toBeDisabled();
});
