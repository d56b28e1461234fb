import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { flattenPages } from '../../api/pages';
import { createJournalQuery } from '../../api/posts';
import { postOperation } from './postOperation';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("lists a post that is published during the Journal's first request", async () => {
  const post = { id: 'new' };
  const http = {
    post: async () => ({ data: post }),
    get: jest
      .fn(async () => ({ data: { items: [post] } }))
      .mockReturnValueOnce(
        new Promise(resolve =>
          setTimeout(resolve, 1000, { data: { items: [] } }),
        ),
      ),
  };
  const queryClient = new QueryClient();
  const journal = new InfiniteQueryObserver(
    queryClient,
    createJournalQuery(http),
  );
  journal.subscribe(jest.fn());

  await postOperation.sendOperation(
    { http, queryClient },
    { id: post.id, payload: {} },
  );
  await jest.advanceTimersByTimeAsync(1000);

  expect(flattenPages(journal.getCurrentResult().data)).toEqual([post]);
});
