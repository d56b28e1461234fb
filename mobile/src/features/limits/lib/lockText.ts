import type { UpcomingLock } from '@sameroll/contracts/lock';
import moment from 'moment';

import { formatCount } from '../../../utils/formatCount';

/** "at 15:00", "at midnight", "tomorrow at 07:00", in the device's time zone. */
export function formatUnlockTime(
  unlockAt: string,
  currentTime = moment(),
): string {
  const time = moment(unlockAt);
  const tomorrow = currentTime.clone().add(1, 'day').startOf('day');
  if (time.isSame(currentTime, 'day')) {
    return time.format('[at] HH:mm');
  }
  if (time.isSame(tomorrow)) {
    return 'at midnight';
  }
  return time.isSame(tomorrow, 'day')
    ? time.format('[tomorrow at] HH:mm')
    : time.format('[on] D MMM [at] HH:mm');
}

export function formatLockWarning({
  reason,
  remainingMinutes,
}: UpcomingLock): string {
  const duration = formatCount(remainingMinutes, 'minute');
  return reason === 'daily_limit_reached'
    ? `${duration} of Sameroll left today`
    : `Quiet hours start in ${duration}`;
}
