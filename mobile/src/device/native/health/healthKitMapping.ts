import type {
  WorkoutRoute,
  WorkoutRouteLocation,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';

import type {
  DeviceWorkout,
  RecordedPoint,
  RouteResult,
  WorkoutPage,
} from '../../health';
import { createRouteResult } from './routeResult';

type HealthKitWorkout = Pick<
  WorkoutSample,
  | 'uuid'
  | 'workoutActivityType'
  | 'startDate'
  | 'endDate'
  | 'duration'
  | 'totalDistance'
>;

/** The keys are HKWorkoutActivityType values. */
export const WORKOUT_TYPE_BY_ACTIVITY_TYPE = new Map<
  number,
  DeviceWorkout['type']
>([
  [37, 'run'],
  [13, 'ride'],
  [24, 'hike'],
]);

/** Copies each field, because a sample is a native proxy. The library reports seconds and metres. */
export function mapHealthKitWorkouts(
  samples: readonly HealthKitWorkout[],
): DeviceWorkout[] {
  return samples.flatMap(sample => {
    const type = WORKOUT_TYPE_BY_ACTIVITY_TYPE.get(sample.workoutActivityType);
    if (!type) {
      return [];
    }
    return {
      sourceId: sample.uuid,
      type,
      start: sample.startDate.toISOString(),
      end: sample.endDate.toISOString(),
      durationSeconds: sample.duration.quantity,
      distanceM: sample.totalDistance?.quantity ?? null,
    };
  });
}

/**
 * Takes up to pageSize + 1 workouts, newest first. nextCursor is an exclusive
 * upper bound on the start time, so workouts with equal start times stay on one page.
 */
export function createWorkoutPage(
  workouts: DeviceWorkout[],
  pageSize: number,
): WorkoutPage {
  const nextStart = workouts[pageSize]?.start;
  if (nextStart === undefined) {
    return { items: workouts, nextCursor: null };
  }
  const items = workouts.filter(workout => workout.start !== nextStart);
  if (items.length === 0) {
    // Every workout starts at nextStart, and the cursor must still advance.
    return { items: workouts, nextCursor: nextStart };
  }
  return {
    items,
    nextCursor: new Date(Date.parse(nextStart) + 1).toISOString(),
  };
}

function getRouteStartTime(route: WorkoutRoute): number {
  return route.locations[0]?.date.getTime() ?? 0;
}

function mapLocation(location: WorkoutRouteLocation): RecordedPoint {
  return {
    lat: location.latitude,
    lon: location.longitude,
    alt: location.verticalAccuracy >= 0 ? location.altitude : null,
    timestamp: location.date.getTime(),
  };
}

/** Joins the routes of one workout. Core Location marks an invalid position or altitude with a negative accuracy. */
export function mapHealthKitRoutes(
  routes: readonly WorkoutRoute[],
): RouteResult {
  const points = [...routes]
    .sort((a, b) => getRouteStartTime(a) - getRouteStartTime(b))
    .flatMap(route => route.locations)
    .filter(location => location.horizontalAccuracy >= 0)
    .map(mapLocation);
  return createRouteResult(points);
}
