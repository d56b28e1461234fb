import moment from 'moment';

import { formatLockWarning, formatUnlockTime } from './lockText';

test.each([
  ['2027-05-10T23:00', 'at 23:00'],
  ['2027-05-11T00:00', 'at midnight'],
  ['2027-05-11T07:00', 'tomorrow at 07:00'],
  ['2027-05-12T01:00', 'on 12 May at 01:00'],
])('formats the local time %s as "%s"', (localTime, expectedText) => {
  const unlockAt = moment(localTime).toISOString();

  expect(formatUnlockTime(unlockAt, moment('2027-05-10T22:00'))).toBe(
    expectedText,
  );
});

test('writes the last minute in the singular', () => {
  expect(
    formatLockWarning({ reason: 'quiet_hours_active', remainingMinutes: 1 }),
  ).toBe('Quiet hours start in 1 minute');
});
