import type { WorkoutStatistics } from '@sameroll/contracts/workouts';
import moment from 'moment';

export const METRIC_UNITS = {
  distance: { symbol: 'km', meters: 1000 },
  altitude: { symbol: 'm', meters: 1 },
  speedSymbol: 'km/h',
};
export type Units = typeof METRIC_UNITS;

export const IMPERIAL_UNITS: Units = {
  distance: { symbol: 'mi', meters: 1609.344 },
  altitude: { symbol: 'ft', meters: 0.3048 },
  speedSymbol: 'mph',
};

/** The fields that a local and a shared workout have in common. */
export type WorkoutTotals = Omit<WorkoutStatistics, 'elevationGainM'>;

export interface Statistic {
  label: string;
  text: string;
}

/** "Wednesday hike", by the local date of the workout. */
export function formatWorkoutTitle({ start, type }: WorkoutTotals): string {
  return `${moment.parseZone(start).format('dddd')} ${type}`;
}

/** "1 May, 08:10", with the year when it is not the current one. */
export function formatWorkoutDate({ start }: WorkoutTotals): string {
  const time = moment.parseZone(start);
  return time.format(
    time.year() === moment().year() ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm',
  );
}

/** "34:05" or "3:05:00". */
export function formatElapsedTime(seconds: number): string {
  'worklet';
  const totalSeconds = Math.round(seconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const prefix = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}` : minutes;
  return `${prefix}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function formatDistance(distanceM: number, { distance }: Units): string {
  return `${(distanceM / distance.meters).toFixed(1)} ${distance.symbol}`;
}

export function formatAltitude(altitudeM: number, { altitude }: Units): string {
  return `${Math.round(altitudeM / altitude.meters)} ${altitude.symbol}`;
}

/** Returns distance, time, and pace or speed, without those that the health store gave no distance for. */
export function listStatistics(
  { type, distanceM, durationSeconds }: WorkoutTotals,
  units: Units,
): Statistic[] {
  const time = { label: 'Time', text: formatElapsedTime(durationSeconds) };
  if (!distanceM) {
    return [time];
  }
  const distance = {
    label: 'Distance',
    text: formatDistance(distanceM, units),
  };
  if (durationSeconds === 0) {
    return [distance, time];
  }
  const secondsPerUnit = durationSeconds / (distanceM / units.distance.meters);
  const rate =
    type === 'ride'
      ? {
          label: 'Speed',
          text: `${(3600 / secondsPerUnit).toFixed(1)} ${units.speedSymbol}`,
        }
      : {
          label: 'Pace',
          text: `${formatElapsedTime(secondsPerUnit)} /${units.distance.symbol}`,
        };
  return [distance, time, rate];
}

/** "5.2 km · 34:05", or the time alone. */
export function formatTotals(
  { distanceM, durationSeconds }: WorkoutTotals,
  units: Units,
): string {
  const time = formatElapsedTime(durationSeconds);
  return distanceM ? `${formatDistance(distanceM, units)} · ${time}` : time;
}
