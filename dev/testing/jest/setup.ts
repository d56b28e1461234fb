const FRAME_DURATION_MS = 16;

// The preset schedules frames without a delay, so any running animation would saturate a core.
Object.assign(globalThis, {
  requestAnimationFrame: (callback: (time: number) => void) =>
    setTimeout(() => callback(Date.now()), FRAME_DURATION_MS),
  // The preset's jest.fn() retains every call.
  performance: { now: () => Date.now() },
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
