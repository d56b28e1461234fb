import { launchCamera } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import type { CameraService } from '../../camera';
import { enqueuePermissionPrompt } from '../permissionPromptQueue';
import { getCapturedPath, mapCameraPermission } from './cameraMapping';
import { CameraPreview } from './CameraPreview';

export const camera: CameraService = {
  Preview: CameraPreview,

  getPermission: () => mapCameraPermission(VisionCamera.cameraPermissionStatus),

  async requestPermission() {
    const isGranted = await enqueuePermissionPrompt(() =>
      VisionCamera.requestCameraPermission(),
    );
    return isGranted ? 'granted' : 'denied';
  },

  async launchSystemCamera(position) {
    const response = await launchCamera({
      mediaType: 'photo',
      cameraType: position,
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    });
    return getCapturedPath(response);
  },
};
