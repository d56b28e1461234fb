import {
  BOARD_SIZE,
  findWinningCells,
  getCellMark,
} from '@sameroll/contracts/ticTacToe';
import { StyleSheet, View } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { RADIUS } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getCellName } from '../lib/ticTacToeText';
import { MarkIcon } from './MarkIcon';

const AXIS_INDICES = Array.from({ length: BOARD_SIZE }, (_, index) => index);
const CELL_GAP = 5;

interface TicTacToeBoardProps {
  moves: number[];
  canMove: boolean;
  onMove: (cellIndex: number) => void;
}

export function TicTacToeBoard({
  moves,
  canMove,
  onMove,
}: TicTacToeBoardProps) {
  const styles = useStyles(buildStyles);
  const winningCells = findWinningCells(moves);

  function renderCell(cellIndex: number) {
    const mark = getCellMark(moves, cellIndex);
    const isWinning = winningCells.includes(cellIndex);
    const label = `${getCellName(cellIndex)}, ${mark?.toUpperCase() ?? 'empty'}`;
    return (
      <PressableArea
        key={cellIndex}
        label={isWinning ? `${label}, winning line` : label}
        isReadOnly={!canMove || mark !== null}
        onPress={() => onMove(cellIndex)}
        style={[styles.cell, isWinning && styles.winningCell]}
      >
        {mark && <MarkIcon mark={mark} size={34} />}
      </PressableArea>
    );
  }

  return (
    <View style={styles.board}>
      {AXIS_INDICES.map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {AXIS_INDICES.map(columnIndex =>
            renderCell(rowIndex * BOARD_SIZE + columnIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const buildStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    board: { gap: CELL_GAP },
    row: { flexDirection: 'row', gap: CELL_GAP },
    cell: {
      flex: 1,
      aspectRatio: 1.1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.photo,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: isDark ? colors.background : colors.surface,
    },
    winningCell: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
