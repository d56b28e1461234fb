import { expect, test } from 'vitest';

import {
  applyMove,
  applyResignation,
  CELL_COUNT,
  findWinningCells,
  getTurnMark,
} from './ticTacToe';

const EMPTY_POSITION = { moves: [], outcome: null, winnerMark: null };

function playMoves(cellIndices) {
  return cellIndices.reduce(
    (position, cellIndex) =>
      applyMove(position, getTurnMark(position), cellIndex),
    EMPTY_POSITION,
  );
}

function countResults(position, counts = { x: 0, o: 0, drawn: 0 }) {
  if (position.outcome) {
    counts[position.winnerMark ?? 'drawn'] += 1;
    return counts;
  }
  for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex += 1) {
    const nextPosition = applyMove(position, getTurnMark(position), cellIndex);
    if (nextPosition) {
      countResults(nextPosition, counts);
    }
  }
  return counts;
}

test('gives the known results for all 255,168 possible games', () => {
  expect(countResults(EMPTY_POSITION)).toEqual({
    x: 131_184,
    o: 77_904,
    drawn: 46_080,
  });
});

test('rejects a move out of turn', () => {
  expect(applyMove(EMPTY_POSITION, 'o', 4)).toBeNull();
});

test('rejects a move to a taken cell', () => {
  expect(applyMove(playMoves([4]), 'o', 4)).toBeNull();
});

test('rejects a move after a win', () => {
  expect(applyMove(playMoves([0, 3, 1, 4, 2]), 'o', 5)).toBeNull();
});

test('finds both lines that one move completes', () => {
  const cells = findWinningCells([1, 4, 2, 5, 3, 7, 6, 8, 0]);

  expect(new Set(cells)).toEqual(new Set([0, 1, 2, 3, 6]));
});

test('makes the opponent the winner of a resigned game', () => {
  expect(applyResignation(playMoves([4]), 'x')).toEqual({
    moves: [4],
    outcome: 'resigned',
    winnerMark: 'o',
  });
});
