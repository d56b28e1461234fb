import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { reportScreenshot } from '../../../api/instants';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { screenshotOperation } from '../../../offline/operations/screenshotOperation';

/** Reports screenshots taken while isPhotoVisible, and returns whether there has been one. */
export function useScreenshotReport(
  instantId: string,
  isPhotoVisible: boolean,
): boolean {
  const { http, queue } = useAccount();
  const { screenshotDetector } = useDevice();
  const report = useMutation({
    meta: { suppressesErrorToast: true },
    mutationFn: () =>
      queue
        .enqueueOperation(screenshotOperation, { id: instantId, payload: null })
        // A full disk must not suppress the report.
        .catch(() => reportScreenshot(http, instantId)),
  });

  const handleScreenshot = useEffectEvent(() => {
    if (isPhotoVisible) {
      report.mutate();
    }
  });
  // Subscribing also turns on capture protection, which has to precede the photo.
  useEffect(
    () => screenshotDetector.subscribe(() => handleScreenshot()),
    [screenshotDetector],
  );

  return !report.isIdle;
}
