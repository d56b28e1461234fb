import type { Move } from '@sameroll/contracts/games';
import type { Message } from '@sameroll/contracts/messages';
import {
  applyMove,
  applyResignation,
  getMarkOfMove,
  getOpposingMark,
  MARKS,
  type Position,
} from '@sameroll/contracts/ticTacToe';

import type { Database, Transaction } from '../db/database';
import { findMembership } from '../repository/chatReads';
import {
  deleteTurnNotifications,
  findTicTacToeGames,
  insertTicTacToeGame,
  type TicTacToeRow,
  updatePosition,
} from '../repository/ticTacToeGames';
import { findVisibleUser } from '../repository/users';
import { createNotFoundError, ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { assertRecipientAvailable } from './featureAccess';
import {
  createInteractiveMessage,
  updateInteractiveMessage,
} from './interactiveMessages';
import { reviseMessage } from './messageLog';
import { createNotifications } from './notifications';

async function assertOpponentAvailable(
  db: Database,
  starterId: string,
  chatId: string,
  opponentId: string,
): Promise<void> {
  if (opponentId === starterId) {
    throw new ServiceError(
      'self_not_allowed',
      "opponentId must not be the caller's own id",
    );
  }
  const isVisibleMember =
    (await findMembership(db, opponentId, chatId)) &&
    (await findVisibleUser(db, starterId, opponentId));
  if (!isVisibleMember) {
    throw createNotFoundError('member', opponentId);
  }
  await assertRecipientAvailable(db, opponentId, 'groups');
}

async function requirePlayer(db: Database, userId: string, gameId: string) {
  const [game] = await findTicTacToeGames(db, userId, [gameId]);
  if (!game) {
    throw createNotFoundError('game', gameId);
  }
  const mark = MARKS.find(candidate => game.players[candidate]?.id === userId);
  if (!mark) {
    throw new ServiceError(
      'move_not_allowed',
      `user ${userId} is not a player of game ${gameId}`,
    );
  }
  return { game, mark };
}

function assertGameActive({ id, outcome }: TicTacToeRow): void {
  if (outcome) {
    throw new ServiceError('game_over', `game ${id} was ${outcome}`);
  }
}

/** Also withdraws the notification of the turn that has ended. The caller has locked the game's chat. */
export async function savePosition(
  transaction: Transaction,
  gameId: string,
  changes: Partial<Position>,
): Promise<void> {
  await updatePosition(transaction, gameId, changes);
  await deleteTurnNotifications(transaction, gameId);
  await reviseMessage(transaction, gameId);
}

export function startTicTacToe(
  dependencies: Dependencies,
  senderId: string,
  chatId: string,
  { id, opponentId }: { id: string; opponentId: string },
): Promise<Message> {
  return createInteractiveMessage(
    dependencies,
    { id, senderId, chatId, kind: 'game' },
    async transaction => {
      await assertOpponentAvailable(transaction, senderId, chatId, opponentId);
      await insertTicTacToeGame(transaction, id, {
        x: opponentId,
        o: senderId,
      });
    },
  );
}

export function playMove(
  dependencies: Dependencies,
  userId: string,
  gameId: string,
  { moveIndex, cellIndex }: Move,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    gameId,
    async transaction => {
      const { game, mark } = await requirePlayer(transaction, userId, gameId);
      const isRepeat =
        game.moves[moveIndex] === cellIndex &&
        getMarkOfMove(moveIndex) === mark;
      if (isRepeat) {
        return;
      }
      assertGameActive(game);
      const position = applyMove(game, mark, cellIndex);
      if (!position || moveIndex !== game.moves.length) {
        throw new ServiceError(
          'move_not_allowed',
          `${mark} cannot take cellIndex ${cellIndex} at moveIndex ${moveIndex} after moves [${game.moves.join()}]`,
        );
      }
      await savePosition(transaction, gameId, position);
      const opponent = game.players[getOpposingMark(mark)];
      if (opponent && !position.outcome) {
        await createNotifications(transaction, {
          kind: 'game_turn',
          actorId: userId,
          recipientIds: [opponent.id],
          messageId: gameId,
          createdAt: dependencies.clock.getCurrentTime(),
        });
      }
    },
  );
}

export function resignGame(
  dependencies: Dependencies,
  userId: string,
  gameId: string,
): Promise<Message> {
  return updateInteractiveMessage(
    dependencies,
    userId,
    gameId,
    async transaction => {
      const { game, mark } = await requirePlayer(transaction, userId, gameId);
      const isRepeat = game.outcome === 'resigned' && game.winnerMark !== mark;
      if (!isRepeat) {
        assertGameActive(game);
        await savePosition(transaction, gameId, applyResignation(game, mark));
      }
    },
  );
}
