import type { Feature } from '@sameroll/contracts/limits';
import { calculateLock, type Lock } from '@sameroll/contracts/lock';

import { isMediaInChat } from '../repository/media';
import { findLimits } from '../repository/parentLinks';
import { ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { buildLockSchedule, getFirstEpochMinute } from './lockSchedule';

// Today's limit can adjoin quiet hours that start at midnight.
const LOCK_RANGE = { pastDayCount: 0, futureDayCount: 1 };

/** What applies to the user at this moment, from one query. */
export async function getActiveRestrictions(
  { db, clock }: Dependencies,
  userId: string,
): Promise<{ disabled: Feature[]; lock: Lock | null }> {
  const currentTime = clock.getCurrentTime();
  const limits = await findLimits(
    db,
    userId,
    getFirstEpochMinute(currentTime, LOCK_RANGE),
  );
  if (!limits) {
    return { disabled: [], lock: null };
  }
  const schedule = buildLockSchedule(limits, currentTime, LOCK_RANGE);
  return {
    disabled: limits.disabled,
    lock: calculateLock(schedule, currentTime.getTime()),
  };
}

export function createLockError({ reason, unlockAt }: Lock): ServiceError {
  return new ServiceError(
    reason,
    `a parental limit refuses this request until ${unlockAt}`,
    { unlockAt },
  );
}

/** A locked teen can load only the images in their chats. */
export async function assertMediaUnlocked(
  dependencies: Dependencies,
  userId: string,
  mediaKey: string,
): Promise<void> {
  const { lock } = await getActiveRestrictions(dependencies, userId);
  if (lock && !(await isMediaInChat(dependencies.db, userId, mediaKey))) {
    throw createLockError(lock);
  }
}
