import { captureRef } from 'react-native-view-shot';

import type { DeviceServices } from '../../../mobile/src/device/deviceServices';
import { createPortableFakes } from '../../fakes/createPortableFakes';
import { FakeHealthStore } from '../../fakes/FakeHealthStore';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { FakeSecureStore } from '../../fakes/FakeSecureStore';
import { createSampleWorkouts } from '../../fakes/sampleWorkouts';
import { writeTemporaryJpeg } from '../../fakes/writeTemporaryJpeg';
import { SEED_USERS } from '../../seed/seedUsers';
import { BrowserFileStore } from './BrowserFileStore';
import { loadStorage } from './deviceStorage';
import { createSceneSource, DEFAULT_SCENE_NAME } from './photoSources';

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;

const CONTACTS = [
  ...SEED_USERS.map(user => ({
    name: user.displayName,
    phoneNumbers: [user.phone],
  })),
  { name: 'Dentist', phoneNumbers: ['+1 (202) 555-0150'] },
  { name: 'Grandpa', phoneNumbers: ['+1 202 555 0151', '+1 202 555 0152'] },
];

/** A page cannot set handshake headers, so it sends them in the query and the proxy moves them. */
class QueryHeaderWebSocket extends WebSocket {
  constructor(
    url: string,
    protocols: undefined,
    options: { headers: Record<string, string> },
  ) {
    super(`${url}?${new URLSearchParams(options.headers)}`, protocols);
  }
}

export async function createPreviewDevice() {
  const fileStore = new BrowserFileStore(await loadStorage('files'));
  const device = {
    ...createPortableFakes(fileStore),
    fileStore,
    healthStore: new FakeHealthStore(createSampleWorkouts()),
    keyValueStore: new FakeKeyValueStore(await loadStorage('keyValues')),
    secureStore: new FakeSecureStore(await loadStorage('keychain')),
    viewCapture: {
      captureView: async (viewRef, size) =>
        writeTemporaryJpeg(
          fileStore,
          await captureRef(viewRef, {
            ...size,
            format: 'jpg',
            result: 'base64',
          }),
        ),
    },
    RouteMap: null,
    WebSocket: QueryHeaderWebSocket,
  } satisfies DeviceServices;

  device.camera.setPhotoSource(createSceneSource(DEFAULT_SCENE_NAME));
  device.camera.permission.status = 'granted';
  // The region of the seeded phone numbers.
  device.systemSettings.region = 'US';
  device.systemSettings.timeZone =
    Intl.DateTimeFormat().resolvedOptions().timeZone;
  device.contactStore.contacts = CONTACTS;
  return device;
}
