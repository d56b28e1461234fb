import moment from 'moment';

import { formatDayLabel, formatPreviewTime } from './messageTime';

const CURRENT_TIME = moment('2027-03-10T18:42');

test.each([
  ['2027-03-10T00:05', 'Today', '00:05'],
  ['2027-03-09T23:55', 'Yesterday', 'Tue'],
  ['2027-03-06T12:00', 'Saturday', 'Sat'],
  ['2027-03-03T12:00', '3 March', '3 Mar'],
  ['2026-12-31T12:00', '31 December 2026', 'Dec 2026'],
  ['2027-03-11T00:01', 'Today', '00:01'],
])('formats %s as %s and %s', (timestamp, dayLabel, previewTime) => {
  expect(formatDayLabel(timestamp, CURRENT_TIME)).toBe(dayLabel);
  expect(formatPreviewTime(timestamp, CURRENT_TIME)).toBe(previewTime);
});
