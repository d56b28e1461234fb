import { useQuery } from '@tanstack/react-query';

import { createWorkoutQuery } from '../../../api/workouts';
import { useAccount } from '../../../context/AccountContext';

export function useSharedWorkout(workoutId: string) {
  return useQuery(createWorkoutQuery(useAccount().http, workoutId));
}
