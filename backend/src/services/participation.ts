/** What leaving, unfriending, blocking and deleting do to polls and games. */
import type { Transaction } from '../db/database';
import {
  findGameIdsOfPost,
  findUnrevealedGameIds,
  hasPendingGuess,
  markPlayerGamesCancelled,
  markPostGamesCancelled,
} from '../repository/guessGames';
import { lockChatsOfMessages } from '../repository/messageWrites';
import {
  findParticipationIds,
  findSharedParticipationIds,
  lockSharedChats,
} from '../repository/participation';
import { deleteVotesInOpenPolls } from '../repository/polls';
import {
  findActiveGameIdsBetween,
  findActiveGameIdsInChat,
} from '../repository/ticTacToeGames';
import { revealGame } from './guessGames';
import { reviseMessage } from './messageLog';
import { savePosition } from './ticTacToeGames';

async function reviseMessages(
  transaction: Transaction,
  messageIds: string[],
): Promise<void> {
  for (const messageId of new Set(messageIds)) {
    await reviseMessage(transaction, messageId);
  }
}

async function abandonGames(
  transaction: Transaction,
  gameIds: string[],
): Promise<void> {
  for (const gameId of gameIds) {
    await savePosition(transaction, gameId, { outcome: 'abandoned' });
  }
}

/**
 * Withdraws the user's votes from open polls and ends their tic-tac-toe. Guess the snap continues
 * without waiting for them. The caller has locked the chat and deleted the membership.
 */
export async function endGamesOfMember(
  transaction: Transaction,
  chatId: string,
  userId: string,
  currentTime: Date,
): Promise<void> {
  await reviseMessages(
    transaction,
    await deleteVotesInOpenPolls(transaction, chatId, userId, currentTime),
  );
  await abandonGames(
    transaction,
    await findActiveGameIdsInChat(transaction, userId, chatId),
  );
  const guessGameIds = await findUnrevealedGameIds(transaction, userId, chatId);
  for (const gameId of guessGameIds) {
    if (!(await hasPendingGuess(transaction, gameId))) {
      await revealGame(transaction, gameId);
    }
  }
}

/** For account deletion, before the user leaves their chats. Makes clients drop the user from every poll and game. */
export async function cancelGamesOfAccount(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const messageIds = await findParticipationIds(transaction, userId);
  await lockChatsOfMessages(transaction, messageIds);
  await markPlayerGamesCancelled(transaction, [userId]);
  await reviseMessages(transaction, messageIds);
}

/** Makes clients reload the polls and games in which a change between the two users hides or shows something. */
export async function revisePollsAndGamesBetween(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await lockSharedChats(transaction, userId, otherId);
  await reviseMessages(transaction, [
    ...(await findSharedParticipationIds(transaction, userId, otherId)),
    ...(await findSharedParticipationIds(transaction, otherId, userId)),
  ]);
}

/**
 * For unfriending. Cancels every guess the snap that both users are playing, whoever owns its snap:
 * a game that continued would tell them that neither does. The caller holds lockSharedChats.
 */
export async function cancelGuessGamesBetween(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await markPlayerGamesCancelled(transaction, [userId, otherId]);
  await revisePollsAndGamesBetween(transaction, userId, otherId);
}

/** For blocking. The caller holds lockSharedChats. */
export async function endGamesBetween(
  transaction: Transaction,
  userId: string,
  otherId: string,
): Promise<void> {
  await abandonGames(
    transaction,
    await findActiveGameIdsBetween(transaction, userId, otherId),
  );
  await revisePollsAndGamesBetween(transaction, userId, otherId);
}

/** For deleting or narrowing a post, which the caller has locked. Revealed games are cancelled too. */
export async function cancelGamesOfPost(
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const gameIds = await findGameIdsOfPost(transaction, postId);
  await lockChatsOfMessages(transaction, gameIds);
  await markPostGamesCancelled(transaction, postId);
  await reviseMessages(transaction, gameIds);
}
