import { screen } from '@testing-library/react-native';

import { createSolidJpeg, inspectImage } from '../../dev/fakes/jpegImages';
import {
  findCaptionChips,
  readDevelopedPhoto,
} from '../../dev/testing/app/cameraSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 4: a photo develops into a warm image with three caption chips', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  device.camera.setPhotoSource(() => createSolidJpeg('#808080'));

  await pressButton('Take photo');

  expect(
    await screen.findByRole('progressbar', { name: 'Developing' }),
  ).toBeOnTheScreen();
  const { red, blue } = inspectImage(await readDevelopedPhoto(device));
  expect(red - blue).toBeGreaterThanOrEqual(15);
  expect(await findCaptionChips()).toHaveLength(3);
});
