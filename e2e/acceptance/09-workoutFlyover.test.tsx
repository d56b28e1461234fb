import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/app/interactions';
import {
  createHealthDevice,
  createRunRecord,
  findFlyoverPosition,
  openRun,
} from '../../dev/testing/app/workoutSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { ORIGIN } from '../../dev/testing/routeFixtures';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

test('acceptance 9: a run shows its route on the map and its flyover plays', async () => {
  const run = createRunRecord();
  const device = await createHealthDevice(
    backend,
    await createTestUser(backend),
    [run],
  );

  await openRun(device);

  const [polyline] = (await screen.findByTestId('route-map')).props.segments;
  expect(polyline).toHaveLength(run.points.length);
  expect(polyline[0]).toMatchObject(ORIGIN);

  await pressButton('Play flyover');

  expect(
    await screen.findByRole('button', { name: 'Pause' }),
  ).toBeOnTheScreen();
  expect(await findFlyoverPosition(/^(?!0\.0 km)/)).toBeOnTheScreen();
});
