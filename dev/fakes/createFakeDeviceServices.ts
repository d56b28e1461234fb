import type { DeviceServices } from '../../mobile/src/device/deviceServices';
import { createPortableFakes } from './createPortableFakes';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeRouteMap } from './FakeRouteMap';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeViewCapture } from './FakeViewCapture';
import { NodeWebSocket } from './NodeWebSocket';

/** Creates a device for Jest: online, with empty storage, and granting each permission on request. */
export function createFakeDeviceServices() {
  const fileStore = new FakeFileStore();
  return {
    ...createPortableFakes(fileStore),
    fileStore,
    keyValueStore: new FakeKeyValueStore(),
    secureStore: new FakeSecureStore(),
    viewCapture: new FakeViewCapture(fileStore),
    RouteMap: FakeRouteMap as DeviceServices['RouteMap'],
    WebSocket: NodeWebSocket,
  } satisfies DeviceServices;
}
