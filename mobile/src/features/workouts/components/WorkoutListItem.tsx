import { buildRouteOutline } from '@sameroll/contracts/routeGeometry';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { PressableArea } from '../../../components/PressableArea';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useRouteLookup } from '../hooks/useRouteLookup';
import { useUnits } from '../hooks/useUnits';
import {
  formatTotals,
  formatWorkoutDate,
  formatWorkoutTitle,
} from '../lib/formatWorkout';
import type { LocalWorkout } from '../lib/localWorkouts';
import { WORKOUT_ICONS } from '../lib/workoutIcons';
import { RouteBackdrop } from './RouteBackdrop';
import { RouteOutline } from './RouteOutline';

const THUMBNAIL_SIZE = 76;
const SKELETON_ROW_COUNT = 5;

export const WorkoutListItem = memo(function WorkoutListItem({
  workout,
}: {
  workout: LocalWorkout;
}) {
  const navigation = useRootNavigation();
  const units = useUnits();
  const route = useRouteLookup(workout).data?.route;
  const outline = route && buildRouteOutline(route.points);
  const icon = WORKOUT_ICONS[workout.type];
  const title = formatWorkoutTitle(workout);
  const totals = formatTotals(workout, units);
  const date = formatWorkoutDate(workout);

  return (
    <PressableArea
      label={`${title}, ${totals}, ${date}`}
      onPress={() => navigation.navigate('WorkoutDetail', { workout })}
    >
      <SurfaceCard style={styles.row}>
        <RouteBackdrop style={styles.thumbnail}>
          {outline ? (
            <RouteOutline
              outline={outline}
              size={THUMBNAIL_SIZE - SPACING.sm}
            />
          ) : (
            <IconBadge icon={icon} color="primary" size={44} />
          )}
        </RouteBackdrop>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <Icon glyph={icon} color="primary" size={16} />
            <ThemedText variant="label" color="primary" style={styles.title}>
              {title}
            </ThemedText>
          </View>
          <ThemedText variant="title">{totals}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {date}
          </ThemedText>
        </View>
      </SurfaceCard>
    </PressableArea>
  );
});

export function WorkoutListSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <SurfaceCard key={index} style={styles.row}>
      <SkeletonShape
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        borderRadius={RADIUS.photo}
      />
      <View style={styles.skeletonDetails}>
        <SkeletonShape width="45%" height={12} />
        <SkeletonShape width="70%" height={18} />
        <SkeletonShape width="35%" height={11} />
      </View>
    </SurfaceCard>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1, alignItems: 'flex-start', gap: 2 },
  skeletonDetails: { flex: 1, gap: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
