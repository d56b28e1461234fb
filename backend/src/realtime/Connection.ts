import {
  SOCKET_CLOSE_CODES,
  type SocketEvent,
} from '@sameroll/contracts/events';
import type { WebSocket } from '@fastify/websocket';

export const BUFFERED_MAX_BYTE_COUNT = 1024 * 1024;
export const INBOUND_FRAMES_PER_HEARTBEAT = 100;

/** One socket of one session. Clients write over REST, so inbound frames are only counted. */
export class Connection {
  private pendingDelivery = Promise.resolve();
  private isAwaitingPong = false;
  private inboundFrameCount = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly userId: string,
    readonly sessionId: string,
  ) {
    for (const frameType of ['message', 'ping', 'pong']) {
      socket.on(frameType, () => this.countInboundFrame());
    }
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  /** Sends event after every earlier one, whichever loads first. Undefined sends nothing. The promise must not reject. */
  enqueueEvent(event: SocketEvent | Promise<SocketEvent | undefined>): void {
    this.pendingDelivery = this.pendingDelivery.then(async () => {
      const loadedEvent = await event;
      if (loadedEvent) {
        this.sendEvent(loadedEvent);
      }
    });
  }

  /** Terminates the socket if the previous heartbeat got no pong. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.inboundFrameCount = 0;
    this.socket.ping();
    this.sendEvent({ type: 'heartbeat', payload: {} });
  }

  closeSocket(reason: keyof typeof SOCKET_CLOSE_CODES): void {
    this.socket.close(SOCKET_CLOSE_CODES[reason], reason);
  }

  private sendEvent(event: SocketEvent): void {
    if (this.socket.bufferedAmount > BUFFERED_MAX_BYTE_COUNT) {
      this.socket.terminate();
    } else if (this.socket.readyState === this.socket.OPEN) {
      this.socket.send(JSON.stringify(event));
    }
  }

  private countInboundFrame(): void {
    this.inboundFrameCount += 1;
    if (this.inboundFrameCount > INBOUND_FRAMES_PER_HEARTBEAT) {
      this.socket.terminate();
    }
  }
}
