import { createFakeDeviceServices } from '../../fakes/createFakeDeviceServices';
import { startNetworkProxy } from '../../fakes/startNetworkProxy';
import { addTestCleanup } from '../jest/testCleanup';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Creates fake device services whose traffic passes through a loopback proxy of their own. */
export async function createTestDevice(backend: { url: string }) {
  const services = createFakeDeviceServices();
  const { networkProxy, apiUrl, stopProxy } = await startNetworkProxy(
    new URL(backend.url),
  );
  addTestCleanup(stopProxy);
  return {
    ...services,
    networkProxy,
    apiUrl,
    /** Breaks or restores the connection, and reports the change to the app. */
    setOnline(isOnline: boolean) {
      networkProxy.setConnected(isOnline);
      services.networkMonitor.setOnline(isOnline);
    },
  };
}
