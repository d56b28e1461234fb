import moment from 'moment';

/** "Today", "Yesterday", "Saturday", "3 May", "3 May 2026". */
export function formatDayLabel(
  timestamp: string,
  currentTime = moment(),
): string {
  const time = moment(timestamp);
  return time.calendar(moment.max(time, currentTime), {
    sameDay: '[Today]',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    sameElse: time.isSame(currentTime, 'year') ? 'D MMMM' : 'D MMMM YYYY',
  });
}

/** "18:41", "Sat", "3 May", "May 2026". */
export function formatPreviewTime(
  timestamp: string,
  currentTime = moment(),
): string {
  const time = moment(timestamp);
  return time.calendar(moment.max(time, currentTime), {
    sameDay: 'HH:mm',
    lastDay: 'ddd',
    lastWeek: 'ddd',
    sameElse: time.isSame(currentTime, 'year') ? 'D MMM' : 'MMM YYYY',
  });
}
