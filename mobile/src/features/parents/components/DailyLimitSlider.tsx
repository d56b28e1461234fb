import Slider from '@react-native-community/slider';
import {
  DAILY_LIMIT_MAX_MINUTES,
  DAILY_LIMIT_MIN_MINUTES,
} from '@sameroll/contracts/limits';
import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { CONTROL_HEIGHT, SPACING } from '../../../theme/metrics';
import { useActiveTheme } from '../../../theme/ThemeScope';
import { formatDailyLimit } from '../lib/limitText';

const STEP_MINUTES = 15;
/** One step past the longest limit. */
const OFF_POSITION = DAILY_LIMIT_MAX_MINUTES + STEP_MINUTES;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function convertPositionToLimit(position: number): number | null {
  return position >= OFF_POSITION
    ? null
    : Math.max(DAILY_LIMIT_MIN_MINUTES, Math.round(position));
}

interface DailyLimitSliderProps {
  dailyLimitMin: number | null;
  /** Called on release, so that the values on the way do not lock the teen. */
  onChange: (dailyLimitMin: number | null) => void;
}

export function DailyLimitSlider({
  dailyLimitMin,
  onChange,
}: DailyLimitSliderProps) {
  const { colors } = useActiveTheme();
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  const position = dailyLimitMin ?? OFF_POSITION;
  const valueText = formatDailyLimit(
    convertPositionToLimit(dragPosition ?? position),
  );

  function commitPosition(newPosition: number) {
    setDragPosition(null);
    onChange(convertPositionToLimit(newPosition));
  }

  function handleAdjustAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitPosition(position + direction * STEP_MINUTES);
  }

  return (
    // Screen readers adjust this view: the native slider reports no release for them, and cannot say "Off".
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Daily limit"
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAdjustAction}
      style={styles.container}
    >
      <View style={styles.row}>
        <ThemedText variant="strong" style={styles.fill}>
          Daily limit
        </ThemedText>
        <ThemedText aria-hidden variant="strong" color="primary">
          {valueText}
        </ThemedText>
      </View>
      <View aria-hidden>
        <Slider
          testID="daily-limit-slider"
          tapToSeek
          minimumValue={DAILY_LIMIT_MIN_MINUTES}
          maximumValue={OFF_POSITION}
          step={STEP_MINUTES}
          value={position}
          onValueChange={setDragPosition}
          onSlidingComplete={commitPosition}
          thumbSize={26}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          style={styles.slider}
        />
      </View>
      <View aria-hidden style={styles.row}>
        <ThemedText variant="caption" color="textSecondary" style={styles.fill}>
          {formatDailyLimit(DAILY_LIMIT_MIN_MINUTES)}
        </ThemedText>
        {[DAILY_LIMIT_MAX_MINUTES, null].map(limit => (
          <ThemedText
            key={String(limit)}
            variant="caption"
            color="textSecondary"
          >
            {formatDailyLimit(limit)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: 10 },
  row: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  slider: { height: CONTROL_HEIGHT.minimum },
});
