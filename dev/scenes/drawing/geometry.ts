import type { Point, ScenePainter } from './ScenePainter';

const MIN_SEGMENT_LENGTH = 2;

export function getPointOnCircle(
  [x, y]: Point,
  radius: number,
  turnFraction: number,
): Point {
  const angle = turnFraction * 2 * Math.PI;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Returns count evenly spaced values from 0 up to, but not including, 1. */
export function listFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / count);
}

/** Returns SVG path data for an open polyline. */
export function formatPolyline(points: readonly Point[]): string {
  return `M${points.join('L')}`;
}

/**
 * Returns SVG path data that follows coordinates ("x,y x,y …") with the irregular edge of rock,
 * by midpoint displacement. roughness is the largest displacement per unit of segment length.
 */
export function createRoughLine(
  painter: ScenePainter,
  coordinates: string,
  roughness: number,
): string {
  function subdivideSegment(start: Point, end: Point): Point[] {
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    if (length < MIN_SEGMENT_LENGTH) {
      return [end];
    }
    const displacement = painter.getRandom(-roughness, roughness);
    const midpoint: Point = [
      (start[0] + end[0]) / 2 + (end[1] - start[1]) * displacement,
      (start[1] + end[1]) / 2 - (end[0] - start[0]) * displacement,
    ];
    return [
      ...subdivideSegment(start, midpoint),
      ...subdivideSegment(midpoint, end),
    ];
  }

  const points = coordinates.split(' ').map((pair): Point => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
  return formatPolyline(
    points.flatMap((point, index) =>
      subdivideSegment(points[index - 1] ?? point, point),
    ),
  );
}
