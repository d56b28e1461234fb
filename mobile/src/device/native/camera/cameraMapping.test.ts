import { getCapturedPath, mapCameraPermission } from './cameraMapping';

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps permission status %s to %s', (status, expected) => {
  expect(mapCameraPermission(status)).toBe(expected);
});

test('returns the path of the photo from the system camera', () => {
  expect(getCapturedPath({ assets: [{ uri: 'file:///tmp/a.jpg' }] })).toBe(
    '/tmp/a.jpg',
  );
});

test('returns null when the system camera is cancelled', () => {
  expect(getCapturedPath({ didCancel: true })).toBeNull();
});

test('throws the error code when the system camera fails', () => {
  expect(() => getCapturedPath({ errorCode: 'camera_unavailable' })).toThrow(
    'camera_unavailable',
  );
});
