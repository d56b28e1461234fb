import type { Post } from '@sameroll/contracts/posts';
import moment from 'moment';

export const MONTH_FORMAT = 'YYYY-MM';
const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  /** YYYY-MM-DD. */
  date: string;
  posts: Post[];
}

/** The wall-clock time where the post's photo was taken or its workout began. */
export function getLocalTime(post: Post): moment.Moment {
  return moment.parseZone(
    post.snap?.takenAt ?? post.workout?.start ?? post.createdAt,
  );
}

/** The weeks of a month, Monday first. Null fills the days of the neighbouring months. */
export function buildCalendarWeeks(
  month: string,
  posts: Post[],
): (CalendarDay | null)[][] {
  const firstDay = moment(month, MONTH_FORMAT);
  const postDates = posts.map(post => getLocalTime(post).format(DATE_FORMAT));
  const days = Array.from({ length: firstDay.daysInMonth() }, (_, dayIndex) => {
    const date = firstDay.clone().add(dayIndex, 'days').format(DATE_FORMAT);
    return {
      date,
      posts: posts.filter((_post, postIndex) => postDates[postIndex] === date),
    };
  });
  const leadingCellCount = firstDay.isoWeekday() - 1;
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, weekdayIndex) =>
        days[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount] ??
        null,
    ),
  );
}
