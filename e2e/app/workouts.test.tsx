import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createSampleWorkouts } from '../../dev/fakes/sampleWorkouts';
import { pressButton } from '../../dev/testing/app/interactions';
import {
  createHealthDevice,
  createRunRecord,
  openRun,
  openWorkouts,
} from '../../dev/testing/app/workoutSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function createDevice(records) {
  return createHealthDevice(backend, await createTestUser(backend), records);
}

test('lists workouts after the user allows health access', async () => {
  const device = await createDevice();
  device.healthStore.permission.status = 'undetermined';
  await openWorkouts(device);

  await pressButton('Allow health access');

  expect(await screen.findByText('2.0 km · 8:20')).toBeOnTheScreen();
});

test('lists a new workout after a pull to refresh offline', async () => {
  const device = await createDevice([]);
  await openWorkouts(device);
  await screen.findByText('No runs, rides or hikes yet');
  device.networkMonitor.setOnline(false);
  await screen.findByText("You're offline");
  device.healthStore.addWorkout(createRunRecord());

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('2.0 km · 8:20')).toBeOnTheScreen();
});

test('offers the health settings after a denial', async () => {
  const device = await createDevice();
  device.healthStore.permission.status = 'denied';
  await openWorkouts(device);

  await pressButton(/^Open Health/);

  await waitFor(() => expect(device.healthStore.openSettingsCount).toBe(1));
});

test('lists workouts on the return from settings where access was granted', async () => {
  const device = await createDevice();
  device.healthStore.permission.status = 'denied';
  await openWorkouts(device);
  await screen.findByText('Health access is off');

  device.appLifecycle.setForeground(false);
  device.healthStore.permission.status = 'granted';
  device.appLifecycle.setForeground(true);

  expect(await screen.findByText('2.0 km · 8:20')).toBeOnTheScreen();
});

test('suggests checking access when the store hides a denial', async () => {
  const device = await createDevice();
  device.healthStore.permission.status = 'denied';
  device.healthStore.hidesDenial = true;

  await openWorkouts(device);

  expect(
    await screen.findByText(/lets Sameroll read your workouts/),
  ).toBeOnTheScreen();
});

test('shows a message when the phone has no health store', async () => {
  const device = await createDevice();
  device.healthStore.isAvailable = false;

  await openWorkouts(device);

  expect(
    await screen.findByText(/^Health.* isn't available/),
  ).toBeOnTheScreen();
});

test('loads every page of the health store', async () => {
  const device = await createDevice(createSampleWorkouts());
  device.healthStore.pageSize = 2;

  await openWorkouts(device);

  await waitFor(() =>
    expect(screen.getAllByText(/day (run|ride|hike)$/)).toHaveLength(5),
  );
});

test("shows distances in the locale's units", async () => {
  const device = await createDevice();
  device.systemSettings.isMetric = false;

  await openWorkouts(device);

  expect(await screen.findByText('1.2 mi · 8:20')).toBeOnTheScreen();
});

test('shows the route of a run that another app also recorded without one', async () => {
  const run = createRunRecord();
  const duplicate = { workout: { ...run.workout, sourceId: 'duplicate' } };

  await openRun(await createDevice([duplicate, run]));

  expect(await screen.findByTestId('route-map')).toBeOnTheScreen();
});

test('offers no flyover for a workout without a route', async () => {
  await openRun(await createDevice([{ workout: createRunRecord().workout }]));

  expect(await screen.findByText('No route recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Play flyover')).toBeNull();
});

test('shows a route that needs consent after "Allow route access"', async () => {
  await openRun(
    await createDevice([{ ...createRunRecord(), requiresConsent: true }]),
  );

  await pressButton('Allow route access');

  expect(await screen.findByTestId('route-map')).toBeOnTheScreen();
});

test('draws the route itself in a build without a map', async () => {
  const device = await createDevice();
  device.RouteMap = null;

  await openRun(device);

  expect(
    await screen.findByRole('img', { name: 'Map of the route' }),
  ).toBeOnTheScreen();
});
