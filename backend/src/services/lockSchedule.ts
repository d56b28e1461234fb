import {
  getEpochMinute,
  type Interval,
  type LockSchedule,
} from '@sameroll/contracts/lock';
import moment from 'moment-timezone';

import type { LimitsRow } from '../repository/parentLinks';
import { getLocalDate, subtractDuration } from '../utils/time';

/** Local days before and after today. */
interface DayRange {
  pastDayCount: number;
  futureDayCount: number;
}

export const USAGE_HISTORY_RANGE = { pastDayCount: 6, futureDayCount: 0 };

function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

export function listLocalDates(
  timeZone: string,
  currentTime: Date,
  { pastDayCount, futureDayCount }: DayRange,
): string[] {
  const today = getLocalDate(currentTime, timeZone);
  return Array.from({ length: pastDayCount + 1 + futureDayCount }, (_, index) =>
    addDays(today, index - pastDayCount),
  );
}

/** From startTime on date to the next endTime. Both are HH:mm on the wall clock, so a clock change alters the length. */
function buildLocalInterval(
  timeZone: string,
  date: string,
  startTime: string,
  endTime: string,
): Interval {
  const endDate = endTime > startTime ? date : addDays(date, 1);
  return {
    startAt: moment.tz(`${date}T${startTime}`, timeZone).toISOString(),
    endAt: moment.tz(`${endDate}T${endTime}`, timeZone).toISOString(),
  };
}

export function buildDayInterval(timeZone: string, date: string): Interval {
  return buildLocalInterval(timeZone, date, '00:00', '00:00');
}

/** A minute that precedes range in every time zone, with a margin for a clock change. */
export function getFirstEpochMinute(
  currentTime: Date,
  { pastDayCount }: DayRange,
): number {
  const duration = { days: pastDayCount + 1, hours: 2 };
  return getEpochMinute(subtractDuration(currentTime, duration).getTime());
}

export function buildLockSchedule(
  limits: LimitsRow,
  currentTime: Date,
  range: DayRange,
): LockSchedule {
  const { timeZone, dailyLimitMin, quietStart, quietEnd } = limits;
  const firstEpochMinute = getFirstEpochMinute(currentTime, range);
  // Quiet hours that cross midnight reach into the range from the day before it.
  const quietRange = { ...range, pastDayCount: range.pastDayCount + 1 };
  return {
    dailyLimitMin,
    days: listLocalDates(timeZone, currentTime, range).map(date =>
      buildDayInterval(timeZone, date),
    ),
    quietIntervals:
      quietStart && quietEnd
        ? listLocalDates(timeZone, currentTime, quietRange).map(date =>
            buildLocalInterval(timeZone, date, quietStart, quietEnd),
          )
        : [],
    usedEpochMinutes: limits.usedEpochMinutes.filter(
      minute => minute >= firstEpochMinute,
    ),
  };
}
