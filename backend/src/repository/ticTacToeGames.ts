import type { TicTacToeState } from '@sameroll/contracts/games';
import type { Mark, Position } from '@sameroll/contracts/ticTacToe';

import {
  buildIdArraySql,
  type Database,
  queryPreparedRows,
} from '../db/database';
import { buildUserVisibleSql } from './accessPredicates';
import { buildUserSummarySql } from './users';

export interface TicTacToeRow extends TicTacToeState {
  id: string;
}

function buildPlayerSql(userId: string): string {
  return `case when ${buildUserVisibleSql(userId, ':viewerId')} then ${buildUserSummarySql(userId)} end`;
}

const FIND_TIC_TAC_TOE_GAMES = {
  name: 'find_tictactoe_games',
  sql: `
    select id, moves, outcome, winner_mark as "winnerMark",
      json_build_object('x', ${buildPlayerSql('x_player_id')}, 'o', ${buildPlayerSql('o_player_id')}) as players
    from tictactoe_games where id = any(${buildIdArraySql(':gameIds')})`,
};

export function findTicTacToeGames(
  db: Database,
  viewerId: string,
  gameIds: string[],
): Promise<TicTacToeRow[]> {
  return queryPreparedRows(db, FIND_TIC_TAC_TOE_GAMES, { viewerId, gameIds });
}

export async function insertTicTacToeGame(
  db: Database,
  id: string,
  playerIds: Record<Mark, string>,
): Promise<void> {
  await db('games').insert({ id, type: 'tictactoe' });
  await db('tictactoe_games').insert({
    id,
    x_player_id: playerIds.x,
    o_player_id: playerIds.o,
  });
}

export async function updatePosition(
  db: Database,
  id: string,
  { moves, outcome, winnerMark }: Partial<Position>,
): Promise<void> {
  await db('tictactoe_games')
    .where({ id })
    .update({ moves, outcome, winner_mark: winnerMark });
}

export async function deleteTurnNotifications(
  db: Database,
  gameId: string,
): Promise<void> {
  await db('notifications')
    .where({ message_id: gameId, kind: 'game_turn' })
    .delete();
}

const IS_PLAYER_SQL = '? in (x_player_id, o_player_id)';

function queryActiveGameIds(db: Database, playerId: string) {
  return db('tictactoe_games')
    .whereNull('outcome')
    .whereRaw(IS_PLAYER_SQL, [playerId])
    .pluck<string[]>('tictactoe_games.id');
}

export function findActiveGameIdsInChat(
  db: Database,
  playerId: string,
  chatId: string,
): Promise<string[]> {
  return queryActiveGameIds(db, playerId)
    .join('messages', 'messages.id', 'tictactoe_games.id')
    .where({ chat_id: chatId });
}

export function findActiveGameIdsBetween(
  db: Database,
  playerId: string,
  opponentId: string,
): Promise<string[]> {
  return queryActiveGameIds(db, playerId).whereRaw(IS_PLAYER_SQL, [opponentId]);
}
