import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

const SEGMENT_COUNT = 12;
const UNFILLED_OPACITY = 0.22;

interface DevelopingProgressProps {
  progress: SharedValue<number>;
  remainingSeconds: number;
  isComplete: boolean;
}

export function DevelopingProgress({
  progress,
  remainingSeconds,
  isComplete,
}: DevelopingProgressProps) {
  const styles = useStyles(buildStyles);
  const pendingText =
    remainingSeconds > 0 ? `${remainingSeconds} s left` : 'Almost';
  const statusText = isComplete ? 'Ready' : pendingText;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Developing"
      aria-valuetext={statusText}
      style={styles.row}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <ProgressSegment key={index} index={index} progress={progress} />
      ))}
      <ThemedText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.status}
      >
        {statusText}
      </ThemedText>
    </View>
  );
}

function ProgressSegment({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}) {
  const styles = useStyles(buildStyles);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: clamp(progress.get() * SEGMENT_COUNT - index, UNFILLED_OPACITY, 1),
  }));
  return <Animated.View style={[styles.segment, fillStyle]} />;
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    segment: {
      flexShrink: 1,
      width: 11,
      height: 14,
      borderRadius: 2,
      backgroundColor: colors.primary,
    },
    status: { minWidth: 52, marginLeft: SPACING.xs },
  });
