import { measureDistanceM } from '@sameroll/contracts/routeGeometry';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createWorkoutRecord,
  offsetCoordinate,
} from '../../dev/fakes/sampleWorkouts';
import { findCaptionChips, takePhoto } from '../../dev/testing/app/cameraSteps';
import {
  fillField,
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import {
  createHealthDevice,
  createRunRecord,
  findFlyoverPosition,
  openRun,
} from '../../dev/testing/app/workoutSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { recordRoute } from '../../dev/testing/routeFixtures';
import { createFriendPair, createTestUser } from '../../dev/testing/testUser';
import { createTestWorkoutPost } from '../../dev/testing/testWorkouts';
import { WORKOUT_PHRASES } from '../../mobile/src/features/captions/lib/phraseBank';
import { calculateZoneOffset } from '../../mobile/src/features/workouts/lib/privacyZones';

const backend = setUpTestBackend();

async function openShareScreen(record = createRunRecord()) {
  const user = await createTestUser(backend);
  const device = await createHealthDevice(backend, user, [record]);
  await openRun(device);
  await pressButton('Share');
  await screen.findByText('What friends will see');
  return { user, device };
}

function waitForPost(user) {
  return waitFor(async () => {
    const { items } = (await user.get('/journal')).body;
    expect(items).toHaveLength(1);
    return items[0];
  });
}

test('sends no workout to the server before it is posted', async () => {
  const { device } = await openShareScreen();

  await pressButton('Play flyover');
  await screen.findByRole('adjustable');

  expect(device.networkProxy.requests).not.toContain('POST /workouts');
});

test('sends no point inside a privacy zone to the server', async () => {
  const run = createRunRecord();
  const { user } = await openShareScreen(run);
  const { x, y } = calculateZoneOffset(user.profile.routePrivacySeed);
  const zoneCenters = [run.points[0], run.points.at(-1)].map(endpoint =>
    offsetCoordinate(endpoint, x, y),
  );

  await pressButton('Post to all friends');

  const post = await waitForPost(user);
  const { route } = (await user.get(`/workouts/${post.workoutId}`)).body;
  const distancesM = route.flatMap(point =>
    zoneCenters.map(center => Math.round(measureDistanceM(center, point))),
  );
  expect(route.length).toBeGreaterThan(300);
  expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(300);
});

test('shares statistics when the whole route is inside the privacy zones', async () => {
  const points = recordRoute(progress => [0, progress * 150]);
  const { user } = await openShareScreen(
    createWorkoutRecord('short', 'run', points),
  );
  await screen.findByText(/close to your start or finish/);

  await pressButton('Post to all friends');

  expect((await waitForPost(user)).workout).toMatchObject({
    distanceM: 150,
    outline: null,
  });
});

test('posts with the chosen caption and visibility, then opens the Journal', async () => {
  const { user } = await openShareScreen();
  await fillField('Caption', 'Cold start');
  await pressByRole('radio', /^Best Friends/);

  await pressButton('Post to Best Friends');

  expect(await waitForPost(user)).toMatchObject({
    caption: 'Cold start',
    visibility: 'best',
  });
  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeSelected();
});

test('suggests a caption for the type of the workout', async () => {
  await openShareScreen();

  await findCaptionChips();

  expect(
    WORKOUT_PHRASES.run.filter(phrase => screen.queryByText(phrase)),
  ).toHaveLength(1);
});

test('posts a snap together with the workout', async () => {
  const { user } = await openShareScreen();
  await pressButton('Add a snap');
  await takePhoto();
  await pressButton('Use this snap');

  await pressButton('Post to all friends');

  expect(await waitForPost(user)).toMatchObject({
    snap: { ownerId: user.id },
    workout: { type: 'run' },
  });
});

test("keeps the audience of a workout's photo across a restart", async () => {
  const { device } = await openShareScreen();
  await pressByRole('radio', /^Only me/);
  await pressButton('Add a snap');
  await takePhoto();
  await pressButton('Use this snap');

  launchApp(device);
  await pressButton('Post');

  expect(await screen.findByRole('radio', { name: /^Only me/ })).toBeChecked();
});

test('publishes a workout that was shared offline after a restart', async () => {
  const { user, device } = await openShareScreen();
  device.setOnline(false);
  await pressButton('Post to all friends');
  await screen.findByText('Waiting');

  launchApp(device);
  device.setOnline(true);

  expect((await waitForPost(user)).workout.distanceM).toBe(2000);
});

test('asks before it discards a typed caption', async () => {
  await openShareScreen();
  await fillField('Caption', 'Cold start');

  await pressButton('Back');
  await pressButton('Discard');

  expect(
    await screen.findByRole('img', { name: 'Map of the route' }),
  ).toBeOnTheScreen();
});

test("plays the flyover of a friend's workout from the feed", async () => {
  const [user, friend] = await createFriendPair(backend);
  await createTestWorkoutPost(friend);
  await renderApp(backend, user);
  await pressTab('Feed');

  await pressButton('Play flyover');

  expect(await findFlyoverPosition(/^(?!0\.0 km)/)).toBeOnTheScreen();
});

test("offers a retry when a friend's route cannot be loaded", async () => {
  const [user, friend] = await createFriendPair(backend);
  await createTestWorkoutPost(friend);
  const { device } = await renderApp(backend, user);
  const stopFailing = device.networkProxy.failRequests(/^GET \/workouts/, 500);
  await pressTab('Feed');
  await pressButton('Play flyover');
  await screen.findByText("Couldn't load this");

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
});
