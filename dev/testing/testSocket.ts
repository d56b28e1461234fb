import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { publishEvent } from '@sameroll/backend/realtime/publishEvent';
import type { SocketEvent } from '@sameroll/contracts/events';
import { WebSocket } from 'ws';

import type { TestBackend } from './testBackend';
import type { TestUser } from './testUser';

type EventType = SocketEvent['type'];
type EventOfType<Type> = Extract<SocketEvent, { type: Type }>;

const EVENT_TIMEOUT_MS = 20_000;

export function createWebSocket(backendUrl: string, token: string): WebSocket {
  return new WebSocket(`${backendUrl}/ws`, {
    headers: { authorization: `Bearer ${token}` },
    handshakeTimeout: EVENT_TIMEOUT_MS,
  });
}

/** Publishes an event and returns its id. Its arrival proves that no earlier event is still in transit. */
export async function publishMarker(
  { db }: Pick<TestBackend, 'db'>,
  userIds: string[],
): Promise<string> {
  const albumId = randomUUID();
  await publishEvent(db, userIds, {
    type: 'album.changed',
    payload: { albumId },
  });
  return albumId;
}

/** Opens GET /ws as user, and rejects if the handshake is refused. The socket closes with the backend. */
export async function openTestSocket(
  backend: Pick<TestBackend, 'db' | 'url'>,
  user: Pick<TestUser, 'id' | 'token'>,
) {
  const webSocket = createWebSocket(backend.url, user.token);
  const events: SocketEvent[] = [];
  webSocket.on('message', (data: Buffer) => {
    const event = JSON.parse(data.toString()) as SocketEvent;
    if (event.type !== 'heartbeat') {
      events.push(event);
    }
  });
  const closeCode = new Promise<number>(resolve =>
    webSocket.on('close', resolve),
  );
  await once(webSocket, 'open');

  /** Removes and returns the oldest matching event, waiting for one if necessary. */
  async function waitForEvent<Type extends EventType>(
    type: Type,
    isMatch: (event: EventOfType<Type>) => boolean = () => true,
  ): Promise<EventOfType<Type>> {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const index = events.findIndex(
        event => event.type === type && isMatch(event as EventOfType<Type>),
      );
      if (index >= 0) {
        return events.splice(index, 1)[0] as EventOfType<Type>;
      }
      await once(webSocket, 'message', { signal }).catch(() => {
        throw new Error(
          `Expected a ${type} event, received ${JSON.stringify(events)}`,
        );
      });
    }
  }

  /** Waits for a marker of publishMarker, then removes and returns every other event. */
  async function drainEventsUntil(markerId: string): Promise<SocketEvent[]> {
    await waitForEvent(
      'album.changed',
      ({ payload }) => payload.albumId === markerId,
    );
    return events.splice(0);
  }

  /** Removes and returns every event published so far. */
  async function drainEvents(type?: EventType): Promise<SocketEvent[]> {
    const markerId = await publishMarker(backend, [user.id]);
    const drainedEvents = await drainEventsUntil(markerId);
    return drainedEvents.filter(event => !type || event.type === type);
  }

  return {
    webSocket,
    waitForEvent,
    drainEvents,
    drainEventsUntil,
    /** Resolves the close code. */
    waitForClose: () => closeCode,
  };
}
