import { screen } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { openThread } from '../../dev/testing/app/chatSteps';
import {
  findInstantBubble,
  openInstantViewer,
  sendFirstInstantTo,
} from '../../dev/testing/app/instantSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { fetchMessages, setUpDm } from '../../dev/testing/testChats';
import { requestOpen } from '../../dev/testing/testInstants';

const backend = setUpTestBackend();

test('acceptance 5: an Instant opens once, and its sender sees "Opened"', async () => {
  const { user, friend, chat } = await setUpDm(backend);
  const sender = await renderApp(backend, user);
  await takePhoto();
  await pressButton('Send as Instant');
  await sendFirstInstantTo('Maya');
  await findInstantBubble('Sent');
  await renderApp(backend, friend);
  await openThread('Rosa');

  await openInstantViewer();
  await pressButton(/Tap to close$/);

  expect(await findInstantBubble('Opened')).toBeOnTheScreen();
  expect(screen.queryByText('Tap to view')).toBeNull();
  const [instant] = await fetchMessages(friend, chat.id);
  expect((await requestOpen(friend, instant.id)).status).toBe(410);
  expect(await sender.app.findByText('Opened')).toBeTruthy();
});
