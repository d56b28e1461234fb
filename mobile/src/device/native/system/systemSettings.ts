import {
  AccessibilityInfo,
  Appearance,
  Linking,
  Platform,
  type AccessibilityChangeEventName,
} from 'react-native';
import {
  getCountry,
  getTimeZone,
  usesMetricSystem,
} from 'react-native-localize';

import { ObservableValue } from '../../../utils/ObservableValue';
import type { DisplayPreferences, SystemSettings } from '../../system';

export function createSystemSettings(): SystemSettings {
  const preferences = new ObservableValue<DisplayPreferences>({
    isDark: Appearance.getColorScheme() === 'dark',
    isHighContrast: false,
    isReducedMotion: false,
    isScreenReaderEnabled: false,
  });

  function setPreference(name: keyof DisplayPreferences, value: boolean) {
    const current = preferences.getValue();
    if (current[name] !== value) {
      preferences.setValue({ ...current, [name]: value });
    }
  }

  function trackPreference(
    name: keyof DisplayPreferences,
    initialValue: Promise<boolean>,
    eventName: AccessibilityChangeEventName,
  ) {
    const setValue = (value: boolean) => setPreference(name, value);
    void initialValue.then(setValue);
    AccessibilityInfo.addEventListener(eventName, setValue);
  }

  Appearance.addChangeListener(({ colorScheme }) =>
    setPreference('isDark', colorScheme === 'dark'),
  );
  trackPreference(
    'isReducedMotion',
    AccessibilityInfo.isReduceMotionEnabled(),
    'reduceMotionChanged',
  );
  trackPreference(
    'isScreenReaderEnabled',
    AccessibilityInfo.isScreenReaderEnabled(),
    'screenReaderChanged',
  );
  if (Platform.OS === 'ios') {
    trackPreference(
      'isHighContrast',
      AccessibilityInfo.isDarkerSystemColorsEnabled(),
      'darkerSystemColorsChanged',
    );
  } else {
    trackPreference(
      'isHighContrast',
      AccessibilityInfo.isHighTextContrastEnabled(),
      'highTextContrastChanged',
    );
  }

  return {
    getDisplayPreferences: preferences.getValue,
    subscribe: preferences.subscribe,
    getRegion: getCountry,
    getTimeZone,
    usesMetricSystem,
    announceText: text => AccessibilityInfo.announceForAccessibility(text),
    openSettings: () => Linking.openSettings(),
  };
}
