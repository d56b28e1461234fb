import { randomUUID } from 'node:crypto';

import { SOCKET_CLOSE_CODES } from '@sameroll/contracts/events';
import { openTestSocket } from '@sameroll/dev/testing/testSocket';
import {
  createAdditionalSession,
  createTestUser,
} from '@sameroll/dev/testing/testUser';
import { setUpTestBackend } from '@sameroll/dev/testing/vitestBackend';
import { expect, onTestFinished, test, vi } from 'vitest';

import { INBOUND_FRAMES_PER_HEARTBEAT } from '../realtime/Connection';
import { USER_MAX_CONNECTION_COUNT } from '../realtime/ConnectionRegistry';
import { EVENT_CHANNEL, publishEvent } from '../realtime/publishEvent';
import { createServer } from '../server/createServer';
import { FRAME_MAX_BYTE_COUNT } from './socket';

const backend = await setUpTestBackend();

const ABNORMAL_CLOSE_CODE = 1006;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

function buildEvent() {
  return { type: 'post.changed', payload: { postId: randomUUID() } };
}

async function createConnectedUser() {
  const user = await createTestUser(backend);
  return { user, socket: await openTestSocket(backend, user) };
}

async function startSecondServer(preHandler = async () => {}) {
  const server = createServer(backend).addHook('preHandler', preHandler);
  onTestFinished(() => server.close());
  return {
    ...backend,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
  };
}

async function terminateListenConnection(user) {
  await backend.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ?`,
    [EVENT_CHANNEL],
  );
  onTestFinished(() => reopenSocket(user));
}

function reopenSocket(user) {
  return vi.waitFor(() => openTestSocket(backend, user), { timeout: 20_000 });
}

test('refuses a handshake with an unknown token', async () => {
  await expect(
    openTestSocket(backend, { id: randomUUID(), token: 'unknown' }),
  ).rejects.toThrow('401');
});

test('delivers an event to every device of its recipient', async () => {
  const { user, socket } = await createConnectedUser();
  const secondSession = await createAdditionalSession(backend, user);
  const secondSocket = await openTestSocket(backend, secondSession);
  const event = buildEvent();

  await publishEvent(backend.db, [user.id], event);

  expect(await socket.waitForEvent(event.type)).toEqual(event);
  expect(await secondSocket.waitForEvent(event.type)).toEqual(event);
});

test('delivers nothing to a user who is not a recipient', async () => {
  const { socket } = await createConnectedUser();

  await publishEvent(backend.db, [randomUUID()], buildEvent());

  expect(await socket.drainEvents()).toEqual([]);
});

test('delivers nothing from a transaction that rolls back', async () => {
  const { user, socket } = await createConnectedUser();
  const transaction = await backend.db.transaction();

  await publishEvent(transaction, [user.id], buildEvent());
  await transaction.rollback();

  expect(await socket.drainEvents()).toEqual([]);
});

test('delivers an event with 1,000 recipients', async () => {
  const { user, socket } = await createConnectedUser();
  const otherIds = Array.from({ length: 999 }, () => randomUUID());
  const event = buildEvent();

  await publishEvent(backend.db, [...otherIds, user.id], event);

  expect(await socket.drainEvents()).toEqual([event]);
});

test('delivers an event to a socket on another server', async () => {
  const sender = await createTestUser(backend);
  const recipient = await createTestUser(backend);
  const socket = await openTestSocket(await startSecondServer(), recipient);

  await sender.post('/friend-requests', { userId: recipient.id });

  expect(await socket.drainEvents('friendRequests.changed')).toHaveLength(1);
});

test('closes only the socket of the session that signs out', async () => {
  const { user, socket } = await createConnectedUser();
  const secondSession = await createAdditionalSession(backend, user);
  const secondSocket = await openTestSocket(backend, secondSession);

  await user.post('/auth/logout');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
  expect(await secondSocket.drainEvents()).toEqual([]);
});

test('closes the socket when another device signs out everywhere', async () => {
  const { user, socket } = await createConnectedUser();
  const secondSession = await createAdditionalSession(backend, user);

  await secondSession.post('/auth/logout-all');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
});

test('closes a socket whose session is revoked during the handshake', async () => {
  const user = await createTestUser(backend);
  const server = await startSecondServer(async () => {
    await backend.db('sessions').where({ account_id: user.id }).delete();
  });

  const socket = await openTestSocket(server, user);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
});

test("closes a user's oldest socket above the connection limit", async () => {
  const { user, socket } = await createConnectedUser();

  await Promise.all(
    Array.from({ length: USER_MAX_CONNECTION_COUNT }, () =>
      openTestSocket(backend, user),
    ),
  );

  expect(await socket.waitForClose()).toBe(
    SOCKET_CLOSE_CODES.tooManyConnections,
  );
});

test('closes a socket that sends an oversized frame', async () => {
  const { socket } = await createConnectedUser();

  socket.webSocket.send('x'.repeat(FRAME_MAX_BYTE_COUNT + 1));

  expect(await socket.waitForClose()).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

test('terminates a socket that sends too many frames', async () => {
  const { socket } = await createConnectedUser();

  for (let index = 0; index <= INBOUND_FRAMES_PER_HEARTBEAT * 2; index += 1) {
    socket.webSocket.send('{}');
  }

  expect(await socket.waitForClose()).toBe(ABNORMAL_CLOSE_CODE);
});

test('closes the sockets when the LISTEN connection is lost', async () => {
  const { user, socket } = await createConnectedUser();

  await terminateListenConnection(user);

  expect(await socket.waitForClose()).toBe(
    SOCKET_CLOSE_CODES.eventsInterrupted,
  );
});

test('accepts a socket after a LISTEN failure only once events flow again', async () => {
  const { user, socket } = await createConnectedUser();
  await terminateListenConnection(user);
  await socket.waitForClose();
  const event = buildEvent();

  const newSocket = await reopenSocket(user);
  await publishEvent(backend.db, [user.id], event);

  expect(await newSocket.drainEvents()).toEqual([event]);
});
