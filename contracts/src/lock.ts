import { z } from 'zod';

import { timestampSchema } from './common';

export const MINUTE_MS = 60_000;

export const lockSchema = z.object({
  reason: z.enum(['daily_limit_reached', 'quiet_hours_active']),
  unlockAt: timestampSchema,
});
export type Lock = z.infer<typeof lockSchema>;

/** Includes startAt and excludes endAt. */
const intervalSchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
});
export type Interval = z.infer<typeof intervalSchema>;

/** A link's time limits in UTC, so that the app can apply them offline without a time zone database. */
export const lockScheduleSchema = z.object({
  dailyLimitMin: z.int().nullable(),
  days: z.array(intervalSchema),
  quietIntervals: z.array(intervalSchema),
  usedEpochMinutes: z.array(z.int()),
});
export type LockSchedule = z.infer<typeof lockScheduleSchema>;

export function getEpochMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS);
}

export function countMinutesInInterval(
  epochMinutes: number[],
  { startAt, endAt }: Interval,
): number {
  const startMinute = getEpochMinute(Date.parse(startAt));
  const endMinute = getEpochMinute(Date.parse(endAt));
  return epochMinutes.filter(
    minute => minute >= startMinute && minute < endMinute,
  ).length;
}

function findInterval(
  intervals: Interval[],
  timeMs: number,
): Interval | undefined {
  return intervals.find(
    ({ startAt, endAt }) =>
      Date.parse(startAt) <= timeMs && timeMs < Date.parse(endAt),
  );
}

/** The minute that contains timeMs still counts as remaining, so that the last allowed minute can be used in full. */
function countRemainingMinutes(
  { dailyLimitMin, usedEpochMinutes }: LockSchedule,
  day: Interval,
  timeMs: number,
): number {
  if (dailyLimitMin === null) {
    return Infinity;
  }
  const elapsed = { ...day, endAt: new Date(timeMs).toISOString() };
  return dailyLimitMin - countMinutesInInterval(usedEpochMinutes, elapsed);
}

function findSingleLock(schedule: LockSchedule, timeMs: number): Lock | null {
  const day = findInterval(schedule.days, timeMs);
  if (day && countRemainingMinutes(schedule, day, timeMs) <= 0) {
    return { reason: 'daily_limit_reached', unlockAt: day.endAt };
  }
  const quietInterval = findInterval(schedule.quietIntervals, timeMs);
  return quietInterval
    ? { reason: 'quiet_hours_active', unlockAt: quietInterval.endAt }
    : null;
}

/** The lock at timeMs. When the daily limit and quiet hours overlap or adjoin, unlockAt is the end of the last. */
export function calculateLock(
  schedule: LockSchedule,
  timeMs: number,
): Lock | null {
  const lock = findSingleLock(schedule, timeMs);
  if (!lock) {
    return null;
  }
  const adjoiningLock = calculateLock(schedule, Date.parse(lock.unlockAt));
  return { ...lock, unlockAt: (adjoiningLock ?? lock).unlockAt };
}

export interface UpcomingLock {
  reason: Lock['reason'];
  remainingMinutes: number;
}

/** The lock that comes first if the app stays in use from timeMs, at which it is unlocked. */
export function predictNextLock(
  schedule: LockSchedule,
  timeMs: number,
): UpcomingLock | null {
  const countMinutesUntil = (timestamp: string) =>
    getEpochMinute(Date.parse(timestamp)) - getEpochMinute(timeMs);
  const day = findInterval(schedule.days, timeMs);
  const quietInterval = schedule.quietIntervals.find(
    ({ startAt }) => Date.parse(startAt) > timeMs,
  );
  const minutesUntilQuiet = quietInterval
    ? countMinutesUntil(quietInterval.startAt)
    : Infinity;

  if (day) {
    const remainingMinutes = countRemainingMinutes(schedule, day, timeMs);
    if (
      remainingMinutes <
      Math.min(minutesUntilQuiet, countMinutesUntil(day.endAt))
    ) {
      return { reason: 'daily_limit_reached', remainingMinutes };
    }
  }
  return quietInterval
    ? { reason: 'quiet_hours_active', remainingMinutes: minutesUntilQuiet }
    : null;
}
