import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitFor } from '@testing-library/react-native';
import { WebSocketServer } from 'ws';

import { createTestDevice } from '../testing/app/testDevice';

let server;
let device;
let receivedPaths;

beforeEach(async () => {
  receivedPaths = [];
  server = createServer((request, response) => {
    receivedPaths.push(request.url);
    request.pipe(response);
  }).listen(0, '127.0.0.1');
  new WebSocketServer({ server }).on('connection', (socket, request) =>
    socket.send(request.headers.authorization),
  );
  await once(server, 'listening');
  device = await createTestDevice({
    url: `http://127.0.0.1:${server.address().port}`,
  });
});

afterEach(() => {
  server.close();
});

function sendPost() {
  return fetch(`${device.apiUrl}/posts`, { method: 'POST', body: 'hello' });
}

function openSocket() {
  return new device.WebSocket(device.apiUrl, undefined, {
    headers: { Authorization: 'Bearer token' },
  });
}

test('forwards a request and its response', async () => {
  const response = await sendPost();

  expect(await response.text()).toBe('hello');
});

test('fails a request without forwarding it while offline', async () => {
  device.setOnline(false);

  await expect(sendPost()).rejects.toThrow('fetch failed');
  expect(receivedPaths).toEqual([]);
});

test('drops one response after the server has handled the request', async () => {
  device.networkProxy.dropNextResponse('POST /posts');

  await expect(sendPost()).rejects.toThrow('fetch failed');
  expect(receivedPaths).toEqual(['/posts']);
  expect((await sendPost()).status).toBe(200);
});

test('answers a failing route without forwarding it', async () => {
  device.networkProxy.failRequests(/^POST/, 500);

  expect((await sendPost()).status).toBe(500);
  expect(receivedPaths).toEqual([]);
});

test('forwards a paused request only when it is resumed', async () => {
  const resumeRequests = device.networkProxy.pauseRequests('POST /posts');
  const response = sendPost();
  await waitFor(() => expect(device.networkProxy.requests).toHaveLength(1));
  expect(receivedPaths).toEqual([]);

  resumeRequests();

  expect(await (await response).text()).toBe('hello');
});

test('forwards the handshake headers of a socket', async () => {
  const [message] = await once(openSocket(), 'message');

  expect(String(message)).toBe('Bearer token');
});

test('closes an open socket when the device goes offline', async () => {
  const socket = openSocket();
  await once(socket, 'open');

  device.setOnline(false);

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1006);
});
