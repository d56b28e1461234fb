import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PermissionStatus } from 'react-native-vision-camera';

import type { CameraPermission } from '../../camera';
import { convertUriToPath } from '../storage/fileUri';

export function mapCameraPermission(
  status: PermissionStatus,
): CameraPermission {
  switch (status) {
    case 'authorized':
      return 'granted';
    case 'not-determined':
      return 'undetermined';
    case 'denied':
    case 'restricted':
      return 'denied';
  }
}

/** Returns null after a cancellation. image-picker resolves its failures, so this throws them. */
export function getCapturedPath(response: ImagePickerResponse): string | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchCamera returned no photo: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  return convertUriToPath(uri);
}
