import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useUnits } from '../../workouts/hooks/useUnits';
import type { FlyoverClock } from '../hooks/useFlyoverClock';
import { describePosition, type ReadoutSeries } from '../lib/readoutSeries';
import { ProfileProgress } from './ProfileProgress';

const HEIGHT = 56;
/** Screen readers move and read the position in this many steps. */
const STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileScrubberProps {
  series: ReadoutSeries;
  clock: FlyoverClock;
}

export function ProfileScrubber({ series, clock }: ProfileScrubberProps) {
  const { progress, seekToProgress, finishSeeking } = clock;
  const units = useUnits();
  const [width, setWidth] = useState(1);
  const [stepIndex, setStepIndex] = useState(0);

  useAnimatedReaction(
    () => Math.round(progress.get() * STEP_COUNT),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(setStepIndex, index);
      }
    },
  );

  const pan = usePanGesture({
    testID: 'flyover-scrub',
    minDistance: 0,
    onBegin: event => seekToProgress(event.x / width),
    onUpdate: event => seekToProgress(event.x / width),
    onFinalize: () => scheduleOnRN(finishSeeking),
  });

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToProgress((stepIndex + direction) / STEP_COUNT);
    finishSeeking();
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // On iOS, role="slider" does not set the trait that enables the increment and decrement actions.
        accessibilityRole="adjustable"
        aria-label="Position along the route"
        aria-valuetext={describePosition(series, stepIndex / STEP_COUNT, units)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <ProfileProgress
          altitudesM={series.altitudesM}
          progress={progress}
          width={width}
          height={HEIGHT}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: HEIGHT, pointerEvents: 'box-only' },
});
