import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useObservedValue } from '../../../utils/useObservedValue';
import { useProfile } from '../../profile/hooks/useProfile';
import { LimitsMonitor, type LockState } from '../lib/LimitsMonitor';

/** Runs the account's LimitsMonitor for as long as the user is a teen. Only LimitsProvider calls it. */
export function useLockState(): LockState {
  const account = useAccount();
  const { appLifecycle } = useDevice();
  const { isTeen } = useProfile();
  const [monitor] = useState(() => new LimitsMonitor(account, appLifecycle));
  const state = useObservedValue(monitor.state);

  useEffect(
    () => (isTeen ? monitor.startMonitoring() : undefined),
    [isTeen, monitor],
  );

  return isTeen ? state : { lock: null, warning: null };
}
