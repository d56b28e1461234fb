import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { composePost } from '../../dev/testing/app/postSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestFriend, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 3: a post for one friend reaches that friend and no other', async () => {
  const author = await createTestUser(backend);
  const ben = await createTestFriend(backend, author, { displayName: 'Ben' });
  const cleo = await createTestFriend(backend, author, { displayName: 'Cleo' });

  await renderApp(backend, author);
  await composePost('Just for Ben');
  await pressByRole('radio', /^Only these friends/);
  await pressByRole('checkbox', /^Ben/);
  await pressButton('Done');
  await pressButton('Post to 1 friend');
  await screen.findByRole('button', { name: /1 post$/ });

  await renderApp(backend, ben);
  await pressTab('Feed');
  expect(await screen.findByText('Just for Ben')).toBeOnTheScreen();

  await renderApp(backend, cleo);
  await pressTab('Feed');
  expect(await screen.findByText('Nothing on the roll yet')).toBeOnTheScreen();
});
