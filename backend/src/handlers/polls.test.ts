import {
  fetchMessages,
  sendText,
  setUpDm,
  setUpGroup,
} from '@sameroll/dev/testing/testChats';
import { reloadMessage } from '@sameroll/dev/testing/testGames';
import {
  requestPoll,
  requestVote,
  setUpPoll,
} from '@sameroll/dev/testing/testPolls';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

import { addDuration } from '../utils/time';

const backend = await setUpTestBackend();

function getTimeInOneHour() {
  return addDuration(new Date(), { hours: 1 }).toISOString();
}

test('shows a poll with six options to the other members', async () => {
  const options = ['a,b', '"c"', '{d}', 'NULL', 'e\\', '🌊'];
  const { member, poll } = await setUpPoll(backend, { options });

  expect((await reloadMessage(member, poll)).body).toEqual({
    question: 'Where next?',
    options,
    votes: {},
    voters: [],
    closesAt: null,
    isClosed: false,
  });
});

test.each([
  ['one option', { options: ['Lake'] }],
  ['seven options', { options: [...'abcdefg'] }],
  ['a blank option', { options: ['Lake', ' '] }],
  ['options that differ in case and spaces', { options: ['A b', ' a  B'] }],
  ['an option of 61 characters', { options: ['Lake', 'a'.repeat(61)] }],
  ['a blank question', { question: ' ' }],
  ['a past closesAt', { closesAt: '2020-01-01T00:00:00Z' }],
])('returns 400 for a poll with %s', async (_description, fields) => {
  const { owner, chat } = await setUpGroup(backend);

  expect((await requestPoll(owner, chat.id, fields)).status).toBe(400);
  expect(await fetchMessages(owner, chat.id)).toEqual([]);
});

test('returns 400 for a poll in a DM', async () => {
  const { user, chat } = await setUpDm(backend);

  expect((await requestPoll(user, chat.id)).status).toBe(400);
});

test('creates one poll when the request is repeated', async () => {
  const { owner, chat, poll } = await setUpPoll(backend);

  const repeat = await requestPoll(owner, chat.id, { id: poll.id });

  expect(await fetchMessages(owner, chat.id)).toEqual([repeat.body]);
});

test('sends a named vote to the other members', async () => {
  const { member, otherMember, poll } = await setUpPoll(backend);
  const socket = await openTestSocket(backend, otherMember);

  await requestVote(member, poll.id, 1);

  const { payload } = await socket.waitForEvent(
    'message.changed',
    event => event.payload.message.revision > poll.revision,
  );
  expect(payload.message.body).toMatchObject({
    votes: { [member.id]: 1 },
    voters: [{ displayName: 'Maya' }],
  });
});

test('replaces the earlier vote of a member', async () => {
  const { member, poll } = await setUpPoll(backend);
  await requestVote(member, poll.id, 0);

  const { body: message } = await requestVote(member, poll.id, 1);

  expect(message.body.votes).toEqual({ [member.id]: 1 });
});

test('keeps the vote with the highest revision when a member votes concurrently', async () => {
  const { member, poll } = await setUpPoll(backend, { options: [...'abcdef'] });

  const responses = await Promise.all(
    [0, 1, 2, 3, 4, 5].map(index => requestVote(member, poll.id, index)),
  );

  const messages = responses
    .map(response => response.body)
    .sort((first, second) => first.revision - second.revision);
  expect(await reloadMessage(member, poll)).toEqual(messages.at(-1));
});

test('counts the concurrent votes of all members', async () => {
  const { owner, member, otherMember, poll } = await setUpPoll(backend);

  await Promise.all(
    [owner, member, otherMember].map(user => requestVote(user, poll.id, 0)),
  );

  expect((await reloadMessage(owner, poll)).body.voters).toHaveLength(3);
});

test('returns 400 for an optionIndex beyond the options', async () => {
  const { member, poll } = await setUpPoll(backend);

  expect(await requestVote(member, poll.id, 2)).toMatchObject({
    status: 400,
    body: { message: 'optionIndex must be less than 2, received 2' },
  });
});

test('returns 404 for a vote on a text message', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const message = await sendText(owner, chat.id);

  expect((await requestVote(owner, message.id, 0)).status).toBe(404);
});

test('returns 404 for a vote by a member who joined after the poll', async () => {
  const { owner, chat, poll } = await setUpPoll(backend);
  const newMember = await createTestFriend(backend, owner);
  await owner.post(`/chats/${chat.id}/members`, { memberIds: [newMember.id] });

  expect((await requestVote(newMember, poll.id, 0)).status).toBe(404);
});

test('returns 404 for a vote on a deleted poll', async () => {
  const { owner, member, poll } = await setUpPoll(backend);
  await owner.delete(`/messages/${poll.id}`);

  expect((await requestVote(member, poll.id, 0)).status).toBe(404);
});

test('accepts a vote a millisecond before closesAt', async () => {
  const closesAt = getTimeInOneHour();
  const { member, poll } = await setUpPoll(backend, { closesAt });
  backend.clock.setTime(addDuration(closesAt, { milliseconds: -1 }));

  expect((await requestVote(member, poll.id, 0)).status).toBe(200);
});

test('rejects a vote at closesAt', async () => {
  const closesAt = getTimeInOneHour();
  const { member, poll } = await setUpPoll(backend, { closesAt });
  backend.clock.setTime(closesAt);

  expect((await requestVote(member, poll.id, 0)).body.code).toBe('poll_closed');
});

test('rejects a changed vote after the creator closes the poll', async () => {
  const { owner, member, poll } = await setUpPoll(backend);
  await requestVote(member, poll.id, 0);

  await owner.post(`/polls/${poll.id}/close`);

  expect((await requestVote(member, poll.id, 1)).body.code).toBe('poll_closed');
});

test('keeps the result that closing returned when a vote is concurrent', async () => {
  const { owner, member, poll } = await setUpPoll(backend);

  const [closing] = await Promise.all([
    owner.post(`/polls/${poll.id}/close`),
    requestVote(member, poll.id, 0),
  ]);

  expect(await reloadMessage(owner, poll)).toEqual(closing.body);
});

test('returns 403 when another member closes the poll', async () => {
  const { member, poll } = await setUpPoll(backend);

  expect((await member.post(`/polls/${poll.id}/close`)).status).toBe(403);
});
