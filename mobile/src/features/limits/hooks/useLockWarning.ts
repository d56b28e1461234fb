import type { UpcomingLock } from '@sameroll/contracts/lock';
import { useEffect, useEffectEvent } from 'react';

import { useShowToast } from '../../../components/ToastProvider';
import { useDevice } from '../../../context/DeviceContext';
import { formatLockWarning } from '../lib/lockText';

/** Shows warning when it begins, and again in the last minute. */
export function useLockWarning(warning: UpcomingLock | null): void {
  const showToast = useShowToast();
  const { haptics } = useDevice();
  const reason = warning?.reason;
  const isLastMinute = warning?.remainingMinutes === 1;

  const showWarning = useEffectEvent(() => {
    if (warning) {
      haptics.playFeedback('medium');
      showToast(formatLockWarning(warning));
    }
  });

  useEffect(() => showWarning(), [reason, isLastMinute]);
}
