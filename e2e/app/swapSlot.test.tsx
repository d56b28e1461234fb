import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressByRole } from '../../dev/testing/app/interactions';
import { doubleTapBottomBar } from '../../dev/testing/app/workoutSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestFamily } from '../../dev/testing/testParents';
import { createTestFriend, createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('saves the choice made after a double tap on the bottom bar', async () => {
  const user = await createTestUser(backend);
  await renderApp(backend, user);

  await doubleTapBottomBar();
  await pressByRole('radio', /^Workouts/);

  expect(
    await screen.findByRole('tab', { name: 'Workouts' }),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await user.get('/profile')).body.swapTab).toBe('workouts'),
  );
});

test('keeps the choice when the profile reloads while it is being saved', async () => {
  const user = await createTestUser(backend);
  const { device } = await renderApp(backend, user);
  await doubleTapBottomBar();
  const resumeRequests = device.networkProxy.pauseRequests('PATCH /profile');
  await pressByRole('radio', /^Workouts/);
  await screen.findByRole('tab', { name: 'Workouts' });
  // A new friendship reloads every query.
  await createTestFriend(backend, user);
  await screen.findByRole('tab', { name: 'Albums' });

  resumeRequests();

  expect(
    await screen.findByRole('tab', { name: 'Workouts' }),
  ).toBeOnTheScreen();
});

test('offers the picker as an accessibility action', async () => {
  await renderApp(backend, await createTestUser(backend));

  fireEvent(
    await screen.findByRole('tab', { name: 'Albums' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'swap' } },
  );

  expect(await screen.findByRole('radio', { name: /^Albums/ })).toBeChecked();
});

test('restores Albums and shows the cause when the choice cannot be saved', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  await doubleTapBottomBar();
  device.setOnline(false);

  await pressByRole('radio', /^Workouts/);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Albums' })).toBeOnTheScreen();
});

test('shows Albums in place of Workouts when a parent has disabled workouts', async () => {
  const { teen } = await createTestFamily(backend, { disabled: ['workouts'] });
  const { body: profile } = await teen.patch('/profile', {
    swapTab: 'workouts',
  });

  await renderApp(backend, { ...teen, profile });

  expect(await screen.findByRole('tab', { name: 'Albums' })).toBeOnTheScreen();
});
