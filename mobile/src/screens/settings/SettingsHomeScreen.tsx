import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { FamilySettingsSection } from '../../features/parents/components/FamilySettingsSection';
import { AccountSection } from '../../features/settings/components/AccountSection';
import { AppSection } from '../../features/settings/components/AppSection';
import { PrivacySection } from '../../features/settings/components/PrivacySection';
import { ProfileSection } from '../../features/settings/components/ProfileSection';

export function SettingsHomeScreen() {
  return (
    <ScreenFrame header={<TitleBar dismissButton="back" title="Settings" />}>
      <ScrollBody>
        <ProfileSection />
        <PrivacySection />
        <AppSection />
        <FamilySettingsSection />
        <AccountSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
