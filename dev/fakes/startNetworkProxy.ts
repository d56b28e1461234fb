import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { NetworkProxy } from './NetworkProxy';

/** Serves a NetworkProxy on a free loopback port. A later change to backendUrl redirects new connections. */
export async function startNetworkProxy(backendUrl: URL) {
  const networkProxy = new NetworkProxy(backendUrl);
  const server = createServer(networkProxy.handleRequest)
    .on('upgrade', networkProxy.handleUpgrade)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    networkProxy,
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopProxy: () => {
      networkProxy.setConnected(false);
      server.close().closeAllConnections();
    },
  };
}
