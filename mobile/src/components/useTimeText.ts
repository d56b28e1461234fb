import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '../context/DeviceContext';

const CHECK_INTERVAL_MS = 30_000;

/** For a text that depends on the current time, such as "12 min ago". Renders again when it changes. */
export function useTimeText<Text extends string | null>(
  formatText: () => Text,
): Text {
  const { appLifecycle } = useDevice();

  const subscribe = useCallback(
    (checkText: () => void) => {
      const timer = setInterval(checkText, CHECK_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(checkText);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, formatText);
}
