import type { UsageReport } from '@sameroll/contracts/limits';
import {
  calculateLock,
  getEpochMinute,
  MINUTE_MS,
} from '@sameroll/contracts/lock';

import { runTransaction } from '../db/transaction';
import {
  findLimits,
  type LimitsRow,
  lockParentLinkRow,
} from '../repository/parentLinks';
import {
  deleteUsageBefore,
  insertUsageMinutes,
} from '../repository/usageMinutes';
import type { Dependencies } from './dependencies';
import {
  buildLockSchedule,
  getFirstEpochMinute,
  USAGE_HISTORY_RANGE,
} from './lockSchedule';

/** The report's minutes on the server's clock, ascending, without those in the future or before the history. */
function convertToServerMinutes(
  { sentAt, epochMinutes }: UsageReport,
  currentTime: Date,
): number[] {
  const clockErrorMinutes = Math.round(
    (Date.parse(sentAt) - currentTime.getTime()) / MINUTE_MS,
  );
  const firstMinute = getFirstEpochMinute(currentTime, USAGE_HISTORY_RANGE);
  const lastMinute = getEpochMinute(currentTime.getTime());
  return [...new Set(epochMinutes)]
    .map(minute => minute - clockErrorMinutes)
    .filter(minute => minute >= firstMinute && minute <= lastMinute)
    .sort((first, second) => first - second);
}

/** Drops minutes that are stored already or were locked. Minutes from before the current settings are kept. */
function selectCountedMinutes(
  limits: LimitsRow,
  ascendingMinutes: number[],
  currentTime: Date,
): number[] {
  const schedule = buildLockSchedule(limits, currentTime, USAGE_HISTORY_RANGE);
  const storedMinutes = new Set(limits.usedEpochMinutes);
  const effectiveMinute = getEpochMinute(Date.parse(limits.effectiveAt));
  const countedMinutes: number[] = [];
  for (const minute of ascendingMinutes) {
    const wasLocked =
      minute >= effectiveMinute && calculateLock(schedule, minute * MINUTE_MS);
    if (!wasLocked && !storedMinutes.has(minute)) {
      countedMinutes.push(minute);
      schedule.usedEpochMinutes.push(minute);
    }
  }
  return countedMinutes;
}

/** Stores nothing for a user without a parent. */
export function recordUsage(
  { db, clock }: Dependencies,
  userId: string,
  report: UsageReport,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const minutes = convertToServerMinutes(report, currentTime);
  return runTransaction(db, async transaction => {
    await lockParentLinkRow(transaction, userId);
    const limits = await findLimits(
      transaction,
      userId,
      getFirstEpochMinute(currentTime, USAGE_HISTORY_RANGE),
    );
    if (limits) {
      await insertUsageMinutes(
        transaction,
        userId,
        selectCountedMinutes(limits, minutes, currentTime),
      );
    }
  });
}

export function deleteExpiredUsage({ db, clock }: Dependencies): Promise<void> {
  return deleteUsageBefore(
    db,
    getFirstEpochMinute(clock.getCurrentTime(), USAGE_HISTORY_RANGE),
  );
}
