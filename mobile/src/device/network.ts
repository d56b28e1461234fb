import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Reports whether the backend is reachable: once after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Checks reachability now, and notifies subscribers of a change. */
  checkConnection(): Promise<boolean>;
}

/** React Native's constructor, which takes handshake headers as its third argument. */
export type WebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;
