import { Platform } from 'react-native';
import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';

import type { ScreenshotDetector } from '../../screenshotDetector';
import { getBlockedCaptures } from './capturePolicy';

export const screenshotDetector: ScreenshotDetector = {
  subscribe(listener) {
    const subscription = CaptureProtection.addListener(eventType => {
      if (eventType === CaptureEventType.CAPTURED) {
        listener();
      }
    });
    const blockedCaptures = getBlockedCaptures(Platform);
    if (blockedCaptures) {
      void CaptureProtection.prevent(blockedCaptures);
    }
    return () => {
      subscription?.remove();
      if (blockedCaptures) {
        void CaptureProtection.allow(blockedCaptures);
      }
    };
  },
};
