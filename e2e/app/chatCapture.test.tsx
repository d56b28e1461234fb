import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { openThread } from '../../dev/testing/app/chatSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import {
  createTestGroup,
  fetchMessages,
  setUpGroup,
} from '../../dev/testing/testChats';
import { createTestFamily, setLimits } from '../../dev/testing/testParents';
import { createTestFriend } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function takePhotoInThread() {
  await openThread('Lake crew');
  await pressButton('Send a snap');
  await pressButton(/^Take a snap/);
  await takePhoto();
}

async function takePhotoForGroup() {
  const { owner, member, chat } = await setUpGroup(backend);
  const { device } = await renderApp(backend, owner);
  await takePhotoInThread();
  const listMessageKinds = async () =>
    (await fetchMessages(member, chat.id)).map(message => message.kind);
  return { owner, chat, device, listMessageKinds };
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

test('queues one message for a double press', async () => {
  const { device } = await takePhotoForGroup();
  const sendButton = await screen.findByRole('button', {
    name: 'Send',
    disabled: false,
  });
  device.setOnline(false);

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findAllByText('Waiting')).toHaveLength(1);
  expect(screen.queryByText('Something went wrong. Try again.')).toBeNull();
});

test('keeps a photo in the Journal when its chat is gone', async () => {
  const { owner, chat } = await takePhotoForGroup();
  await owner.delete(`/chats/${chat.id}/members/${owner.id}`);

  await pressButton('Send');

  await waitFor(async () =>
    expect((await owner.get('/journal')).body.items).toMatchObject([
      { visibility: 'private' },
    ]),
  );
});

test('offers Post in place of Send after a parent turns off group chats', async () => {
  const family = await createTestFamily(backend);
  await createTestGroup(family.teen, [
    await createTestFriend(backend, family.teen),
  ]);
  const { device } = await renderApp(backend, family.teen);
  await takePhotoInThread();

  await setLimits(family, { disabled: ['groups'] });
  launchApp(device);

  await screen.findByRole('button', { name: 'Post' });
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
