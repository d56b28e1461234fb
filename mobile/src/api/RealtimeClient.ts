import {
  HEARTBEAT_INTERVAL_MS,
  type SocketEvent,
} from '@sameroll/contracts/events';
import ReconnectingWebSocket from 'reconnecting-websocket';

import type { DeviceServices } from '../device/deviceServices';
import type { Unsubscribe } from '../device/subscription';

const RECONNECT_MIN_DELAY_MS = 1000;
const RECONNECT_MAX_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 20_000;
export const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 2;

export type RealtimeDevice = Pick<
  DeviceServices,
  'WebSocket' | 'appLifecycle' | 'networkMonitor'
>;

interface RealtimeClientOptions {
  device: RealtimeDevice;
  apiUrl: string;
  headers: Record<string, string>;
  /** Events from before this call are lost, so the caller reloads what they could have changed. */
  onOpen: () => void;
  onEvent: (event: SocketEvent) => void;
  /** The socket closed or its handshake failed. A 401 is indistinguishable from any other cause. */
  onClose: () => void;
}

/** Keeps one socket open while the device is online. */
export class RealtimeClient {
  private socket: ReconnectingWebSocket | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private lastActivityTime = 0;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: RealtimeClientOptions) {}

  startClient(): void {
    const { networkMonitor, appLifecycle } = this.options.device;
    this.subscriptions = [
      networkMonitor.subscribe(isOnline =>
        isOnline ? this.replaceSocket() : this.closeSocket(),
      ),
      appLifecycle.subscribe(isForeground => {
        if (isForeground && this.socket && !this.isSocketResponsive()) {
          this.replaceSocket();
        }
      }),
    ];
  }

  stopClient(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.closeSocket();
  }

  /** A socket that died while the app was suspended can still report OPEN. */
  private isSocketResponsive(): boolean {
    return (
      this.socket?.readyState === ReconnectingWebSocket.OPEN &&
      Date.now() - this.lastActivityTime <= HEARTBEAT_INTERVAL_MS
    );
  }

  /** Connects at once. The library's reconnect() would wait out a backoff delay that is in progress. */
  private replaceSocket(): void {
    const { device, apiUrl, headers, onOpen, onEvent, onClose } = this.options;
    this.closeSocket();
    this.socket = new ReconnectingWebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/ws`,
      undefined,
      {
        WebSocket: class extends device.WebSocket {
          constructor(url: string) {
            super(url, undefined, { headers });
          }
        },
        // The jitter doubles with the delay, which spreads clients out after a server restart.
        minReconnectionDelay: RECONNECT_MIN_DELAY_MS * (1 + Math.random()),
        maxReconnectionDelay: RECONNECT_MAX_DELAY_MS,
        reconnectionDelayGrowFactor: 2,
        connectionTimeout: HANDSHAKE_TIMEOUT_MS,
      },
    );
    this.socket.onopen = () => {
      this.recordActivity();
      onOpen();
    };
    this.socket.onmessage = ({ data }: { data: string }) => {
      this.recordActivity();
      onEvent(JSON.parse(data) as SocketEvent);
    };
    this.socket.onclose = () => {
      clearTimeout(this.idleTimer);
      onClose();
    };
  }

  private closeSocket(): void {
    clearTimeout(this.idleTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private recordActivity(): void {
    this.lastActivityTime = Date.now();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.replaceSocket(), IDLE_TIMEOUT_MS);
  }
}
