import { act, renderHook } from '@testing-library/react-native';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { DeviceContext } from '../context/DeviceContext';
import { formatRelativeTime } from '../utils/formatTime';
import { useTimeText } from './useTimeText';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTimeOfNewPost() {
  const device = { appLifecycle: new FakeAppLifecycle() };
  const createdAt = new Date().toISOString();
  const { result } = renderHook(
    () => useTimeText(() => formatRelativeTime(createdAt)),
    { wrapper: props => <DeviceContext value={device} {...props} /> },
  );
  return { ...device, result };
}

test('follows the clock', () => {
  const { result } = renderTimeOfNewPost();

  act(() => jest.advanceTimersByTime(2 * MINUTE_MS));

  expect(result.current).toBe('2 min ago');
});

test('catches up when a suspended app returns to the foreground', () => {
  const { appLifecycle, result } = renderTimeOfNewPost();
  appLifecycle.setForeground(false);
  jest.setSystemTime(Date.now() + 40 * MINUTE_MS);

  act(() => appLifecycle.setForeground(true));

  expect(result.current).toBe('40 min ago');
});
