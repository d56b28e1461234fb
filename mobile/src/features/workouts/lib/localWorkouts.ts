import moment from 'moment';

import type { DeviceWorkout } from '../../../device/health';

const DUPLICATE_MIN_OVERLAP = 0.5;

/** A workout in the health store. Its start and end have the device's UTC offset. */
export interface LocalWorkout extends DeviceWorkout {
  /** The sourceId of each app's recording of it. Any of them can hold the route. */
  recordingIds: string[];
}

function isSameWorkout(first: DeviceWorkout, second: DeviceWorkout): boolean {
  const startTimes = [Date.parse(first.start), Date.parse(second.start)];
  const endTimes = [Date.parse(first.end), Date.parse(second.end)];
  const intersectionMs = Math.min(...endTimes) - Math.max(...startTimes);
  const unionMs = Math.max(...endTimes) - Math.min(...startTimes);
  return intersectionMs >= unionMs * DUPLICATE_MIN_OVERLAP;
}

/** Merges the recordings that several apps made of one workout. recordings must be ordered by start. */
export function mergeRecordings(recordings: DeviceWorkout[]): LocalWorkout[] {
  const workouts: LocalWorkout[] = [];
  for (const recording of recordings) {
    const previous = workouts.at(-1);
    if (previous && isSameWorkout(previous, recording)) {
      previous.recordingIds.push(recording.sourceId);
      if (previous.distanceM === null) {
        previous.distanceM = recording.distanceM;
        previous.durationSeconds = recording.durationSeconds;
      }
    } else {
      workouts.push({
        ...recording,
        start: moment(recording.start).format(),
        end: moment(recording.end).format(),
        recordingIds: [recording.sourceId],
      });
    }
  }
  return workouts;
}
