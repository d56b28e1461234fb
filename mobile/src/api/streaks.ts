import type { Streak } from '@sameroll/contracts/streaks';

import type { HttpClient } from './httpClient';
import { createListQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

export const STREAKS_QUERY_KEY = ['streaks'];

export function createStreaksQuery(http: HttpClient) {
  return {
    ...createListQuery<Streak>(http, STREAKS_QUERY_KEY, '/streaks'),
    ...PERSISTED_QUERY_OPTIONS,
  };
}
