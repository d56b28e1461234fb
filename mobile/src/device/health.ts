import type { WorkoutType } from '@sameroll/contracts/workouts';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RecordedPoint extends Coordinate {
  /** Metres above sea level. */
  alt: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface DeviceWorkout {
  sourceId: string;
  type: WorkoutType;
  start: string;
  end: string;
  durationSeconds: number;
  distanceM: number | null;
}

export interface WorkoutPage {
  items: DeviceWorkout[];
  nextCursor: string | null;
}

export type RouteResult =
  | { status: 'available'; points: RecordedPoint[] }
  | { status: 'missing' }
  | { status: 'consentRequired' };

/** HealthKit hides a denial, so on iOS it looks like 'granted' with no workouts. */
export type HealthPermission =
  'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface HealthStore {
  getPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  openSettings(): Promise<void>;
  /** Runs, rides and hikes, newest first. */
  listWorkouts(cursor: string | null): Promise<WorkoutPage>;
  readRoute(sourceId: string): Promise<RouteResult>;
  /** Shows the system's consent prompt for one route. */
  requestRoute(sourceId: string): Promise<RouteResult>;
}

export interface RouteMapProps {
  segments: Coordinate[][];
  strokeColor: string;
  style: StyleProp<ViewStyle>;
}
