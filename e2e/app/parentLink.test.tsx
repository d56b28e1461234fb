import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressTab,
} from '../../dev/testing/app/interactions';
import {
  signInWithEmail,
  submitFirstRunForm,
} from '../../dev/testing/app/signInSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import {
  createLinkCode,
  createTestFamily,
  createTestTeen,
  requestLink,
} from '../../dev/testing/testParents';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openFamilySetting(teen, name) {
  await renderApp(backend, teen);
  await pressTab('Journal');
  await pressButton('Settings');
  await pressButton(name);
}

async function signInAsParent(email) {
  const { device } = await renderApp(backend);
  await pressButton("I'm a parent");
  await signInWithEmail(backend, email);
  return device;
}

test('opens Parent mode after a parent signs up, and again after a restart', async () => {
  const device = await signInAsParent('new.parent@example.com');
  await submitFirstRunForm({ username: 'new.parent', birthYear: '1980' });
  await screen.findByLabelText('Link code');

  launchApp(device);

  expect(await screen.findByLabelText('Link code')).toBeOnTheScreen();
});

test('returns a member who signed in as a parent to the camera after a restart', async () => {
  const member = await createTestUser(backend);
  const device = await signInAsParent(member.address.email);
  await screen.findByLabelText('Link code');

  launchApp(device);

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});

test('shows the parent the week once the teen has confirmed', async () => {
  const teen = await createTestTeen(backend, { displayName: 'Sam' });
  const parent = await createTestUser(backend, { isParent: true });
  await renderApp(backend, parent);
  await fillField('Link code', await createLinkCode(teen));
  await pressButton('Link account');
  await screen.findByText('Waiting for Sam');

  await teen.post(`/link-requests/${parent.id}/confirm`);

  expect(await screen.findByText("Sam's week")).toBeOnTheScreen();
});

test('returns to Parent mode after the code of a second teen', async () => {
  const { parent } = await createTestFamily(backend);
  const sibling = await createTestTeen(backend, { displayName: 'Ines' });
  await renderApp(backend, parent);
  await screen.findByText("Sam's week");

  await pressButton('Options');
  await pressButton('Link another teen');
  await fillField('Link code', await createLinkCode(sibling));
  await pressButton('Link account');

  expect(await screen.findByText('Waiting for Ines')).toBeOnTheScreen();
});

test('shows an unknown code as an error beside the field', async () => {
  await renderApp(backend, await createTestUser(backend, { isParent: true }));

  await fillField('Link code', 'ABCD 2345');
  await pressButton('Link account');

  expect(
    await screen.findByText("That code isn't right, or it has expired."),
  ).toBeOnTheScreen();
});

test('takes the teen from a code through the confirmation to Restrictions', async () => {
  const parent = await createTestUser(backend);
  await openFamilySetting(await createTestTeen(backend), /^Link a parent/);
  await pressButton('Get a code');
  const code = await screen.findByLabelText(/^Your link code/);

  await parent.post('/link-requests', { linkCode: code.props.children });
  await pressButton('Yes, link us');

  expect(await screen.findByText('Sets your limits')).toBeOnTheScreen();
});

test('lets the teen decline an adult who is not their parent', async () => {
  const teen = await createTestTeen(backend);
  const stranger = await createTestUser(backend);
  await requestLink({ teen, parent: stranger });
  await openFamilySetting(teen, /^Link a parent/);

  await pressButton("No, that's someone else");

  await screen.findByRole('button', { name: 'Get a code' });
  expect((await stranger.get('/parent-links')).body.pendingTeens).toEqual([]);
});

test('shows the teen their restrictions without controls', async () => {
  const { teen } = await createTestFamily(backend, {
    dailyLimitMin: 90,
    disabled: ['dms'],
  });

  await openFamilySetting(teen, /^Restrictions/);

  expect(await screen.findByLabelText('Daily limit: 90 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Instants: Off')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
