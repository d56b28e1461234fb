import { focusManager, onlineManager } from '@tanstack/react-query';
import { render, type RenderResult } from '@testing-library/react-native';

import { SamerollApp } from '../../mobile/src/app/SamerollApp';
import { storeSession } from '../../mobile/src/context/storedSession';
import { createTestDevice, type TestDevice } from './app/testDevice';
import type { TestBackend } from './testBackend';
import type { TestUser } from './testUser';

const runningApps = new WeakMap<TestDevice, RenderResult>();

/** Creates a device that is signed in as user, to be adjusted before launchApp. */
export async function createSignedInDevice(
  backend: TestBackend,
  { token, profile }: TestUser,
): Promise<TestDevice> {
  const device = await createTestDevice(backend);
  await storeSession(device, { token, profile });
  return device;
}

/** Cold-starts the app, after closing the one that runs on device. `screen` then queries it. */
export function launchApp(device: TestDevice): RenderResult {
  closeApp(device);
  // A new process starts with these singletons in their initial state.
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  // Real responses and socket events update the app at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const app = render(<SamerollApp device={device} apiUrl={device.apiUrl} />);
  runningApps.set(device, app);
  return app;
}

/** Kills the app: its requests in progress fail, and the device keeps its storage. */
export function closeApp(device: TestDevice): void {
  runningApps.get(device)?.unmount();
  runningApps.delete(device);
  device.networkProxy.resetConnections();
}

/** Starts the app on a new device, signed in as user or signed out. */
export async function renderApp(backend: TestBackend, user?: TestUser) {
  const device = await (user
    ? createSignedInDevice(backend, user)
    : createTestDevice(backend));
  return { device, app: launchApp(device) };
}
