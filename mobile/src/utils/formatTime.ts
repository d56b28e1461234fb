import moment from 'moment';

/** "Just now", "12 min ago", "Yesterday, 16:05", "3 May 2026", in the device's time zone. */
export function formatRelativeTime(
  timestamp: string,
  currentTime = moment(),
): string {
  const time = moment(timestamp);
  const elapsedMinutes = currentTime.diff(time, 'minutes');
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  return time.calendar(currentTime, {
    sameDay: '[Today], HH:mm',
    lastDay: '[Yesterday], HH:mm',
    lastWeek: 'dddd, HH:mm',
    sameElse: time.isSame(currentTime, 'year') ? 'D MMM' : 'D MMM YYYY',
  });
}

/** "18:41", in the device's time zone. */
export function formatTimeOfDay(timestamp: string): string {
  return moment(timestamp).format('HH:mm');
}
