import { EventEmitter } from 'node:events';

import { expect, test, vi } from 'vitest';

import { BUFFERED_MAX_BYTE_COUNT, Connection } from './Connection';

function createConnection() {
  const socket = Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    bufferedAmount: 0,
    sentTypes: [],
    send: text => socket.sentTypes.push(JSON.parse(text).type),
    ping: vi.fn(),
    terminate: vi.fn(),
  });
  return { socket, connection: new Connection(socket, 'userId', 'sessionId') };
}

test('sends events in order when an earlier one loads last', async () => {
  const { socket, connection } = createConnection();

  connection.enqueueEvent(
    new Promise(resolve => setImmediate(resolve, { type: 'first' })),
  );
  connection.enqueueEvent({ type: 'second' });

  await expect.poll(() => socket.sentTypes).toEqual(['first', 'second']);
});

test('terminates a socket that does not answer a ping', () => {
  const { socket, connection } = createConnection();

  connection.sendHeartbeat();
  connection.sendHeartbeat();

  expect(socket.terminate).toHaveBeenCalledOnce();
});

test('keeps sending heartbeats to a socket that answers', () => {
  const { socket, connection } = createConnection();

  connection.sendHeartbeat();
  socket.emit('pong');
  connection.sendHeartbeat();

  expect(socket.sentTypes).toEqual(['heartbeat', 'heartbeat']);
});

test('terminates a socket whose client does not read its events', async () => {
  const { socket, connection } = createConnection();
  socket.bufferedAmount = BUFFERED_MAX_BYTE_COUNT + 1;

  connection.enqueueEvent({ type: 'friends.changed' });

  await expect.poll(() => socket.terminate).toHaveBeenCalledOnce();
});
