import { QueryClient } from '@tanstack/react-query';

import { createFakeDeviceServices } from '../../../../../dev/fakes/createFakeDeviceServices';
import { AccountStorage } from '../../../offline/AccountStorage';
import { finishAttempt, startOrResumeAttempt } from './openingAttempts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each call stands for one start of the app. */
function createOwner(device) {
  return {
    queryClient: new QueryClient(),
    storage: new AccountStorage(device, 'user'),
  };
}

test('resumes an unfinished attempt after a restart', async () => {
  const device = createFakeDeviceServices();
  const attemptId = await startOrResumeAttempt(createOwner(device), 'instant');

  expect(await startOrResumeAttempt(createOwner(device), 'instant')).toBe(
    attemptId,
  );
});

test('does not resume a finished attempt after a restart', async () => {
  const device = createFakeDeviceServices();
  const owner = createOwner(device);
  const attemptId = await startOrResumeAttempt(owner, 'instant');

  finishAttempt(owner, 'instant');

  expect(await startOrResumeAttempt(createOwner(device), 'instant')).not.toBe(
    attemptId,
  );
});

test('resumes an attempt that could not be stored', async () => {
  const device = createFakeDeviceServices();
  device.keyValueStore.writeError = new Error('disk full');
  const owner = createOwner(device);
  const attemptId = await startOrResumeAttempt(owner, 'instant');

  expect(await startOrResumeAttempt(owner, 'instant')).toBe(attemptId);
});
