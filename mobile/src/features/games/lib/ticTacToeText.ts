import type { TicTacToeState } from '@sameroll/contracts/games';
import {
  BOARD_SIZE,
  getMarkOfMove,
  getOpposingMark,
  getTurnMark,
} from '@sameroll/contracts/ticTacToe';

import { getMemberName } from '../../../utils/formatNames';

const ROW_NAMES = ['top', 'middle', 'bottom'];
const COLUMN_NAMES = ['left', 'centre', 'right'];

export function getCellName(cellIndex: number): string {
  return `${ROW_NAMES[Math.floor(cellIndex / BOARD_SIZE)]} ${COLUMN_NAMES[cellIndex % BOARD_SIZE]}`;
}

/** Whose turn it is, or the result. */
export function describeStatus(
  state: TicTacToeState,
  viewerId: string,
): string {
  const { players, outcome, winnerMark } = state;
  const turnMark = getTurnMark(state);
  if (turnMark) {
    const player = players[turnMark];
    return player?.id === viewerId
      ? 'Your turn'
      : `${getMemberName(player, viewerId)}'s turn`;
  }
  if (winnerMark) {
    return `${getMemberName(players[winnerMark], viewerId)} won`;
  }
  return outcome === 'drawn' ? "It's a draw" : 'Game ended';
}

export function describeLastAction(
  { players, moves, outcome, winnerMark }: TicTacToeState,
  viewerId: string,
): string {
  if (outcome === 'abandoned') {
    return "This game can't be finished";
  }
  if (outcome === 'resigned' && winnerMark) {
    return `${getMemberName(players[getOpposingMark(winnerMark)], viewerId)} resigned`;
  }
  const cellIndex = moves.at(-1);
  if (cellIndex === undefined) {
    return 'X goes first';
  }
  const player = players[getMarkOfMove(moves.length - 1)];
  return `${getMemberName(player, viewerId)} played ${getCellName(cellIndex)}`;
}
