import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { openThread } from '../../dev/testing/app/chatSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { fetchMessages, setUpGroup } from '../../dev/testing/testChats';

const backend = setUpTestBackend();

async function takePhotoForGroup() {
  const { owner, member, chat } = await setUpGroup(backend);
  const { device } = await renderApp(backend, owner);
  await openThread('Lake crew');
  await pressButton('Send a snap');
  await pressButton(/^Take a photo/);
  await takePhoto();
  const listMessageKinds = async () =>
    (await fetchMessages(member, chat.id)).map(message => message.kind);
  return { device, listMessageKinds };
}

test('sends a new photo to the chat and returns to it', async () => {
  const { listMessageKinds } = await takePhotoForGroup();

  await pressButton('Send');

  await screen.findByRole('button', { name: 'Send a snap' });
  await waitFor(async () => expect(await listMessageKinds()).toEqual(['snap']));
});

test('still sends the photo to its chat after a restart', async () => {
  const { device, listMessageKinds } = await takePhotoForGroup();

  launchApp(device);
  await screen.findByText('For Lake crew');
  await pressButton('Send');

  await waitFor(async () => expect(await listMessageKinds()).toEqual(['snap']));
});

test('offers no Instant for a group', async () => {
  await takePhotoForGroup();

  expect(screen.queryByRole('button', { name: 'Send as Instant' })).toBeNull();
});
