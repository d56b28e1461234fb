import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { WorkoutRecord } from '../../fakes/FakeHealthStore';
import { createWorkoutRecord } from '../../fakes/sampleWorkouts';
import { createSignedInDevice, launchApp } from '../renderApp';
import { recordStraightRoute } from '../routeFixtures';
import type { TestBackend } from '../testBackend';
import type { TestUser } from '../testUser';
import { pressButton, pressByRole, pressTab } from './interactions';
import type { TestDevice } from './testDevice';

/** 2 km to the north in 8:20, at an altitude of 10 m. */
export function createRunRecord() {
  return createWorkoutRecord('run', 'run', recordStraightRoute());
}

/** Creates a signed-in device whose health store holds records and grants access. */
export async function createHealthDevice(
  backend: TestBackend,
  user: TestUser,
  records: WorkoutRecord[] = [createRunRecord()],
): Promise<TestDevice> {
  const device = await createSignedInDevice(backend, user);
  device.healthStore.permission.status = 'granted';
  records.forEach(record => device.healthStore.addWorkout(record));
  return device;
}

export async function doubleTapBottomBar(): Promise<void> {
  await screen.findByRole('tab', { name: 'Feed' });
  fireGestureHandler(getByGestureTestId('bottom-bar-double-tap'));
}

/** Launches the app, swaps Workouts into the bottom bar and opens it. */
export async function openWorkouts(device: TestDevice): Promise<void> {
  launchApp(device);
  await doubleTapBottomBar();
  await pressByRole('radio', /^Workouts/);
  await pressTab('Workouts');
}

/** Launches the app and opens the only run in its health store. */
export async function openRun(device: TestDevice): Promise<void> {
  await openWorkouts(device);
  await pressButton(/day run,/);
}

/** Waits until the flyover's scrubber describes its position with text. */
export function findFlyoverPosition(text: string | RegExp) {
  return screen.findByRole('adjustable', { value: { text } });
}
