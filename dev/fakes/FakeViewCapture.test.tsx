import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Text, View } from 'react-native';

import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createSolidJpeg, inspectImage } from './jpegImages';

const SIZE = { width: 90, height: 160 };

function renderCard() {
  const viewRef = createRef();
  render(
    <View ref={viewRef}>
      <Image
        source={{ uri: `data:image/jpeg;base64,${createSolidJpeg('#808080')}` }}
      />
      <Text>17:26</Text>
    </View>,
  );
  return viewRef;
}

test('writes the mounted image at the requested size', async () => {
  const { fileStore, viewCapture } = createFakeDeviceServices();

  const path = await viewCapture.captureView(renderCard(), SIZE);

  expect(inspectImage(await fileStore.readBase64(path))).toEqual({
    ...SIZE,
    red: 128,
    green: 128,
    blue: 128,
  });
});

test('records the texts of the captured view', async () => {
  const { viewCapture } = createFakeDeviceServices();

  await viewCapture.captureView(renderCard(), SIZE);

  expect(viewCapture.captures[0].texts).toEqual(['17:26']);
});
