import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useStreakCount } from '../hooks/useStreakCount';
import { FlameIcon } from './FlameIcon';

interface StreakBadgeProps {
  friendId: string;
  /** 'inline' follows a name, and 'caption' reads "47-day streak". */
  variant?: 'pill' | 'inline' | 'caption';
  /** Without it, a count of 0 renders nothing. */
  showsZero?: boolean;
}

export function formatStreak(count: number): string {
  return `${count}-day streak`;
}

export function StreakBadge({
  friendId,
  variant = 'pill',
  showsZero = false,
}: StreakBadgeProps) {
  const styles = useStyles(buildStyles);
  const count = useStreakCount(friendId);
  const isPill = variant === 'pill';
  if (count === undefined || (count === 0 && !showsZero)) {
    return null;
  }
  const color = count > 0 ? 'primary' : 'textSecondary';

  return (
    <View
      accessible
      role="img"
      aria-label={formatStreak(count)}
      style={[
        styles.badge,
        isPill && styles.pill,
        isPill && count > 0 && styles.tinted,
      ]}
    >
      <FlameIcon height={isPill ? 15 : 13} color={color} />
      <ThemedText
        variant={isPill ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={variant === 'caption' ? 1.1 : 1.5}
        style={styles.count}
      >
        {variant === 'caption' ? formatStreak(count) : count}
      </ThemedText>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    pill: {
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: RADIUS.pill,
    },
    tinted: { backgroundColor: colors.primaryContainer },
    count: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  });
