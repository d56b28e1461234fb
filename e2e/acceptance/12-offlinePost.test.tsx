import { screen } from '@testing-library/react-native';

import { postToAllFriends } from '../../dev/testing/app/postSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { listIds } from '../../dev/testing/testClient';
import { createFriendPair } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 12: an offline post shows "Waiting" and publishes when the connection returns', async () => {
  const [author, friend] = await createFriendPair(backend);
  const { device } = await renderApp(backend, author);
  device.setOnline(false);

  await postToAllFriends('From the tunnel');
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  expect(await listIds(friend, '/feed')).toEqual([]);

  device.setOnline(true);
  await screen.findByRole('button', { name: /1 post$/ });
  expect(screen.queryByText('Waiting')).toBeNull();
  expect((await friend.get('/feed')).body.items).toMatchObject([
    { caption: 'From the tunnel' },
  ]);
});
