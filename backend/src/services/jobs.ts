import { unlockWorkersLockedBefore } from '../repository/jobs';
import { subtractDuration } from '../utils/time';
import type { Dependencies } from './dependencies';

export const JOB_LOCK_TIMEOUT_MINUTES = 5;

/** Releases the jobs of a process that died, which graphile-worker itself does only after 4 hours. */
export function unlockAbandonedJobs({
  db,
  clock,
}: Dependencies): Promise<void> {
  return unlockWorkersLockedBefore(
    db,
    subtractDuration(clock.getCurrentTime(), {
      minutes: JOB_LOCK_TIMEOUT_MINUTES,
    }),
  );
}
