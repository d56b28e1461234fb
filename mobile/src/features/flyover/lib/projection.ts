import { mixValues } from '../../workouts/lib/series';

/** Metres east (x), north (y) and above the ground (z). */
export interface WorldPoint {
  x: number;
  y: number;
  z: number;
}

/** Metres from the camera along its own axes. */
export interface CameraPoint {
  right: number;
  up: number;
  depth: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface CameraPose {
  target: WorldPoint;
  distanceM: number;
  /** Radians clockwise from north. */
  bearing: number;
  /** Radians below the horizon. */
  pitch: number;
}

export interface Viewport {
  /** Where the camera's target appears. */
  center: ScreenPoint;
  focalLength: number;
}

/** The part of the screen that no control covers. */
export interface VisibleArea {
  y: number;
  width: number;
  height: number;
}

/** How far from the viewport's centre a point stays inside the visible area, in focal lengths. */
const VISIBLE_EXTENT = { side: 0.44, above: 0.56, below: 0.4 };

export function createViewport({ y, width, height }: VisibleArea): Viewport {
  return {
    center: { x: width / 2, y: y + height * 0.6 },
    focalLength: Math.min(width, height * 0.85),
  };
}

export function createCameraTransform({
  target,
  distanceM,
  bearing,
  pitch,
}: CameraPose): (point: WorldPoint) => CameraPoint {
  'worklet';
  const sinBearing = Math.sin(bearing);
  const cosBearing = Math.cos(bearing);
  const sinPitch = Math.sin(pitch);
  const cosPitch = Math.cos(pitch);
  return point => {
    const east = point.x - target.x;
    const north = point.y - target.y;
    const height = point.z - target.z;
    const ahead = east * sinBearing + north * cosBearing;
    return {
      right: east * cosBearing - north * sinBearing,
      up: ahead * sinPitch + height * cosPitch,
      depth: distanceM + ahead * cosPitch - height * sinPitch,
    };
  };
}

/** point.depth must be positive. */
export function projectToScreen(
  point: CameraPoint,
  viewport: Viewport,
): ScreenPoint {
  'worklet';
  const scale = viewport.focalLength / point.depth;
  return {
    x: viewport.center.x + point.right * scale,
    y: viewport.center.y - point.up * scale,
  };
}

/** Returns the part of a line that is at least nearDepth in front of the camera: two points or none. */
export function clipLine(
  from: CameraPoint,
  to: CameraPoint,
  nearDepth: number,
): CameraPoint[] {
  'worklet';
  const visibleEnds = [from, to].filter(point => point.depth >= nearDepth);
  if (visibleEnds.length === 1) {
    const weight = (nearDepth - from.depth) / (to.depth - from.depth);
    visibleEnds.push({
      right: mixValues(from.right, to.right, weight),
      up: mixValues(from.up, to.up, weight),
      depth: nearDepth,
    });
  }
  return visibleEnds;
}

/** Returns the smallest distanceM at which every point is inside the visible area. */
export function calculateFitDistanceM(
  points: WorldPoint[],
  pose: Omit<CameraPose, 'distanceM'>,
): number {
  const distancesM = points
    .map(createCameraTransform({ ...pose, distanceM: 0 }))
    .map(
      ({ right, up, depth }) =>
        Math.max(
          Math.abs(right) / VISIBLE_EXTENT.side,
          up / VISIBLE_EXTENT.above,
          -up / VISIBLE_EXTENT.below,
        ) - depth,
    );
  return Math.max(...distancesM);
}
