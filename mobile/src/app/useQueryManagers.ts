import {
  defaultScheduler,
  focusManager,
  notifyManager,
  onlineManager,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';

function scheduleMicrotask(callback: () => void): void {
  void Promise.resolve().then(callback);
}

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
      appLifecycle.subscribe(isForeground => {
        focusManager.setFocused(isForeground);
        // The default scheduler is a timer, and Android runs none in the background,
        // so no query result would reach the component that shows notifications.
        notifyManager.setScheduler(
          isForeground ? defaultScheduler : scheduleMicrotask,
        );
      }),
    [appLifecycle],
  );
}
