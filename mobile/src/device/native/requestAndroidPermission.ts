import { PermissionsAndroid, type Permission } from 'react-native';

import { enqueuePermissionPrompt } from './permissionPromptQueue';

export async function requestAndroidPermission(
  permission: Permission,
): Promise<boolean> {
  const status = await enqueuePermissionPrompt(() =>
    PermissionsAndroid.request(permission),
  );
  return status === 'granted';
}
