import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDevice, useIsForeground } from '../../../context/DeviceContext';
import type { CameraHandle, CameraPosition } from '../../../device/camera';
import { useIsLocked } from '../../limits/hooks/useIsLocked';
import { useCameraPermission } from './useCameraPermission';

export type CameraSession = ReturnType<typeof useCameraSession>;

/** The state of the embedded camera, which runs only while its screen is visible. */
export function useCameraSession() {
  const { camera } = useDevice();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isActive = useIsForeground() && isFocused && !isLocked;
  const { permission, requestPermission } = useCameraPermission(isActive);
  const cameraRef = useRef<CameraHandle>(null);
  const [position, setPosition] = useState<CameraPosition>('back');
  const [isFlashRequested, setIsFlashRequested] = useState(false);
  const [capabilities, setCapabilities] = useState<{
    hasFlash: boolean;
  } | null>(null);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);

  // Each change restarts the camera, which then reports its capabilities or its failure again.
  useEffect(
    () => () => {
      setCapabilities(null);
      setHasPreviewFailed(false);
    },
    [isActive, position],
  );

  const hasFlash = capabilities?.hasFlash ?? false;
  const isFlashOn = hasFlash && isFlashRequested;

  return {
    permission,
    requestPermission,
    position,
    hasFlash,
    isFlashOn,
    hasPreviewFailed,
    canCapture:
      permission === 'granted' && (hasPreviewFailed || capabilities !== null),
    toggleFlash: () => setIsFlashRequested(!isFlashRequested),
    switchPosition: () => setPosition(position === 'back' ? 'front' : 'back'),
    /** Resolves the path of a temporary JPEG, or null when the user leaves the system camera. */
    capturePhoto: (): Promise<string | null> =>
      cameraRef.current
        ? cameraRef.current.capturePhoto({
            flashMode: isFlashOn ? 'on' : 'off',
          })
        : camera.launchSystemCamera(position),
    previewProps: {
      ref: cameraRef,
      position,
      isActive,
      onStarted: setCapabilities,
      onError() {
        setCapabilities(null);
        setHasPreviewFailed(true);
      },
    },
  };
}
