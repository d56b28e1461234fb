import {
  requestGuess,
  requestGuessGame,
  requestMove,
  requestTicTacToe,
  setUpTeenGames,
} from '@sameroll/dev/testing/testGames';
import { lockTeen, setLimits } from '@sameroll/dev/testing/testParents';
import { requestPoll, requestVote } from '@sameroll/dev/testing/testPolls';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

/** The distinct error codes of every write to polls and games. */
async function collectWriteErrorCodes({
  teen,
  chat,
  poll,
  ticTacToe,
  guessGame,
}) {
  const responses = await Promise.all([
    requestPoll(teen, chat.id),
    requestVote(teen, poll.id, 0),
    teen.post(`/polls/${poll.id}/close`),
    requestGuessGame(teen, chat.id),
    requestMove(teen, ticTacToe.id, 0, 4),
    teen.post(`/games/${ticTacToe.id}/resign`),
    requestGuess(teen, guessGame.id, teen.id),
    teen.post(`/games/${guessGame.id}/reveal`),
  ]);
  return [...new Set(responses.map(({ body }) => body.code))];
}

test('rejects every write of a locked teen', async () => {
  const context = await setUpTeenGames(backend);

  await lockTeen(backend, context.family);

  expect(await collectWriteErrorCodes(context)).toEqual(['quiet_hours_active']);
});

test("serves a game's image to a locked teen", async () => {
  const { family, teen, guessGame } = await setUpTeenGames(backend);

  await lockTeen(backend, family);

  expect((await teen.get(`/games/${guessGame.id}/image`)).status).toBe(200);
});

test('rejects every write of a teen whose group chats are off', async () => {
  const context = await setUpTeenGames(backend);

  await setLimits(context.family, { disabled: ['groups'] });

  expect(await collectWriteErrorCodes(context)).toEqual(['feature_disabled']);
});

test("returns 403 for a game's image to a teen whose group chats are off", async () => {
  const { family, teen, guessGame } = await setUpTeenGames(backend);

  await setLimits(family, { disabled: ['groups'] });

  expect((await teen.get(`/games/${guessGame.id}/image`)).status).toBe(403);
});

test('rejects a challenge to a teen whose group chats are off', async () => {
  const { family, teen, friend, chat } = await setUpTeenGames(backend);
  await setLimits(family, { disabled: ['groups'] });

  const { body } = await requestTicTacToe(friend, chat.id, teen.id);

  expect(body.code).toBe('recipient_unavailable');
});

test('does not draw the post of a teen whose group chats are off', async () => {
  const { family, friend, chat } = await setUpTeenGames(backend);
  await setLimits(family, { disabled: ['groups'] });

  const { body } = await requestGuessGame(friend, chat.id);

  expect(body.code).toBe('not_enough_snaps');
});
