import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

import type { ShareSheet } from '../../images';
import { convertPathToUri } from '../storage/fileUri';

// Fills the story around the card. The library's default is a purple gradient.
const STORY_BACKGROUND_COLOR = '#000000';

async function isInstagramInstalled(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return Linking.canOpenURL('instagram-stories://share');
  }
  const result = await Share.isPackageInstalled('com.instagram.android');
  return result.isInstalled;
}

export function createShareSheet(facebookAppId: string | null): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },

    async shareFile(path, mimeType) {
      await Share.open({
        url: convertPathToUri(path),
        type: mimeType,
        failOnCancel: false,
      });
    },

    // shareSingle reports success even when Instagram is not installed.
    async canShareToInstagramStory() {
      return facebookAppId !== null && isInstagramInstalled();
    },

    async shareToInstagramStory(imagePath) {
      if (facebookAppId === null) {
        throw new Error(
          'shareToInstagramStory requires a build with SAMEROLL_FACEBOOK_APP_ID',
        );
      }
      await Share.shareSingle({
        social: Social.InstagramStories,
        appId: facebookAppId,
        backgroundImage: convertPathToUri(imagePath),
        backgroundTopColor: STORY_BACKGROUND_COLOR,
        backgroundBottomColor: STORY_BACKGROUND_COLOR,
      });
    },
  };
}
