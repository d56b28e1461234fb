import {
  downsampleRoute,
  measureCumulativeDistancesM,
  measureDistanceM,
} from '@sameroll/contracts/routeGeometry';
import {
  ALTITUDE_LIMIT_M,
  ROUTE_MAX_POINT_COUNT,
  type RoutePoint,
  WORKOUT_MAX_DURATION_SECONDS,
} from '@sameroll/contracts/workouts';

import type { Coordinate, RecordedPoint } from '../../../device/health';
import { splitAtGaps } from './splitAtGaps';

// Spikes and gaps are measured against the median step and not by speed, which broken timestamps would falsify.
const SPIKE = { minDistanceM: 30, minStepCount: 5, maxPointCount: 5 };
const GAP = { minDistanceM: 250, minStepCount: 15 };
const DUPLICATE_MAX_DISTANCE_M = 0.2;
const MAIN_SEGMENT_MIN_LENGTH_M = 300;

export interface CleanedRoute {
  points: RoutePoint[];
  /** Every position that can be the true start or end. */
  endpoints: Coordinate[];
}

/** A receiver without a fix reports 0, 0. */
function hasValidPosition({ lat, lon }: Coordinate): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  );
}

function removeDuplicates(points: RecordedPoint[]): RecordedPoint[] {
  const keptPoints: RecordedPoint[] = [];
  for (const point of points) {
    const previous = keptPoints.at(-1);
    if (
      !previous ||
      measureDistanceM(previous, point) > DUPLICATE_MAX_DISTANCE_M
    ) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

function measureMedianStepM(points: Coordinate[]): number {
  const stepsM = points
    .map((point, index) => measureDistanceM(points[index - 1] ?? point, point))
    .sort((a, b) => a - b);
  return stepsM[Math.floor(stepsM.length / 2)] ?? 0;
}

/** A spike is a jump of more than thresholdM after which the route comes most of the way back. */
function removeSpikes(
  points: RecordedPoint[],
  thresholdM: number,
): RecordedPoint[] {
  const keptPoints: RecordedPoint[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1) ?? point;
    const jumpM = measureDistanceM(previous, point);
    const isSpike =
      jumpM > thresholdM &&
      points
        .slice(index + 1, index + 1 + SPIKE.maxPointCount)
        .some(next => measureDistanceM(previous, next) < jumpM / 2);
    if (!isSpike) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}

/** A spike at the start or the end has a neighbour on one side only, so it appears as a short segment of its own. */
function removeOutlierSegments(segments: RecordedPoint[][]): RecordedPoint[][] {
  const longSegments = segments.filter(
    segment => segment.length > SPIKE.maxPointCount,
  );
  return longSegments.length > 0 ? longSegments : segments;
}

/** Returns the seconds since the start for each point. With broken timestamps it assumes a constant speed. */
function calculateElapsedSeconds(
  points: RecordedPoint[],
  durationSeconds: number,
): number[] {
  const startTime = points[0]?.timestamp ?? 0;
  const seconds = points.map(point => (point.timestamp - startTime) / 1000);
  const totalSeconds = seconds.at(-1) ?? 0;
  const isOrdered = seconds.every(
    (value, index) => value >= (seconds[index - 1] ?? 0),
  );
  if (
    isOrdered &&
    totalSeconds > 0 &&
    totalSeconds <= WORKOUT_MAX_DURATION_SECONDS
  ) {
    return seconds;
  }
  const distancesM = measureCumulativeDistancesM(points);
  const totalM = distancesM.at(-1) || 1;
  return distancesM.map(distanceM => (distanceM / totalM) * durationSeconds);
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** A recording can begin or end with fixes far from the user, so each reading of it contributes its two ends. */
function listEndpoints(
  recordedPoints: Coordinate[],
  segments: Coordinate[][],
): Coordinate[] {
  const mainSegments = segments.filter(
    segment =>
      (measureCumulativeDistancesM(segment).at(-1) ?? 0) >
      MAIN_SEGMENT_MIN_LENGTH_M,
  );
  return [recordedPoints, segments.flat(), mainSegments.flat()].flatMap(
    points => [...points.slice(0, 1), ...points.slice(-1)],
  );
}

/** Returns at most ROUTE_MAX_POINT_COUNT drawable points, or null when the recording has fewer than two. */
export function cleanRoute(
  recordedPoints: RecordedPoint[],
  durationSeconds: number,
): CleanedRoute | null {
  const validPoints = removeDuplicates(recordedPoints.filter(hasValidPosition));
  const stepM = measureMedianStepM(validPoints);
  const spikeM = Math.max(SPIKE.minDistanceM, SPIKE.minStepCount * stepM);
  const gapM = Math.max(GAP.minDistanceM, GAP.minStepCount * stepM);
  const segments = removeOutlierSegments(
    splitAtGaps(
      removeSpikes(validPoints, spikeM),
      (previous, next) => measureDistanceM(previous, next) > gapM,
    ),
  );
  const keptPoints = segments.flat();
  if (keptPoints.length < 2) {
    return null;
  }

  const segmentIndexes = segments.flatMap((segment, index) =>
    segment.map(() => index),
  );
  const seconds = calculateElapsedSeconds(keptPoints, durationSeconds);
  const points = keptPoints.map(({ lat, lon, alt }, index) => ({
    lat: roundToDecimals(lat, 6),
    lon: roundToDecimals(lon, 6),
    alt:
      alt !== null && Math.abs(alt) <= ALTITUDE_LIMIT_M
        ? roundToDecimals(alt, 1)
        : null,
    t: Math.round(seconds[index] ?? 0),
    segmentIndex: segmentIndexes[index] ?? 0,
  }));
  return {
    points: downsampleRoute(points, ROUTE_MAX_POINT_COUNT),
    endpoints: listEndpoints(validPoints, segments),
  };
}
