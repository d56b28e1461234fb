import { expect, test } from 'vitest';

import {
  calculateSendingDeadline,
  calculateSendingRange,
  calculateStreak,
} from './streakRules';

function buildDate(
  localDate: string,
  firstTimeZone = 'UTC',
  lastTimeZone = firstTimeZone,
) {
  return { localDate, firstTimeZone, lastTimeZone };
}

function buildActivity(firstDate: string, lastDate: string, timeZone = 'UTC') {
  return {
    firstDate,
    lastDate,
    lastTimeZone: timeZone,
    currentTimeZone: timeZone,
  };
}

test('extends a range across a leap day', () => {
  const dates = ['2028-03-01', '2028-02-29', '2028-02-28'].map(date =>
    buildDate(date),
  );

  expect(calculateSendingRange(dates)).toMatchObject({
    firstDate: '2028-02-28',
    lastDate: '2028-03-01',
  });
});

test('starts a range after a missing date within one zone', () => {
  const dates = [buildDate('2027-05-03'), buildDate('2027-05-01')];

  expect(calculateSendingRange(dates).firstDate).toBe('2027-05-03');
});

test('extends a range across one missing date between two zones', () => {
  const dates = [
    buildDate('2027-05-03', 'Asia/Tokyo'),
    buildDate('2027-05-01'),
  ];

  expect(calculateSendingRange(dates).firstDate).toBe('2027-05-01');
});

test('starts a range after two missing dates between two zones', () => {
  const dates = [
    buildDate('2027-05-04', 'Asia/Tokyo'),
    buildDate('2027-05-01'),
  ];

  expect(calculateSendingRange(dates).firstDate).toBe('2027-05-04');
});

test('starts a range when the zone changed before the last send ahead of the missing date', () => {
  const dates = [
    buildDate('2027-05-03', 'Asia/Tokyo'),
    buildDate('2027-05-01', 'UTC', 'Asia/Tokyo'),
  ];

  expect(calculateSendingRange(dates).firstDate).toBe('2027-05-03');
});

test.each([
  ['a 25-hour day', 'America/New_York', '2027-11-06', '2027-11-08T05:00Z'],
  ['a 23-hour day', 'America/New_York', '2027-03-13', '2027-03-15T04:00Z'],
  ['a skipped midnight', 'America/Havana', '2026-03-06', '2026-03-08T05:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-05-01', '2027-05-02T18:15Z'],
])(
  'sets the deadline at the end of the next local date for %s',
  (_name, timeZone, lastDate, expectedTime) => {
    const activity = buildActivity(lastDate, lastDate, timeZone);

    expect(calculateSendingDeadline(activity)).toEqual(new Date(expectedTime));
  },
);

test('counts the dates in both ranges, until the earlier deadline', () => {
  const streak = calculateStreak(
    [
      buildActivity('2027-05-01', '2027-05-09'),
      buildActivity('2027-05-06', '2027-05-10'),
    ],
    new Date('2027-05-10T12:00Z'),
  );

  expect(streak).toEqual({ count: 4, endsAt: '2027-05-11T00:00:00.000Z' });
});

test('returns null when the ranges share no date', () => {
  const streak = calculateStreak(
    [
      buildActivity('2027-05-01', '2027-05-09'),
      buildActivity('2027-05-10', '2027-05-10'),
    ],
    new Date('2027-05-10T12:00Z'),
  );

  expect(streak).toBeNull();
});
