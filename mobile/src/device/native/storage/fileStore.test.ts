import { exists } from '@dr.pogodin/react-native-fs';

import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: () => Promise.reject(new Error('unlink failed')),
  exists: jest.fn(),
}));

test('resolves a deletion when the path does not exist', async () => {
  exists.mockResolvedValue(false);

  await expect(fileStore.deletePath('/cache/a.jpg')).resolves.toBeUndefined();
});

test('rejects a deletion when the path remains', async () => {
  exists.mockResolvedValue(true);

  await expect(fileStore.deletePath('/cache/a.jpg')).rejects.toThrow(
    'unlink failed',
  );
});
