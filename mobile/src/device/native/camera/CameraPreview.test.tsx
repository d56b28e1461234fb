import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';

import { CameraPreview } from './CameraPreview';

let mockDevices;

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: position => mockDevices[position],
  getDefaultCameraDevice: async position => mockDevices[position],
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async () => ({
      filePath: `/tmp/photo.${containerFormat}`,
    }),
  }),
}));

beforeEach(() => {
  mockDevices = {
    back: { id: '0', hasFlash: true },
    front: { id: '1', hasFlash: false },
  };
});

function renderPreview() {
  const props = {
    ref: createRef(),
    position: 'back',
    isActive: true,
    onStarted: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraPreview {...props} />);
  return props;
}

function startSession() {
  fireEvent(screen.root, 'configured');
  fireEvent(screen.root, 'started');
}

test('reports no start before the session runs', () => {
  const { onStarted } = renderPreview();

  fireEvent(screen.root, 'configured');

  expect(onStarted).not.toHaveBeenCalled();
});

test('reports a start for each device when the session keeps running', () => {
  const props = renderPreview();
  startSession();

  screen.rerender(<CameraPreview {...props} position="front" />);
  fireEvent(screen.root, 'configured');

  expect(props.onStarted.mock.calls).toEqual([
    [{ hasFlash: true }],
    [{ hasFlash: false }],
  ]);
});

test('captures a JPEG file', async () => {
  const { ref } = renderPreview();
  startSession();

  expect(await ref.current.capturePhoto({ flashMode: 'off' })).toBe(
    '/tmp/photo.jpeg',
  );
});

test('reports an error when no camera has the position', async () => {
  mockDevices = {};

  const { onError } = renderPreview();

  await waitFor(() =>
    expect(onError).toHaveBeenCalledWith(
      new Error('No camera device has position "back"'),
    ),
  );
});
