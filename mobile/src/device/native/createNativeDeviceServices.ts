import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { BuildConfig } from '../../config/parseBuildVariables';
import type { DeviceServices } from '../deviceServices';
import { camera } from './camera/camera';
import { contactStore } from './contacts/contactStore';
import { createHealthConnectStore } from './health/healthConnectStore';
import { healthKitStore } from './health/healthKitStore';
import { imageCompressor } from './images/imageCompressor';
import { photoLibrary } from './images/photoLibrary';
import { createShareSheet } from './images/shareSheet';
import { viewCapture } from './images/viewCapture';
import { RouteMap } from './map/RouteMap';
import { createNetworkMonitor } from './network/networkMonitor';
import { createPushGateway } from './notifications/pushGateway';
import { fileStore } from './storage/fileStore';
import { createSecureStore } from './storage/secureStore';
import { appLifecycle } from './system/appLifecycle';
import { backButton } from './system/backButton';
import { haptics } from './system/haptics';
import { screenshotDetector } from './system/screenshotDetector';
import { createSystemSettings } from './system/systemSettings';
import { TimePicker } from './system/TimePicker';

/** Call once per process: some adapters add listeners that are never removed. */
export function createNativeDeviceServices(
  config: BuildConfig,
): DeviceServices {
  const isIos = Platform.OS === 'ios';
  return {
    appLifecycle,
    backButton,
    camera,
    contactStore,
    fileStore,
    haptics,
    healthStore: isIos ? healthKitStore : createHealthConnectStore(),
    imageCompressor,
    keyValueStore: createAsyncStorage('sameroll'),
    networkMonitor: createNetworkMonitor(config.apiUrl),
    photoLibrary,
    pushGateway: createPushGateway(),
    screenshotDetector,
    secureStore: createSecureStore(createAsyncStorage('installation')),
    shareSheet: createShareSheet(config.facebookAppId),
    systemSettings: createSystemSettings(),
    viewCapture,
    // On Android, mounting a map without a Google Maps key crashes the app.
    RouteMap: isIos || config.hasGoogleMapsApiKey ? RouteMap : null,
    TimePicker,
    WebSocket,
  };
}
