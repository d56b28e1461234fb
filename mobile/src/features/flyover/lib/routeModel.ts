import type { Track } from '../../workouts/lib/resampleRoute';
import { sampleSeries } from '../../workouts/lib/series';
import type { WorldPoint } from './projection';

const ALTITUDE_EXAGGERATION = 1.5;
const MIN_RADIUS_M = 50;
/** The height of the lowest point as a fraction of radiusM, so that a flat route has a curtain too. */
const BASE_HEIGHT_RATIO = 0.1;

export interface PointSeries {
  x: number[];
  y: number[];
  z: number[];
}

/** The route in world coordinates, centred on the origin. */
export interface RouteModel extends PointSeries {
  isConnected: boolean[];
  radiusM: number;
}

export function buildRouteModel({
  eastM,
  northM,
  altitudesM,
  isConnected,
}: Track): RouteModel {
  const radiusM = Math.max(
    MIN_RADIUS_M,
    ...eastM.map((x, index) => Math.hypot(x, northM[index] ?? 0)),
  );
  const heightsM = altitudesM ?? eastM.map(() => 0);
  const lowestM = Math.min(...heightsM);
  return {
    x: eastM,
    y: northM,
    z: heightsM.map(
      heightM =>
        (heightM - lowestM) * ALTITUDE_EXAGGERATION +
        radiusM * BASE_HEIGHT_RATIO,
    ),
    isConnected,
    radiusM,
  };
}

export function samplePoint(series: PointSeries, fraction: number): WorldPoint {
  'worklet';
  return {
    x: sampleSeries(series.x, fraction),
    y: sampleSeries(series.y, fraction),
    z: sampleSeries(series.z, fraction),
  };
}
