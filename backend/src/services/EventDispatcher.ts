import type { WebSocket } from '@fastify/websocket';
import {
  HEARTBEAT_INTERVAL_MS,
  type SocketEvent,
} from '@sameroll/contracts/events';
import type { FastifyBaseLogger } from 'fastify';

import { Connection } from '../realtime/Connection';
import { ConnectionRegistry } from '../realtime/ConnectionRegistry';
import { EventSubscription } from '../realtime/EventSubscription';
import type { EventEnvelope } from '../realtime/publishEvent';
import { hasSession, type Session } from '../repository/sessions';
import { ServiceError } from '../utils/serviceError';
import type { Dependencies } from './dependencies';
import { loadMessageByViewer } from './messageReads';

/** Delivers published events to this process's sockets. A socket that could miss one is closed, so that its client catches up. */
export class EventDispatcher {
  private readonly registry = new ConnectionRegistry();
  private readonly subscription: EventSubscription;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly logger: FastifyBaseLogger,
  ) {
    this.subscription = new EventSubscription({
      databaseUrl: dependencies.config.DATABASE_URL,
      onEvent: envelope => this.dispatchEvent(envelope),
      onInterruption: error =>
        this.interruptConnections(this.registry.getAllConnections(), error),
    });
  }

  async startDispatching(): Promise<void> {
    await this.subscription.startListening();
    this.heartbeatTimer = setInterval(() => {
      for (const connection of this.registry.getAllConnections()) {
        connection.sendHeartbeat();
      }
    }, HEARTBEAT_INTERVAL_MS);
  }

  async stopDispatching(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    await this.subscription.stopListening();
  }

  assertListening(): void {
    if (!this.subscription.isListening) {
      throw new ServiceError(
        'service_unavailable',
        'the LISTEN connection to PostgreSQL is down',
      );
    }
  }

  acceptSocket(socket: WebSocket, session: Session): void {
    this.assertListening();
    const connection = new Connection(socket, session.userId, session.id);
    this.registry.addConnection(connection);
    socket.on('close', () => this.registry.removeConnection(connection));
    this.enqueueResult(connection, this.closeIfRevoked(connection));
  }

  /** A revocation between authentication and registration found no socket to close. Events wait for this check. */
  private async closeIfRevoked(connection: Connection): Promise<undefined> {
    if (!(await hasSession(this.dependencies.db, connection.sessionId))) {
      connection.closeSocket('sessionRevoked');
    }
  }

  private dispatchEvent({ recipientIds, event }: EventEnvelope): void {
    const connections = [...new Set(recipientIds)].flatMap(userId =>
      this.registry.getConnections(userId),
    );
    if (connections.length === 0) {
      return;
    }
    switch (event.type) {
      case 'session.revoked':
        return this.closeSessions(connections, event.payload.sessionId);
      case 'message.changed':
        return this.dispatchMessage(connections, event.payload.messageId);
      default:
        connections.forEach(connection => connection.enqueueEvent(event));
    }
  }

  private dispatchMessage(connections: Connection[], messageId: string): void {
    const viewerIds = [...new Set(connections.map(({ userId }) => userId))];
    const messages = loadMessageByViewer(
      this.dependencies,
      messageId,
      viewerIds,
    );
    for (const connection of connections) {
      this.enqueueResult(
        connection,
        messages.then(messageByViewer => {
          const message = messageByViewer.get(connection.userId);
          return message && { type: 'message.changed', payload: { message } };
        }),
      );
    }
  }

  private closeSessions(
    connections: Connection[],
    sessionId: string | null,
  ): void {
    for (const connection of connections) {
      if (sessionId === null || sessionId === connection.sessionId) {
        connection.closeSocket('sessionRevoked');
      }
    }
  }

  private enqueueResult(
    connection: Connection,
    result: Promise<SocketEvent | undefined>,
  ): void {
    connection.enqueueEvent(
      result.catch((error: unknown) =>
        this.interruptConnections([connection], error),
      ),
    );
  }

  private interruptConnections(
    connections: Connection[],
    error: unknown,
  ): undefined {
    this.logger.error({ err: error }, 'event delivery was interrupted');
    for (const connection of connections) {
      connection.closeSocket('eventsInterrupted');
    }
  }
}
