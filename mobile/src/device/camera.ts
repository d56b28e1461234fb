import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';
export type CameraPosition = 'back' | 'front';

export interface CameraHandle {
  /** Writes a full-size JPEG to a temporary file and resolves its path. The caller deletes it. */
  capturePhoto(options: { flashMode: 'on' | 'off' }): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isActive: boolean;
  style: StyleProp<ViewStyle>;
  /** Fires when capturePhoto becomes usable, again after each change of position or isActive. */
  onStarted: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
}

export interface CameraService {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
  /** Resolves the path of a temporary JPEG, or null when the user cancels. */
  launchSystemCamera(position: CameraPosition): Promise<string | null>;
}
