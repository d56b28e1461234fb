import { act, render } from '@testing-library/react-native';

import { ViewingCountdown } from './ViewingCountdown';

jest.useFakeTimers();

test.each([
  [9999, 0],
  [10_000, 1],
])(
  'after %i ms has called onTimeout %i times',
  (elapsedMs, expectedCallCount) => {
    const onTimeout = jest.fn();
    render(<ViewingCountdown onTimeout={onTimeout} />);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(onTimeout).toHaveBeenCalledTimes(expectedCallCount);
  },
);
