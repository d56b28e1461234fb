import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { WINDOW } from './nativeViewEvents';
import { runTestCleanups } from './testCleanup';

const FRAME_DURATION_MS = 16;
const IGNORED_WARNINGS = [
  // bottom-sheet and zoom-toolkit pass dependency arrays for the web.
  '[Reanimated] Dependencies should only be used on the web',
  // Jest has no layout engine, so rows do not have their estimated heights.
  '[legend-list] No unused container available',
  'LegendList bootstrap initial scroll aborted',
];

Object.assign(globalThis, {
  // The preset schedules frames without a delay, so any running animation would saturate a core.
  requestAnimationFrame: (callback: (time: number) => void) =>
    setTimeout(() => callback(Date.now()), FRAME_DURATION_MS),
  // The preset's jest.fn() retains every call.
  performance: { now: Date.now },
});

// React's development build captures a stack for each element, and Jest's default is 100 frames.
Error.stackTraceLimit = 4;

Dimensions.set({ window: WINDOW, screen: WINDOW });

// With an empty cache, a test also waits for Babel to transform the modules that it uses first.
configure({ asyncUtilTimeout: 60_000 });

afterEach(runTestCleanups);

const printWarning = console.warn;
console.warn = (...values) => {
  if (!IGNORED_WARNINGS.some(text => String(values[0]).startsWith(text))) {
    printWarning(...values);
  }
};

jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: require('./nativeViewEvents').addLayoutEvents(
    require('@react-native/jest-preset/jest/mocks/View').default,
    { isScrollView: false },
  ),
}));
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => ({
  __esModule: true,
  default: require('./nativeViewEvents').addLayoutEvents(
    require('@react-native/jest-preset/jest/mocks/ScrollView').default,
    { isScrollView: true },
  ),
}));
jest.mock('react-native/Libraries/Image/Image', () => ({
  __esModule: true,
  default: require('./nativeViewEvents').addLoadEvents(
    require('@react-native/jest-preset/jest/mocks/Image').default,
  ),
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: require('./nativeViewEvents').findNodeHandle,
  dispatchCommand: jest.fn(),
  sendAccessibilityEvent: jest.fn(),
}));
jest.mock('react-native-svg', () => require('./svgElements'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
