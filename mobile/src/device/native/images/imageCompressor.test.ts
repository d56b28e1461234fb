import { copyFile } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native-compressor';

import { imageCompressor } from './imageCompressor';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
}));

test('returns the path of the compressed file', async () => {
  Image.compress.mockResolvedValue('file:///cache/output.jpg');

  expect(await imageCompressor.compressImage('/cache/input.jpg', 2048)).toBe(
    '/cache/output.jpg',
  );
});

test('returns a copy when the library returns its input', async () => {
  Image.compress.mockResolvedValue('file:///cache/input.jpg');

  const outputPath = await imageCompressor.compressImage(
    '/cache/input.jpg',
    2048,
  );

  expect(outputPath).not.toBe('/cache/input.jpg');
  expect(copyFile).toHaveBeenCalledWith('/cache/input.jpg', outputPath);
});
