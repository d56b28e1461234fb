import { reloadMessage } from '@sameroll/dev/testing/testGames';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { requestVote, setUpPoll } from '@sameroll/dev/testing/testPolls';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function setUpVote() {
  const {
    owner,
    member: voter,
    otherMember: viewer,
    chat,
    poll,
  } = await setUpPoll(backend);
  const vote = await requestVote(voter, poll.id, 0);
  return { owner, voter, viewer, chat, poll: vote.body };
}

/** The votes that a client which holds poll receives in its next catch-up. */
async function fetchRevisedVotes(viewer, poll) {
  const { body } = await viewer.get(
    `/chats/${poll.chatId}/changes?afterRevision=${poll.revision}`,
  );
  return body.items[0].body.votes;
}

test('hides the vote of a user whom the viewer blocks', async () => {
  const { voter, viewer, poll } = await setUpVote();

  await viewer.put(`/blocks/${voter.id}`);

  expect(await fetchRevisedVotes(viewer, poll)).toEqual({});
});

test('hides the vote of a user who blocks the viewer', async () => {
  const { voter, viewer, poll } = await setUpVote();

  await voter.put(`/blocks/${viewer.id}`);

  expect(await fetchRevisedVotes(viewer, poll)).toEqual({});
});

test("keeps a blocked user's vote for the other members", async () => {
  const { owner, voter, viewer, poll } = await setUpVote();

  await viewer.put(`/blocks/${voter.id}`);

  expect((await reloadMessage(owner, poll)).body).toEqual(poll.body);
});

test('shows the vote again after unblocking', async () => {
  const { voter, viewer, poll } = await setUpVote();
  await viewer.put(`/blocks/${voter.id}`);
  const pollWithoutVote = await reloadMessage(viewer, poll);

  await viewer.delete(`/blocks/${voter.id}`);

  expect(await fetchRevisedVotes(viewer, pollWithoutVote)).toEqual({
    [voter.id]: 0,
  });
});

test('withdraws the vote of a member who leaves', async () => {
  const { voter, viewer, chat, poll } = await setUpVote();

  await voter.delete(`/chats/${chat.id}/members/${voter.id}`);

  expect(await fetchRevisedVotes(viewer, poll)).toEqual({});
});

test('keeps the result of a closed poll when a voter leaves', async () => {
  const { owner, voter, viewer, chat, poll } = await setUpVote();
  await owner.post(`/polls/${poll.id}/close`);

  await voter.delete(`/chats/${chat.id}/members/${voter.id}`);

  expect(await fetchRevisedVotes(viewer, poll)).toEqual({ [voter.id]: 0 });
});

test("removes a deleted account's vote from a closed poll", async () => {
  const { owner, voter, viewer, poll } = await setUpVote();
  const { body: closedPoll } = await owner.post(`/polls/${poll.id}/close`);

  await voter.delete('/account');
  await runQueuedJobs(backend);

  expect(await fetchRevisedVotes(viewer, closedPoll)).toEqual({});
});
