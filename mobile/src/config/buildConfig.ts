import { Platform } from 'react-native';

import { parseBuildVariables } from './parseBuildVariables';

// Babel replaces each process.env read in this file with its value at bundle time.
declare const process: { env: Record<string, string | undefined> };

export const buildConfig = parseBuildVariables(
  {
    apiUrl: process.env.SAMEROLL_API_URL,
    facebookAppId: process.env.SAMEROLL_FACEBOOK_APP_ID,
    googleMapsApiKey: process.env.SAMEROLL_GOOGLE_MAPS_API_KEY,
  },
  Platform.OS,
);
