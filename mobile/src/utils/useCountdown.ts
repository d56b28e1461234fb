import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SECOND_MS = 1000;

/** progress goes from 0 to 1 on the UI thread, so it keeps moving while the JS thread is busy. */
export function useCountdown(durationMs: number) {
  const progress = useSharedValue(durationMs === 0 ? 1 : 0);
  const [remainingSeconds, setRemainingSeconds] = useState(
    durationMs / SECOND_MS,
  );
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
    // Counts ticks, because a change of the device clock would stall or skip a countdown that reads Date.
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs, isRunning, progress]);

  return { progress, remainingSeconds };
}
