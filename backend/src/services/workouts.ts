import { buildRouteOutline } from '@sameroll/contracts/routeGeometry';
import type {
  CreateWorkoutInput,
  Workout,
  WorkoutSummary,
} from '@sameroll/contracts/workouts';

import { runTransaction } from '../db/transaction';
import {
  deleteWorkoutsWithoutPost,
  findVisibleWorkout,
  insertWorkout,
  lockOwnWorkout,
  lockUnreferencedWorkouts,
} from '../repository/workouts';
import {
  createIdConflictError,
  createNotFoundError,
} from '../utils/serviceError';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';
import { UNREFERENCED_RETENTION_SECONDS } from './media';

export function createWorkout(
  { db, clock }: Dependencies,
  ownerId: string,
  input: CreateWorkoutInput,
): Promise<WorkoutSummary> {
  return runTransaction(db, async transaction => {
    await insertWorkout(transaction, {
      ...input,
      ownerId,
      outline: buildRouteOutline(input.route),
      createdAt: clock.getCurrentTime(),
    });
    const workout = await lockOwnWorkout(transaction, ownerId, input.id);
    if (!workout) {
      throw createIdConflictError(input.id);
    }
    return workout;
  });
}

export async function getVisibleWorkout(
  { db }: Dependencies,
  viewerId: string,
  workoutId: string,
): Promise<Workout> {
  const workout = await findVisibleWorkout(db, viewerId, workoutId);
  if (!workout) {
    throw createNotFoundError('workout', workoutId);
  }
  return workout;
}

export function deleteUnreferencedWorkouts({
  db,
  clock,
}: Dependencies): Promise<void> {
  const createdBefore = subtractDuration(clock.getCurrentTime(), {
    seconds: UNREFERENCED_RETENTION_SECONDS,
  });
  return runTransaction(db, async transaction => {
    const workoutIds = await lockUnreferencedWorkouts(
      transaction,
      createdBefore,
    );
    await deleteWorkoutsWithoutPost(transaction, workoutIds);
  });
}
