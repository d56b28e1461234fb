import {
  RealtimeClient,
  type RealtimeDevice,
} from '../../../api/RealtimeClient';
import { reloadServerQueries } from '../../../api/reloadQueries';
import type { Account } from '../../../context/openAccount';
import { applySocketEvent } from './cacheUpdates';

/** Keeps the account's query cache in step with the server, until the result is called. */
export function startRealtimeUpdates(
  account: Account,
  device: RealtimeDevice,
): () => void {
  const client = new RealtimeClient({
    device,
    apiUrl: account.apiUrl,
    headers: account.authorizationHeaders,
    onOpen: () => void reloadServerQueries(account.queryClient),
    onEvent: event => void applySocketEvent(account, event),
    // If the token was revoked, this request's 401 ends the session.
    onClose: () => void account.http.get('/profile').catch(() => undefined),
  });
  client.startClient();
  return () => client.stopClient();
}
