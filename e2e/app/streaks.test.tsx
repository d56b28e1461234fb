import { screen } from '@testing-library/react-native';

import { openThread } from '../../dev/testing/app/chatSteps';
import { openFriendsTab } from '../../dev/testing/app/friendSteps';
import { waitForStoredText } from '../../dev/testing/app/storedText';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { exchangeTexts, setUpStreak } from '../../dev/testing/testStreaks';

const backend = setUpTestBackend();

test('advances the streak in an open thread', async () => {
  const pair = await setUpStreak(backend, 2);
  await renderApp(backend, pair.user);
  await openThread('Maya');
  await screen.findByText('2-day streak');
  backend.clock.advanceTime({ days: 1 });

  await exchangeTexts(pair);

  expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
});

test('shows a streak after an offline start', async () => {
  const { user } = await setUpStreak(backend, 2);
  const { device } = await renderApp(backend, user);
  await openFriendsTab('Friends');
  await waitForStoredText(device, 'endsAt');

  device.setOnline(false);
  launchApp(device);
  await openFriendsTab('Friends');

  expect(
    await screen.findByRole('img', { name: '2-day streak' }),
  ).toBeOnTheScreen();
});
