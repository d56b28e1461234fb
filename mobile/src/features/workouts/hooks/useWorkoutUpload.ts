import { useMemo } from 'react';

import type { WorkoutUpload } from '../../../api/workouts';
import { useProfile } from '../../profile/hooks/useProfile';
import type { LocalWorkout } from '../lib/localWorkouts';
import { buildWorkoutUpload } from '../lib/workoutUpload';
import { useRouteLookup } from './useRouteLookup';

/** Returns the workout as it would be shared, or undefined until its route has been read. */
export function useWorkoutUpload(
  workout: LocalWorkout,
): WorkoutUpload | undefined {
  const { routePrivacySeed } = useProfile();
  const lookup = useRouteLookup(workout).data;
  return useMemo(
    () => lookup && buildWorkoutUpload(workout, lookup.route, routePrivacySeed),
    [lookup, routePrivacySeed, workout],
  );
}
