import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';

/** Makes queries pause offline, and refetch when the network or the app returns. */
export function useQueryManagers(): void {
  const { networkMonitor, appLifecycle } = useDevice();
  useEffect(
    () =>
      networkMonitor.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );
  useEffect(
    () =>
      appLifecycle.subscribe(isForeground =>
        focusManager.setFocused(isForeground),
      ),
    [appLifecycle],
  );
}
