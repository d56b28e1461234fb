import { randomUUID } from 'node:crypto';

import { createTestAlbum } from '@sameroll/dev/testing/testAlbums';
import {
  buildTextInput,
  createTestGroup,
  sendSnap,
} from '@sameroll/dev/testing/testChats';
import { requireSuccess } from '@sameroll/dev/testing/testClient';
import {
  replaceDrawnPost,
  requestGuess,
  requestGuessGame,
  setUpGuessGame,
} from '@sameroll/dev/testing/testGames';
import {
  prepareInstantInput,
  requestOpen,
  sendTestInstant,
} from '@sameroll/dev/testing/testInstants';
import { requestPoll } from '@sameroll/dev/testing/testPolls';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, onTestFinished, test } from 'vitest';

import { queryRows } from '../db/database';
import { lockChatsOfUser } from '../repository/chatWrites';
import { purgeAccount } from './accounts';

const backend = await setUpTestBackend();

function findBlockedQueries() {
  return queryRows(
    backend.db,
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    {},
  );
}

/** Starts the operations in order while the user's chats are locked, then releases them together. Returns the SQLSTATE of each failed query. */
async function raceOperations(user, operations) {
  const errorCodes = [];
  const recordError = error => errorCodes.push(error.code);
  backend.db.on('query-error', recordError);
  onTestFinished(() => void backend.db.off('query-error', recordError));

  const results = [];
  await backend.db.transaction(async transaction => {
    await lockChatsOfUser(transaction, user.id);
    for (const startOperation of operations) {
      results.push(startOperation());
      await expect
        .poll(findBlockedQueries, { timeout: 20_000 })
        .toHaveLength(results.length);
    }
  });
  await Promise.allSettled(results);
  return errorCodes;
}

test('deletes a post without a deadlock while its snap is being sent to the chat of its game', async () => {
  const { author, chat, post } = await setUpGuessGame(backend);

  const errorCodes = await raceOperations(author, [
    () => author.delete(`/posts/${post.id}`),
    () => sendSnap(author, chat.id, post.snapId),
  ]);

  expect(errorCodes).toEqual([]);
});

test("deletes two posts without a deadlock when each snap is in the chat of the other's game", async () => {
  const { author, guesser, chat, post, otherPost } =
    await setUpGuessGame(backend);
  const otherChat = await createTestGroup(author, [guesser]);
  const otherGame = await requireSuccess(
    requestGuessGame(author, otherChat.id),
  );
  await replaceDrawnPost(backend, otherGame.id, otherPost.id);
  await sendSnap(author, otherChat.id, post.snapId);
  await sendSnap(guesser, chat.id, otherPost.snapId);

  const errorCodes = await raceOperations(author, [
    () => author.delete(`/posts/${post.id}`),
    () => guesser.delete(`/posts/${otherPost.id}`),
  ]);

  expect(errorCodes).toEqual([]);
});

test('purges an account without a deadlock while a member of its group unfriends it', async () => {
  const { starter, guesser } = await setUpGuessGame(backend);
  await starter.delete('/account');

  const errorCodes = await raceOperations(starter, [
    () => purgeAccount(backend, starter.id),
    () => guesser.delete(`/friends/${starter.id}`),
  ]);

  expect(errorCodes).toEqual([]);
});

// More operations than the pool has connections, so a pool query inside a transaction would time out.
test.each([0, 4, 8, 12, 16])(
  'answers no conflicting operation with 5xx, starting at index %i',
  async startIndex => {
    const { starter, author, guesser, chat, game, post, otherPost } =
      await setUpGuessGame(backend);
    const album = await createTestAlbum(starter, [author, guesser]);
    const instant = await sendTestInstant(author, guesser);
    const instantInput = await prepareInstantInput(guesser, author);
    await starter.delete('/account');
    const operations = [
      () => purgeAccount(backend, starter.id),
      () => author.put(`/albums/${album.id}/snaps/${post.snapId}`),
      () =>
        guesser.post(`/posts/${post.id}/comments`, {
          id: randomUUID(),
          body: 'Nice',
        }),
      () => guesser.put(`/posts/${post.id}/boosts/${encodeURIComponent('🔥')}`),
      () => author.delete(`/posts/${post.id}`),
      () =>
        author.post(`/chats/${chat.id}/messages`, {
          id: randomUUID(),
          kind: 'snap',
          body: { snapId: post.snapId },
        }),
      () => requestGuess(guesser, game.id, author.id),
      () => requestGuessGame(author, chat.id),
      () => guesser.patch(`/posts/${otherPost.id}`, { visibility: 'private' }),
      () => guesser.post('/instants', instantInput),
      () => requestOpen(guesser, instant.id),
      () => author.delete(`/messages/${instant.id}`),
      () => author.delete(`/friends/${guesser.id}`),
      () => guesser.put(`/blocks/${author.id}`),
      () => guesser.put(`/blocks/${starter.id}`),
      () => guesser.post(`/chats/${chat.id}/messages`, buildTextInput()),
      () => author.delete(`/chats/${chat.id}/members/${author.id}`),
      () => requestPoll(guesser, chat.id),
      () => author.delete(`/albums/${album.id}/members/${author.id}`),
      () =>
        author.put('/notifications/read-marker', {
          createdAt: new Date().toISOString(),
        }),
    ];

    const responses = await Promise.all(
      [...operations.slice(startIndex), ...operations.slice(0, startIndex)].map(
        startOperation => startOperation(),
      ),
    );

    expect(responses.filter(response => response?.status >= 500)).toEqual([]);
  },
);
