import type { CaptureDestination } from '../../../offline/DraftStore';

/** "For Lake crew", "For your run". */
export function describeDestination(destination: CaptureDestination): string {
  return destination.kind === 'workout'
    ? `For your ${destination.workoutType}`
    : `For ${destination.name}`;
}
