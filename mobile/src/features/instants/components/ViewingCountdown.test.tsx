import { act, render } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../../../dev/fakes/createFakeDeviceServices';
import { DeviceContext } from '../../../context/DeviceContext';
import { ThemeScope } from '../../../theme/ThemeScope';
import { ViewingCountdown } from './ViewingCountdown';

jest.useFakeTimers();

test.each([
  [9999, 0],
  [10_000, 1],
])(
  'after %i ms has called onTimeout %i times',
  (elapsedMs, expectedCallCount) => {
    const onTimeout = jest.fn();
    render(
      <DeviceContext value={createFakeDeviceServices()}>
        <ThemeScope>
          <ViewingCountdown onTimeout={onTimeout} />
        </ThemeScope>
      </DeviceContext>,
    );

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(onTimeout).toHaveBeenCalledTimes(expectedCallCount);
  },
);
