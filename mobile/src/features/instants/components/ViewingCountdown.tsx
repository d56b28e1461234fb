import { INSTANT_VIEWING_SECONDS } from '@sameroll/contracts/instants';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SevenSegmentText } from '../../../components/SevenSegmentText';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { useStyles } from '../../../theme/useStyles';
import { useCountdown } from '../../../utils/useCountdown';

/** Counts down from its mount. */
export function ViewingCountdown({ onTimeout }: { onTimeout: () => void }) {
  const styles = useStyles(buildStyles);
  const { colors } = useActiveTheme();
  const { progress, remainingSeconds } = useCountdown(
    INSTANT_VIEWING_SECONDS * 1000,
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - progress.get() }],
  }));

  useEffect(() => {
    if (remainingSeconds === 0) {
      onTimeout();
    }
  }, [onTimeout, remainingSeconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Seconds left: ${remainingSeconds}`}
      style={styles.row}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <View style={styles.digits}>
        <SevenSegmentText
          text={String(remainingSeconds).padStart(2, '0')}
          height={22}
          color={colors.primary}
        />
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    track: {
      flex: 1,
      height: 6,
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
    digits: { width: 40, alignItems: 'flex-end' },
  });
