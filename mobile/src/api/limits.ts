import type { UsageReport } from '@sameroll/contracts/limits';
import type { OwnLimits } from '@sameroll/contracts/parents';
import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';

/** The prefix of both a teen's own limits and a parent's links. */
export const LIMITS_QUERY_KEY = ['limits'];

export function createOwnLimitsQuery(http: HttpClient) {
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...LIMITS_QUERY_KEY, 'own'],
    queryFn: async () => (await http.get<OwnLimits>('/limits')).data,
  });
}

export function invalidateLimits(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LIMITS_QUERY_KEY });
}

export async function sendUsageReport(
  http: HttpClient,
  report: UsageReport,
): Promise<void> {
  await http.post('/usage', report);
}
