import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../../images';
import { requestAndroidPermission } from '../requestAndroidPermission';
import { convertPathToUri } from '../storage/fileUri';
import { isReadBackError } from './saveError';

// From Android 10, adding to the media store needs no permission.
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary: PhotoLibrary = {
  async requestSavePermission() {
    if (Platform.OS === 'android') {
      return (
        Platform.Version >= SCOPED_STORAGE_API_LEVEL ||
        requestAndroidPermission('android.permission.WRITE_EXTERNAL_STORAGE')
      );
    }
    const status = await iosRequestAddOnlyGalleryPermission();
    return status === 'granted' || status === 'limited';
  },

  async savePhoto(path) {
    try {
      await CameraRoll.saveAsset(convertPathToUri(path), { type: 'photo' });
    } catch (error) {
      if (!isReadBackError(error)) {
        throw error;
      }
    }
  },
};
