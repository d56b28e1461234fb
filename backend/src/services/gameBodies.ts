import type {
  Game,
  GuessState,
  TicTacToeState,
} from '@sameroll/contracts/games';
import { getTurnMark } from '@sameroll/contracts/ticTacToe';

import type { Database } from '../db/database';
import { findGuessGames } from '../repository/guessGames';
import { findTicTacToeGames } from '../repository/ticTacToeGames';
import { buildGuessState } from './guessRules';

function buildTicTacToeBody(state: TicTacToeState): Game {
  const turnMark = getTurnMark(state);
  return {
    type: 'tictactoe',
    status: turnMark ? 'active' : 'done',
    turnUserId: (turnMark && state.players[turnMark]?.id) ?? null,
    state,
  };
}

function buildGuessBody(state: GuessState): Game {
  const status = state.phase === 'guessing' ? 'active' : 'done';
  return { type: 'guess', status, state };
}

/** The body of each message as the viewer sees it, by message id. The caller has checked access. */
export async function loadGameBodies(
  db: Database,
  viewerId: string,
  messageIds: string[],
  currentTime: Date,
): Promise<Map<string, Game>> {
  const ticTacToeRows = await findTicTacToeGames(db, viewerId, messageIds);
  const guessRows = await findGuessGames(db, viewerId, messageIds);
  const bodies = new Map<string, Game>();
  for (const { id, ...state } of ticTacToeRows) {
    bodies.set(id, buildTicTacToeBody(state));
  }
  for (const row of guessRows) {
    const state = buildGuessState(row, viewerId, currentTime);
    bodies.set(row.id, buildGuessBody(state));
  }
  return bodies;
}
