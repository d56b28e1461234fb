import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useDevice } from '../context/DeviceContext';
import { useIsOnline } from '../context/useIsOnline';
import { useActiveTheme } from '../theme/ThemeScope';

/** A RefreshControl that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const { colors } = useActiveTheme();
  const { networkMonitor } = useDevice();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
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
