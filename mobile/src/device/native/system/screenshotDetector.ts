import { Platform } from 'react-native';
import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';

import type { ScreenshotDetector } from '../../screenshotDetector';

// Android 14 is the first version that reports screenshots.
const SCREENSHOT_CALLBACK_API_LEVEL = 34;

/**
 * prevent() is for older Android versions only. On later ones it disables detection, and on iOS
 * it creates cover windows without a UIWindowScene, which an app with scenes does not display.
 */
export const screenshotDetector: ScreenshotDetector = {
  subscribe(listener) {
    if (
      Platform.OS === 'android' &&
      Platform.Version < SCREENSHOT_CALLBACK_API_LEVEL
    ) {
      void CaptureProtection.prevent();
      return () => void CaptureProtection.allow();
    }
    const subscription = CaptureProtection.addListener(eventType => {
      if (eventType === CaptureEventType.CAPTURED) {
        listener();
      }
    });
    return () => subscription?.remove();
  },

  subscribeToRecording(listener) {
    const subscription = CaptureProtection.addListener(eventType => {
      if (eventType === CaptureEventType.RECORDING) {
        listener(true);
      }
    });
    void CaptureProtection.isScreenRecording().then(isRecording =>
      listener(isRecording === true),
    );
    return () => subscription?.remove();
  },
};
