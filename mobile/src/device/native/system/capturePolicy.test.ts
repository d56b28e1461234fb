import { getBlockedCaptures } from './capturePolicy';

test('blocks recording and the app switcher, but not screenshots, on iOS', () => {
  expect(getBlockedCaptures({ OS: 'ios' })).toEqual({
    screenshot: false,
    record: true,
    appSwitcher: true,
  });
});

test('blocks nothing on Android 14, where blocking disables detection', () => {
  expect(getBlockedCaptures({ OS: 'android', Version: 34 })).toBeNull();
});

test('blocks screenshots on Android 13, which cannot report them', () => {
  expect(getBlockedCaptures({ OS: 'android', Version: 33 }).screenshot).toBe(
    true,
  );
});
