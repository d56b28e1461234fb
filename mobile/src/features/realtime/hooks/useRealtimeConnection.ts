import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { startRealtimeUpdates } from '../lib/realtimeUpdates';

export function useRealtimeConnection(): void {
  const account = useAccount();
  const device = useDevice();

  useEffect(() => startRealtimeUpdates(account, device), [account, device]);
}
