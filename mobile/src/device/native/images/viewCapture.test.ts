import { moveFile } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///external/capture.jpg'),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  moveFile: jest.fn(),
}));

const viewRef = { current: null };
const size = { width: 1080, height: 1920 };

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', size],
])(
  'converts the pixel size to the unit that view-shot takes on %s',
  async (platform, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await viewCapture.captureView(viewRef, size);

    expect(captureRef).toHaveBeenLastCalledWith(
      viewRef,
      expect.objectContaining(expectedSize),
    );
  },
);

test('moves the capture into the cache directory', async () => {
  const path = await viewCapture.captureView(viewRef, size);

  expect(path).toMatch(/^\/cache\/.+\.jpg$/);
  expect(moveFile).toHaveBeenLastCalledWith('/external/capture.jpg', path);
});
