import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../dev/testing/app/interactions';
import {
  requestEmailCode,
  signInWithEmail,
  submitFirstRunForm,
} from '../../dev/testing/app/signInSteps';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import { launchApp, renderApp } from '../../dev/testing/renderApp';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

function findCameraTab() {
  return screen.findByRole('tab', { name: 'Camera' });
}

test('opens the camera when a member signs in by e-mail', async () => {
  const user = await createTestUser(backend);
  await renderApp(backend);

  await signInWithEmail(backend, user.address.email);

  expect(await findCameraTab()).toBeSelected();
});

test("accepts a phone number in the national format of the device's region", async () => {
  await createTestUser(backend, { phone: '+447400123456' });
  await renderApp(backend);

  await pressButton('Continue with phone');
  await fillField('Phone number', '07400 123456');
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await fillField('Code', backend.smsSender.findLatestCode('+447400123456'));

  expect(await findCameraTab()).toBeSelected();
});

test('shows an inline error for a wrong code', async () => {
  await renderApp(backend);
  await requestEmailCode('wrong.code@example.com');
  await screen.findByLabelText('Code');
  const sentCode = backend.emailSender.findLatestCode('wrong.code@example.com');

  await fillField('Code', sentCode === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('shows "Needs a connection" offline, and sends the code on retry', async () => {
  const { device } = await renderApp(backend);
  device.setOnline(false);

  await requestEmailCode('offline@example.com');
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();

  device.setOnline(true);
  await pressButton('Try again');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('says that a username is taken', async () => {
  await createTestUser(backend, { username: 'taken' });
  await renderApp(backend);
  await signInWithEmail(backend, 'second@example.com');

  await submitFirstRunForm({ username: 'taken' });

  expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
});

test('revokes the session when the user leaves the first run', async () => {
  const { device } = await renderApp(backend);
  await signInWithEmail(backend, 'undecided@example.com');

  await pressButton('Use a different account');

  await waitFor(() =>
    expect(device.networkProxy.requests).toContain('POST /auth/logout'),
  );
});

test('stays signed in after a restart without a connection', async () => {
  const user = await createTestUser(backend);
  const { device } = await renderApp(backend);
  await signInWithEmail(backend, user.address.email);
  await findCameraTab();

  device.setOnline(false);
  launchApp(device);

  expect(await findCameraTab()).toBeSelected();
});

test('returns to sign-in when the session is revoked', async () => {
  const user = await createTestUser(backend);
  await user.post('/auth/logout');

  await renderApp(backend, user);

  expect(
    await screen.findByRole('button', { name: 'Continue with e-mail' }),
  ).toBeOnTheScreen();
});

test('returns to sign-in when the session is revoked during the first run', async () => {
  await renderApp(backend);
  await signInWithEmail(backend, 'revoked@example.com');
  await screen.findByLabelText('Username');
  await backend.db('sessions').delete();

  await submitFirstRunForm({ username: 'revoked' });

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});

test('offers sign-in when the keychain stays unreadable', async () => {
  const { device } = await renderApp(backend, await createTestUser(backend));
  device.secureStore.readSecret = () =>
    Promise.reject(new Error('E_CRYPTO_FAILED'));
  launchApp(device);

  await pressButton('Sign in again');

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});

test('offers phone sign-in while the server is unreachable', async () => {
  const { device } = await renderApp(backend);
  device.setOnline(false);

  launchApp(device);

  expect(await screen.findByText('Continue with phone')).toBeOnTheScreen();
});
