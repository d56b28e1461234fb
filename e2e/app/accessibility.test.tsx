import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAccessibilityViolations } from '../../dev/testing/app/accessibilityAudit';
import { acceptsTouches } from '../../dev/testing/app/interactions';
import { NAVIGATION_PATHS } from '../../dev/testing/app/navigationPaths';
import {
  listDeclaredRouteNames,
  listFocusedRouteNames,
} from '../../dev/testing/app/routes';
import {
  requestEmailCode,
  signInWithEmail,
} from '../../dev/testing/app/signInSteps';
import {
  createHealthDevice,
  openWorkouts,
} from '../../dev/testing/app/workoutSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { createActiveUser } from '../../dev/testing/testActiveUser';
import { addTestSnap, createTestAlbum } from '../../dev/testing/testAlbums';
import { createTestFamily, lockTeen } from '../../dev/testing/testParents';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

let activeUser;

beforeAll(async () => {
  activeUser = (await createActiveUser(backend)).user;
  const album = await createTestAlbum(activeUser, [], 'Own album');
  await addTestSnap(activeUser, album.id);
});

async function createScreenReaderDevice(user) {
  const device = await createHealthDevice(backend, user);
  device.systemSettings.setDisplayPreferences({
    isScreenReaderEnabled: true,
    isReducedMotion: true,
  });
  return device;
}

/** Queries by label, which searches the tree once, whereas getByRole searches each candidate for its name. */
function getEnabledControl(role, name) {
  const control = screen
    .queryAllByLabelText(name)
    .filter(acceptsTouches)
    .find(
      ({ props }) => props.role === role && !props.accessibilityState.disabled,
    );
  if (!control) {
    throw new Error(`No enabled ${role} has the label ${name}`);
  }
  return control;
}

/** Follows steps, and returns the violations of every screen and sheet on the way. */
async function auditPath(steps) {
  const violations = new Set();
  for (const [routeName, name, role = 'button'] of steps) {
    const control = await waitFor(() => {
      expect(listFocusedRouteNames()).toContain(routeName);
      if (screen.queryAllByLabelText('Loading').length > 0) {
        throw new Error(`Route ${routeName} is still loading before ${name}`);
      }
      return getEnabledControl(role, name);
    });
    for (const violation of listAccessibilityViolations(screen.root)) {
      violations.add(`${routeName}: ${violation}`);
    }
    fireEvent.press(control);
  }
  return [...violations];
}

function listUnvisitedRouteNames() {
  const visitedNames = Object.values(NAVIGATION_PATHS)
    .flat()
    .map(([routeName]) => routeName);
  return listDeclaredRouteNames().filter(name => !visitedNames.includes(name));
}

test('visits every signed-out route', async () => {
  await renderApp(backend);
  await waitFor(() => expect(listDeclaredRouteNames()).toContain('Welcome'));

  expect(listUnvisitedRouteNames()).toEqual([]);
});

test('visits every signed-in route', async () => {
  await renderApp(backend, await createTestUser(backend));
  await waitFor(() => expect(listDeclaredRouteNames()).toContain('Feed'));

  expect(listUnvisitedRouteNames()).toEqual([]);
});

test('has accessible controls on the sign-in screens', async () => {
  await renderApp(backend);
  await requestEmailCode('code@example.com');

  expect(await auditPath(NAVIGATION_PATHS.signIn)).toEqual([]);
});

test('has accessible controls on the first-run screen', async () => {
  await renderApp(backend);
  await signInWithEmail(backend, 'new@example.com');
  await screen.findByText('About you');

  expect(await auditPath(NAVIGATION_PATHS.firstRun)).toEqual([]);
});

test.each(['camera', 'feed', 'journal', 'albums', 'chats', 'settings'])(
  'has accessible controls on the %s screens',
  async pathName => {
    launchApp(await createScreenReaderDevice(activeUser));

    expect(await auditPath(NAVIGATION_PATHS[pathName])).toEqual([]);
  },
);

test('has accessible controls on the workout screens', async () => {
  const user = await createTestUser(backend);
  await openWorkouts(await createScreenReaderDevice(user));

  expect(await auditPath(NAVIGATION_PATHS.workouts)).toEqual([]);
});

test('has accessible controls in Parent mode', async () => {
  const { parent } = await createTestFamily(backend);
  launchApp(await createScreenReaderDevice(parent));

  expect(await auditPath(NAVIGATION_PATHS.parent)).toEqual([]);
});

test('has accessible controls during a lock', async () => {
  const family = await createTestFamily(backend);
  await lockTeen(backend, family);
  launchApp(await createScreenReaderDevice(family.teen));

  expect(await auditPath(NAVIGATION_PATHS.lock)).toEqual([]);
});
