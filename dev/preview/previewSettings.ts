import {
  FONT_SCALES,
  PALETTES,
  SCREEN_SIZES,
  type PaletteName,
  type ScreenSizeName,
  type TextSizeName,
} from './displayOptions';
import { setDeviceConnected } from './controlClient';
import type { PreviewDevice } from './device/createPreviewDevice';
import { setFontScale } from './fontScale';

export const PERMISSION_LABELS = {
  camera: 'Deny camera',
  contactStore: 'Deny contacts',
  healthStore: 'Deny health',
  photoLibrary: 'Deny photo library',
  pushGateway: 'Deny notifications',
};

type PermissionName = keyof typeof PERMISSION_LABELS;

export const PERMISSION_NAMES = Object.keys(
  PERMISSION_LABELS,
) as PermissionName[];

/** The state of the panel. It belongs to the tab and survives a reload. */
export interface PreviewSettings {
  palette: PaletteName;
  screenSize: ScreenSizeName;
  textSize: TextSizeName;
  isReducedMotion: boolean;
  isScreenReaderEnabled: boolean;
  isOffline: boolean;
  isInBackground: boolean;
  isCameraBroken: boolean;
  deniedPermissions: Partial<Record<PermissionName, boolean>>;
}

const STORAGE_KEY = 'previewSettings';

const DEFAULT_SETTINGS: PreviewSettings = {
  palette: 'light',
  screenSize: '390x844',
  textSize: 'text100',
  isReducedMotion: false,
  isScreenReaderEnabled: false,
  isOffline: false,
  isInBackground: false,
  isCameraBroken: false,
  deniedPermissions: {},
};

export function loadSettings(): PreviewSettings {
  const stored = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  return { ...DEFAULT_SETTINGS, ...stored, isInBackground: false };
}

export async function applySettings(
  device: PreviewDevice,
  settings: PreviewSettings,
): Promise<void> {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  void resizeScreen(settings.screenSize);
  setFontScale(FONT_SCALES[settings.textSize]);
  device.systemSettings.setDisplayPreferences({
    ...PALETTES[settings.palette],
    isReducedMotion: settings.isReducedMotion,
    isScreenReaderEnabled: settings.isScreenReaderEnabled,
  });
  device.camera.setPreviewBroken(settings.isCameraBroken);
  applyPermissions(device, settings);
  device.appLifecycle.setForeground(!settings.isInBackground);
  await setDeviceConnected(!settings.isOffline);
  device.networkMonitor.setOnline(!settings.isOffline);
}

function applyPermissions(device: PreviewDevice, settings: PreviewSettings) {
  for (const name of PERMISSION_NAMES) {
    const { permission } = device[name];
    const isDenied = settings.deniedPermissions[name] ?? false;
    if (isDenied !== (permission.status === 'denied')) {
      // A permission changes in the system settings, while the app is in the background.
      device.appLifecycle.setForeground(false);
      permission.status = isDenied ? 'denied' : 'granted';
    }
  }
}

async function resizeScreen(sizeName: ScreenSizeName): Promise<void> {
  const { width, height, insetTop, insetBottom } = SCREEN_SIZES[sizeName];
  const { style } = document.documentElement;
  style.setProperty('--inset-top', `${insetTop}px`);
  style.setProperty('--inset-bottom', `${insetBottom}px`);
  // The app reads the insets when the window resizes, so their CSS transition must end first.
  await Promise.allSettled(
    document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition)
      .map(transition => transition.finished),
  );
  window.frameElement?.setAttribute('width', String(width));
  window.frameElement?.setAttribute('height', String(height));
}
