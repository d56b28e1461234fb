import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  useDisplayPreferences,
  useIsForeground,
} from '../../../context/DeviceContext';
import {
  FLYOVER_SECONDS,
  getRouteProgress,
  getSecondsAtProgress,
} from '../lib/timeline';

type PlaybackStatus = 'playing' | 'paused' | 'ended';
export type FlyoverClock = ReturnType<typeof useFlyoverClock>;

/** The one clock of a flyover. It advances on the UI thread, so only a change of status renders. */
export function useFlyoverClock() {
  const { isReducedMotion } = useDisplayPreferences();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PlaybackStatus>(
    isReducedMotion ? 'paused' : 'playing',
  );
  // Changes with each seek, which cancels the animation, so that the effect starts it again.
  const [seekCount, setSeekCount] = useState(0);
  const seconds = useSharedValue(0);
  const progress = useDerivedValue(() => getRouteProgress(seconds.get()));
  const isRunning = status === 'playing' && isFocused && isForeground;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    scheduleOnUI(() => {
      'worklet';
      const timing = {
        duration: (FLYOVER_SECONDS - seconds.get()) * 1000,
        easing: Easing.linear,
        // By default, reduced motion would skip to the end after the user has pressed Play.
        reduceMotion: ReduceMotion.Never,
      };
      seconds.set(
        withTiming(FLYOVER_SECONDS, timing, isFinished => {
          if (isFinished) {
            scheduleOnRN(setStatus, 'ended');
          }
        }),
      );
    });
    return () => cancelAnimation(seconds);
  }, [isRunning, seconds, seekCount]);

  function togglePlayback() {
    if (status === 'ended') {
      seconds.set(0);
    }
    setStatus(status === 'playing' ? 'paused' : 'playing');
  }

  /** Holds the clock at targetProgress until finishSeeking is called. */
  function seekToProgress(targetProgress: number) {
    'worklet';
    seconds.set(getSecondsAtProgress(targetProgress));
  }

  function finishSeeking() {
    setSeekCount(count => count + 1);
    setStatus(current => (current === 'ended' ? 'paused' : current));
  }

  return {
    seconds,
    progress,
    status,
    togglePlayback,
    seekToProgress,
    finishSeeking,
  };
}
