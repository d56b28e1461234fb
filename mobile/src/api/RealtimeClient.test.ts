import { EventEmitter, once } from 'node:events';

import { HEARTBEAT_INTERVAL_MS } from '@sameroll/contracts/events';

import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { NodeWebSocket } from '../../../dev/fakes/NodeWebSocket';
import { startEchoServer } from '../../../dev/fakes/startEchoServer';
import { addTestCleanup } from '../../../dev/testing/jest/testCleanup';
import { IDLE_TIMEOUT_MS, RealtimeClient } from './RealtimeClient';

const HEARTBEAT = { type: 'heartbeat', payload: {} };

// The sockets are real, so the functions that drive Node's I/O stay real too.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);
afterEach(() => jest.useRealTimers());

async function startConnectedClient() {
  const server = await startEchoServer();
  const callbacks = new EventEmitter();
  const attemptTimes = [];
  const device = {
    appLifecycle: new FakeAppLifecycle(),
    networkMonitor: new FakeNetworkMonitor(),
    WebSocket: class extends NodeWebSocket {
      constructor(...parameters) {
        super(...parameters);
        attemptTimes.push(Date.now());
      }
    },
  };
  const client = new RealtimeClient({
    device,
    apiUrl: server.url,
    headers: { Authorization: 'Bearer token' },
    onOpen: () => callbacks.emit('open'),
    onEvent: event => callbacks.emit('event', event),
    onClose: () => callbacks.emit('close'),
  });
  addTestCleanup(() => {
    client.stopClient();
    server.stopServer();
  });

  async function waitForOpen(elapsedMs = 10) {
    await Promise.all([
      once(callbacks, 'open'),
      jest.advanceTimersByTimeAsync(elapsedMs),
    ]);
  }

  async function echoEvent(event) {
    const sender = new NodeWebSocket(server.url);
    sender.onopen = () => sender.send(JSON.stringify(event));
    return (await once(callbacks, 'event'))[0];
  }

  client.startClient();
  await waitForOpen();
  const waitForClose = () => once(callbacks, 'close');
  return {
    server,
    device,
    client,
    attemptTimes,
    waitForOpen,
    waitForClose,
    echoEvent,
  };
}

test('sends the bearer header on the handshake', async () => {
  const { server } = await startConnectedClient();

  expect(server.handshakes[0].url).toBe('/ws');
  expect(server.handshakes[0].headers.authorization).toBe('Bearer token');
});

test('passes a received event to onEvent', async () => {
  const { echoEvent } = await startConnectedClient();
  const event = { type: 'post.changed', payload: { postId: 'postId' } };

  expect(await echoEvent(event)).toEqual(event);
});

test('reconnects after the server drops the socket', async () => {
  const { server, waitForOpen, waitForClose } = await startConnectedClient();

  server.terminateClients();
  await waitForClose();
  await waitForOpen(2000);

  expect(server.handshakes).toHaveLength(2);
});

test('doubles the jittered delay between attempts, up to 30 seconds', async () => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { server, attemptTimes, waitForClose } = await startConnectedClient();
  randomSpy.mockRestore();
  server.stopServer();
  await waitForClose();
  const delays = [];

  while (delays.length < 7) {
    const failureTime = Date.now();
    await Promise.all([waitForClose(), jest.advanceTimersToNextTimerAsync()]);
    delays.push(attemptTimes.at(-1) - failureTime);
  }

  expect(delays).toEqual([1500, 3000, 6000, 12_000, 24_000, 30_000, 30_000]);
});

test('replaces a socket that receives nothing', async () => {
  const { server, waitForOpen } = await startConnectedClient();

  await waitForOpen(IDLE_TIMEOUT_MS + 10);

  expect(server.handshakes).toHaveLength(2);
});

test('keeps a socket that receives heartbeats', async () => {
  const { attemptTimes, echoEvent } = await startConnectedClient();

  for (let index = 0; index < 3; index += 1) {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    await echoEvent(HEARTBEAT);
  }

  expect(attemptTimes).toHaveLength(1);
});

test('makes its next attempt when the network returns, and none before', async () => {
  const { device, attemptTimes, waitForOpen } = await startConnectedClient();
  device.networkMonitor.setOnline(false);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS * 2);

  device.networkMonitor.setOnline(true);
  await waitForOpen();

  expect(attemptTimes).toHaveLength(2);
});

test('replaces the socket when the app returns from suspension', async () => {
  const { server, device, waitForOpen } = await startConnectedClient();
  device.appLifecycle.setForeground(false);
  jest.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);

  device.appLifecycle.setForeground(true);
  await waitForOpen();

  expect(server.handshakes).toHaveLength(2);
});

test('keeps the socket when a system prompt covers the app briefly', async () => {
  const { device, attemptTimes } = await startConnectedClient();

  device.appLifecycle.setForeground(false);
  device.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(attemptTimes).toHaveLength(1);
});

test('makes no attempt after it is stopped during a backoff delay', async () => {
  const { server, client, attemptTimes, waitForClose } =
    await startConnectedClient();
  server.terminateClients();
  await waitForClose();

  client.stopClient();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS * 2);

  expect(attemptTimes).toHaveLength(1);
});
