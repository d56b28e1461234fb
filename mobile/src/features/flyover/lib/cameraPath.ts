import { convertToRadians } from '@sameroll/contracts/routeGeometry';

import {
  clampValue,
  createFractions,
  mixValues,
  sampleSeries,
  smoothSeries,
} from '../../workouts/lib/series';
import { calculateFitDistanceM, type CameraPose } from './projection';
import { type PointSeries, type RouteModel, samplePoint } from './routeModel';
import {
  FLYOVER_SECONDS,
  getOverviewWeight,
  getRouteProgress,
} from './timeline';

const KEYFRAMES_PER_SECOND = 20;
const KEYFRAME_COUNT = FLYOVER_SECONDS * KEYFRAMES_PER_SECOND + 1;
/** Gives a moving average over 2 s. */
const SMOOTHING_RADIUS = KEYFRAMES_PER_SECOND;
const LOOK_AHEAD_FRACTION = 0.05;
const MAX_TURN_PER_KEYFRAME = convertToRadians(36) / KEYFRAMES_PER_SECOND;
/** The angle between the view and the heading. From straight behind, the curtain would be a line. */
const SIDE_ANGLE = convertToRadians(30);
/** How far the camera circles the route while it flies in and pulls out. */
const OVERVIEW_ORBIT = convertToRadians(25);
const FOLLOW_PITCH = convertToRadians(27);
const OVERVIEW_PITCH = convertToRadians(31);
/** The distance to the marker as a fraction of the route's radiusM. */
const FOLLOW_DISTANCE_RATIO = 1.5;
/** Keeps the marker this many times closer to the centre than the edge of the visible area is. */
const MARKER_MARGIN_FACTOR = 1.3;

/** The camera's pose as series of KEYFRAME_COUNT values. */
export interface CameraPath {
  targets: PointSeries;
  distancesM: number[];
  bearings: number[];
  pitches: number[];
}

const KEYFRAMES = createFractions(KEYFRAME_COUNT).map(fraction => ({
  fraction,
  progress: getRouteProgress(fraction * FLYOVER_SECONDS),
  overviewWeight: getOverviewWeight(fraction * FLYOVER_SECONDS),
}));

function measureHeading(model: RouteModel, progress: number): number {
  const fromProgress = Math.min(progress, 1 - LOOK_AHEAD_FRACTION);
  const from = samplePoint(model, fromProgress);
  const to = samplePoint(model, fromProgress + LOOK_AHEAD_FRACTION);
  return Math.atan2(to.x - from.x, to.y - from.y);
}

/** Turns toward the heading by the shorter way, at a limited rate. The result is unwrapped. */
function planBearings(model: RouteModel): number[] {
  const getIdealBearing = (progress: number, overviewWeight: number) =>
    measureHeading(model, progress) +
    SIDE_ANGLE +
    OVERVIEW_ORBIT * overviewWeight;

  let bearing = getIdealBearing(0, 1);
  const bearings = KEYFRAMES.map(({ progress, overviewWeight }) => {
    const difference = getIdealBearing(progress, overviewWeight) - bearing;
    const turn = Math.atan2(Math.sin(difference), Math.cos(difference));
    bearing += clampValue(turn, -MAX_TURN_PER_KEYFRAME, MAX_TURN_PER_KEYFRAME);
    return bearing;
  });
  return smoothSeries(bearings, SMOOTHING_RADIUS);
}

/** Plans one coordinate of the target: the marker's, smoothed, or overviewValue in the overview. */
function planTargetAxis(
  routeValues: number[],
  overviewValue: number,
): number[] {
  const markerValues = smoothSeries(
    KEYFRAMES.map(({ progress }) => sampleSeries(routeValues, progress)),
    SMOOTHING_RADIUS,
  );
  return KEYFRAMES.map(({ fraction, overviewWeight }) =>
    mixValues(
      sampleSeries(markerValues, fraction),
      overviewValue,
      overviewWeight,
    ),
  );
}

function sampleOrientation(
  path: Omit<CameraPath, 'distancesM'>,
  fraction: number,
): Omit<CameraPose, 'distanceM'> {
  'worklet';
  return {
    target: samplePoint(path.targets, fraction),
    bearing: sampleSeries(path.bearings, fraction),
    pitch: sampleSeries(path.pitches, fraction),
  };
}

/** Fits the whole route into the first and the last keyframe, and the marker into every one. */
function planDistances(
  model: RouteModel,
  path: Omit<CameraPath, 'distancesM'>,
): number[] {
  const curtainPoints = createFractions(model.x.length)
    .map(fraction => samplePoint(model, fraction))
    .flatMap(point => [point, { ...point, z: 0 }]);
  const flyInDistanceM = calculateFitDistanceM(
    curtainPoints,
    sampleOrientation(path, 0),
  );
  const pullOutDistanceM = calculateFitDistanceM(
    curtainPoints,
    sampleOrientation(path, 1),
  );

  const fitMarker = (keyframe: { fraction: number; progress: number }) =>
    calculateFitDistanceM(
      [samplePoint(model, keyframe.progress)],
      sampleOrientation(path, keyframe.fraction),
    );
  const followKeyframes = KEYFRAMES.filter(
    keyframe => keyframe.overviewWeight === 0,
  );
  const followDistanceM = Math.max(
    model.radiusM * FOLLOW_DISTANCE_RATIO,
    Math.max(...followKeyframes.map(fitMarker)) * MARKER_MARGIN_FACTOR,
  );

  return KEYFRAMES.map(keyframe => {
    const overviewDistanceM = Math.max(
      followDistanceM,
      keyframe.progress === 0 ? flyInDistanceM : pullOutDistanceM,
    );
    return Math.max(
      mixValues(followDistanceM, overviewDistanceM, keyframe.overviewWeight),
      fitMarker(keyframe),
    );
  });
}

/** Plans the whole flight once, so that a frame only interpolates and scrubbing has no state. */
export function planCameraPath(model: RouteModel): CameraPath {
  const path = {
    targets: {
      x: planTargetAxis(model.x, 0),
      y: planTargetAxis(model.y, 0),
      z: planTargetAxis(model.z, Math.max(...model.z) / 3),
    },
    bearings: planBearings(model),
    pitches: KEYFRAMES.map(({ overviewWeight }) =>
      mixValues(FOLLOW_PITCH, OVERVIEW_PITCH, overviewWeight),
    ),
  };
  return { ...path, distancesM: planDistances(model, path) };
}

export function getCameraPose(path: CameraPath, seconds: number): CameraPose {
  'worklet';
  const fraction = seconds / FLYOVER_SECONDS;
  return {
    ...sampleOrientation(path, fraction),
    distanceM: sampleSeries(path.distancesM, fraction),
  };
}
