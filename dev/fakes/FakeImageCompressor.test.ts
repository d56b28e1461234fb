import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createSolidJpeg, inspectImage } from './jpegImages';

test.each([
  [100, { width: 100, height: 75 }],
  [2048, { width: 400, height: 300 }],
])(
  'limits a 400x300 image to maxEdgePixels %i',
  async (maxEdgePixels, expected) => {
    const { fileStore, imageCompressor } = createFakeDeviceServices();
    await fileStore.writeBase64(
      '/cache/a.jpg',
      createSolidJpeg('red', { width: 400, height: 300 }),
    );

    const path = await imageCompressor.compressImage(
      '/cache/a.jpg',
      maxEdgePixels,
    );

    expect(inspectImage(await fileStore.readBase64(path))).toMatchObject(
      expected,
    );
  },
);
