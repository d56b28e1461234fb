import {
  GENERAL_PHRASES,
  TIME_OF_DAY_PHRASES,
  WEEKDAY_PHRASES,
  WORKOUT_PHRASES,
} from './phraseBank';
import { suggestCaptions } from './suggestCaptions';

const TAKEN_AT = '2027-03-01T09:30:00+01:00';
const DATES_OF_ONE_WEEK = [3, 4, 5, 6, 7, 8, 9].map(day => `2027-03-0${day}`);
const ALL_PHRASES = [
  ...WEEKDAY_PHRASES.flat(),
  ...TIME_OF_DAY_PHRASES.flatMap(period => period.phrases),
  ...Object.values(WORKOUT_PHRASES).flat(),
  ...GENERAL_PHRASES,
];

test('uses the weekday of the capture, not of UTC', () => {
  const [weekdayPhrase] = suggestCaptions({
    takenAt: '2027-01-31T21:08:00-08:00',
  });

  expect(WEEKDAY_PHRASES[0]).toContain(weekdayPhrase);
});

test.each([
  { time: '00:00', startHour: 0 },
  { time: '04:59', startHour: 0 },
  { time: '05:00', startHour: 5 },
  { time: '18:42', startHour: 17 },
  { time: '23:59', startHour: 21 },
])(
  'uses the period from hour $startHour at $time local time',
  ({ time, startHour }) => {
    const [, timePhrase] = suggestCaptions({
      takenAt: `2027-03-01T${time}:00+09:00`,
    });

    expect(
      TIME_OF_DAY_PHRASES.find(period => period.startHour === startHour)
        .phrases,
    ).toContain(timePhrase);
  },
);

test.each(['run', 'ride', 'hike'])(
  'suggests a phrase for a %s',
  workoutType => {
    const [, , workoutPhrase] = suggestCaptions({
      takenAt: TAKEN_AT,
      workoutType,
    });

    expect(WORKOUT_PHRASES[workoutType]).toContain(workoutPhrase);
  },
);

test('repeats nothing for a daily run over a week without a history', () => {
  const captions = DATES_OF_ONE_WEEK.flatMap(date =>
    suggestCaptions({ takenAt: `${date}T07:00:00Z`, workoutType: 'run' }),
  );

  expect(new Set(captions).size).toBe(21);
});

test('repeats nothing for six snaps every evening of a week', () => {
  const recentCaptions = [];

  for (const date of DATES_OF_ONE_WEEK) {
    for (let minute = 10; minute < 16; minute++) {
      recentCaptions.push(
        ...suggestCaptions({
          takenAt: `${date}T18:${minute}:00Z`,
          recentCaptions,
        }),
      );
    }
  }

  expect(new Set(recentCaptions).size).toBe(7 * 6 * 3);
});

test('suggests three different phrases when every phrase is recent', () => {
  const captions = suggestCaptions({
    takenAt: TAKEN_AT,
    recentCaptions: ALL_PHRASES,
  });

  expect(new Set(captions).size).toBe(3);
});

test('has no duplicate in the phrase bank', () => {
  expect(new Set(ALL_PHRASES).size).toBe(ALL_PHRASES.length);
});
