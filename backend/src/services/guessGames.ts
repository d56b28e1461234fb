import { GUESS_DURATION_HOURS } from '@sameroll/contracts/games';
import type { Message } from '@sameroll/contracts/messages';

import type { Database, Transaction } from '../db/database';
import { runTransaction } from '../db/transaction';
import {
  findCandidatePostIds,
  findGuessGames,
  findOverdueGameIds,
  type GuessGameRow,
  hasPendingGuess,
  insertGuessGame,
  lockRandomPost,
  markGameRevealed,
  updateGuess,
} from '../repository/guessGames';
import { lockChatsOfMessages } from '../repository/messageWrites';
import { createSquareCrop } from '../storage/squareCrop';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import { addDuration } from '../utils/time';
import { assertMessageSender, requireVisibleMessageRow } from './chatAccess';
import type { Dependencies } from './dependencies';
import { buildGuessState, findPlayer } from './guessRules';
import {
  createInteractiveMessage,
  updateInteractiveMessage,
} from './interactiveMessages';
import { reviseMessage } from './messageLog';

const MIN_AUTHOR_COUNT = 2;

async function requireGuessGame(
  db: Database,
  viewerId: string,
  gameId: string,
): Promise<GuessGameRow> {
  const [game] = await findGuessGames(db, viewerId, [gameId]);
  if (!game) {
    throw createNotFoundError('game', gameId);
  }
  return game;
}

/** Every author is equally likely, however many posts they have. */
async function drawPost(
  transaction: Transaction,
  gameId: string,
): Promise<string> {
  const candidateIds = await findCandidatePostIds(transaction, gameId);
  const postId = await lockRandomPost(transaction, candidateIds);
  if (!postId || candidateIds.length < MIN_AUTHOR_COUNT) {
    throw new ServiceError(
      'not_enough_snaps',
      `at least ${MIN_AUTHOR_COUNT} members must have a post with visibility "all" that every member can see`,
    );
  }
  return postId;
}

/** The caller has locked the game's chat. */
export async function revealGame(
  transaction: Transaction,
  gameId: string,
): Promise<void> {
  if (await markGameRevealed(transaction, gameId)) {
    await reviseMessage(transaction, gameId);
  }
}

export function startGuessGame(
  dependencies: Dependencies,
  senderId: string,
  chatId: string,
  { id }: { id: string },
): Promise<Message> {
  return createInteractiveMessage(
    dependencies,
    { id, senderId, chatId, kind: 'game' },
    async (transaction, createdAt) => {
      const postId = await drawPost(transaction, id);
      const revealsAt = addDuration(createdAt, { hours: GUESS_DURATION_HOURS });
      await insertGuessGame(transaction, id, postId, revealsAt);
    },
  );
}

/** The owner guesses like every other player, so that neither the count nor the time of the reveal identifies them. */
export function submitGuess(
  dependencies: Dependencies,
  userId: string,
  gameId: string,
  guessedUserId: string,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    gameId,
    async transaction => {
      const game = await requireGuessGame(transaction, userId, gameId);
      const storedGuess = findPlayer(game.players, userId)?.guessedUserId;
      if (storedGuess === guessedUserId) {
        return;
      }
      const currentTime = dependencies.clock.getCurrentTime();
      const { phase } = buildGuessState(game, userId, currentTime);
      if (phase !== 'guessing') {
        throw new ServiceError('game_over', `game ${gameId} was ${phase}`);
      }
      if (storedGuess) {
        throw new ServiceError(
          'move_not_allowed',
          `user ${userId} has already guessed in game ${gameId}`,
        );
      }
      if (!findPlayer(game.players, guessedUserId)) {
        throw createNotFoundError('player', guessedUserId);
      }
      await updateGuess(transaction, gameId, userId, guessedUserId);
      if (!(await hasPendingGuess(transaction, gameId))) {
        await markGameRevealed(transaction, gameId);
      }
      await reviseMessage(transaction, gameId);
    },
  );
}

export function revealGameEarly(
  dependencies: Dependencies,
  userId: string,
  gameId: string,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    gameId,
    async (transaction, message) => {
      await requireGuessGame(transaction, userId, gameId);
      assertMessageSender(message, userId);
      await revealGame(transaction, gameId);
    },
  );
}

/** Reads already show these games as revealed. This sends the reveal to connected clients. */
export async function revealOverdueGames({
  db,
  clock,
}: Dependencies): Promise<void> {
  for (const gameId of await findOverdueGameIds(db, clock.getCurrentTime())) {
    await runTransaction(db, async transaction => {
      await lockChatsOfMessages(transaction, [gameId]);
      await revealGame(transaction, gameId);
    });
  }
}

/** The viewer must be able to see both the game's message and its post at the time of the read. */
export async function readGameImage(
  { db, mediaStore }: Dependencies,
  viewerId: string,
  gameId: string,
): Promise<Buffer> {
  await requireVisibleMessageRow(db, viewerId, gameId);
  const { answer } = await requireGuessGame(db, viewerId, gameId);
  if (!answer) {
    throw createNotFoundError('image of game', gameId);
  }
  return createSquareCrop(
    await mediaStore.readRendition(answer.mediaKey, 'feed'),
  );
}
