import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestAlbum } from '../../dev/testing/testAlbums';
import { listIds } from '../../dev/testing/testClient';
import {
  createTestFriend,
  createTestFriends,
  createTestUser,
} from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 7: an invitation to an album of 7 is rejected with the limit message', async () => {
  const owner = await createTestUser(backend);
  await createTestAlbum(owner, await createTestFriends(backend, owner, 6));
  const friend = await createTestFriend(backend, owner, {
    displayName: 'Noor',
  });
  await renderApp(backend, owner);
  await pressTab('Albums');
  await pressButton(/^Road trip/);
  expect(await screen.findByText('7 of 7 seats taken')).toBeOnTheScreen();

  await pressButton('Album options');
  await pressButton('Invite friends');
  await pressByRole('checkbox', /^Noor/);
  await pressButton('Invite');

  expect(
    await screen.findByText('Albums hold up to 7 people'),
  ).toBeOnTheScreen();
  expect(await listIds(friend, '/albums')).toEqual([]);
});
