import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';

import { screenshotDetector } from './screenshotDetector';

jest.mock('react-native-capture-protection', () => ({
  CaptureEventType: { RECORDING: 1, CAPTURED: 3, APP_SWITCHING: 4 },
  CaptureProtection: {
    addListener: jest.fn(),
    allow: jest.fn(),
    prevent: jest.fn(),
  },
}));

test.each([
  [1, 'CAPTURED'],
  [0, 'RECORDING'],
  [0, 'APP_SWITCHING'],
])('reports %d screenshots for the event %s', (expectedCount, eventName) => {
  const listener = jest.fn();
  screenshotDetector.subscribe(listener);
  const [handleEvent] = CaptureProtection.addListener.mock.lastCall;

  handleEvent(CaptureEventType[eventName]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('allows the blocked captures again after unsubscribing', () => {
  const unsubscribe = screenshotDetector.subscribe(jest.fn());
  const [blockedCaptures] = CaptureProtection.prevent.mock.lastCall;

  unsubscribe();

  expect(CaptureProtection.allow).toHaveBeenCalledWith(blockedCaptures);
});
