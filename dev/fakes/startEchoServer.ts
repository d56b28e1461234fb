import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

/** A loopback stand-in for GET /ws that sends each frame it receives to every connected client. */
export async function startEchoServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const handshakes: IncomingMessage[] = [];
  server.on('connection', (socket, request) => {
    handshakes.push(request);
    socket.on('message', (data, isBinary) =>
      server.clients.forEach(client => client.send(data, { binary: isBinary })),
    );
  });
  await once(server, 'listening');

  function terminateClients(): void {
    server.clients.forEach(client => client.terminate());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handshakes,
    terminateClients,
    stopServer() {
      terminateClients();
      server.close();
    },
  };
}
