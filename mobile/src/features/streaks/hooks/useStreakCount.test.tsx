import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { STREAKS_QUERY_KEY } from '../../../api/streaks';
import { AccountContext } from '../../../context/AccountContext';
import { useStreakCount } from './useStreakCount';

function buildStreak(friendId, count, endsAt = '2199-01-01T00:00:00Z') {
  return { friendId, count, endsAt };
}

function setUpCache(streaks) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } },
  });
  queryClient.setQueryData(STREAKS_QUERY_KEY, streaks);
  const wrapper = ({ children }) => (
    <AccountContext value={{}}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
  return { queryClient, wrapper };
}

test('returns 0 for a cached streak that has ended', () => {
  const { wrapper } = setUpCache([
    buildStreak('maya', 47, '2020-01-01T00:00:00Z'),
  ]);

  const { result } = renderHook(() => useStreakCount('maya'), { wrapper });

  expect(result.current).toBe(0);
});

test("does not re-render when another friend's streak changes", async () => {
  const { queryClient, wrapper } = setUpCache([
    buildStreak('maya', 47),
    buildStreak('theo', 12),
  ]);
  const useUnchangedCount = jest.fn(useStreakCount);
  renderHook(() => useUnchangedCount('theo'), { wrapper });
  const { result } = renderHook(() => useStreakCount('maya'), { wrapper });

  queryClient.setQueryData(STREAKS_QUERY_KEY, [
    buildStreak('maya', 48),
    buildStreak('theo', 12),
  ]);

  await waitFor(() => expect(result.current).toBe(48));
  expect(useUnchangedCount).toHaveBeenCalledTimes(1);
});
