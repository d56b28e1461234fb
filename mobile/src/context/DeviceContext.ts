import { createContext, useCallback, useSyncExternalStore } from 'react';

import type { DeviceServices } from '../device/deviceServices';
import type { DisplayPreferences } from '../device/system';
import { useRequiredContext } from '../utils/useRequiredContext';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}

export function useDisplayPreferences(): DisplayPreferences {
  const { systemSettings } = useDevice();
  return useSyncExternalStore(
    useCallback(
      (listener: () => void) => systemSettings.subscribe(listener),
      [systemSettings],
    ),
    () => systemSettings.getDisplayPreferences(),
  );
}

export function useIsForeground(): boolean {
  const { appLifecycle } = useDevice();
  return useSyncExternalStore(
    useCallback(
      (listener: () => void) => appLifecycle.subscribe(listener),
      [appLifecycle],
    ),
    () => appLifecycle.isForeground(),
  );
}
