import { screen } from '@testing-library/react-native';

import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { runScheduledTask } from '../../dev/testing/testJobs';
import { setUpStreak } from '../../dev/testing/testStreaks';

const backend = setUpTestBackend();

test('acceptance 8: after a day without an exchange, the job resets a streak of 3 to 0', async () => {
  const { user } = await setUpStreak(backend, 3);
  await renderApp(backend, user);
  await openFriendsTab('Friends');
  await screen.findByRole('img', { name: '3-day streak' });
  backend.clock.advanceTime({ days: 2 });

  await runScheduledTask(backend, 'recalculateStreaks');

  expect(
    await screen.findByRole('img', { name: '0-day streak' }),
  ).toHaveTextContent('0');
});
