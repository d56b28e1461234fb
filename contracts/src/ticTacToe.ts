/** The rules of tic-tac-toe. The backend enforces them, and the app predicts its own move with them. */
import { z } from 'zod';

export const BOARD_SIZE = 3;
export const CELL_COUNT = BOARD_SIZE * BOARD_SIZE;

const LINES = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [0, 3, 6],
  [1, 4, 7],
  [2, 5, 8],
  [0, 4, 8],
  [2, 4, 6],
];

const markSchema = z.enum(['x', 'o']);
export type Mark = z.infer<typeof markSchema>;
export const MARKS = markSchema.options;

/** Row by row, from the top left. */
export const cellIndexSchema = z.int().min(0).lt(CELL_COUNT);

export const positionSchema = z.object({
  /** The cell index of each move, in order. X moves first. */
  moves: z.array(cellIndexSchema),
  /** Null while the game is active. Leaving and blocking both give 'abandoned'. */
  outcome: z.enum(['won', 'drawn', 'resigned', 'abandoned']).nullable(),
  winnerMark: markSchema.nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export function getMarkOfMove(moveIndex: number): Mark {
  return moveIndex % 2 === 0 ? 'x' : 'o';
}

export function getOpposingMark(mark: Mark): Mark {
  return mark === 'x' ? 'o' : 'x';
}

export function getCellMark(moves: number[], cellIndex: number): Mark | null {
  const moveIndex = moves.indexOf(cellIndex);
  return moveIndex === -1 ? null : getMarkOfMove(moveIndex);
}

/** Null once the game has ended. */
export function getTurnMark({ moves, outcome }: Position): Mark | null {
  return outcome ? null : getMarkOfMove(moves.length);
}

/** The cells of every completed line. One move can complete two. */
export function findWinningCells(moves: number[]): number[] {
  return LINES.filter(line =>
    MARKS.some(mark =>
      line.every(cellIndex => getCellMark(moves, cellIndex) === mark),
    ),
  ).flat();
}

/** Returns null when it is not mark's turn or the cell is taken. */
export function applyMove(
  position: Position,
  mark: Mark,
  cellIndex: number,
): Position | null {
  if (getTurnMark(position) !== mark || position.moves.includes(cellIndex)) {
    return null;
  }
  const moves = [...position.moves, cellIndex];
  if (findWinningCells(moves).length > 0) {
    return { moves, outcome: 'won', winnerMark: mark };
  }
  const outcome = moves.length === CELL_COUNT ? 'drawn' : null;
  return { moves, outcome, winnerMark: null };
}

export function applyResignation({ moves }: Position, mark: Mark): Position {
  return { moves, outcome: 'resigned', winnerMark: getOpposingMark(mark) };
}
