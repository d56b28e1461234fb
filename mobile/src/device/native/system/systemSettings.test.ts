import { AccessibilityInfo, Platform } from 'react-native';

import { createSystemSettings } from './systemSettings';

jest.mock('react-native-localize', () => ({}));

function emitAccessibilityEvent(eventName, value) {
  const [, handleEvent] =
    AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([name]) => name === eventName,
    );
  handleEvent(value);
}

test.each([
  ['ios', 'darkerSystemColorsChanged'],
  ['android', 'highTextContrastChanged'],
])('follows the contrast setting on %s', (platform, eventName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const settings = createSystemSettings();

  emitAccessibilityEvent(eventName, true);

  expect(settings.getDisplayPreferences().isHighContrast).toBe(true);
});

test('notifies subscribers when a preference changes', () => {
  const listener = jest.fn();
  createSystemSettings().subscribe(listener);

  emitAccessibilityEvent('reduceMotionChanged', true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('returns the same object when an event changes nothing', () => {
  const settings = createSystemSettings();
  const preferences = settings.getDisplayPreferences();

  emitAccessibilityEvent('screenReaderChanged', false);

  expect(settings.getDisplayPreferences()).toBe(preferences);
});
