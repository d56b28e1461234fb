import type { RoutePoint } from './workouts';

export const METERS_PER_DEGREE = 111_195;
export const OUTLINE_SIZE = 999;
/** Keeps the outline that a post embeds under 800 bytes. */
const OUTLINE_POINT_COUNT = 96;

type Position = Pick<RoutePoint, 'lat' | 'lon'>;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

/** Returns the metres east (x) and north (y) of origin, by the shorter way around longitude 180. */
export function projectToMeters(origin: Position, position: Position) {
  const eastDegrees = wrapLongitude(position.lon - origin.lon);
  return {
    x: eastDegrees * METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat)),
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function measureDistanceM(from: Position, to: Position): number {
  const { x, y } = projectToMeters(from, to);
  return Math.hypot(x, y);
}

/** Returns the distance along positions from the first one to each. */
export function measureCumulativeDistancesM(positions: Position[]): number[] {
  let totalM = 0;
  return positions.map((position, index) => {
    totalM += measureDistanceM(positions[index - 1] ?? position, position);
    return totalM;
  });
}

function centerValues(values: number[]): number[] {
  const center = (Math.min(...values) + Math.max(...values)) / 2;
  return values.map(value => value - center);
}

/** Returns the metres east and north of the centre of the route's bounding box, for each point. */
export function projectRoute(route: RoutePoint[]) {
  const offsets = route.map(point => projectToMeters(route[0] ?? point, point));
  return {
    eastM: centerValues(offsets.map(({ x }) => x)),
    northM: centerValues(offsets.map(({ y }) => y)),
  };
}

/** Selects at most maxPointCount of the route's own points, evenly spaced by distance. */
export function downsampleRoute(
  route: RoutePoint[],
  maxPointCount: number,
): RoutePoint[] {
  if (route.length <= maxPointCount) {
    return route;
  }
  const distancesM = measureCumulativeDistancesM(route);
  const totalM = distancesM.at(-1) || 1;
  const bucketIndexes = distancesM.map(distanceM =>
    Math.floor((distanceM / totalM) * (maxPointCount - 1)),
  );
  return route.filter(
    (_, index) => bucketIndexes[index] !== bucketIndexes[index - 1],
  );
}

/** Returns an SVG path of the route, north up and centred in a square of OUTLINE_SIZE, or null for an empty route. */
export function buildRouteOutline(
  route: RoutePoint[],
  maxPointCount = OUTLINE_POINT_COUNT,
): string | null {
  if (route.length === 0) {
    return null;
  }
  const points = downsampleRoute(route, maxPointCount);
  const { eastM, northM } = projectRoute(points);
  const extentM = 2 * Math.max(1, ...eastM, ...northM);
  const scaleOffset = (offsetM = 0) =>
    Math.round((0.5 + offsetM / extentM) * OUTLINE_SIZE);

  return points
    .map(({ segmentIndex }, index) => {
      const isConnected = segmentIndex === points[index - 1]?.segmentIndex;
      const x = scaleOffset(eastM[index]);
      const y = OUTLINE_SIZE - scaleOffset(northM[index]);
      return `${isConnected ? 'L' : 'M'}${x} ${y}`;
    })
    .join('');
}
