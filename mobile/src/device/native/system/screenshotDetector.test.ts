import { Platform } from 'react-native';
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
    isScreenRecording: jest.fn(),
    prevent: jest.fn(),
  },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test.each([
  [1, 'CAPTURED'],
  [0, 'RECORDING'],
  [0, 'APP_SWITCHING'],
])('reports %d screenshots for the event %s', (expectedCount, eventName) => {
  setPlatform('android', 34);
  const listener = jest.fn();
  screenshotDetector.subscribe(listener);
  const [handleEvent] = CaptureProtection.addListener.mock.lastCall;

  handleEvent(CaptureEventType[eventName]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['ios', '18.0'],
  ['android', 34],
])('blocks no capture on %s %s, which reports screenshots', (name, version) => {
  setPlatform(name, version);

  screenshotDetector.subscribe(jest.fn());

  expect(CaptureProtection.prevent).not.toHaveBeenCalled();
});

test('blocks captures on Android 13 until unsubscribed', () => {
  setPlatform('android', 33);
  const unsubscribe = screenshotDetector.subscribe(jest.fn());
  expect(CaptureProtection.prevent).toHaveBeenCalled();

  unsubscribe();

  expect(CaptureProtection.allow).toHaveBeenCalled();
});

test('reports a recording that is already running', async () => {
  CaptureProtection.isScreenRecording.mockResolvedValue(true);

  const isRecording = await new Promise(resolve =>
    screenshotDetector.subscribeToRecording(resolve),
  );

  expect(isRecording).toBe(true);
});

test('reports the start of a recording', () => {
  CaptureProtection.isScreenRecording.mockResolvedValue(false);
  const listener = jest.fn();
  screenshotDetector.subscribeToRecording(listener);
  const [handleEvent] = CaptureProtection.addListener.mock.lastCall;

  handleEvent(CaptureEventType.RECORDING);

  expect(listener).toHaveBeenCalledWith(true);
});
