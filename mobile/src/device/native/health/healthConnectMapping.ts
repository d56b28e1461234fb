import {
  ExerciseSegmentType,
  ExerciseType,
  type RecordResult,
} from 'react-native-health-connect';
import { z } from 'zod';

import type { DeviceWorkout, RouteResult } from '../../health';
import { createRouteResult } from './routeResult';

export type ExerciseSession = RecordResult<'ExerciseSession'>;

const WORKOUT_TYPE_BY_EXERCISE_TYPE = new Map<number, DeviceWorkout['type']>([
  [ExerciseType.RUNNING, 'run'],
  [ExerciseType.RUNNING_TREADMILL, 'run'],
  [ExerciseType.BIKING, 'ride'],
  [ExerciseType.BIKING_STATIONARY, 'ride'],
  [ExerciseType.HIKING, 'hike'],
]);

// The library's route types differ from what its Kotlin code sends; these schemas describe the latter.
const lengthSchema = z.object({ inMeters: z.number() });
const locationsSchema = z.array(
  z.object({
    time: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    altitude: lengthSchema,
    verticalAccuracy: lengthSchema,
  }),
);
const exerciseRouteSchema = z.object({
  type: z.enum(['DATA', 'NO_DATA', 'CONSENT_REQUIRED']),
  route: z.unknown(),
});

function getElapsedSeconds(interval: {
  startTime: string;
  endTime: string;
}): number {
  return (Date.parse(interval.endTime) - Date.parse(interval.startTime)) / 1000;
}

function getPausedSeconds(session: ExerciseSession): number {
  return (session.segments ?? [])
    .filter(segment => segment.segmentType === ExerciseSegmentType.PAUSE)
    .reduce((total, segment) => total + getElapsedSeconds(segment), 0);
}

/** Returns null for a session that is not a run, ride or hike. Distance is a separate record type. */
export function mapExerciseSession(
  session: ExerciseSession,
): Omit<DeviceWorkout, 'distanceM'> | null {
  const type = WORKOUT_TYPE_BY_EXERCISE_TYPE.get(session.exerciseType);
  const sourceId = session.metadata?.id;
  if (!type || !sourceId) {
    return null;
  }
  return {
    sourceId,
    type,
    start: new Date(session.startTime).toISOString(),
    end: new Date(session.endTime).toISOString(),
    durationSeconds: getElapsedSeconds(session) - getPausedSeconds(session),
  };
}

export function mapRouteLocations(locations: unknown): RouteResult {
  const points = locationsSchema.parse(locations).map(location => {
    // The library sends a missing length as 0 metres.
    const hasAltitude =
      location.altitude.inMeters !== 0 ||
      location.verticalAccuracy.inMeters !== 0;
    return {
      lat: location.latitude,
      lon: location.longitude,
      alt: hasAltitude ? location.altitude.inMeters : null,
      timestamp: Date.parse(location.time),
    };
  });
  return createRouteResult(points);
}

export function mapExerciseRoute(exerciseRoute: unknown): RouteResult {
  const { type, route } = exerciseRouteSchema.parse(exerciseRoute);
  return type === 'CONSENT_REQUIRED'
    ? { status: 'consentRequired' }
    : mapRouteLocations(route);
}
