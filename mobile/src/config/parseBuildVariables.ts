import type { PlatformOSType } from 'react-native';

interface BuildVariables {
  apiUrl?: string;
  facebookAppId?: string;
  googleMapsApiKey?: string;
}

export interface BuildConfig {
  /** Has no trailing slash. */
  apiUrl: string;
  facebookAppId: string | null;
  hasGoogleMapsApiKey: boolean;
}

/** Applies to debug builds only: Metro refuses to create a release bundle without SAMEROLL_API_URL. */
function getDefaultApiUrl(platform: PlatformOSType): string {
  // 10.0.2.2 is the Android emulator's alias for the host's loopback interface.
  const host = platform === 'android' ? '10.0.2.2' : 'localhost';
  return `http://${host}:3000`;
}

/** Treats a blank variable as unset. */
export function parseBuildVariables(
  variables: BuildVariables,
  platform: PlatformOSType,
): BuildConfig {
  const apiUrl = variables.apiUrl?.trim() || getDefaultApiUrl(platform);
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    facebookAppId: variables.facebookAppId?.trim() || null,
    hasGoogleMapsApiKey: Boolean(variables.googleMapsApiKey?.trim()),
  };
}
