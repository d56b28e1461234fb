import { act, renderHook } from '@testing-library/react-native';

import { useHasTimePassed } from './useHasTimePassed';

const HOUR_MS = 3_600_000;

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-05-01T12:00:00Z') }),
);
afterEach(() => jest.useRealTimers());

function renderDeadlineInOneHour() {
  return renderHook(() => useHasTimePassed('2027-05-01T13:00:00Z')).result;
}

test('is false a millisecond before the timestamp', () => {
  const result = renderDeadlineInOneHour();

  act(() => jest.advanceTimersByTime(HOUR_MS - 1));

  expect(result.current).toBe(false);
});

test('becomes true at the timestamp', () => {
  const result = renderDeadlineInOneHour();

  act(() => jest.advanceTimersByTime(HOUR_MS));

  expect(result.current).toBe(true);
});

test('becomes true within 10 seconds when timers were suspended past the timestamp', () => {
  const result = renderDeadlineInOneHour();
  jest.setSystemTime(Date.now() + HOUR_MS);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(true);
});
