import { formatCardStamp } from './cardFormat';

test.each([
  {
    takenAt: '2027-01-31T21:08:00.000-08:00',
    time: '21:08',
    date: 'Sun 31 Jan 2027',
  },
  {
    takenAt: '2027-02-01T00:05:00.000+05:45',
    time: '00:05',
    date: 'Mon 1 Feb 2027',
  },
])('shows the local capture time of $takenAt', ({ takenAt, time, date }) => {
  expect(formatCardStamp(takenAt)).toEqual({ time, date });
});
