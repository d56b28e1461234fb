import { type CameraPath, getCameraPose } from './cameraPath';
import {
  type CameraPoint,
  clipLine,
  createCameraTransform,
  projectToScreen,
  type ScreenPoint,
  type Viewport,
  type WorldPoint,
} from './projection';
import { type RouteModel, samplePoint } from './routeModel';
import { getRouteProgress } from './timeline';

// These functions run on the UI thread. A worklet is not hoisted, so each is defined before its callers.

const NEAR_PLANE_RATIO = 0.04;
const GRID_CELLS_PER_RADIUS = 5;
const GRID_HALF_CELL_COUNT = 36;
const SAMPLES_PER_DROP_LINE = 3;
const OFFSCREEN_POINT = { x: -1000, y: -1000 };

export const CURTAIN_TOP = { x: 0, y: 0 };
export const CURTAIN_BOTTOM = { x: 0, y: 1 };

interface Projection {
  transformPoint: (point: WorldPoint) => CameraPoint;
  nearDepth: number;
  viewport: Viewport;
}

/** A point of the route and the ground below it. */
interface Column {
  top: ScreenPoint;
  ground: ScreenPoint;
  isConnected: boolean;
  hasDropLine: boolean;
}

/** The drawing of the travelled or the remaining part of the route. */
interface RouteShapes {
  /** An SVG path. */
  line: string;
  /** An SVG path. */
  groundLine: string;
  /** Dots that show where the marker crosses a gap. */
  gapDots: ScreenPoint[];
  /** A triangle strip between line and groundLine. */
  curtain: ScreenPoint[];
  /** CURTAIN_TOP or CURTAIN_BOTTOM for each vertex of curtain. */
  curtainTextures: ScreenPoint[];
  /** The two ends of each vertical line in the curtain. */
  dropLines: ScreenPoint[];
}

/** Plain data in screen coordinates, so that a frame allocates no Skia object. */
export interface Frame {
  horizonY: number;
  /** The two ends of each line. */
  grid: ScreenPoint[];
  travelled: RouteShapes;
  remaining: RouteShapes;
  start: ScreenPoint;
  marker: ScreenPoint;
  markerGround: ScreenPoint;
}

/** Returns null behind the near plane. The camera looks down, so the ground is always deeper than the top. */
function projectColumn(
  { transformPoint, nearDepth, viewport }: Projection,
  model: RouteModel,
  position: number,
): Column | null {
  'worklet';
  const point = samplePoint(model, position / (model.x.length - 1));
  const top = transformPoint(point);
  if (top.depth < nearDepth) {
    return null;
  }
  const ground = transformPoint({ x: point.x, y: point.y, z: 0 });
  return {
    top: projectToScreen(top, viewport),
    ground: projectToScreen(ground, viewport),
    isConnected: model.isConnected[Math.ceil(position)] === true,
    hasDropLine: position % SAMPLES_PER_DROP_LINE === 0,
  };
}

function formatPoint({ x, y }: ScreenPoint): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildRouteShapes(columns: (Column | null)[]): RouteShapes {
  'worklet';
  let line = '';
  let groundLine = '';
  // Skia rejects an empty list of points.
  const curtain = [OFFSCREEN_POINT, OFFSCREEN_POINT];
  const gapDots = [OFFSCREEN_POINT];
  const dropLines = [OFFSCREEN_POINT, OFFSCREEN_POINT];

  columns.forEach((column, index) => {
    const previous = columns[index - 1];
    if (!previous || !column) {
      return;
    }
    if (!column.isConnected) {
      if (column.hasDropLine) {
        gapDots.push(column.top);
      }
      return;
    }
    const stripEnd = curtain[curtain.length - 1] ?? OFFSCREEN_POINT;
    if (stripEnd !== previous.ground) {
      line += `M${formatPoint(previous.top)}`;
      groundLine += `M${formatPoint(previous.ground)}`;
      // Repeated vertices make triangles without area, which carry the strip across a gap.
      curtain.push(stripEnd, previous.top, previous.top, previous.ground);
    }
    line += `L${formatPoint(column.top)}`;
    groundLine += `L${formatPoint(column.ground)}`;
    curtain.push(column.top, column.ground);
    if (column.hasDropLine) {
      dropLines.push(column.top, column.ground);
    }
  });

  const curtainTextures = curtain.map((_, index) =>
    index % 2 === 0 ? CURTAIN_TOP : CURTAIN_BOTTOM,
  );
  return { line, groundLine, gapDots, curtain, curtainTextures, dropLines };
}

function buildGrid(
  { transformPoint, nearDepth, viewport }: Projection,
  radiusM: number,
): ScreenPoint[] {
  'worklet';
  const cellM = radiusM / GRID_CELLS_PER_RADIUS;
  const edgeM = cellM * GRID_HALF_CELL_COUNT;
  const transformGround = (x: number, y: number) =>
    transformPoint({ x, y, z: 0 });
  const ends: CameraPoint[] = [];
  for (
    let index = -GRID_HALF_CELL_COUNT;
    index <= GRID_HALF_CELL_COUNT;
    index++
  ) {
    const offsetM = index * cellM;
    ends.push(
      ...clipLine(
        transformGround(offsetM, -edgeM),
        transformGround(offsetM, edgeM),
        nearDepth,
      ),
      ...clipLine(
        transformGround(-edgeM, offsetM),
        transformGround(edgeM, offsetM),
        nearDepth,
      ),
    );
  }
  return ends.map(point => projectToScreen(point, viewport));
}

export function buildFrame(
  model: RouteModel,
  cameraPath: CameraPath,
  viewport: Viewport,
  seconds: number,
): Frame {
  'worklet';
  const pose = getCameraPose(cameraPath, seconds);
  const projection = {
    transformPoint: createCameraTransform(pose),
    nearDepth: pose.distanceM * NEAR_PLANE_RATIO,
    viewport,
  };
  const columns = model.x.map((_, index) =>
    projectColumn(projection, model, index),
  );
  const markerPosition = getRouteProgress(seconds) * (columns.length - 1);
  const marker = projectColumn(projection, model, markerPosition);
  const travelledCount = Math.floor(markerPosition) + 1;

  return {
    horizonY: viewport.center.y - viewport.focalLength * Math.tan(pose.pitch),
    grid: buildGrid(projection, model.radiusM),
    travelled: buildRouteShapes([...columns.slice(0, travelledCount), marker]),
    remaining: buildRouteShapes([marker, ...columns.slice(travelledCount)]),
    start: columns[0]?.top ?? OFFSCREEN_POINT,
    marker: marker?.top ?? OFFSCREEN_POINT,
    markerGround: marker?.ground ?? OFFSCREEN_POINT,
  };
}
