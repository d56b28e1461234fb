import { useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_DELAY_MS = 250;
/** Less than the width of a tab, so that quick presses of two tabs are not a double tap. */
const MAX_TAP_DISTANCE = 28;

/** The bottom bar's double tap. Its tabs do not wait for the gesture to fail, so a single tap has no delay. */
export function useDoubleTap(onDoubleTap: () => void, isEnabled: boolean) {
  const firstTapX = useSharedValue(0);

  return useTapGesture({
    testID: 'bottom-bar-double-tap',
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDelay: MAX_DELAY_MS,
    // The second tap must still press its tab when it is too far from the first.
    cancelsJSResponder: false,
    onBegin: event => firstTapX.set(event.x),
    // Not the maxDistance option: iOS checks that only while a finger moves.
    onActivate: event => {
      if (Math.abs(event.x - firstTapX.get()) <= MAX_TAP_DISTANCE) {
        scheduleOnRN(onDoubleTap);
      }
    },
  });
}
