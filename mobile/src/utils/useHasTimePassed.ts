import { useCallback, useSyncExternalStore } from 'react';

// Timers do not count the time that a phone sleeps, so a long delay would end late.
const MAX_CHECK_INTERVAL_MS = 10_000;

/** Renders again when the device's clock reaches timestamp. Always false for null. */
export function useHasTimePassed(timestamp: string | null): boolean {
  const timeMs = timestamp ? Date.parse(timestamp) : Infinity;

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkTime() {
        const remainingMs = timeMs - Date.now();
        if (remainingMs <= 0) {
          onChange();
        } else if (Number.isFinite(remainingMs)) {
          timer = setTimeout(
            checkTime,
            Math.min(remainingMs, MAX_CHECK_INTERVAL_MS),
          );
        }
      }
      checkTime();
      return () => clearTimeout(timer);
    },
    [timeMs],
  );

  return useSyncExternalStore(subscribe, () => timeMs <= Date.now());
}
