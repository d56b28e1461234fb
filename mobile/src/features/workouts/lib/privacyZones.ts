import { projectToMeters } from '@sameroll/contracts/routeGeometry';
import type { RoutePoint } from '@sameroll/contracts/workouts';

import type { CleanedRoute } from './cleanRoute';

const PRIVACY_ZONE_RADIUS_M = 300;
const ZONE_MAX_OFFSET_M = 100;

/**
 * Returns the metres east (x) and north (y) from an endpoint to its zone's centre. routePrivacySeed
 * is a random UUID. A user's offset never changes, so averaging many routes cannot remove it.
 */
export function calculateZoneOffset(routePrivacySeed: string) {
  const parseFraction = (hexDigits: string) =>
    parseInt(hexDigits, 16) / 16 ** hexDigits.length;
  const angle = parseFraction(routePrivacySeed.slice(0, 8)) * 2 * Math.PI;
  // The square root distributes the centres evenly over the disc.
  const distanceM =
    Math.sqrt(parseFraction(routePrivacySeed.slice(-8))) * ZONE_MAX_OFFSET_M;
  return { x: distanceM * Math.cos(angle), y: distanceM * Math.sin(angle) };
}

/** Returns the points outside every endpoint's zone, with a gap where the route passes through one. */
export function removePrivacyZones(
  { points, endpoints }: CleanedRoute,
  routePrivacySeed: string,
): RoutePoint[] {
  const offset = calculateZoneOffset(routePrivacySeed);
  const isInsideZone = (point: RoutePoint) =>
    endpoints.some(endpoint => {
      const { x, y } = projectToMeters(endpoint, point);
      return Math.hypot(x - offset.x, y - offset.y) <= PRIVACY_ZONE_RADIUS_M;
    });

  const sharedPoints: RoutePoint[] = [];
  let segmentIndex = -1;
  let previous: RoutePoint | null = null;
  for (const point of points) {
    if (isInsideZone(point)) {
      previous = null;
      continue;
    }
    if (point.segmentIndex !== previous?.segmentIndex) {
      segmentIndex += 1;
    }
    sharedPoints.push({ ...point, segmentIndex });
    previous = point;
  }
  return sharedPoints.length < 2 ? [] : sharedPoints;
}
