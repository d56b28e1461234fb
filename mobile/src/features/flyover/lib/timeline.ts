import { clampValue } from '../../workouts/lib/series';

const FLY_IN_SECONDS = 2.5;
const FOLLOW_SECONDS = 20;
const PULL_OUT_SECONDS = 3.5;
export const FLYOVER_SECONDS =
  FLY_IN_SECONDS + FOLLOW_SECONDS + PULL_OUT_SECONDS;

/** Returns the fraction of the route that the marker has travelled. */
export function getRouteProgress(seconds: number): number {
  'worklet';
  return clampValue((seconds - FLY_IN_SECONDS) / FOLLOW_SECONDS, 0, 1);
}

/** The inverse of getRouteProgress. */
export function getSecondsAtProgress(progress: number): number {
  'worklet';
  return FLY_IN_SECONDS + clampValue(progress, 0, 1) * FOLLOW_SECONDS;
}

/** Returns 1 when the camera shows the whole route and 0 while it follows the marker, eased in between. */
export function getOverviewWeight(seconds: number): number {
  const weight = Math.max(
    0,
    1 - seconds / FLY_IN_SECONDS,
    1 - (FLYOVER_SECONDS - seconds) / PULL_OUT_SECONDS,
  );
  return (1 - Math.cos(weight * Math.PI)) / 2;
}
