import type { Platform } from 'react-native';
import type { AllowOption } from 'react-native-capture-protection';

// Android 14 is the first version that reports screenshots.
const SCREENSHOT_CALLBACK_API_LEVEL = 34;

/** Returns the kinds of capture to block while screenshots are observed, or null to block none. */
export function getBlockedCaptures(
  platform: typeof Platform,
): AllowOption | null {
  if (platform.OS !== 'android') {
    return { screenshot: false, record: true, appSwitcher: true };
  }
  // Android blocks every kind or none (FLAG_SECURE), and blocking disables detection.
  return platform.Version >= SCREENSHOT_CALLBACK_API_LEVEL
    ? null
    : { screenshot: true, record: true, appSwitcher: true };
}
