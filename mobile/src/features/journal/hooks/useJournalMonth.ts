import moment from 'moment';
import { useEffect, useState } from 'react';

import { getLocalTime, MONTH_FORMAT } from '../lib/calendar';
import type { useJournal } from './useJournal';

/** The month on display, as YYYY-MM. It loads further pages until that month is complete. */
export function useJournalMonth(journal: ReturnType<typeof useJournal>) {
  const {
    data: posts = [],
    hasNextPage,
    fetchStatus,
    isError,
    fetchNextPage,
  } = journal;
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const currentMonth = moment().format(MONTH_FORMAT);
  const postMonths = posts
    .map(post => getLocalTime(post).format(MONTH_FORMAT))
    .sort();
  const earliestMonth = postMonths[0] ?? currentMonth;
  const latestMonth = postMonths.at(-1) ?? currentMonth;
  const month = selectedMonth ?? latestMonth;
  const isIncomplete = hasNextPage && earliestMonth >= month;

  useEffect(() => {
    if (isIncomplete && fetchStatus === 'idle' && !isError) {
      void fetchNextPage();
    }
  }, [isIncomplete, fetchStatus, isError, fetchNextPage, posts.length]);

  return {
    month,
    isIncomplete,
    hasEarlierMonth: hasNextPage || month > earliestMonth,
    hasLaterMonth: month < latestMonth || month < currentMonth,
    shiftMonth: (monthCount: number) =>
      setSelectedMonth(
        moment(month).add(monthCount, 'months').format(MONTH_FORMAT),
      ),
  };
}
