import moment from 'moment';

import { formatRelativeTime } from './formatTime';

test.each([
  ['2027-03-10T18:45', 'Just now'],
  ['2027-03-10T18:30', '12 min ago'],
  ['2027-03-10T09:05', 'Today, 09:05'],
  ['2027-03-09T16:05', 'Yesterday, 16:05'],
  ['2027-03-06T16:05', 'Saturday, 16:05'],
  ['2027-01-03T16:05', '3 Jan'],
  ['2026-05-03T16:05', '3 May 2026'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, moment('2027-03-10T18:42'))).toBe(
    expectedText,
  );
});
