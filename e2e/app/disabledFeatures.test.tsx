import { screen, waitFor } from '@testing-library/react-native';

import { takePhoto } from '../../dev/testing/app/cameraSteps';
import { openThread, sendTypedText } from '../../dev/testing/app/chatSteps';
import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { setUpTeenDm } from '../../dev/testing/testChats';
import { createTestFamily, setLimits } from '../../dev/testing/testParents';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

test('removes "From contacts" when contact search is turned off', async () => {
  const family = await createTestFamily(backend);
  await renderApp(backend, family.teen);
  await openFriendsTab('Find');
  await screen.findByText('From contacts');

  await setLimits(family, { disabled: ['contacts'] });

  await waitForRemoval('From contacts');
});

test('hides an open DM when direct messages are turned off', async () => {
  const { family } = await setUpTeenDm(backend);
  await renderApp(backend, family.teen);
  await openThread('Maya');
  await screen.findByText(/Hello/);

  await setLimits(family, { disabled: ['dms'] });

  await waitForRemoval(/Hello/);
});

test('leaves Send Instant and keeps the photo when Instants are turned off', async () => {
  const { family } = await setUpTeenDm(backend);
  await renderApp(backend, family.teen);
  await takePhoto();
  await pressButton('Send as Instant');
  await screen.findByText('Maya');

  await setLimits(family, { disabled: ['instants'] });

  expect(await screen.findByRole('button', { name: 'Post' })).toBeEnabled();
});

test("tells a sender only that the message can't be sent", async () => {
  const { family, friend } = await setUpTeenDm(backend);
  await setLimits(family, { disabled: ['dms'] });
  await renderApp(backend, friend);
  await openThread('Sam');

  await sendTypedText('Message Sam', 'Hello?');

  expect(
    await screen.findByText(/Can't send this right now/),
  ).toBeOnTheScreen();
});

test('sends no limits or usage request for an adult', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));

  await pressTab('Feed');
  await screen.findByText('Add friends to fill your feed');

  expect(device.networkProxy.requests.join()).not.toMatch(/\/limits|\/usage/);
});
