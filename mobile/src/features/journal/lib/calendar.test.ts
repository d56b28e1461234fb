import { buildCalendarWeeks } from './calendar';

function listDaysWithPosts(month, posts) {
  return buildCalendarWeeks(month, posts)
    .flat()
    .filter(day => day?.posts.length);
}

test('starts the weeks on Monday', () => {
  const [firstWeek] = buildCalendarWeeks('2026-09', []);

  expect(firstWeek.slice(0, 2)).toEqual([
    null,
    { date: '2026-09-01', posts: [] },
  ]);
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2027-05', 6],
])('gives %s %i weeks', (month, expectedWeekCount) => {
  expect(buildCalendarWeeks(month, [])).toHaveLength(expectedWeekCount);
});

test('dates a post by the local time of its capture, not by UTC or its publication', () => {
  const post = {
    snap: { takenAt: '2027-01-31T21:08:00-08:00' },
    createdAt: '2027-02-03T00:00:00Z',
  };

  expect(listDaysWithPosts('2027-01', [post])).toEqual([
    { date: '2027-01-31', posts: [post] },
  ]);
});

test('groups the posts of one day', () => {
  const posts = [
    { snap: { takenAt: '2027-01-05T20:00:00+01:00' } },
    { workout: { start: '2027-01-05T07:00:00+01:00' } },
  ];

  expect(listDaysWithPosts('2027-01', posts)).toEqual([
    { date: '2027-01-05', posts },
  ]);
});
