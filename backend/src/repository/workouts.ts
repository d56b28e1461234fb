import type {
  CreateWorkoutInput,
  RoutePoint,
  Workout,
  WorkoutSummary,
} from '@sameroll/contracts/workouts';

import { type Database, queryRows, type Transaction } from '../db/database';
import { getUtcOffsetMinutes } from '../utils/time';
import { buildPostVisibleSql } from './accessPredicates';

interface NewWorkout extends CreateWorkoutInput {
  ownerId: string;
  outline: string | null;
  createdAt: Date;
}

const IS_UNREFERENCED_SQL =
  'not exists (select from posts where posts.workout_id = workouts.id)';

/** A subquery that yields the WorkoutSummary of the SQL expression workoutId, as JSON. It checks no access. */
export function buildWorkoutSummarySql(workoutId: string): string {
  return `(
    select json_build_object(
      'id', workout.id,
      'type', workout.type,
      'start', format_offset_timestamp(workout.started_at, workout.utc_offset_minutes),
      'durationSeconds', workout.duration_seconds,
      'distanceM', workout.distance_m,
      'elevationGainM', workout.elevation_gain_m,
      'outline', workout.outline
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

/** Finds a workout only through a post that viewerId can see. */
export async function findVisibleWorkout(
  db: Database,
  viewerId: string,
  workoutId: string,
): Promise<Workout | undefined> {
  const [row] = await queryRows<{
    summary: WorkoutSummary;
    route: RoutePoint[];
  }>(
    db,
    `select ${buildWorkoutSummarySql('workouts.id')} as summary, workouts.route
    from workouts join posts on posts.workout_id = workouts.id
    where workouts.id = :workoutId and ${buildPostVisibleSql('posts', ':viewerId')}`,
    { viewerId, workoutId },
  );
  return row && { ...row.summary, route: row.route };
}

/** Does nothing when the id is in use. */
export async function insertWorkout(
  db: Database,
  workout: NewWorkout,
): Promise<void> {
  await db('workouts')
    .insert({
      id: workout.id,
      owner_id: workout.ownerId,
      source_id: workout.sourceId,
      type: workout.type,
      started_at: workout.start,
      utc_offset_minutes: getUtcOffsetMinutes(workout.start),
      ended_at: workout.end,
      duration_seconds: workout.durationSeconds,
      distance_m: workout.distanceM,
      elevation_gain_m: workout.elevationGainM,
      outline: workout.outline,
      route: JSON.stringify(workout.route),
      created_at: workout.createdAt,
    })
    .onConflict()
    .ignore();
}

/** Locks the workouts without a post, except those that a transaction is attaching to one. */
export async function lockUnreferencedWorkouts(
  transaction: Transaction,
  createdBefore: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `select id from workouts where created_at < :createdBefore and ${IS_UNREFERENCED_SQL}
    for update skip locked`,
    { createdBefore },
  );
  return rows.map(row => row.id);
}

/** Checks for a post again: one can commit between the snapshot and the lock of lockUnreferencedWorkouts. */
export async function deleteWorkoutsWithoutPost(
  transaction: Transaction,
  workoutIds: string[],
): Promise<void> {
  await transaction.raw(
    `delete from workouts where id = any(:workoutIds) and ${IS_UNREFERENCED_SQL}`,
    { workoutIds },
  );
}

export async function deleteWorkout(
  db: Database,
  workoutId: string,
): Promise<void> {
  await db('workouts').where({ id: workoutId }).delete();
}
