import {
  formatElapsedTime,
  formatWorkoutTitle,
  IMPERIAL_UNITS,
  listStatistics,
  METRIC_UNITS,
} from './formatWorkout';

const RUN = {
  type: 'run',
  start: '2026-05-06T23:30:00-07:00',
  durationSeconds: 3000,
  distanceM: 10_000,
};

test.each([
  ['a run in kilometres', RUN, METRIC_UNITS, ['10.0 km', '50:00', '5:00 /km']],
  ['a run in miles', RUN, IMPERIAL_UNITS, ['6.2 mi', '50:00', '8:03 /mi']],
  [
    'a ride',
    { ...RUN, type: 'ride' },
    METRIC_UNITS,
    ['10.0 km', '50:00', '12.0 km/h'],
  ],
  [
    'a run without a distance',
    { ...RUN, distanceM: null },
    METRIC_UNITS,
    ['50:00'],
  ],
  [
    'a run without a duration',
    { ...RUN, durationSeconds: 0 },
    METRIC_UNITS,
    ['10.0 km', '0:00'],
  ],
])('lists the statistics of %s', (_name, workout, units, expectedTexts) => {
  expect(listStatistics(workout, units).map(({ text }) => text)).toEqual(
    expectedTexts,
  );
});

test('carries rounded seconds into minutes and hours', () => {
  expect(formatElapsedTime(3599.6)).toBe('1:00:00');
});

test("names the weekday at the workout's own UTC offset", () => {
  expect(formatWorkoutTitle(RUN)).toBe('Wednesday run');
});
