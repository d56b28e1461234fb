import {
  convertToRadians,
  measureCumulativeDistancesM,
  METERS_PER_DEGREE,
} from '@sameroll/contracts/routeGeometry';

import type {
  DeviceWorkout,
  RecordedPoint,
} from '../../mobile/src/device/health';
import type { WorkoutRecord } from './FakeHealthStore';

const DAY_MS = 86_400_000;
const POINT_COUNT = 600;

const SAMPLE_LOOPS = [
  {
    type: 'run',
    ageDays: 1,
    minutes: 34,
    lat: 38.73,
    lon: -9.19,
    radiusM: 760,
    climbM: 70,
  },
  {
    type: 'hike',
    ageDays: 3,
    minutes: 185,
    lat: 46.62,
    lon: 12.3,
    radiusM: 1300,
    climbM: 520,
  },
  {
    type: 'ride',
    ageDays: 6,
    minutes: 82,
    lat: 38.79,
    lon: -9.42,
    radiusM: 4200,
    climbM: 380,
  },
] as const;

/** Derives the times and the distance of a workout from its route. */
export function createWorkoutRecord(
  sourceId: string,
  type: DeviceWorkout['type'],
  points: RecordedPoint[],
): WorkoutRecord {
  const startTime = points[0]?.timestamp ?? 0;
  const endTime = Math.max(startTime, points.at(-1)?.timestamp ?? 0);
  return {
    workout: {
      sourceId,
      type,
      start: new Date(startTime).toISOString(),
      end: new Date(endTime).toISOString(),
      durationSeconds: Math.round((endTime - startTime) / 1000),
      distanceM: Math.round(measureCumulativeDistancesM(points).at(-1) ?? 0),
    },
    points,
  };
}

function createLoopPoints(
  loop: (typeof SAMPLE_LOOPS)[number],
  ageDays: number,
): RecordedPoint[] {
  const startTime = new Date().setHours(8, 10, 0, 0) - ageDays * DAY_MS;
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const progress = index / (POINT_COUNT - 1);
    const angle = progress * 2 * Math.PI;
    // Harmonics, shifted by ageDays, give each loop an irregular outline of its own.
    const radiusFactor =
      1 +
      0.28 * Math.sin(2 * angle + ageDays) +
      0.16 * Math.sin(5 * angle + 2 * ageDays) +
      0.04 * Math.sin(13 * angle);
    const radiusDegrees = (loop.radiusM * radiusFactor) / METERS_PER_DEGREE;
    const climbFactor = Math.sin(angle / 2) ** 2 + 0.08 * Math.sin(4 * angle);
    return {
      lat: loop.lat + radiusDegrees * Math.sin(angle),
      lon:
        loop.lon +
        (radiusDegrees * Math.cos(angle)) /
          Math.cos(convertToRadians(loop.lat)),
      alt: 90 + loop.climbM * climbFactor,
      timestamp: startTime + Math.round(progress * loop.minutes * 60_000),
    };
  });
}

/** Returns a run, a hike and a ride with routes, a run that needs consent, and one without a route. */
export function createSampleWorkouts(): WorkoutRecord[] {
  const createRun = (sourceId: string, ageDays: number) =>
    createWorkoutRecord(
      sourceId,
      'run',
      createLoopPoints(SAMPLE_LOOPS[0], ageDays),
    );
  return [
    ...SAMPLE_LOOPS.map(loop =>
      createWorkoutRecord(
        `sample-${loop.type}`,
        loop.type,
        createLoopPoints(loop, loop.ageDays),
      ),
    ),
    { ...createRun('sample-consent', 8), requiresConsent: true },
    { workout: createRun('sample-treadmill', 11).workout },
  ];
}
