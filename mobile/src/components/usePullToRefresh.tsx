import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useDevice } from '../context/DeviceContext';
import { useIsOnline } from '../context/useIsOnline';
import { MEDIA_PATH_QUERY_KEY } from '../offline/MediaCache';
import { useActiveTheme } from '../theme/ThemeScope';

/** A RefreshControl that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const { colors } = useActiveTheme();
  const { networkMonitor } = useDevice();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // Repeats the photo downloads that have failed.
    void queryClient.invalidateQueries(
      { queryKey: MEDIA_PATH_QUERY_KEY },
      { cancelRefetch: false },
    );
    // Started offline too, for a list that the device holds. A request to the server then stays paused.
    const refresh = onRefresh?.();
    if (isOnline || (await networkMonitor.checkConnection())) {
      await refresh;
    }
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={() => void handleRefresh()}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
