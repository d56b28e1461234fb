import type { RoutePoint } from '@sameroll/contracts/workouts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { RoundButton } from '../../../components/RoundButton';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { TitleBar } from '../../../components/TitleBar';
import { SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useUnits } from '../../workouts/hooks/useUnits';
import {
  formatDistance,
  formatWorkoutDate,
  formatWorkoutTitle,
  type WorkoutTotals,
} from '../../workouts/lib/formatWorkout';
import { resampleRoute } from '../../workouts/lib/resampleRoute';
import { sampleSeries } from '../../workouts/lib/series';
import { useFlyoverClock } from '../hooks/useFlyoverClock';
import type { VisibleArea } from '../lib/projection';
import { buildReadoutSeries } from '../lib/readoutSeries';
import { FlyoverScene } from './FlyoverScene';
import { ProfileScrubber } from './ProfileScrubber';
import { ReadoutRow } from './ReadoutRow';

const BUTTONS_BY_STATUS = {
  playing: { icon: Pause, label: 'Pause' },
  paused: { icon: Play, label: 'Play' },
  ended: { icon: RotateCcw, label: 'Replay' },
};

interface FlyoverPlayerProps {
  workout: WorkoutTotals;
  /** Must have at least two points. */
  route: RoutePoint[];
  headerAction?: ReactNode;
}

export function FlyoverPlayer({
  workout,
  route,
  headerAction,
}: FlyoverPlayerProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const clock = useFlyoverClock();
  const [visibleArea, setVisibleArea] = useState<VisibleArea | null>(null);
  const track = useMemo(() => resampleRoute(route), [route]);
  const series = useMemo(
    () => buildReadoutSeries(track, workout),
    [track, workout],
  );
  const totalDistance = formatDistance(
    sampleSeries(series.distancesM, 1),
    units,
  );

  return (
    <View
      style={[
        styles.player,
        {
          paddingTop: insets.top,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
      ]}
    >
      <FocusedStatusBar />
      {visibleArea && (
        <FlyoverScene
          track={track}
          visibleArea={visibleArea}
          seconds={clock.seconds}
        />
      )}
      <TitleBar
        variant="centered"
        dismissButton="close"
        title={formatWorkoutTitle(workout)}
        subtitle={`${formatWorkoutDate(workout)} · ${totalDistance}`}
        trailing={headerAction}
      />
      <View
        accessible
        role="img"
        aria-label="3D flyover of the route"
        onLayout={event => setVisibleArea(event.nativeEvent.layout)}
        style={styles.fill}
      />
      <SurfaceCard style={styles.panel}>
        <ReadoutRow series={series} progress={clock.progress} />
        <View style={styles.controls}>
          <RoundButton
            {...BUTTONS_BY_STATUS[clock.status]}
            variant="primary"
            onPress={clock.togglePlayback}
          />
          <View style={styles.fill}>
            <ProfileScrubber series={series} clock={clock} />
            <View aria-hidden style={styles.axis}>
              <ThemedText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
              >
                0 {units.distance.symbol}
              </ThemedText>
              <ThemedText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
              >
                {totalDistance}
              </ThemedText>
            </View>
          </View>
        </View>
      </SurfaceCard>
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    player: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    panel: {
      gap: SPACING.sm,
      marginHorizontal: SPACING.lg,
      paddingHorizontal: SPACING.lg,
    },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
  });
