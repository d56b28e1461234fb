import { useEffect } from 'react';

import { RealtimeClient } from '../../../api/RealtimeClient';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { applySocketEvent, reloadServerState } from '../lib/cacheUpdates';

export function useRealtimeConnection(): void {
  const account = useAccount();
  const device = useDevice();

  useEffect(() => {
    const client = new RealtimeClient({
      device,
      apiUrl: account.apiUrl,
      headers: account.authorizationHeaders,
      onOpen: () => void reloadServerState(account),
      onEvent: event => void applySocketEvent(account, event),
      // If the token was revoked, this request's 401 ends the session.
      onClose: () => void account.http.get('/profile').catch(() => undefined),
    });
    client.startClient();
    return () => client.stopClient();
  }, [account, device]);
}
