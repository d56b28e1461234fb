import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../dev/testing/app/interactions';
import { setUpTestBackend } from '../../dev/testing/jestBackend';
import {
  createSignedInDevice,
  launchApp,
  renderApp,
} from '../../dev/testing/renderApp';
import { createTestFamily, lockTeen } from '../../dev/testing/testParents';
import { createTestUser } from '../../dev/testing/testUser';

const backend = setUpTestBackend();

async function openCamera(adjustCamera = _camera => {}) {
  const device = await createSignedInDevice(
    backend,
    await createTestUser(backend),
  );
  adjustCamera(device.camera);
  launchApp(device);
  return device;
}

function denyPermission(camera) {
  camera.permission.promptResult = 'denied';
}

function findEnabledShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false });
}

function isPreviewActive(device) {
  return screen.UNSAFE_getByType(device.camera.Preview).props.isActive;
}

test('captures with the flash once it is on', async () => {
  const device = await openCamera();

  await pressButton('Flash off');
  await pressButton('Take photo');

  await screen.findByText('Developing…');
  expect(device.camera.captures).toEqual([
    { position: 'back', flashMode: 'on' },
  ]);
});

test('captures without the flash on a front camera that has none', async () => {
  const device = await openCamera();
  await pressButton('Flash off');

  await pressButton('Rear camera, switch to front');
  await pressButton('Take photo');

  await screen.findByText('Developing…');
  expect(device.camera.captures).toEqual([
    { position: 'front', flashMode: 'off' },
  ]);
});

test('offers the system settings when the permission is denied', async () => {
  const device = await openCamera(denyPermission);

  await pressButton('Open Settings');

  expect(device.systemSettings.openSettingsCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('starts the preview after the permission is granted in the system settings', async () => {
  const device = await openCamera(denyPermission);
  await pressButton('Open Settings');
  device.appLifecycle.setForeground(false);
  await screen.findByText('Camera access is off');

  device.camera.permission.status = 'granted';
  device.appLifecycle.setForeground(true);

  expect(await findEnabledShutter()).toBeOnTheScreen();
});

test('uses the system camera when the preview cannot start', async () => {
  await openCamera(camera => camera.setPreviewBroken(true));

  await pressButton('Use phone camera');

  expect(await screen.findByText('Developing…')).toBeOnTheScreen();
});

test('stays on the camera when the system camera is cancelled', async () => {
  const device = await openCamera(camera => camera.setPreviewBroken(true));
  device.camera.isSystemCameraCancelled = true;

  await pressButton('Use phone camera');

  expect(await findEnabledShutter()).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a message when a capture fails', async () => {
  const device = await openCamera();
  device.camera.captureError = new Error('Session was interrupted');

  await pressButton('Take photo');

  expect(await screen.findByText(/Couldn't take the photo/)).toBeOnTheScreen();
});

test('stops the camera on another tab', async () => {
  const device = await openCamera();
  await findEnabledShutter();

  await pressTab('Journal');

  await waitFor(() => expect(isPreviewActive(device)).toBe(false));
});

test('stops the camera in the background', async () => {
  const device = await openCamera();
  await findEnabledShutter();

  device.appLifecycle.setForeground(false);

  await waitFor(() => expect(isPreviewActive(device)).toBe(false));
});

test('stops the camera when a parent locks the app', async () => {
  const family = await createTestFamily(backend);
  const { device } = await renderApp(backend, family.teen);
  await findEnabledShutter();

  await lockTeen(backend, family);

  await waitFor(() => expect(isPreviewActive(device)).toBe(false));
});
