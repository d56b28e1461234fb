import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../dev/testing/app/interactions';
import {
  createHealthDevice,
  findFlyoverPosition,
  openRun,
} from '../../dev/testing/app/workoutSteps';
import { WINDOW } from '../../dev/testing/jest/nativeViewEvents';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openFlyoverWithReducedMotion() {
  const device = await createHealthDevice(
    backend,
    await createTestUser(backend),
  );
  device.systemSettings.setDisplayPreferences({ isReducedMotion: true });
  await openRun(device);
  await pressButton('Play flyover');
  return findFlyoverPosition('0.0 km, 0:00, elevation 10 m');
}

function scrubTo(progress) {
  fireGestureHandler(getByGestureTestId('flyover-scrub'), [
    { x: progress * WINDOW.width },
  ]);
}

test('starts paused under reduced motion', async () => {
  await openFlyoverWithReducedMotion();

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('moves to the position that the user scrubs to', async () => {
  await openFlyoverWithReducedMotion();

  scrubTo(0.5);

  expect(
    await findFlyoverPosition('1.0 km, 4:10, elevation 10 m'),
  ).toBeOnTheScreen();
});

test("moves a tenth of the route with a screen reader's increment action", async () => {
  const scrubber = await openFlyoverWithReducedMotion();

  fireEvent(scrubber, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await findFlyoverPosition(/^0\.2 km/)).toBeOnTheScreen();
});

test('replays from the start after the end', async () => {
  await openFlyoverWithReducedMotion();
  scrubTo(1);
  await findFlyoverPosition(/^2\.0 km/);
  await pressButton('Play');

  await pressButton('Replay');

  expect(await findFlyoverPosition(/^0\.\d km/)).toBeOnTheScreen();
});
