import { convertDateToTime, convertTimeToDate } from './timeOfDay';

test('converts a time to a date in the local time zone', () => {
  const date = convertTimeToDate('21:05');

  expect([date.getHours(), date.getMinutes()]).toEqual([21, 5]);
});

test('formats midnight with leading zeros', () => {
  expect(convertDateToTime(new Date(2027, 0, 5, 0, 0))).toBe('00:00');
});
