import { createFakeDeviceServices } from '../../../../../dev/fakes/createFakeDeviceServices';
import { AccountStorage } from '../../../offline/AccountStorage';
import { suggestUnusedCaptions } from './suggestUnusedCaptions';

const CONTEXT = { takenAt: '2027-03-01T09:30:00+01:00' };

test('avoids the captions that it suggested before a restart', async () => {
  const device = createFakeDeviceServices();

  const first = await suggestUnusedCaptions(
    new AccountStorage(device, 'user-1'),
    CONTEXT,
  );
  const second = await suggestUnusedCaptions(
    new AccountStorage(device, 'user-1'),
    CONTEXT,
  );

  expect(new Set([...first, ...second]).size).toBe(6);
});

test('returns no captions when the storage fails', async () => {
  const device = createFakeDeviceServices();
  device.keyValueStore.writeError = new Error('SQLITE_FULL');

  expect(
    await suggestUnusedCaptions(new AccountStorage(device, 'user-1'), CONTEXT),
  ).toEqual([]);
});
