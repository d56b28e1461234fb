import type { ComponentType } from 'react';

import type { CameraService } from './camera';
import type { ContactStore } from './contacts';
import type { HealthStore, RouteMapProps } from './health';
import type {
  ImageCompressor,
  PhotoLibrary,
  ShareSheet,
  ViewCapture,
} from './images';
import type { NetworkMonitor, WebSocketConstructor } from './network';
import type { PushGateway } from './pushGateway';
import type { ScreenshotDetector } from './screenshotDetector';
import type { FileStore, KeyValueStore, SecureStore } from './storage';
import type {
  AppLifecycle,
  BackButton,
  Haptics,
  SystemSettings,
  TimePickerProps,
} from './system';

/** Every capability that needs the phone. The entry point passes it to SamerollApp. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  camera: CameraService;
  contactStore: ContactStore;
  fileStore: FileStore;
  haptics: Haptics;
  healthStore: HealthStore;
  imageCompressor: ImageCompressor;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  photoLibrary: PhotoLibrary;
  pushGateway: PushGateway;
  screenshotDetector: ScreenshotDetector;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  /** Null when the build cannot show a map; the app then draws the route. */
  RouteMap: ComponentType<RouteMapProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
  WebSocket: WebSocketConstructor;
}
