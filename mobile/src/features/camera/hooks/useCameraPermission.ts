import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../../../context/DeviceContext';

/** Asks once, when the camera is first on screen. */
export function useCameraPermission(isActive: boolean) {
  const { camera } = useDevice();
  const { mutate: requestPermission, isIdle } = useMutation({
    mutationFn: () => camera.requestPermission(),
  });
  // Read at each render: a return from the system settings changes isActive, and so shows the new status.
  const permission = camera.getPermission();

  useEffect(() => {
    if (isActive && isIdle && permission === 'undetermined') {
      requestPermission();
    }
  }, [isActive, isIdle, permission, requestPermission]);

  return { permission, requestPermission };
}
