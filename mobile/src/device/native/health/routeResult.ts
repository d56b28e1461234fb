import type { RecordedPoint, RouteResult } from '../../health';

export function createRouteResult(points: RecordedPoint[]): RouteResult {
  return points.length > 0
    ? { status: 'available', points }
    : { status: 'missing' };
}
