import type {
  CreateWorkoutInput,
  Workout,
  WorkoutSummary,
} from '@sameroll/contracts/workouts';
import { queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';

export type WorkoutUpload = Omit<CreateWorkoutInput, 'id'>;

export function createWorkoutQuery(http: HttpClient, workoutId: string) {
  return queryOptions({
    queryKey: ['workouts', workoutId],
    queryFn: async () =>
      (await http.get<Workout>(`/workouts/${workoutId}`)).data,
  });
}

export async function uploadWorkout(
  http: HttpClient,
  input: CreateWorkoutInput,
): Promise<WorkoutSummary> {
  return (await http.post<WorkoutSummary>('/workouts', input)).data;
}
