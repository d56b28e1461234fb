/** The rules of a streak as pure functions. Dates are local dates, as YYYY-MM-DD. */
import type { Streak } from '@sameroll/contracts/streaks';
import moment from 'moment-timezone';

import type {
  SenderActivity,
  SendingDate,
  SendingRange,
} from '../repository/streaks';

/** Midnight UTC. Date.parse is faster than moment's string parser, and a read parses six dates per friend. */
function parseDate(localDate: string): moment.Moment {
  return moment.utc(Date.parse(localDate));
}

/** How many days apart two successive sends can be. A change of zone allows one missing date. */
function getMaxIntervalDays(
  earlierTimeZone: string,
  laterTimeZone: string,
): number {
  return earlierTimeZone === laterTimeZone ? 1 : 2;
}

function areConsecutive(earlier: SendingDate, later: SendingDate): boolean {
  const intervalDays = parseDate(later.localDate).diff(
    parseDate(earlier.localDate),
    'days',
  );
  return (
    intervalDays <=
    getMaxIntervalDays(earlier.lastTimeZone, later.firstTimeZone)
  );
}

/** The unbroken range that ends on the newest date. sendingDates is ordered newest first. */
export function calculateSendingRange(
  sendingDates: SendingDate[],
): SendingRange {
  const [last, ...earlierDates] = sendingDates;
  if (!last) {
    throw new Error('sendingDates must not be empty');
  }
  let first = last;
  for (const earlier of earlierDates) {
    if (!areConsecutive(earlier, first)) {
      break;
    }
    first = earlier;
  }
  return {
    firstDate: first.localDate,
    lastDate: last.localDate,
    lastTimeZone: last.lastTimeZone,
  };
}

/** The midnight, in the sender's current zone, from which a send would no longer extend the range. */
export function calculateSendingDeadline({
  lastDate,
  lastTimeZone,
  currentTimeZone,
}: SenderActivity): Date {
  const deadlineDate = parseDate(lastDate)
    .add(getMaxIntervalDays(lastTimeZone, currentTimeZone) + 1, 'days')
    .toArray();
  return moment.tz(deadlineDate, currentTimeZone).toDate();
}

/** Counts the dates that are in both friends' ranges. Null when there is none, or a deadline has passed. */
export function calculateStreak(
  activities: [SenderActivity, SenderActivity],
  currentTime: Date,
): Omit<Streak, 'friendId'> | null {
  const firstDate = moment.max(
    activities.map(activity => parseDate(activity.firstDate)),
  );
  const lastDate = moment.min(
    activities.map(activity => parseDate(activity.lastDate)),
  );
  const endsAt = moment.min(
    activities.map(activity => moment.utc(calculateSendingDeadline(activity))),
  );
  const count = lastDate.diff(firstDate, 'days') + 1;
  return count > 0 && endsAt.isAfter(currentTime)
    ? { count, endsAt: endsAt.toISOString() }
    : null;
}
