import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { pressButton } from './interactions';
import type { TestDevice } from './testDevice';

/** Starts on the camera, and resolves when the 4 s of developing have passed. */
export async function takePhoto(): Promise<void> {
  await pressButton('Take photo');
  await findDevelopedPhoto();
}

export function findDevelopedPhoto() {
  return screen.findByRole('img', { name: 'Your developed photo' });
}

/** Returns the base64 JPEG that the Developing or the Compose screen shows. */
export async function readDevelopedPhoto(device: TestDevice): Promise<string> {
  const { source } = (await findDevelopedPhoto()).findByType(Image).props;
  return device.fileStore.readUriAsBase64(source.uri);
}

export function findCaptionChips() {
  return screen.findAllByRole('button', { name: /caption idea$/ });
}
