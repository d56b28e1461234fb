import type { WorkoutUpload } from '../../../api/workouts';
import type { DeviceWorkout } from '../../../device/health';
import type { CleanedRoute } from './cleanRoute';
import { removePrivacyZones } from './privacyZones';
import { measureElevationGainM, resampleRoute } from './resampleRoute';

/** Returns all that leaves the device when a workout is shared. */
export function buildWorkoutUpload(
  workout: DeviceWorkout,
  route: CleanedRoute | null,
  routePrivacySeed: string,
): WorkoutUpload {
  return {
    sourceId: workout.sourceId,
    type: workout.type,
    start: workout.start,
    end: workout.end,
    durationSeconds: workout.durationSeconds,
    distanceM: workout.distanceM,
    elevationGainM: route && measureElevationGainM(resampleRoute(route.points)),
    route: route ? removePrivacyZones(route, routePrivacySeed) : [],
  };
}
