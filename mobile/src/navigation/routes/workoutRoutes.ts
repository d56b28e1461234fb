import type { LocalWorkout } from '../../features/workouts/lib/localWorkouts';

export type WorkoutRoutes = {
  WorkoutDetail: { workout: LocalWorkout };
  ShareWorkout: { workout: LocalWorkout };
  /** isPreview plays the route that friends would get. */
  Flyover: { workout: LocalWorkout; isPreview?: boolean };
  SharedFlyover: { workoutId: string };
};
