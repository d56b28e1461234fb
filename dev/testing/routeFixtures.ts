import type { RecordedPoint } from '../../mobile/src/device/health';
import { createFractions } from '../../mobile/src/features/workouts/lib/series';
import { offsetCoordinate } from '../fakes/sampleWorkouts';

export const ORIGIN = { lat: 52.37, lon: 4.9 };
const START_TIME = Date.parse('2026-05-06T12:00:00Z');

/** Returns the metres east and north of the origin, and the altitude, for progress from 0 to 1. */
type RouteShape = (
  progress: number,
) => [eastM: number, northM: number, alt?: number | null];

/** Records pointCount points of a shape, one each second. */
export function recordRoute(
  getPosition: RouteShape,
  { pointCount = 501, origin = ORIGIN } = {},
): RecordedPoint[] {
  return createFractions(pointCount).map((progress, index) => {
    const [eastM, northM, alt = 10] = getPosition(progress);
    return {
      ...offsetCoordinate(origin, eastM, northM),
      alt,
      timestamp: START_TIME + index * 1000,
    };
  });
}

/** 2 km to the north, with a point every 4 m. */
export function recordStraightRoute(): RecordedPoint[] {
  return recordRoute(progress => [0, progress * 2000]);
}
