import type { WorkoutSummary } from '@sameroll/contracts/workouts';

import { type Database, queryRows, type Transaction } from '../db/database';

/** A subquery that yields the WorkoutSummary of the SQL expression workoutId, as JSON. It checks no access. */
export function buildWorkoutSummarySql(workoutId: string): string {
  return `(
    select json_build_object(
      'id', workout.id,
      'type', workout.type,
      'start', format_offset_timestamp(workout.started_at, workout.utc_offset_minutes),
      'distanceM', workout.distance_m
    )
    from workouts workout where workout.id = ${workoutId}
  )`;
}

/** Returns the workout, and prevents its deletion until the transaction ends. */
export async function lockOwnWorkout(
  transaction: Transaction,
  ownerId: string,
  workoutId: string,
): Promise<WorkoutSummary | undefined> {
  const [row] = await queryRows<{ workout: WorkoutSummary }>(
    transaction,
    `select ${buildWorkoutSummarySql('workouts.id')} as workout from workouts
    where id = :workoutId and owner_id = :ownerId for key share`,
    { ownerId, workoutId },
  );
  return row?.workout;
}

export async function deleteWorkout(
  db: Database,
  workoutId: string,
): Promise<void> {
  await db('workouts').where({ id: workoutId }).delete();
}
