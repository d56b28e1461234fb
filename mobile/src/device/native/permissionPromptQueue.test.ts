import { setImmediate as flushPromises } from 'node:timers/promises';

import notifee from '@notifee/react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera/camera';
import { createPushGateway } from './notifications/pushGateway';
import { enqueuePermissionPrompt } from './permissionPromptQueue';

jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  createChannels: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

test('shows the camera and notification prompts of a first launch in sequence', async () => {
  const events = [];
  const createPrompt = name => async () => {
    events.push(`${name} shown`);
    await flushPromises();
    events.push(`${name} answered`);
  };
  VisionCamera.requestCameraPermission.mockImplementation(
    createPrompt('camera'),
  );
  notifee.requestPermission.mockImplementation(createPrompt('notifications'));

  await Promise.all([
    camera.requestPermission(),
    createPushGateway().register('token'),
  ]);

  expect(events).toEqual([
    'camera shown',
    'camera answered',
    'notifications shown',
    'notifications answered',
  ]);
});

test('shows the next prompt after one rejects', async () => {
  const failedPrompt = enqueuePermissionPrompt(() =>
    Promise.reject(new Error('No Activity!')),
  );
  const nextPrompt = enqueuePermissionPrompt(() => Promise.resolve('granted'));

  await expect(failedPrompt).rejects.toThrow('No Activity!');
  expect(await nextPrompt).toBe('granted');
});
