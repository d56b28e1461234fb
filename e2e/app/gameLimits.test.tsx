import { screen, waitFor } from '@testing-library/react-native';

import { renderGroupThread } from '../../dev/testing/app/gameSteps';
import { pressButton } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { setUpTeenGames } from '../../dev/testing/testGames';
import { lockTeen } from '../../dev/testing/testParents';

const backend = setUpTestBackend();

test('makes polls and games read-only for a locked teen', async () => {
  const { family, teen } = await setUpTeenGames(backend);
  await renderGroupThread(backend, teen);
  await screen.findByText('Resign');

  await lockTeen(backend, family);

  await screen.findByText('You can reply when Sameroll unlocks.');
  expect(screen.getByRole('radio', { name: /^Lake/ })).toBeDisabled();
  expect(screen.getByLabelText('top left, empty')).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Rosa' })).toBeDisabled();
  expect(screen.queryByText('Resign')).not.toBeOnTheScreen();
});

test('closes the new game sheet when a lock starts', async () => {
  const { family, teen } = await setUpTeenGames(backend);
  await renderGroupThread(backend, teen);
  await pressButton('Start a game');
  await pressButton(/^Guess the snap/);
  await screen.findByText('Start game');

  await lockTeen(backend, family);

  await waitFor(() =>
    expect(screen.queryByText('Start game')).not.toBeOnTheScreen(),
  );
});
