import { BlockedUsersScreen } from '../../screens/settings/BlockedUsersScreen';
import { ChangeAddressScreen } from '../../screens/settings/ChangeAddressScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DisplayNameScreen } from '../../screens/settings/DisplayNameScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { PrivacyNoticeScreen } from '../../screens/settings/PrivacyNoticeScreen';
import { SettingsHomeScreen } from '../../screens/settings/SettingsHomeScreen';
import type { ScreenGroup } from './screenGroup';

export const settingsScreens: ScreenGroup = {
  Settings: { component: SettingsHomeScreen, isAllowedWhenLocked: true },
  DisplayName: { component: DisplayNameScreen, isAllowedWhenLocked: true },
  ChangeAddress: { component: ChangeAddressScreen, isAllowedWhenLocked: true },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    isAllowedWhenLocked: true,
  },
  BlockedUsers: { component: BlockedUsersScreen, isAllowedWhenLocked: true },
  PrivacyNotice: { component: PrivacyNoticeScreen, isAllowedWhenLocked: true },
  DeleteAccount: { component: DeleteAccountScreen, isAllowedWhenLocked: true },
};
