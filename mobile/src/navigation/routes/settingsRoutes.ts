import type { AuthMethod } from '@sameroll/contracts/auth';

export type SettingsRoutes = {
  Settings: undefined;
  DisplayName: undefined;
  ChangeAddress: { method: AuthMethod };
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};
