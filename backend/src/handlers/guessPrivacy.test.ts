import { createTestClient } from '@sameroll/dev/testing/testClient';
import {
  reloadMessage,
  replaceDrawnPost,
  requestGuess,
  setUpGuessGame,
} from '@sameroll/dev/testing/testGames';
import { runQueuedJobs } from '@sameroll/dev/testing/testJobs';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import { createTestFriend } from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const backend = await setUpTestBackend();

const CANCELLED_GAME = {
  type: 'guess',
  status: 'done',
  state: { phase: 'cancelled' },
};

function requestImage(viewer, game) {
  return viewer.get(`/games/${game.id}/image`);
}

/** The body of every route that returns the game or mentions it. */
async function fetchPayloads(viewer, { chatId }) {
  const urls = [
    '/chats',
    `/chats/${chatId}`,
    `/chats/${chatId}/messages`,
    `/chats/${chatId}/changes?afterRevision=0`,
    '/notifications',
  ];
  const responses = await Promise.all(urls.map(url => viewer.get(url)));
  return responses.map(response => response.body);
}

test.each(['starter', 'author', 'guesser'])(
  'gives the %s the same payloads whichever post was drawn',
  async role => {
    const context = await setUpGuessGame(backend);
    const { author, game, otherPost } = context;
    await requestGuess(context[role], game.id, author.id);
    const payloads = await fetchPayloads(context[role], game);

    await replaceDrawnPost(backend, game.id, otherPost.id);

    expect(await fetchPayloads(context[role], game)).toEqual(payloads);
  },
);

test.each(['author', 'guesser'])(
  'tells the others only the new count when the %s guesses',
  async role => {
    const context = await setUpGuessGame(backend);
    const { starter, author, game } = context;
    const socket = await openTestSocket(backend, starter);
    await socket.drainEvents();

    await requestGuess(context[role], game.id, author.id);

    const body = { ...game.body, state: { ...game.body.state, guessCount: 1 } };
    const message = { ...game, body, revision: game.revision + 1 };
    expect(await socket.drainEvents()).toEqual([
      { type: 'message.changed', payload: { message } },
    ]);
  },
);

test.each(['author', 'guesser'])(
  'leaves the game unchanged when the %s leaves the group',
  async role => {
    const context = await setUpGuessGame(backend);
    const { starter, chat, game } = context;

    await context[role].delete(`/chats/${chat.id}/members/${context[role].id}`);

    expect(await reloadMessage(starter, game)).toEqual(game);
  },
);

test("serves the image without the post's dimensions", async () => {
  const { guesser, game } = await setUpGuessGame(backend);

  const { body } = await requestImage(guesser, game);

  expect(await sharp(body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 810,
    height: 810,
  });
});

test('serves the image with no header that identifies or caches it', async () => {
  const { author, guesser, game, post } = await setUpGuessGame(backend);

  const { headers } = await requestImage(guesser, game);

  const secrets = [author.id, post.id, post.snap.id, post.snap.mediaKey];
  expect(JSON.stringify(headers)).not.toMatch(
    new RegExp([...secrets, 'etag', 'last-modified'].join('|')),
  );
  expect(headers['cache-control']).toBe('no-store');
});

test('returns 401 for the image without a token', async () => {
  const { game } = await setUpGuessGame(backend);

  expect(
    (await requestImage(createTestClient(backend.server), game)).status,
  ).toBe(401);
});

test("returns 404 for the image to the author's friend who joins later", async () => {
  const { author, chat, game } = await setUpGuessGame(backend);
  const friend = await createTestFriend(backend, author);
  await author.post(`/chats/${chat.id}/members`, { memberIds: [friend.id] });

  expect((await requestImage(friend, game)).status).toBe(404);
});

test('returns 404 for the image to a player who has left', async () => {
  const { guesser, chat, game } = await setUpGuessGame(backend);
  await guesser.delete(`/chats/${chat.id}/members/${guesser.id}`);

  expect((await requestImage(guesser, game)).status).toBe(404);
});

test('hides a revealed image only from the player whom the author unfriends', async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);
  await starter.post(`/games/${game.id}/reveal`);

  await author.delete(`/friends/${guesser.id}`);

  expect((await requestImage(guesser, game)).status).toBe(404);
  expect((await requestImage(starter, game)).status).toBe(200);
});

test.each([
  [
    'the post is deleted',
    ({ author, post }) => author.delete(`/posts/${post.id}`),
  ],
  [
    'the post is narrowed',
    ({ author, post }) =>
      author.patch(`/posts/${post.id}`, { visibility: 'best' }),
  ],
  [
    'the author unfriends a player',
    ({ author, guesser }) => author.delete(`/friends/${guesser.id}`),
  ],
  [
    'two other players unfriend',
    ({ starter, guesser }) => starter.delete(`/friends/${guesser.id}`),
  ],
  [
    'a player blocks the author',
    ({ author, guesser }) => guesser.put(`/blocks/${author.id}`),
  ],
  [
    'the author deletes their account',
    ({ author }) => author.delete('/account'),
  ],
  [
    'another player deletes their account',
    ({ guesser }) => guesser.delete('/account'),
  ],
])(
  'cancels without naming the owner when %s',
  async (_description, sendRequest) => {
    const context = await setUpGuessGame(backend);
    const { starter, game } = context;

    await sendRequest(context);
    await runQueuedJobs(backend);

    const message = await reloadMessage(starter, game);
    expect(message.body).toEqual(CANCELLED_GAME);
    expect(message.revision).toBeGreaterThan(game.revision);
    expect((await requestImage(starter, game)).status).toBe(404);
  },
);

test('stays cancelled when the post is widened again', async () => {
  const { starter, author, game, post } = await setUpGuessGame(backend);
  await author.patch(`/posts/${post.id}`, { visibility: 'private' });
  await author.patch(`/posts/${post.id}`, { visibility: 'all' });

  const { body: message } = await starter.post(`/games/${game.id}/reveal`);

  expect(message.body).toEqual(CANCELLED_GAME);
});

test("leaves the game unchanged when the post's caption is edited", async () => {
  const { starter, author, game, post } = await setUpGuessGame(backend);

  await author.patch(`/posts/${post.id}`, { caption: 'Edited' });

  expect(await reloadMessage(starter, game)).toEqual(game);
});

test("hides a blocked player's guess from the result", async () => {
  const { starter, author, guesser, game } = await setUpGuessGame(backend);
  await requestGuess(guesser, game.id, author.id);
  await requestGuess(starter, game.id, guesser.id);
  await starter.post(`/games/${game.id}/reveal`);

  await starter.put(`/blocks/${guesser.id}`);

  expect((await reloadMessage(starter, game)).body.state.guesses).toMatchObject(
    [{ guesser: { id: starter.id }, guessedUser: null, isCorrect: false }],
  );
});
