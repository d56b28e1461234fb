import { useEffect, useState } from 'react';

import { useDevice } from '../../../context/DeviceContext';

/** Null until the OS has answered. */
export function useIsScreenRecording(): boolean | null {
  const { screenshotDetector } = useDevice();
  const [isRecording, setIsRecording] = useState<boolean | null>(null);
  useEffect(
    () => screenshotDetector.subscribeToRecording(setIsRecording),
    [screenshotDetector],
  );
  return isRecording;
}
