import { StyleSheet } from 'react-native';

import {
  PressableArea,
  type PressableAreaProps,
} from '../../../components/PressableArea';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

/** A radio button in a MessageCard: a poll's option, or a member to guess. */
export function MessageCardChoice({
  isSelected,
  style,
  ...props
}: PressableAreaProps & { isSelected: boolean }) {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea
      {...props}
      role="radio"
      aria-checked={isSelected}
      style={[styles.choice, isSelected && styles.selected, style]}
    />
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    choice: {
      minHeight: CONTROL_HEIGHT.minimum,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
