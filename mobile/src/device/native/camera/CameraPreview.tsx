import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraPosition, CameraPreviewProps } from '../../camera';

// useCameraDevice returns undefined both while it loads and when there is no camera.
async function assertCameraExists(position: CameraPosition): Promise<void> {
  if (!(await getDefaultCameraDevice(position))) {
    throw new Error(`No camera device has position "${position}"`);
  }
}

export function CameraPreview({
  ref,
  position,
  isActive,
  style,
  onStarted,
  onError,
}: CameraPreviewProps) {
  const device = useCameraDevice(position);
  // The iOS default is HEIC, which neither Skia nor the backend decodes.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [configuredDeviceId, setConfiguredDeviceId] = useState<string | null>(
    null,
  );
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  const reportStart = useEffectEvent(onStarted);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto({ flashMode }) {
        const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return photo.filePath;
      },
    }),
    [photoOutput],
  );

  useEffect(() => {
    assertCameraExists(position).catch((error: Error) => reportError(error));
  }, [position]);

  // On iOS the session keeps running through a change of device, so Camera's onStarted does not fire again.
  useEffect(() => {
    if (isActive && isSessionRunning && device?.id === configuredDeviceId) {
      reportStart({ hasFlash: device.hasFlash });
    }
  }, [isActive, isSessionRunning, device, configuredDeviceId]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="cover"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onConfigured={() => setConfiguredDeviceId(device.id)}
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={onError}
    />
  );
}
