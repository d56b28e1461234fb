import {
  OFFLINE_POLL_INTERVAL_MS,
  ONLINE_POLL_INTERVAL_MS,
  PollingNetworkMonitor,
} from './PollingNetworkMonitor';

jest.useFakeTimers();

test('reports an unchanged status once', async () => {
  const listener = jest.fn();
  new PollingNetworkMonitor(async () => true).subscribe(listener);

  await jest.advanceTimersByTimeAsync(2 * ONLINE_POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reports recovery at the next offline poll', async () => {
  const probeBackend = jest
    .fn()
    .mockResolvedValueOnce(false)
    .mockResolvedValue(true);
  const listener = jest.fn();
  new PollingNetworkMonitor(probeBackend).subscribe(listener);

  await jest.advanceTimersByTimeAsync(OFFLINE_POLL_INTERVAL_MS);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports the known status to a new subscriber', async () => {
  const monitor = new PollingNetworkMonitor(async () => true);
  await monitor.checkConnection();
  const listener = jest.fn();

  monitor.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(true);
});

test('ignores a probe that fails after a newer one has succeeded', async () => {
  const probeResolvers = [];
  const monitor = new PollingNetworkMonitor(
    () => new Promise(resolve => probeResolvers.push(resolve)),
  );
  const olderCheck = monitor.checkConnection();
  const newerCheck = monitor.checkConnection();

  probeResolvers[1](true);
  await newerCheck;
  probeResolvers[0](false);

  expect(await olderCheck).toBe(true);
});

test('stops polling after the last subscriber leaves', async () => {
  const probeBackend = jest.fn().mockResolvedValue(true);
  const unsubscribe = new PollingNetworkMonitor(probeBackend).subscribe(
    jest.fn(),
  );
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(ONLINE_POLL_INTERVAL_MS);

  expect(probeBackend).toHaveBeenCalledTimes(1);
});
