import { QueryClient, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { DeviceContext } from '../context/DeviceContext';
import { useQueryManagers } from './useQueryManagers';

afterEach(() => jest.useRealTimers());

test('renders new query data in the background, where Android runs no timers', async () => {
  jest.useFakeTimers();
  const device = {
    appLifecycle: new FakeAppLifecycle(),
    networkMonitor: new FakeNetworkMonitor(),
  };
  const queryClient = new QueryClient();
  const { result } = renderHook(
    () => {
      useQueryManagers();
      return useQuery(
        { queryKey: ['text'], queryFn: jest.fn(), enabled: false },
        queryClient,
      ).data;
    },
    { wrapper: props => <DeviceContext value={device} {...props} /> },
  );
  device.appLifecycle.setForeground(false);

  await act(() => Promise.resolve(queryClient.setQueryData(['text'], 'new')));

  expect(result.current).toBe('new');
});
