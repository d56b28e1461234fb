import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { reloadQueries } from './reloadQueries';

/** The query's data is the number of requests made. Its first request is still running. */
function startCountingQuery() {
  const queryClient = new QueryClient();
  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: ['requestCount'],
    queryFn: async () => (requestCount += 1),
    gcTime: Infinity,
  });
  observer.subscribe(() => undefined);
  return { queryClient, getData: () => observer.getCurrentResult().data };
}

test('repeats a first request that was already running', async () => {
  const { queryClient, getData } = startCountingQuery();

  await reloadQueries(queryClient);

  expect(getData()).toBe(2);
});

test('makes one new request for a burst of calls', async () => {
  const { queryClient, getData } = startCountingQuery();

  await Promise.all(
    Array.from({ length: 10 }, () => reloadQueries(queryClient)),
  );

  expect(getData()).toBe(2);
});
