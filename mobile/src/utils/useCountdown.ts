import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const COUNTDOWN_INTERVAL_MS = 200;

/** progress goes from 0 to 1 on the UI thread, so it keeps moving while the JS thread is busy. */
export function useCountdown(durationMs: number) {
  const progress = useSharedValue(durationMs === 0 ? 1 : 0);
  const [endTime] = useState(() => Date.now() + durationMs);
  const [remainingSeconds, setRemainingSeconds] = useState(durationMs / 1000);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    // progress measures time, so it must not jump to its end under reduced motion.
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
        ),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs, endTime, isRunning, progress]);

  return { progress, remainingSeconds };
}
