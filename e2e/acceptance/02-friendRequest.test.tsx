import { screen } from '@testing-library/react-native';

import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import {
  fillField,
  pressButton,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { closeApp, launchApp, renderApp } from '../../dev/testing/renderApp';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test("acceptance 2: after a request is accepted, each user is in the other's Friends list", async () => {
  const ana = await createTestUser(backend, {
    username: 'ana',
    displayName: 'Ana',
  });
  const ben = await createTestUser(backend, {
    username: 'ben',
    displayName: 'Ben',
  });

  const { device: anaDevice } = await renderApp(backend, ana);
  await openFriendsTab('Find');
  await fillField('Search by username', 'ben');
  await pressButton('Add Ben');
  await screen.findByText(/^Requested/);
  closeApp(anaDevice);

  await renderApp(backend, ben);
  await openFriendsTab(/^Requests/);
  await pressButton('Accept Ana');
  await pressTab('Friends');
  expect(await screen.findByText('@ana')).toBeOnTheScreen();

  launchApp(anaDevice);
  await openFriendsTab('Friends');
  expect(await screen.findByText('@ben')).toBeOnTheScreen();
});
