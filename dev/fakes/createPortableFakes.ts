import type { FileStore } from '../../mobile/src/device/storage';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackButton } from './FakeBackButton';
import { FakeCamera } from './FakeCamera';
import { FakeContactStore } from './FakeContactStore';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeImageCompressor } from './FakeImageCompressor';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePushGateway } from './FakePushGateway';
import { FakeScreenshotDetector } from './FakeScreenshotDetector';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeTimePicker } from './FakeTimePicker';
import { createSolidJpeg } from './jpegImages';

/** Creates the fakes that are the same in Jest and in the browser preview. */
export function createPortableFakes(fileStore: FileStore) {
  return {
    appLifecycle: new FakeAppLifecycle(),
    backButton: new FakeBackButton(),
    camera: new FakeCamera(fileStore, () => createSolidJpeg('#808080')),
    contactStore: new FakeContactStore(),
    haptics: { playFeedback: () => {} },
    healthStore: new FakeHealthStore(),
    imageCompressor: new FakeImageCompressor(fileStore),
    networkMonitor: new FakeNetworkMonitor(),
    photoLibrary: new FakePhotoLibrary(fileStore),
    pushGateway: new FakePushGateway(),
    screenshotDetector: new FakeScreenshotDetector(),
    shareSheet: new FakeShareSheet(fileStore),
    systemSettings: new FakeSystemSettings(),
    TimePicker: FakeTimePicker,
  };
}
