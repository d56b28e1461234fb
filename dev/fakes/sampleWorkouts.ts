import {
  convertToRadians,
  measureCumulativeDistancesM,
  METERS_PER_DEGREE,
  wrapLongitude,
} from '@sameroll/contracts/routeGeometry';
import type { WorkoutType } from '@sameroll/contracts/workouts';

import type { Coordinate, RecordedPoint } from '../../mobile/src/device/health';
import type { WorkoutRecord } from './FakeHealthStore';

const HOUR_MS = 3_600_000;
const WALKING_MS_PER_METER = 800;
const POINT_COUNT = 1500;

const SAMPLE_LOOPS = {
  run: { minutes: 38, lat: 38.73, lon: -9.19, radiusM: 760, climbM: 70 },
  hike: { minutes: 185, lat: 46.62, lon: 12.3, radiusM: 1300, climbM: 520 },
  ride: { minutes: 82, lat: 38.79, lon: -9.42, radiusM: 4200, climbM: 380 },
};

/** Returns the coordinate that is eastM and northM from origin. */
export function offsetCoordinate(
  origin: Coordinate,
  eastM: number,
  northM: number,
): Coordinate {
  const eastDegrees =
    eastM / METERS_PER_DEGREE / Math.cos(convertToRadians(origin.lat));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastDegrees),
  };
}

/** A health store has valid workout times even when the timestamps of the route do not advance. */
function deriveTimeRange(points: RecordedPoint[], distanceM: number) {
  const startTime = points[0]?.timestamp ?? 0;
  const endTime = points.at(-1)?.timestamp ?? 0;
  return endTime > startTime
    ? { startTime, endTime }
    : {
        startTime: Date.now() - distanceM * WALKING_MS_PER_METER,
        endTime: Date.now(),
      };
}

/** Derives the times and the distance of a workout from its route. */
export function createWorkoutRecord(
  sourceId: string,
  type: WorkoutType,
  points: RecordedPoint[],
): Required<Pick<WorkoutRecord, 'workout' | 'points'>> {
  const distanceM = Math.round(measureCumulativeDistancesM(points).at(-1) ?? 0);
  const { startTime, endTime } = deriveTimeRange(points, distanceM);
  return {
    workout: {
      sourceId,
      type,
      start: new Date(startTime).toISOString(),
      end: new Date(endTime).toISOString(),
      durationSeconds: Math.round((endTime - startTime) / 1000),
      distanceM,
    },
    points,
  };
}

/** A loop that started ageHours ago. Each ageHours gives another outline. */
export function createSampleWorkout(type: WorkoutType, ageHours: number) {
  const loop = SAMPLE_LOOPS[type];
  const startTime = Date.now() - ageHours * HOUR_MS;
  const durationMs = (loop.minutes * 60 + ageHours) * 1000;
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / (POINT_COUNT - 1);
    const angle = progress * 2 * Math.PI;
    const radiusM =
      loop.radiusM *
      (1 +
        0.3 * Math.sin(2 * angle + ageHours) +
        0.17 * Math.sin(3 * angle + 3 * ageHours) +
        0.1 * Math.sin(7 * angle + 2 * ageHours) +
        0.025 * Math.sin(19 * angle) +
        0.008 * Math.sin(47 * angle));
    const direction = angle + ageHours + 0.13 * Math.sin(5 * angle + ageHours);
    const climbFactor =
      Math.sin(angle / 2) ** 2 +
      0.08 * Math.sin(4 * angle) +
      0.03 * Math.sin(11 * angle);
    return {
      ...offsetCoordinate(
        loop,
        radiusM * Math.cos(direction),
        radiusM * Math.sin(direction),
      ),
      alt: 90 + loop.climbM * climbFactor,
      timestamp: startTime + Math.round(progress * durationMs),
    };
  });
  return createWorkoutRecord(`sample-${type}-${ageHours}`, type, points);
}

/** Returns a run, a hike and a ride with routes, a run that needs consent, and one without a route. */
export function createSampleWorkouts(): WorkoutRecord[] {
  return [
    createSampleWorkout('run', 2),
    createSampleWorkout('hike', 69),
    createSampleWorkout('ride', 140),
    { ...createSampleWorkout('run', 190), requiresConsent: true },
    { workout: createSampleWorkout('run', 262).workout },
  ];
}
