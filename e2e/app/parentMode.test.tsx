import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressByRole,
  pressTab,
} from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { renderApp } from '../../dev/testing/renderApp';
import {
  createTestFamily,
  createTestTeen,
  linkParent,
  reportUsage,
} from '../../dev/testing/testParents';

const backend = setUpTestBackend();

const NIGHT = { quietStart: '21:30', quietEnd: '07:00' };

async function openParentMode(limits = {}) {
  const { teen, parent } = await createTestFamily(backend, limits);
  const { device } = await renderApp(backend, parent);
  await screen.findByText("Sam's week");
  return { teen, device };
}

function waitForLimits(teen, expectedLimits) {
  return waitFor(async () =>
    expect((await teen.get('/limits')).body.link).toMatchObject(expectedLimits),
  );
}

function getNativeSlider() {
  return screen.getByTestId('daily-limit-slider', {
    includeHiddenElements: true,
  });
}

test("shows today's minutes and what is left", async () => {
  backend.clock.setTime('2027-05-10T12:00:00Z');
  const { teen, parent } = await createTestFamily(backend, {
    dailyLimitMin: 90,
  });
  await reportUsage(backend, teen, 52);

  await renderApp(backend, parent);

  expect(
    await screen.findByLabelText('Today: 52 min. 38 min left'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Sunday 0 min, Monday 52 min$/),
  ).toBeOnTheScreen();
});

test('saves the daily limit on release, and no value on the way', async () => {
  const { teen, device } = await openParentMode();

  fireEvent(getNativeSlider(), 'valueChange', 15);
  fireEvent(getNativeSlider(), 'slidingComplete', 60);

  await waitForLimits(teen, { dailyLimitMin: 60 });
  expect(
    device.networkProxy.requests.filter(line =>
      line.includes('/parent-links/'),
    ),
  ).toHaveLength(1);
});

test('turns the limit off when a screen reader steps past 240 minutes', async () => {
  const { teen } = await openParentMode({ dailyLimitMin: 240 });

  fireEvent(screen.getByLabelText('Daily limit'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitForLimits(teen, { dailyLimitMin: null });
});

test('turns quiet hours on and changes their start', async () => {
  const { teen } = await openParentMode();

  await pressByRole('switch', 'Quiet hours');
  await fillField('Quiet hours start', '22:15');

  await waitForLimits(teen, { quietStart: '22:15', quietEnd: '07:00' });
});

test('says that equal quiet hours are not saved', async () => {
  await openParentMode(NIGHT);

  await fillField('Quiet hours start', '07:00');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

test('keeps both of two toggles pressed before the first is saved', async () => {
  const { teen, device } = await openParentMode();
  const resumeRequests = device.networkProxy.pauseRequests(/^PATCH/);

  await pressByRole('switch', 'Workouts');
  await pressByRole('switch', 'Group chats');
  resumeRequests();

  await waitForLimits(teen, { disabled: ['workouts', 'groups'] });
});

test('shows Instants as off when direct messages are turned off', async () => {
  await openParentMode();

  await pressByRole('switch', 'Direct messages');

  expect(
    await screen.findByRole('switch', { name: /^Instants/, checked: false }),
  ).toBeDisabled();
});

test('reverts a toggle and shows a message when the save fails', async () => {
  const { device } = await openParentMode();
  device.networkProxy.setConnected(false);

  await pressByRole('switch', 'Workouts');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Workouts' })).toBeChecked(),
  );
});

test("changes the link's time zone", async () => {
  const { teen } = await openParentMode();

  await pressButton(/^Time zone/);
  await fillField('Search for a city', 'são paulo');
  await pressByRole('radio', /^Sao Paulo/);

  await waitForLimits(teen, { timeZone: 'America/Sao_Paulo' });
});

test('edits the selected one of two teens', async () => {
  const { teen, parent } = await createTestFamily(backend);
  const sibling = await createTestTeen(backend, { displayName: 'Ines' });
  await linkParent({ teen: sibling, parent });
  await renderApp(backend, parent);

  await pressTab('Ines');
  await pressByRole('switch', 'Workouts');

  await waitForLimits(sibling, { disabled: ['workouts'] });
  await waitForLimits(teen, { disabled: [] });
});

test('unlinks after a confirmation', async () => {
  const { teen } = await openParentMode();

  await pressButton('Options');
  await pressButton('Unlink Sam');
  await pressButton('Unlink');

  await screen.findByLabelText('Link code');
  expect((await teen.get('/limits')).body.link).toBeNull();
});

test('leads from Parent mode to the rest of the app and back', async () => {
  await openParentMode();

  await pressButton('Options');
  await pressButton(/^Use Sameroll yourself/);
  await pressTab('Journal');
  await pressButton('Settings');
  await pressButton(/^I'm a parent/);

  expect(await screen.findByText("Sam's week")).toBeOnTheScreen();
});
