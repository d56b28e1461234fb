import { getEpochMinute, MINUTE_MS } from '@sameroll/contracts/lock';

import { createFakeDeviceServices } from '../../../../../dev/fakes/createFakeDeviceServices';
import { createOwnLimitsQuery } from '../../../api/limits';
import { createQueryClient } from '../../../api/queryClient';
import { RequestError } from '../../../api/RequestError';
import { AccountStorage } from '../../../offline/AccountStorage';
import { ObservableValue } from '../../../utils/ObservableValue';
import { LimitsMonitor } from './LimitsMonitor';

const SERVER_TIME = '2027-05-10T21:00:00.000Z';
const MIDNIGHT = '2027-05-11T00:00:00.000Z';
const QUIET_HOURS = {
  quietIntervals: [
    { startAt: '2027-05-10T21:30:00.000Z', endAt: '2027-05-10T22:00:00.000Z' },
  ],
};

beforeEach(() => jest.useFakeTimers({ now: new Date(SERVER_TIME) }));
afterEach(() => jest.useRealTimers());

function advanceMinutes(minuteCount) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

/** An account that received its limits at SERVER_TIME and has been offline since. */
function createOfflineAccount(device, scheduleFields) {
  const error = new RequestError('network_unavailable', 'offline');
  const account = {
    http: {
      get: jest.fn().mockRejectedValue(error),
      post: jest.fn().mockRejectedValue(error),
    },
    queryClient: createQueryClient(jest.fn()),
    lastRequestError: new ObservableValue(null),
    storage: new AccountStorage(device, 'teen'),
  };
  account.queryClient.setQueryData(
    createOwnLimitsQuery(account.http).queryKey,
    {
      serverTime: SERVER_TIME,
      schedule: scheduleFields && {
        dailyLimitMin: null,
        days: [{ startAt: '2027-05-10T00:00:00.000Z', endAt: MIDNIGHT }],
        quietIntervals: [],
        usedEpochMinutes: [],
        ...scheduleFields,
      },
    },
  );
  return account;
}

async function startOfflineMonitor(scheduleFields) {
  const device = createFakeDeviceServices();
  const account = createOfflineAccount(device, scheduleFields);
  let monitor;
  let stopMonitoring;

  async function restartMonitor() {
    stopMonitoring?.();
    monitor = new LimitsMonitor(account, device.appLifecycle);
    stopMonitoring = monitor.startMonitoring();
    await advanceMinutes(0);
  }

  /** Lets reports succeed, and returns the minutes then sent, counted from SERVER_TIME. */
  async function flushMinutes() {
    account.http.post.mockReset().mockResolvedValue({});
    device.appLifecycle.setForeground(false);
    await advanceMinutes(1);
    return account.http.post.mock.calls
      .flatMap(([, report]) => report.epochMinutes)
      .map(minute => minute - getEpochMinute(Date.parse(SERVER_TIME)));
  }

  await restartMonitor();
  const getState = () => monitor.state.getValue();
  return { device, account, getState, restartMonitor, flushMinutes };
}

test('locks offline when the last minute of the daily limit ends', async () => {
  const { getState } = await startOfflineMonitor({ dailyLimitMin: 15 });

  await advanceMinutes(14.9);
  expect(getState().lock).toBeNull();
  await advanceMinutes(0.1);

  expect(getState().lock).toEqual({
    reason: 'daily_limit_reached',
    unlockAt: MIDNIGHT,
  });
});

test('locks and unlocks offline at the bounds of the quiet hours', async () => {
  const { getState } = await startOfflineMonitor(QUIET_HOURS);

  await advanceMinutes(30);
  expect(getState().lock.reason).toBe('quiet_hours_active');
  await advanceMinutes(30);

  expect(getState().lock).toBeNull();
});

test('starts the warning 5 minutes before quiet hours', async () => {
  const { getState } = await startOfflineMonitor(QUIET_HOURS);

  await advanceMinutes(24);
  expect(getState().warning).toBeNull();
  await advanceMinutes(1);

  expect(getState().warning).toEqual({
    reason: 'quiet_hours_active',
    remainingMinutes: 5,
  });
});

test('does not warn of a daily limit that midnight resets first', async () => {
  const { getState } = await startOfflineMonitor({ dailyLimitMin: 180 });

  await advanceMinutes(177);

  expect(getState().warning).toBeNull();
});

test('records no minutes in the background', async () => {
  const { device, flushMinutes } = await startOfflineMonitor({});

  device.appLifecycle.setForeground(false);
  await advanceMinutes(10);
  device.appLifecycle.setForeground(true);
  await advanceMinutes(1);

  expect(await flushMinutes()).toEqual([0, 10, 11]);
});

test('records no minutes while locked', async () => {
  const { flushMinutes } = await startOfflineMonitor(QUIET_HOURS);

  await advanceMinutes(45);

  expect(await flushMinutes()).toHaveLength(30);
});

test('records no minutes without a parent', async () => {
  const { flushMinutes } = await startOfflineMonitor(null);

  await advanceMinutes(3);

  expect(await flushMinutes()).toEqual([]);
});

test('counts offline minutes from before a restart', async () => {
  const { getState, restartMonitor } = await startOfflineMonitor({
    dailyLimitMin: 15,
  });
  await advanceMinutes(10);

  await restartMonitor();
  await advanceMinutes(5);

  expect(getState().lock.reason).toBe('daily_limit_reached');
});

test("follows the server's time on a device whose clock is wrong", async () => {
  jest.setSystemTime(new Date('2027-05-10T09:00:00Z'));
  const { getState } = await startOfflineMonitor(QUIET_HOURS);

  await advanceMinutes(30);

  expect(getState().lock.reason).toBe('quiet_hours_active');
});

test("stays locked when the device's clock is set back and the app restarts", async () => {
  const { getState, restartMonitor } = await startOfflineMonitor(QUIET_HOURS);
  await advanceMinutes(35);

  jest.setSystemTime(new Date('2027-05-10T15:00:00Z'));
  await restartMonitor();

  expect(getState().lock.reason).toBe('quiet_hours_active');
});

test('holds the lock of a 403 until its unlockAt', async () => {
  const { account, getState } = await startOfflineMonitor({});
  const unlockAt = '2027-05-10T21:10:00.000Z';

  account.lastRequestError.setValue(
    new RequestError('quiet_hours_active', 'locked', { unlockAt }),
  );
  expect(getState().lock).toEqual({ reason: 'quiet_hours_active', unlockAt });
  await advanceMinutes(10);

  expect(getState().lock).toBeNull();
});

test('reloads the limits without locking on feature_disabled', async () => {
  const { account, getState } = await startOfflineMonitor({});

  account.lastRequestError.setValue(
    new RequestError('feature_disabled', 'off'),
  );
  await advanceMinutes(0);

  expect(getState().lock).toBeNull();
  expect(account.http.get).toHaveBeenCalledWith('/limits');
});
