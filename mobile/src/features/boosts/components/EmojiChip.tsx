import { StyleSheet } from 'react-native';

import { PressableArea } from '../../../components/PressableArea';
import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

interface EmojiChipProps {
  emoji: string;
  label: string;
  title?: string;
  /** 'filled' marks an emoji that someone else has used. */
  variant?: 'plain' | 'outlined' | 'filled';
  isSelected?: boolean;
  onPress: () => void;
}

export function EmojiChip({
  emoji,
  label,
  title,
  variant = 'outlined',
  isSelected,
  onPress,
}: EmojiChipProps) {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        styles[variant],
        Boolean(title) && styles.wide,
        isSelected && styles.selected,
      ]}
    >
      <ThemedText
        allowFontScaling={false}
        style={variant === 'plain' ? styles.largeEmoji : styles.emoji}
      >
        {emoji}
      </ThemedText>
      {title ? (
        <ThemedText
          variant="label"
          color={isSelected ? 'primary' : 'text'}
          style={styles.title}
        >
          {title}
        </ThemedText>
      ) : null}
    </PressableArea>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      minWidth: CONTROL_HEIGHT.minimum,
      minHeight: CONTROL_HEIGHT.minimum,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    plain: { borderColor: 'transparent' },
    outlined: {},
    filled: { backgroundColor: colors.surfaceVariant },
    wide: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    emoji: { fontSize: 20, lineHeight: 28 },
    largeEmoji: { fontSize: 28, lineHeight: 38 },
    title: { flexShrink: 1 },
  });
