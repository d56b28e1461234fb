import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {
  ElevationChart,
  scaleAltitudes,
} from '../../workouts/components/ElevationChart';
import { ROUTE_COLORS } from '../../workouts/lib/routeColors';
import { sampleSeries } from '../../workouts/lib/series';

const THUMB_SIZE = 16;
const FLAT_PROFILE = [0, 0];

interface ProfileProgressProps {
  altitudesM: number[] | null;
  progress: SharedValue<number>;
  width: number;
  height: number;
}

/** The elevation profile, highlighted up to a thumb at progress. */
export const ProfileProgress = memo(function ProfileProgress({
  altitudesM,
  progress,
  width,
  height,
}: ProfileProgressProps) {
  const chart = { altitudesM: altitudesM ?? FLAT_PROFILE, width, height };
  const thumbYs = scaleAltitudes(chart.altitudesM, height);

  // The clip and its content move in opposite directions, which reveals the chart without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * width }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * width },
      { translateY: sampleSeries(thumbYs, progress.get()) },
    ],
  }));

  return (
    <>
      <ElevationChart {...chart} color="textSecondary" />
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={contentStyle}>
          <ElevationChart {...chart} color="primary" isFilled />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    top: -THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2.5,
    borderColor: ROUTE_COLORS.highlight,
    backgroundColor: ROUTE_COLORS.glow,
  },
});
