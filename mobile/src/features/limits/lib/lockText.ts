import type { UpcomingLock } from '@sameroll/contracts/lock';
import moment from 'moment';

/** "at 15:00", "at midnight", "tomorrow at 07:00", in the device's time zone. */
export function formatUnlockTime(
  unlockAt: string,
  currentTime = moment(),
): string {
  const time = moment(unlockAt);
  if (time.isSame(currentTime.clone().add(1, 'day').startOf('day'))) {
    return 'at midnight';
  }
  return time.calendar(currentTime, {
    sameDay: '[at] HH:mm',
    nextDay: '[tomorrow at] HH:mm',
    lastDay: '[on] D MMM [at] HH:mm',
    lastWeek: '[on] D MMM [at] HH:mm',
    nextWeek: '[on] D MMM [at] HH:mm',
    sameElse: '[on] D MMM [at] HH:mm',
  });
}

export function formatLockWarning({
  reason,
  remainingMinutes,
}: UpcomingLock): string {
  const duration =
    remainingMinutes === 1 ? '1 minute' : `${remainingMinutes} minutes`;
  return reason === 'daily_limit_reached'
    ? `${duration} of Sameroll left today`
    : `Quiet hours start in ${duration}`;
}
