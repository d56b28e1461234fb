import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { NetworkProxy } from '../../fakes/NetworkProxy';
import { addTestCleanup } from '../jest/testCleanup';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Creates fake device services whose traffic passes through a loopback proxy of their own. */
export async function createTestDevice(backend: { url: string }) {
  const services = createFakeDeviceServices();
  const networkProxy = new NetworkProxy(new URL(backend.url));
  const server = createServer(networkProxy.handleRequest)
    .on('upgrade', networkProxy.handleUpgrade)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  addTestCleanup(() => {
    networkProxy.setConnected(false);
    server.close().closeAllConnections();
  });
  return {
    ...services,
    networkProxy,
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Breaks or restores the connection, and reports the change to the app. */
    setOnline(isOnline: boolean) {
      networkProxy.setConnected(isOnline);
      services.networkMonitor.setOnline(isOnline);
    },
  };
}
