import {
  formatAltitude,
  formatDistance,
  formatElapsedTime,
  type Units,
  type WorkoutTotals,
} from '../../workouts/lib/formatWorkout';
import type { Track } from '../../workouts/lib/resampleRoute';
import { sampleSeries } from '../../workouts/lib/series';

export interface ReadoutSeries {
  distancesM: number[];
  altitudesM: number[] | null;
  elapsedSeconds: number[];
}

/** Returns the distance up to each sample, without the gaps. */
function measureRecordedDistancesM({ isConnected, lengthM }: Track): number[] {
  const stepM = lengthM / (isConnected.length - 1);
  let totalM = 0;
  return isConnected.map(isRecorded => {
    totalM += isRecorded ? stepM : 0;
    return totalM;
  });
}

function scaleToTotal(values: number[], total: number): number[] {
  const first = sampleSeries(values, 0);
  const range = sampleSeries(values, 1) - first || 1;
  return values.map(value => ((value - first) / range) * total);
}

/** Scales distance and time so that the flyover ends at the health store's totals. */
export function buildReadoutSeries(
  track: Track,
  workout: WorkoutTotals,
): ReadoutSeries {
  const distancesM = measureRecordedDistancesM(track);
  return {
    distancesM: workout.distanceM
      ? scaleToTotal(distancesM, workout.distanceM)
      : distancesM,
    altitudesM: track.altitudesM,
    elapsedSeconds: scaleToTotal(track.elapsedSeconds, workout.durationSeconds),
  };
}

/** "2.5 km, 14:10, elevation 120 m" */
export function describePosition(
  series: ReadoutSeries,
  progress: number,
  units: Units,
): string {
  const parts = [
    formatDistance(sampleSeries(series.distancesM, progress), units),
    formatElapsedTime(sampleSeries(series.elapsedSeconds, progress)),
  ];
  if (series.altitudesM) {
    const altitudeM = sampleSeries(series.altitudesM, progress);
    parts.push(`elevation ${formatAltitude(altitudeM, units)}`);
  }
  return parts.join(', ');
}
