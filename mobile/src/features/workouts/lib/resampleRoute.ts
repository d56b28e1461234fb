import {
  measureCumulativeDistancesM,
  projectRoute,
} from '@sameroll/contracts/routeGeometry';
import type { RoutePoint } from '@sameroll/contracts/workouts';

import { createFractions, sampleSeries, smoothSeries } from './series';

const TRACK_SAMPLE_COUNT = 320;
const ALTITUDE_SMOOTHING_RADIUS = 2;
/** Smaller changes of altitude count as sensor noise. */
const CLIMB_THRESHOLD_M = 3;

/** A route as series of TRACK_SAMPLE_COUNT values, evenly spaced along it. */
export interface Track {
  /** Includes the gaps. */
  lengthM: number;
  eastM: number[];
  northM: number[];
  /** Null when no point has an altitude. */
  altitudesM: number[] | null;
  elapsedSeconds: number[];
  /** False for the first sample, and where a gap lies between a sample and the one before it. */
  isConnected: boolean[];
}

/** Returns the fractional index into distancesM of each sample. */
function locateSamples(distancesM: number[]): number[] {
  const totalM = distancesM.at(-1) ?? 0;
  let index = 0;
  return createFractions(TRACK_SAMPLE_COUNT).map(fraction => {
    const targetM = fraction * totalM;
    while ((distancesM[index + 1] ?? Infinity) < targetM) {
      index += 1;
    }
    const [fromM = 0, toM = 0] = distancesM.slice(index, index + 2);
    return index + (targetM - fromM) / (toM - fromM || 1);
  });
}

/** A point without an altitude takes the last known one. */
function fillAltitudes(route: RoutePoint[]): number[] | null {
  const firstAltitudeM = route.find(point => point.alt !== null)?.alt;
  if (typeof firstAltitudeM !== 'number') {
    return null;
  }
  let altitudeM = firstAltitudeM;
  return route.map(point => {
    altitudeM = point.alt ?? altitudeM;
    return altitudeM;
  });
}

/** route must have at least two points. */
export function resampleRoute(route: RoutePoint[]): Track {
  const distancesM = measureCumulativeDistancesM(route);
  const positions = locateSamples(distancesM);
  const resampleSeries = (values: number[]) =>
    positions.map(position =>
      sampleSeries(values, position / (route.length - 1)),
    );
  const { eastM, northM } = projectRoute(route);
  const altitudesM = fillAltitudes(route);

  return {
    lengthM: distancesM.at(-1) ?? 0,
    eastM: resampleSeries(eastM),
    northM: resampleSeries(northM),
    altitudesM:
      altitudesM &&
      smoothSeries(resampleSeries(altitudesM), ALTITUDE_SMOOTHING_RADIUS),
    elapsedSeconds: resampleSeries(route.map(point => point.t)),
    isConnected: positions.map((position, index) => {
      const pointBefore = route[Math.floor(positions[index - 1] ?? -1)];
      const pointAfter = route[Math.ceil(position)];
      return pointBefore?.segmentIndex === pointAfter?.segmentIndex;
    }),
  };
}

/** Sums the climbs, without those across a gap. */
export function measureElevationGainM({
  altitudesM,
  isConnected,
}: Track): number | null {
  if (!altitudesM) {
    return null;
  }
  let gainM = 0;
  let referenceM = 0;
  altitudesM.forEach((altitudeM, index) => {
    if (!isConnected[index] || altitudeM < referenceM) {
      referenceM = altitudeM;
    } else if (altitudeM - referenceM >= CLIMB_THRESHOLD_M) {
      gainM += altitudeM - referenceM;
      referenceM = altitudeM;
    }
  });
  return Math.round(gainM);
}
