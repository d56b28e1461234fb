import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useIsNarrowLayout } from '../theme/useIsNarrowLayout';
import { useStyles } from '../theme/useStyles';
import { IndicatorDot } from './IndicatorDot';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

interface ChoiceChipProps {
  title: string;
  label?: string;
  /** A selected tab is filled; a selected button is tinted. */
  role?: 'button' | 'tab';
  isSelected: boolean;
  hasIndicator?: boolean;
  onPress: () => void;
}

export function ChoiceChip({
  title,
  label = title,
  role = 'button',
  isSelected,
  hasIndicator,
  onPress,
}: ChoiceChipProps) {
  const styles = useStyles(buildStyles);
  const isNarrow = useIsNarrowLayout();
  const selectedColor = role === 'tab' ? 'onPrimary' : 'primary';
  return (
    <PressableArea
      role={role}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isNarrow && styles.narrow,
        isSelected && styles[role],
      ]}
    >
      <ThemedText variant="label" color={isSelected ? selectedColor : 'text'}>
        {title}
      </ThemedText>
      {hasIndicator && !isSelected && <IndicatorDot />}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: CONTROL_HEIGHT.minimum,
      minWidth: 56,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    narrow: { paddingHorizontal: SPACING.sm },
    button: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    tab: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
