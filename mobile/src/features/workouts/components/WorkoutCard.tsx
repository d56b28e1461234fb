import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../../components/IconBadge';
import { RoundButton } from '../../../components/RoundButton';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import { useUnits } from '../hooks/useUnits';
import {
  formatWorkoutDate,
  formatWorkoutTitle,
  listStatistics,
  type WorkoutTotals,
} from '../lib/formatWorkout';
import { WORKOUT_ICONS } from '../lib/workoutIcons';
import { RouteBackdrop } from './RouteBackdrop';
import { RouteOutline } from './RouteOutline';
import { StatisticsRow } from './StatisticsRow';

interface WorkoutCardProps {
  workout: WorkoutTotals;
  /** Null for a workout that is shared as statistics. */
  outline: string | null;
  /** Draws the route as a thumbnail, for a card under a photo. */
  isCompact?: boolean;
  onPlay?: () => void;
}

/** A shared workout as friends see it. */
export function WorkoutCard({
  workout,
  outline,
  isCompact = false,
  onPlay,
}: WorkoutCardProps) {
  const units = useUnits();
  const hasRoute = outline !== null;
  return (
    <RouteBackdrop style={styles.card}>
      <View style={styles.header}>
        {hasRoute && isCompact ? (
          <RouteOutline outline={outline} size={56} />
        ) : (
          <IconBadge icon={WORKOUT_ICONS[workout.type]} color="primary" />
        )}
        <View style={styles.titles}>
          <ThemedText variant="strong">
            {formatWorkoutTitle(workout)}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {formatWorkoutDate(workout)}
          </ThemedText>
        </View>
        {hasRoute && onPlay && (
          <RoundButton
            icon={Play}
            label="Play flyover"
            variant="primary"
            onPress={onPlay}
          />
        )}
      </View>
      {hasRoute && !isCompact && <RouteOutline outline={outline} size={210} />}
      <StatisticsRow statistics={listStatistics(workout, units)} />
    </RouteBackdrop>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
