import { setUpDm, setUpGroup } from '@sameroll/dev/testing/testChats';
import {
  playMoves,
  reloadMessage,
  requestMove,
  requestTicTacToe,
  setUpTicTacToe,
} from '@sameroll/dev/testing/testGames';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

const X_WINS = [0, 3, 1, 4, 2];

async function fetchState(viewer, game) {
  return (await reloadMessage(viewer, game)).body.state;
}

async function countTurnNotifications(user) {
  const { body } = await user.get('/notifications');
  return body.items.filter(item => item.kind === 'game_turn').length;
}

test('gives the first turn to the challenged member', async () => {
  const { game, xPlayer } = await setUpTicTacToe(backend);

  expect(game.body).toMatchObject({ status: 'active', turnUserId: xPlayer.id });
});

test('returns 400 for a game in a DM', async () => {
  const { user, friend, chat } = await setUpDm(backend);

  expect((await requestTicTacToe(user, chat.id, friend.id)).status).toBe(400);
});

test('returns 400 when the opponent is the starter', async () => {
  const { owner, chat } = await setUpGroup(backend);

  expect((await requestTicTacToe(owner, chat.id, owner.id)).status).toBe(400);
});

test('returns 404 when the opponent is not a member', async () => {
  const { owner, chat } = await setUpGroup(backend);
  const friend = await createTestFriend(backend, owner);

  expect((await requestTicTacToe(owner, chat.id, friend.id)).status).toBe(404);
});

test('returns 404 when the opponent has blocked the starter', async () => {
  const { owner, member, chat } = await setUpGroup(backend);
  await member.put(`/blocks/${owner.id}`);

  expect((await requestTicTacToe(owner, chat.id, member.id)).status).toBe(404);
});

test('sends each move to the rest of the group', async () => {
  const { game, xPlayer, oPlayer, spectator } = await setUpTicTacToe(backend);
  const socket = await openTestSocket(backend, spectator);

  await requestMove(xPlayer, game.id, 0, 4);

  const { payload } = await socket.waitForEvent(
    'message.changed',
    event => event.payload.message.revision > game.revision,
  );
  expect(payload.message.body).toMatchObject({
    turnUserId: oPlayer.id,
    state: { moves: [4] },
  });
});

test.each([
  ['out of turn', 'xPlayer', 1, 0],
  ['by a spectator', 'spectator', 1, 0],
  ['to a taken cell', 'oPlayer', 1, 4],
  ['with an earlier moveIndex', 'oPlayer', 0, 0],
])('rejects a move %s', async (_description, role, moveIndex, cellIndex) => {
  const context = await setUpTicTacToe(backend);
  await playMoves(context, [4]);

  const { body } = await requestMove(
    context[role],
    context.game.id,
    moveIndex,
    cellIndex,
  );

  expect(body.code).toBe('move_not_allowed');
});

test('returns 400 for a cellIndex outside the board', async () => {
  const { game, xPlayer } = await setUpTicTacToe(backend);

  expect((await requestMove(xPlayer, game.id, 0, 9)).status).toBe(400);
});

test('returns the stored result for a repeated move', async () => {
  const { game, xPlayer } = await setUpTicTacToe(backend);
  const { body } = await requestMove(xPlayer, game.id, 0, 4);

  expect((await requestMove(xPlayer, game.id, 0, 4)).body).toEqual(body);
});

test('accepts exactly one of nine concurrent moves', async () => {
  const { game, xPlayer } = await setUpTicTacToe(backend);
  const cellIndices = [0, 1, 2, 3, 4, 5, 6, 7, 8];

  const responses = await Promise.all(
    cellIndices.map(cellIndex => requestMove(xPlayer, game.id, 0, cellIndex)),
  );

  const acceptedCells = cellIndices.filter(
    index => responses[index].status === 200,
  );
  expect(acceptedCells).toHaveLength(1);
  expect((await fetchState(xPlayer, game)).moves).toEqual(acceptedCells);
});

test('ends the game when a player completes a line', async () => {
  const context = await setUpTicTacToe(backend);

  await playMoves(context, X_WINS);

  expect(
    (await reloadMessage(context.spectator, context.game)).body,
  ).toMatchObject({
    status: 'done',
    turnUserId: null,
    state: { outcome: 'won', winnerMark: 'x' },
  });
});

test('rejects a move after the opponent resigns', async () => {
  const { game, xPlayer, oPlayer } = await setUpTicTacToe(backend);

  await oPlayer.post(`/games/${game.id}/resign`);

  expect((await requestMove(xPlayer, game.id, 0, 4)).body.code).toBe(
    'game_over',
  );
});

test('accepts one resignation when both players resign concurrently', async () => {
  const { game, xPlayer, oPlayer } = await setUpTicTacToe(backend);

  const responses = await Promise.all(
    [xPlayer, oPlayer].map(player => player.post(`/games/${game.id}/resign`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('notifies only the player whose turn it is', async () => {
  const context = await setUpTicTacToe(backend);

  await playMoves(context, [4, 0]);

  expect(await countTurnNotifications(context.xPlayer)).toBe(1);
  expect(await countTurnNotifications(context.oPlayer)).toBe(0);
  expect(await countTurnNotifications(context.spectator)).toBe(0);
});

test.each([
  [
    'leaves',
    ({ xPlayer, chat }) =>
      xPlayer.delete(`/chats/${chat.id}/members/${xPlayer.id}`),
  ],
  [
    'is removed',
    ({ xPlayer, oPlayer, chat }) =>
      oPlayer.delete(`/chats/${chat.id}/members/${xPlayer.id}`),
  ],
  [
    'blocks the other',
    ({ xPlayer, oPlayer }) => xPlayer.put(`/blocks/${oPlayer.id}`),
  ],
  ['deletes their account', ({ xPlayer }) => xPlayer.delete('/account')],
])(
  'ends without a winner when a player %s',
  async (_description, sendRequest) => {
    const context = await setUpTicTacToe(backend);

    await sendRequest(context);
    await runQueuedJobs(backend);

    expect(await fetchState(context.spectator, context.game)).toMatchObject({
      outcome: 'abandoned',
      winnerMark: null,
    });
  },
);

test('continues when the players unfriend each other', async () => {
  const { game, xPlayer, oPlayer } = await setUpTicTacToe(backend);

  await xPlayer.delete(`/friends/${oPlayer.id}`);

  expect((await requestMove(xPlayer, game.id, 0, 4)).status).toBe(200);
});

test('does not identify a player to a spectator who blocks them', async () => {
  const { game, xPlayer, spectator } = await setUpTicTacToe(backend);

  await spectator.put(`/blocks/${xPlayer.id}`);

  expect((await reloadMessage(spectator, game)).body).toMatchObject({
    status: 'active',
    turnUserId: null,
    state: { players: { x: null } },
  });
});
