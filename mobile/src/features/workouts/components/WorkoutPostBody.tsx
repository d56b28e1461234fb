import type { WorkoutSummary } from '@sameroll/contracts/workouts';

import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { useIsFeatureEnabled } from '../../limits/hooks/useIsFeatureEnabled';
import { WorkoutCard } from './WorkoutCard';

export function WorkoutPostBody({
  workout,
  isCompact,
}: {
  workout: WorkoutSummary;
  isCompact?: boolean;
}) {
  const navigation = useRootNavigation();
  const canPlay = useIsFeatureEnabled('workouts');
  const playFlyover = () =>
    navigation.navigate('SharedFlyover', { workoutId: workout.id });

  return (
    <WorkoutCard
      workout={workout}
      outline={workout.outline}
      isCompact={isCompact}
      onPlay={canPlay ? playFlyover : undefined}
    />
  );
}
