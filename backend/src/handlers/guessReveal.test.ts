import {
  reloadMessage,
  requestGuess,
  setUpGuessGame,
} from '@sameroll/dev/testing/testGames';
import { runScheduledTask } from '@sameroll/dev/testing/testJobs';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

async function fetchPhase(viewer, game) {
  return (await reloadMessage(viewer, game)).body.state.phase;
}

test("reveals the scored guesses, without the owner's, when all have guessed", async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);
  await requestGuess(author, game.id, author.id);
  await requestGuess(guesser, game.id, starter.id);

  const { body: message } = await requestGuess(starter, game.id, author.id);

  expect(message.body.state).toMatchObject({
    owner: { id: author.id },
    guesses: [
      { guesser: { id: starter.id }, isCorrect: true },
      { guesser: { id: guesser.id }, isCorrect: false },
    ],
  });
});

test("waits for the owner's guess like any other", async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);

  await requestGuess(starter, game.id, author.id);
  await requestGuess(guesser, game.id, author.id);

  expect(await fetchPhase(starter, game)).toBe('guessing');
});

test('reveals when all players guess concurrently', async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);

  await Promise.all(
    [starter, author, guesser].map(player =>
      requestGuess(player, game.id, author.id),
    ),
  );

  expect(await fetchPhase(starter, game)).toBe('revealed');
});

test("accepts exactly one of a player's concurrent guesses", async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);

  const responses = await Promise.all(
    [starter, author, guesser].map(({ id }) =>
      requestGuess(guesser, game.id, id),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('returns the stored result for a repeated guess', async () => {
  const { author, guesser, game } = await setUpGuessGame(backend);
  const { body } = await requestGuess(guesser, game.id, author.id);

  expect((await requestGuess(guesser, game.id, author.id)).body).toEqual(body);
});

test('keeps a member who joins later out of the game', async () => {
  const { starter, chat, game } = await setUpGuessGame(backend);
  const newMember = await createTestFriend(backend, starter);

  await starter.post(`/chats/${chat.id}/members`, {
    memberIds: [newMember.id],
  });

  expect((await requestGuess(newMember, game.id, starter.id)).status).toBe(404);
  expect((await requestGuess(starter, game.id, newMember.id)).status).toBe(404);
});

test('reveals when the last player without a guess leaves', async () => {
  const { starter, author, guesser, chat, game } =
    await setUpGuessGame(backend);
  await requestGuess(starter, game.id, author.id);
  await requestGuess(author, game.id, author.id);

  await guesser.delete(`/chats/${chat.id}/members/${guesser.id}`);

  expect(await fetchPhase(starter, game)).toBe('revealed');
});

test('reveals when the starter ends the game', async () => {
  const { starter, guesser, game } = await setUpGuessGame(backend);

  await starter.post(`/games/${game.id}/reveal`);

  expect(await fetchPhase(guesser, game)).toBe('revealed');
});

test('returns 403 when another player ends the game', async () => {
  const { author, game } = await setUpGuessGame(backend);

  expect((await author.post(`/games/${game.id}/reveal`)).status).toBe(403);
});

test('does not reveal a minute before 24 hours have passed', async () => {
  const { guesser, game } = await setUpGuessGame(backend);
  backend.clock.advanceTime({ hours: 24, minutes: -1 });

  await runScheduledTask(backend, 'revealOverdueGames');

  expect(await fetchPhase(guesser, game)).toBe('guessing');
});

test('reveals at read time after 24 hours', async () => {
  const { guesser, game } = await setUpGuessGame(backend);

  backend.clock.advanceTime({ hours: 24 });

  expect(await fetchPhase(guesser, game)).toBe('revealed');
});

test('rejects a guess after 24 hours, before the job has run', async () => {
  const { author, guesser, game } = await setUpGuessGame(backend);

  backend.clock.advanceTime({ hours: 24 });

  expect((await requestGuess(guesser, game.id, author.id)).body.code).toBe(
    'game_over',
  );
});

test('sends the reveal once when the job runs twice after 24 hours', async () => {
  const { guesser } = await setUpGuessGame(backend);
  const socket = await openTestSocket(backend, guesser);
  await socket.drainEvents();
  backend.clock.advanceTime({ hours: 24 });

  await runScheduledTask(backend, 'revealOverdueGames');
  await runScheduledTask(backend, 'revealOverdueGames');

  const events = await socket.drainEvents('message.changed');
  expect(events.map(({ payload }) => payload.message.body)).toMatchObject([
    { status: 'done', state: { phase: 'revealed' } },
  ]);
});
