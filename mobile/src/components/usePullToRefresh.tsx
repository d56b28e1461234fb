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
    if (isOnline || (await networkMonitor.checkConnection())) {
      await onRefresh?.();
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
